import { expect, test } from "vitest";

import { rankAt, SCALE } from "@/test/support/admissions";

import { standingOf } from "./standing";

const stand = (result) => standingOf(SCALE, result);

test("the slip rank wins over the estimate, and names the score that it equals", () => {
  expect(stand({ score: 600 })).toMatchObject({
    rank: 50_300,
    source: "estimate",
    equalScore: null,
  });
  expect(stand({ score: 600, slipRank: 60_000 })).toMatchObject({
    rank: 60_000,
    source: "slip",
    equalScore: { score: 580 },
  });
});

test("in the top row the worst rank is used", () => {
  expect(stand({ score: 720 })).toMatchObject({
    rank: 300,
    source: "topRow",
    estimate: { rank: 1, band: [1, 300] },
  });
});

test("below the table only a slip gives a rank", () => {
  expect(stand({ score: 150 })).toMatchObject({ rank: null, source: "none" });
  expect(stand({ score: 150, slipRank: 260_000 })).toMatchObject({
    rank: 260_000,
    slipDoubtful: false,
  });
});

test.each([
  [600, 5030, true],
  [600, 503_000, true],
  [400, 15_030, true],
  [600, 65_000, false],
  [698, 40, false],
  [720, 3, false],
])("at %i, slip rank %i is queried: %s", (score, slipRank, doubtful) => {
  expect(stand({ score, slipRank }).slipDoubtful).toBe(doubtful);
});

test("the undergraduate line is met by score, or by rank when there is a slip", () => {
  expect(stand({ score: 440 })).toMatchObject({
    level: "undergraduate",
    line: { near: true },
  });
  expect(stand({ score: 439 })).toMatchObject({
    level: "vocational",
    line: { near: true },
  });
  expect(stand({ score: 430, slipRank: rankAt(441) }).level).toBe(
    "undergraduate",
  );
  expect(stand({ score: 600 }).line.near).toBe(false);
});

test("the candidate's word on this year's line wins", () => {
  expect(stand({ score: 435, aboveLine: true })).toMatchObject({
    level: "undergraduate",
    line: { answered: true },
  });
  expect(stand({ score: 445, aboveLine: false }).level).toBe("vocational");
});
