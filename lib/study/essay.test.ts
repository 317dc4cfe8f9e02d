import { describe, expect, it } from "vitest";

import { bandOf, countWords, findEssayFault, scaledScore } from "./essay";

describe("countWords", () => {
  it.each([
    ["", 0],
    ["  Hello,\n\nworld!  ", 2],
    ["I don't think it’s well-known.", 5],
    ["Yes,we can.They cost 1,000.5 yuan", 7],
    ["Ｈｅｌｌｏ，ｗｏｒｌｄ。", 2],
    ["one - two — three--four", 4],
    ["a naïve café", 3],
    ["这不是 English 作文", 1],
  ])("counts %j as %i", (text, words) => {
    expect(countWords(text)).toBe(words);
  });
});

it.each([
  [30, "tooShort"],
  [49, "tooShort"],
  [50, null],
  [1000, null],
  [1001, "tooLong"],
])("finds that an essay of %i words is %s", (words, fault) => {
  expect(findEssayFault("word ".repeat(words))).toBe(fault);
});

it("refuses a few words of enormous length", () => {
  expect(findEssayFault(`${"a".repeat(300)} `.repeat(60))).toBe("tooLong");
});

it("places a score in its exam's band", () => {
  expect(bandOf("cet4", 0)).toBeNull();
  expect(bandOf("cet4", 3)).toEqual([1, 3]);
  expect(bandOf("cet6", 10)).toEqual([10, 12]);
  expect(bandOf("postgrad", 17)).toEqual([17, 20]);
});

it("scales only CET scores", () => {
  expect(scaledScore("cet4", 11)).toBe(78.1);
  expect(scaledScore("cet6", 15)).toBe(106.5);
  expect(scaledScore("postgrad", 15)).toBeNull();
});
