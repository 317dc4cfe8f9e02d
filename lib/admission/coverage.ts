import type { Level } from "./college";
import type { Figure } from "./lines";
import type { Province } from "./provinces";
import { comparableYears, type Track } from "./tracks";

/** How much is held for one province, track, year and level. */
export interface Coverage {
  provinceCode: string;
  track: Track;
  year: number;
  level: Level;
  /** Colleges with an ordinary line, and those among them whose line has a rank. */
  colleges: number;
  rankedColleges: number;
  collegeLines: number;
  majorLines: number;
  /** Major lines that have an average score. */
  averages: number;
  /** What most of the colleges' lines are. */
  figure: Figure | null;
}

export type DataGap =
  | "noRankTable"
  | "estimatedRanks"
  | "tracksChanged"
  | "fewColleges"
  | "linesFromMajors"
  | "noAverages"
  | "noVocationalLines"
  | "fewVocationalLines"
  | "noVocationalRanks"
  | "noVocationalMajors";

/** Beijing, Tianjin and Shanghai admit to 专科 on three subjects, so those lines cannot be set beside a total score. */
export const hasThreeSubjectVocationalScores = ({ code }: Province): boolean =>
  ["11", "12", "31"].includes(code);

const FEW_COLLEGES = { undergraduate: 200, vocational: 100 };

/** What a family should know is missing from a province's data, worked out from what is held. */
export function knownGaps(
  province: Province,
  coverage: readonly Coverage[],
): DataGap[] {
  const rows = coverage.filter((row) => row.provinceCode === province.code);
  const years = new Set(rows.map((row) => row.year));
  const latest = rows.filter((row) => row.year === Math.max(...years));
  const most = (
    level: Level,
    count: "colleges" | "rankedColleges" | "majorLines",
  ) =>
    Math.max(
      0,
      ...latest.filter((row) => row.level === level).map((row) => row[count]),
    );
  const vocational = most("vocational", "colleges");

  const applies: Record<DataGap, boolean> = {
    noRankTable: province.rankTable === "none",
    estimatedRanks: province.rankTable === "estimated",
    tracksChanged: comparableYears(province).length < years.size,
    fewColleges: most("undergraduate", "colleges") < FEW_COLLEGES.undergraduate,
    linesFromMajors: latest.some(
      (row) => row.level === "undergraduate" && row.figure === "majorLowest",
    ),
    noAverages: rows.every((row) => row.averages === 0),
    noVocationalLines: vocational === 0,
    fewVocationalLines: vocational > 0 && vocational < FEW_COLLEGES.vocational,
    noVocationalRanks:
      province.rankTable !== "none" &&
      most("vocational", "rankedColleges") < vocational / 2,
    noVocationalMajors: most("vocational", "majorLines") < vocational / 2,
  };
  return (Object.keys(applies) as DataGap[]).filter((gap) => applies[gap]);
}
