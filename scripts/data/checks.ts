import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { entryLine } from "@/lib/admission/control-lines";
import { PROVINCES, provinceOf } from "@/lib/admission/provinces";
import { rankOfScore, type RankTable } from "@/lib/admission/rank-table";
import { TRACK_NAMES, trackIn, tracksIn } from "@/lib/admission/tracks";

import { coverageOf } from "./coverage";
import type { Ledger } from "./ledger";
import { unknownCollege } from "./lines/identify";
import type {
  CollegeLineRecord,
  MajorLineRecord,
  PoolData,
  ReferenceData,
} from "./model";

/** The least that a province must have in any year, over both levels and all its tracks, by province code. */
export type CoverageFloor = Record<
  string,
  { colleges: number; majorLines: number }
>;

const COLLEGE_RATE_FLOOR = 0.997;
const CATALOGUE_RATE_FLOOR = 0.98;

type AnyLine = CollegeLineRecord | MajorLineRecord;

function contradictsTable(
  { minScore, minRank }: AnyLine,
  table: RankTable,
): boolean {
  if (minRank === null) return false;
  const lookup = rankOfScore(table, minScore);
  if (lookup.kind === "noTable") return true;
  if (lookup.kind === "belowTable") return minRank < lookup.lowestRank;
  return lookup.inTopRow ? minRank > lookup.band[1] : minRank !== lookup.rank;
}

function* checkYear(pool: PoolData, year: number): Generator<string> {
  const { maxScore, rankTable } = provinceOf(pool.provinceCode);
  const table = pool.rankTables.get(year) ?? [];
  const controlLines = pool.controlLines.filter((line) => line.year === year);

  if (table.length === 0 && rankTable !== "none") yield "has no rank table";
  if (!entryLine(controlLines, "undergraduate"))
    yield "has no undergraduate control line";
  if (!pool.collegeLines.some((line) => line.year === year && line.isMain))
    yield "has no college lines";

  const disorder = table.find((row, at) => {
    const above = table[at - 1];
    return (
      above &&
      (row.score >= above.score || row.cumulativeRank < above.cumulativeRank)
    );
  });
  if (disorder)
    yield `has a rank table that is not monotonic at ${disorder.score}`;

  // Thousands of lines share each pair of score and rank, and one of them is enough.
  const distinct = new Map<number, AnyLine>();
  for (const lines of [
    pool.collegeLines,
    ...pool.programmes.map((programme) => programme.lines),
  ]) {
    for (const line of lines)
      if (line.year === year)
        distinct.set((line.minRank ?? 0) * 1000 + line.minScore, line);
  }
  const lines = sortBy([...distinct.values()], (line) => -line.minScore);

  const top = Math.max(
    table[0]?.score ?? 0,
    lines[0]?.minScore ?? 0,
    ...controlLines.map((line) => line.score),
  );
  if (!(top <= maxScore))
    yield `has a score of ${top}, over the maximum of ${maxScore}`;

  const misranked = lines.find((line) => contradictsTable(line, table));
  if (misranked)
    yield `has a line of ${misranked.minScore} whose rank, ${misranked.minRank}, contradicts the table`;
}

function* checkProvinces(
  { pools, years }: ReferenceData,
  floors: CoverageFloor,
): Generator<string> {
  for (const province of PROVINCES) {
    const own = pools.filter((pool) => pool.provinceCode === province.code);
    const coverage = own.flatMap((pool) => coverageOf(pool, years));
    for (const year of years) {
      for (const track of tracksIn(province, year)) {
        const pool = own.find(
          (candidate) => trackIn(province, candidate.track, year) === track,
        );
        for (const fault of pool ? checkYear(pool, year) : ["is missing"]) {
          yield `${province.name} ${year} ${TRACK_NAMES[track]} ${fault}`;
        }
      }
      for (const count of ["colleges", "majorLines"] as const) {
        const held = sumBy(coverage, (row) =>
          row.year === year ? row[count] : 0,
        );
        const floor = floors[province.code]?.[count] ?? 1;
        if (held < floor)
          yield `${province.name} ${year} has ${held} ${count}, under the floor of ${floor}`;
      }
    }
  }
}

/** The shares of undergraduate lines that found their college, and of major lines that found the catalogue. */
export function resolveRates({ pools }: ReferenceData, { tallies }: Ledger) {
  const programmes = pools.flatMap((pool) =>
    pool.programmes.filter(({ level }) => level === "undergraduate"),
  );
  const lines = sumBy(programmes, (programme) => programme.lines.length);
  // A lost line whose level is unknown counts against us.
  const lost = sumBy(
    tallies,
    ({ leftOut }) =>
      (leftOut[unknownCollege("undergraduate")] ?? 0) +
      (leftOut[unknownCollege(null)] ?? 0),
  );
  return {
    college: lines / (lines + lost),
    catalogue:
      sumBy(programmes, (programme) =>
        programme.fieldCodes.length > 0 ? programme.lines.length : 0,
      ) / lines,
  };
}

/** Everything that is wrong with a set of data, in words. The build writes nothing unless this is empty. */
export function findFaults(
  data: ReferenceData,
  ledger: Ledger,
  floors: CoverageFloor,
): string[] {
  const faults = [...checkProvinces(data, floors)];
  for (const { name, unaccounted } of ledger.tallies) {
    if (unaccounted !== 0)
      faults.push(
        `${name} has ${unaccounted} rows neither imported nor left out for a reason`,
      );
  }
  const rates = resolveRates(data, ledger);
  const percent = (rate: number) => `${(rate * 100).toFixed(2)}%`;
  if (rates.college < COLLEGE_RATE_FLOOR) {
    faults.push(
      `Only ${percent(rates.college)} of undergraduate lines resolve to a college`,
    );
  }
  if (rates.catalogue < CATALOGUE_RATE_FLOOR) {
    faults.push(
      `Only ${percent(rates.catalogue)} of undergraduate major lines resolve to the catalogue`,
    );
  }
  return faults;
}
