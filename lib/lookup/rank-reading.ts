import type { ControlLine } from "@/lib/admission/control-lines";
import type { Province } from "@/lib/admission/provinces";
import {
  equalScore,
  type RankedScore,
  type RankLookup,
  rankOfScore,
  type RankScore,
  type RankTable,
  scoreOfRank,
} from "@/lib/admission/rank-table";
import { trackModeIn } from "@/lib/admission/tracks";

/** One year of a province and track. */
export interface YearTable {
  year: number;
  table: RankTable;
  controlLines: readonly ControlLine[];
}

export interface RankedReading extends RankedScore {
  score: number;
  /** The score with the same rank in each other year that had the same tracks; null beyond its table. */
  equals: { year: number; equal: RankScore | null }[];
}

export type RankReading = RankedReading | Exclude<RankLookup, RankedScore>;

export type Given = "score" | "rank";

/** A last row at 0 stands for "all the rest", so it gives no rank a score. */
const scoredRows = ({ table }: YearTable): RankTable =>
  table.filter(({ score }) => score > 0);

/** Reads a score's rank, or a rank's score, off one year's table. */
export function readTable(
  province: Province,
  chosen: YearTable,
  years: readonly YearTable[],
  given: Given,
  value: number,
): RankReading {
  const { year } = chosen;
  const table = given === "score" ? chosen.table : scoredRows(chosen);
  const score =
    given === "score" ? value : (scoreOfRank(table, value)?.score ?? -Infinity);
  const found = rankOfScore(table, score);
  if (found.kind !== "ranked") return found;

  const equals = years
    .filter(
      (other) =>
        other.year !== year &&
        trackModeIn(province, other.year) === trackModeIn(province, year),
    )
    .map((other) => ({
      year: other.year,
      equal:
        given === "score"
          ? equalScore(table, scoredRows(other), value)
          : scoreOfRank(scoredRows(other), value),
    }));
  return { ...found, score, equals };
}
