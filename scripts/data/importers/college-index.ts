import type { Tally } from "../ledger";
import type { SourceFile } from "../source-files";
import {
  ART_OR_SPORT,
  NO_SCORE,
  OTHER_YEAR,
  type RawCollegeLine,
  type Side,
} from "./raw";
import { positive, readGzippedJson } from "./tables";

interface Index {
  rows: {
    name: string;
    pro_type_min: Record<
      string,
      { year: number; type: Record<string, string> }[]
    >;
  }[];
}

const SIDES: Record<string, Side> = {
  1: "physics",
  2: "history",
  3: "general",
  2073: "physics",
  2074: "history",
};

/** One lowest score for each college, province, track and year, with no rank, batch or admission type. */
export async function importCollegeIndex(
  { localPath }: SourceFile,
  years: readonly number[],
  tally: Tally,
): Promise<RawCollegeLine[]> {
  const { rows } = await readGzippedJson<Index>(localPath);
  const cells = rows.flatMap((row) =>
    Object.entries(row.pro_type_min).flatMap(([provinceCode, history]) =>
      history.flatMap(({ year, type }) =>
        Object.entries(type).map(([track, score]) => ({
          collegeName: row.name,
          provinceCode,
          year,
          track,
          score,
        })),
      ),
    ),
  );
  return tally.sift(cells, ({ collegeName, provinceCode, year, ...cell }) => {
    const side = SIDES[cell.track];
    const score = positive(cell.score);
    if (!years.includes(year)) return tally.leaveOut(OTHER_YEAR);
    if (!side) return tally.leaveOut(ART_OR_SPORT);
    if (!score) return tally.leaveOut(NO_SCORE);
    return {
      tally,
      provinceCode,
      side,
      year,
      collegeName,
      batch: null,
      label: "",
      group: "",
      score: Math.floor(score),
      rank: null,
      figure: "collegeLowest" as const,
    };
  });
}
