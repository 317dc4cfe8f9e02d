import fc from "fast-check";
import sumBy from "lodash/sumBy";
import { expect, test } from "vitest";

import {
  equalScore,
  rankOfScore,
  scoreDistribution,
  scoreOfRank,
} from "./rank-table";

const tableOf = (rows) =>
  rows.map(([score, cumulativeRank]) => ({ score, cumulativeRank }));
// prettier-ignore
const TABLE = tableOf([[699, 331], [698, 400], [696, 520], [680, 900]]);

const anyTable = fc
  .array(
    fc.tuple(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 900 })),
    { minLength: 1, maxLength: 60 },
  )
  .map((steps) => {
    let [score, rank] = [710, 0];
    return tableOf(
      steps.map(([drop, count]) => [(score -= drop), (rank += count)]),
    );
  });

test("a score has its row's cumulative rank, band and head count", () => {
  expect(rankOfScore(TABLE, 698)).toEqual({
    kind: "ranked",
    rank: 400,
    band: [332, 400],
    sharing: 69,
    inTopRow: false,
  });
});

test("a score that the table skips takes the row under it", () => {
  expect(rankOfScore(TABLE, 697).rank).toBe(520);
});

test("above the first row the rank is 1, with that row's band", () => {
  expect(rankOfScore(TABLE, 720)).toMatchObject({
    rank: 1,
    band: [1, 331],
    inTopRow: true,
  });
  expect(rankOfScore(TABLE, 699)).toMatchObject({
    rank: 331,
    band: [1, 331],
    inTopRow: true,
  });
});

test("no rank is invented below a table or without one", () => {
  expect(rankOfScore(TABLE, 679)).toEqual({
    kind: "belowTable",
    lowestScore: 680,
    lowestRank: 900,
  });
  expect(rankOfScore([], 600)).toEqual({ kind: "noTable" });
  expect(scoreOfRank(TABLE, 901)).toBeNull();
});

test("the equal score holds the same rank in the other year", () => {
  // prettier-ignore
  const other = tableOf([[690, 100], [689, 390], [688, 600]]);
  expect(equalScore(TABLE, other, 698)).toEqual({
    score: 688,
    inTopRow: false,
  });
  expect(equalScore(TABLE, other, 720)).toEqual({ score: 689, inTopRow: true });
  expect(equalScore(TABLE, other, 680)).toBeNull();
});

test("rank never worsens as the score rises", () => {
  fc.assert(
    fc.property(
      anyTable,
      fc.integer({ min: 450, max: 750 }),
      (table, score) => {
        expect(
          rankOfScore(table, score + 1).rank ?? Infinity,
        ).toBeLessThanOrEqual(rankOfScore(table, score).rank ?? Infinity);
      },
    ),
  );
});

test("a rank lies in the band of its own score", () => {
  fc.assert(
    fc.property(anyTable, fc.nat(), (table, draw) => {
      const rank = 1 + (draw % table.at(-1).cumulativeRank);
      const [best, worst] = rankOfScore(
        table,
        scoreOfRank(table, rank).score,
      ).band;
      expect(best <= rank && rank <= worst).toBe(true);
    }),
  );
});

test("the distribution counts everybody once, but for a last row that means 'all the rest'", () => {
  fc.assert(
    fc.property(anyTable, fc.integer({ min: 1, max: 25 }), (table, width) => {
      const buckets = scoreDistribution(
        [...table, { score: 0, cumulativeRank: 999_999 }],
        width,
      );
      expect(sumBy(buckets, "count")).toBe(table.at(-1).cumulativeRank);
    }),
  );
});
