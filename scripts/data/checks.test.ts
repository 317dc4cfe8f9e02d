import { expect, it } from "vitest";

import { madeUpData } from "@/dev/made-up/made-up-data";

import { findFaults } from "./checks";
import { Ledger } from "./ledger";
import { unknownCollege } from "./lines/identify";

const whole = madeUpData();
const small = {
  ...whole,
  pools: whole.pools.map((pool) => ({
    ...pool,
    collegeLines: pool.collegeLines.slice(0, 10),
    programmes: pool.programmes.slice(0, 5),
  })),
};

function faultsAfter(damage, floors = {}) {
  const data = structuredClone(small);
  const ledger = new Ledger();
  const henan = data.pools.find(
    (pool) => pool.provinceCode === "41" && pool.track === "physics",
  );
  damage({ data, henan, tally: ledger.open({ repo: "a/b", path: "c.xlsx" }) });
  return findFaults(data, ledger, floors).join("\n");
}

it("passes sound data", () => {
  expect(faultsAfter(() => {})).toBe("");
});

it.each([
  [
    "河南 2024 理科 has a rank table that is not monotonic",
    ({ henan }) => (henan.rankTables.get(2024)[200].cumulativeRank = 1),
  ],
  [
    "河南 2023 理科 has no rank table",
    ({ henan }) => henan.rankTables.delete(2023),
  ],
  [
    "河南 2024 理科 is missing",
    ({ data, henan }) => data.pools.splice(data.pools.indexOf(henan), 1),
  ],
  [
    "has no undergraduate control line",
    ({ henan }) => (henan.controlLines = []),
  ],
  ["has no college lines", ({ henan }) => (henan.collegeLines = [])],
  [
    "a score of 751, over the maximum of 750",
    ({ henan }) => (henan.programmes[0].lines[0].minScore = 751),
  ],
  [
    "whose rank, 99999, contradicts the table",
    ({ henan }) => (henan.collegeLines[0].minRank = 99_999),
  ],
  [
    "a/b: c.xlsx has 3 rows neither imported nor left out",
    ({ tally }) => (tally.read = 3),
  ],
  [
    "resolve to a college",
    ({ tally }) => tally.leaveOut(unknownCollege("undergraduate"), 5),
  ],
  [
    "resolve to the catalogue",
    ({ data }) =>
      data.pools.forEach((pool) => (pool.programmes[0].fieldCodes = [])),
  ],
])("finds: %s", (fault, damage) => {
  expect(faultsAfter(damage)).toContain(fault);
});

it("finds coverage under the floor", () => {
  expect(
    faultsAfter(() => {}, { 41: { colleges: 1, majorLines: 11 } }),
  ).toContain("河南 2023 has 10 majorLines, under the floor of 11");
});
