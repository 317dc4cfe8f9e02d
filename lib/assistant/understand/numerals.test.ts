import fc from "fast-check";
import { expect, test } from "vitest";

import { readNumeral } from "./numerals";

test.each([
  ["五百八", 580], ["五百零八", 508], ["六百一十二", 612], ["六零一", 601], ["十五", 15], ["十万", 100_000],
  ["一万三", 13_000], ["两万三千六", 23_600], ["一万零五百", 10_500], ["2万3", 23_000], ["2万3638", 23_638],
  ["2.3w", 23_000], ["1w5", 15_000], ["8k", 8000], ["十二万五", 125_000], ["600", 600],
])("%s is %i", (text, value) => expect(readNumeral(text)).toBe(value)); // prettier-ignore

test.each([
  "",
  "五六百",
  "两三万",
  "万一",
  "一万万",
  "三十百",
  "1.2.3",
  "600分",
])("%s is no number", (text) => {
  expect(readNumeral(text)).toBeUndefined();
});

function spell(value) {
  const units = ["", "十", "百", "千", "万"];
  const digits = [...String(value)].map(
    (digit, index, all) =>
      "零一二三四五六七八九"[digit] +
      (digit === "0" ? "" : units[all.length - 1 - index]),
  );
  return digits.join("").replace(/零+/g, "零").replace(/零$/, "");
}

test("any number written out in full reads back", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }),
      (value) => readNumeral(spell(value)) === value,
    ),
  );
});
