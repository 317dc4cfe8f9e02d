import sortedIndexBy from "lodash/sortedIndexBy";

export interface RankRow {
  score: number;
  /** How many candidates got this score or more. */
  cumulativeRank: number;
}

/** One province, track and year (一分一段表), highest score first. The first row means "this score and above". */
export type RankTable = readonly RankRow[];

export interface RankedScore {
  kind: "ranked";
  rank: number;
  /** The best and the worst place of those in the same row. */
  band: [best: number, worst: number];
  /** How many candidates the row holds. */
  sharing: number;
  /** The first row merges many scores, so only its band is known. */
  inTopRow: boolean;
}

export type RankLookup =
  | RankedScore
  | { kind: "belowTable"; lowestScore: number; lowestRank: number }
  | { kind: "noTable" };

export interface RankScore {
  score: number;
  /** The score means "this or more". */
  inTopRow: boolean;
}

export interface ScoreBucket {
  from: number;
  to: number;
  count: number;
}

/** The cumulative rank of the highest row at or under the score; rank 1 above the first row. */
export function rankOfScore(table: RankTable, score: number): RankLookup {
  const lowest = table.at(-1);
  if (!lowest) return { kind: "noTable" };

  const index = sortedIndexBy(
    table,
    { score, cumulativeRank: 0 },
    (row) => -row.score,
  );
  const row = table[index];
  if (!row)
    return {
      kind: "belowTable",
      lowestScore: lowest.score,
      lowestRank: lowest.cumulativeRank,
    };

  const ahead = table[index - 1]?.cumulativeRank ?? 0;
  const inTopRow = index === 0;
  return {
    kind: "ranked",
    rank: inTopRow && score > row.score ? 1 : row.cumulativeRank,
    // A score that nobody got repeats the rank above it.
    band: [Math.min(ahead + 1, row.cumulativeRank), row.cumulativeRank],
    sharing: row.cumulativeRank - ahead,
    inTopRow,
  };
}

/** The score of the candidate at this rank, or null when the table ends before it. */
export function scoreOfRank(table: RankTable, rank: number): RankScore | null {
  const index = sortedIndexBy(
    table,
    { score: 0, cumulativeRank: rank },
    (row) => row.cumulativeRank,
  );
  const row = table[index];
  return row ? { score: row.score, inTopRow: index === 0 } : null;
}

/** The score that held the same rank in another year's table (等位分). */
export function equalScore(
  from: RankTable,
  to: RankTable,
  score: number,
): RankScore | null {
  const found = rankOfScore(from, score);
  if (found.kind !== "ranked") return null;
  const equal = scoreOfRank(to, found.band[1]);
  return (
    equal && { score: equal.score, inTopRow: equal.inTopRow || found.inTopRow }
  );
}

/** Candidates per `width` points for a chart, lowest scores first. The last bucket holds everyone above it too. */
export function scoreDistribution(table: RankTable, width = 10): ScoreBucket[] {
  // A row at score 0 stands for "all the rest", which belongs in no bucket.
  const rows = table.filter((row) => row.score > 0);
  const [highest] = rows;
  const lowest = rows.at(-1);
  if (!highest || !lowest) return [];

  const first = Math.floor(lowest.score / width);
  const buckets = Array.from(
    { length: Math.floor(highest.score / width) - first + 1 },
    (_, index) => ({
      from: (first + index) * width,
      to: (first + index + 1) * width - 1,
      count: 0,
    }),
  );
  rows.forEach((row, index) => {
    const bucket = buckets[Math.floor(row.score / width) - first];
    if (bucket)
      bucket.count +=
        row.cumulativeRank - (rows[index - 1]?.cumulativeRank ?? 0);
  });
  return buckets;
}
