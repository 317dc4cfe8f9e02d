import memoize from "lodash/memoize";
import uniqBy from "lodash/uniqBy";

import { hasThreeSubjectVocationalScores } from "@/lib/admission/coverage";
import { rankOfScore, type RankTable } from "@/lib/admission/rank-table";

import { median } from "../collections";
import {
  UNRANKED,
  type DraftLine,
  type DraftPool,
  type Ranking,
} from "./draft";

const SHANGHAI = "31";
/** Shanghai publishes any higher line of its ordinary batch as this score. */
const SHANGHAI_CEILING = 580;

export const linesOf = (pool: DraftPool): DraftLine[] => [
  ...pool.programmes.flatMap((programme) => programme.lines),
  ...pool.collegeLines,
];

/** Whether the sources' own ranks are on the table's scale. 专科 ranks often count only the candidates still left. */
function sharesScale(table: RankTable, lines: readonly DraftLine[]): boolean {
  const ratios = uniqBy(
    lines.filter((line) => line.rank),
    "score",
  ).flatMap(({ score, rank }) => {
    const lookup = rankOfScore(table, score);
    return rank && lookup.kind === "ranked" && !lookup.inTopRow
      ? rank / lookup.rank
      : [];
  });
  return Math.abs((median(ratios) ?? 0) - 1) < 0.02;
}

/**
 * Ranks a score by the table. Above its first row or under its last, it takes the rank that the
 * sources give that score, if that fits the table, and otherwise keeps only the table's bound.
 */
function createRanker(
  table: RankTable,
  lines: readonly DraftLine[],
  isEstimate: boolean,
) {
  const witnesses = sharesScale(table, lines) ? lines : [];

  function outside(
    score: number,
    rankKind: "within" | "beyond",
    rankBound: number,
  ): Ranking {
    // A source that only repeats the bound knows no more than the table does.
    const fits = (rank: number) =>
      rankKind === "within" ? rank < rankBound : rank > rankBound;
    const rank = median(
      witnesses.flatMap((line) =>
        line.score === score && line.rank && fits(line.rank) ? line.rank : [],
      ),
    );
    return rank
      ? {
          minRank: rank,
          rankKind: isEstimate ? "estimate" : "source",
          rankBound: null,
        }
      : { minRank: null, rankKind, rankBound };
  }

  return memoize((score: number): Ranking => {
    const lookup = rankOfScore(table, score);
    if (lookup.kind === "noTable") return UNRANKED;
    if (lookup.kind === "belowTable")
      return outside(score, "beyond", lookup.lowestRank);
    if (score > (table[0]?.score ?? 0))
      return outside(score, "within", lookup.band[1]);
    return {
      minRank: lookup.rank,
      rankKind: isEstimate ? "estimate" : "table",
      rankBound: null,
    };
  });
}

/** Puts every line on the scale that candidates are ranked on: that year's table. */
export function rankLines(pool: DraftPool): void {
  const { province } = pool;
  const isEstimate = province.rankTable === "estimated";
  const isOnAnotherScale = (line: DraftLine) =>
    (line.level === "vocational" &&
      hasThreeSubjectVocationalScores(province)) ||
    // Xinjiang's 单列类 and 高中班 candidates are ranked apart, and its table leaves them out.
    (isEstimate && line.admissionType === "ethnic");

  const comparable = linesOf(pool).filter((line) => !isOnAnotherScale(line));
  for (const [year, table] of pool.rankTables) {
    for (const level of ["undergraduate", "vocational"]) {
      const lines = comparable.filter(
        (line) => line.year === year && line.level === level,
      );
      const rank = createRanker(table, lines, isEstimate);
      for (const line of lines) {
        line.ranking = rank(line.score);
        if (province.code === SHANGHAI && line.score === SHANGHAI_CEILING) {
          line.ranking = { ...line.ranking, rankKind: "ceiling" };
        }
      }
    }
  }
}
