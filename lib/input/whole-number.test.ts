import fc from "fast-check";
import { expect, test } from "vitest";

import { formatCount } from "@/lib/format";

import { MAX_RANK, readRank, readScore } from "./whole-number";

const fullWidth = (text) =>
  text.replace(/[!-~]/g, (char) =>
    String.fromCharCode(char.charCodeAt(0) + 0xfee0),
  );
const respelled = fc.constantFrom(
  (text) => text,
  fullWidth,
  (text) => ` ${text}\u3000`,
);

test("every spelling of a score gives that score", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 750 }),
      fc.constantFrom("", "分", " 分", ".0"),
      respelled,
      (score, suffix, respell) => {
        expect(readScore(respell(`${score}${suffix}`), 750)).toEqual({
          value: score,
        });
      },
    ),
  );
});

test("every spelling of a rank gives that rank", () => {
  const spellings = fc.constantFrom(
    String,
    formatCount,
    (rank) => `第${formatCount(rank)}名`,
    (rank) => `位次:${rank}`,
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_RANK }),
      spellings,
      respelled,
      (rank, spell, respell) => {
        expect(readRank(respell(spell(rank)))).toEqual({ value: rank });
      },
    ),
  );
});

test.each([
  ["2万3", 23_000],
  ["2.3万", 23_000],
  ["2.3w", 23_000],
  ["2万3638", 23_638],
  ["2万零36", 20_036],
  ["23 638", 23_638],
])("the rank %s is %i", (text, value) => {
  expect(readRank(text)).toEqual({ value });
});

test.each([
  [" ", "empty"],
  ["751", "outOfRange"],
  ["-1", "outOfRange"],
  ["600.5", "fraction"],
  ["6,00", "grouping"],
  ["6e2", "notANumber"],
  ["0x10", "notANumber"],
  ["分", "notANumber"],
])("the score %j is refused as %s", (text, fault) => {
  expect(readScore(text, 750)).toEqual({ fault });
});

test.each([
  ["0", "outOfRange"],
  ["23.638", "fraction"],
  ["23.000", "fraction"],
  ["23,63", "grouping"],
  ["2万36", "notANumber"],
])("the rank %j is refused as %s", (text, fault) => {
  expect(readRank(text)).toEqual({ fault });
});

test("oversized text is refused", () => {
  expect(readRank("9".repeat(1_000_000))).toEqual({ fault: "notANumber" });
});
