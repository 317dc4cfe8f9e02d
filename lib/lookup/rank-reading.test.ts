import fc from "fast-check";
import { expect, it } from "vitest";

import { yearTables } from "@/db/reference/lookup";
import { findProvince, PROVINCES } from "@/lib/admission/provinces";
import { describeRealData } from "@/test/support/reference";

import { poolFromLink } from "./pool";
import { readTable } from "./rank-reading";

const yearOf = (year, rows) => ({
  year,
  controlLines: [],
  table: rows.map(([score, cumulativeRank]) => ({ score, cumulativeRank })),
});

// prettier-ignore
const years = [
  yearOf(2023, [[690, 40], [689, 100], [688, 140]]),
  yearOf(2024, [[700, 50], [699, 80], [698, 150], [0, 900]]),
];
const read = (given, value, province = "河南") =>
  readTable(findProvince(province), years[1], years, given, value);

it("gives a score its rank, band and equal score", () => {
  expect(read("score", 699)).toMatchObject({
    rank: 80,
    band: [51, 80],
    sharing: 30,
    equals: [{ year: 2023, equal: { score: 689 } }],
  });
});

it("gives a rank its score, and carries that very rank to the other year", () => {
  expect(read("rank", 90)).toMatchObject({
    score: 698,
    band: [81, 150],
    equals: [{ equal: { score: 689 } }],
  });
});

it("gives rank 1 with the whole top row's band above the table", () => {
  expect(read("score", 720)).toMatchObject({
    rank: 1,
    band: [1, 50],
    inTopRow: true,
  });
});

it("has no equal score beyond the other table, or across a change of tracks", () => {
  expect(read("score", 698).equals).toEqual([{ year: 2023, equal: null }]);
  expect(read("score", 699, "安徽").equals).toEqual([]);
});

it("never answers a rank with the score 0 of a row for all the rest", () => {
  for (const rank of [500, 5000])
    expect(read("rank", rank)).toEqual({
      kind: "belowTable",
      lowestScore: 698,
      lowestRank: 150,
    });
});

it.each([
  [
    { province: "41", track: "history" },
    { provinceCode: "41", track: "arts" },
  ],
  [
    { province: "广东省", track: "文科" },
    { provinceCode: "44", track: "history" },
  ],
  [{ province: "33" }, { provinceCode: "33", track: "general" }],
  [{ province: "99", track: "physics" }, null],
  [{}, null],
])("reads the link %j as the pool %j", (link, pool) => {
  expect(poolFromLink(link)).toEqual(pool);
});

describeRealData("the real rank tables", (db) => {
  it("turn a rank into a score whose band holds that rank", async () => {
    const withTable = fc.constantFrom(
      ...PROVINCES.filter(({ rankTable }) => rankTable !== "none"),
    );
    await fc.assert(
      fc.asyncProperty(
        withTable,
        fc.integer({ min: 1, max: 30_000 }),
        async (province, rank) => {
          const tables = await yearTables(db, {
            provinceCode: province.code,
            track: "physics",
          });
          const { band } = readTable(
            province,
            tables.at(-1),
            tables,
            "rank",
            rank,
          );
          expect(rank).toBeGreaterThanOrEqual(band[0]);
          expect(rank).toBeLessThanOrEqual(band[1]);
        },
      ),
    );
  });
});
