import fc from "fast-check";
import { expect, test } from "vitest";

import { createWordFilter, findTextFault, MAX_BODY } from "./text";

test.each([
  ["one character", "好", undefined],
  ["2,000 emoji", "😀".repeat(2000), undefined],
  ["lines and tabs", "一\r\n\t二", undefined],
  ["2,001 characters", "字".repeat(2001), "tooLong"],
  ["only blanks", " 　\n\u200b\u3164", "empty"],
  ["a null", "a\0b", "unreadable"],
  ["half an emoji", "a\ud83d", "unreadable"],
])("%s", (_name, text, fault) =>
  expect(findTextFault(text, MAX_BODY)).toBe(fault),
);

test("the filter sees through fillers between a word's characters", () => {
  const findWord = createWordFilter(["代考", "VX"]);
  const filler = fc.string({
    unit: fc.constantFrom(" ", "*", "＊", ".", "-", "\u200b", "\n"),
  });
  fc.assert(
    fc.property(filler, (gap) => {
      expect(findWord(`四级代${gap}考包过`)).toBe("代考");
    }),
  );
  expect(findWord("加ｖｘ")).toBe("VX");
});

test("the filter does not join clauses, and a word of only fillers blocks nothing", () => {
  expect(createWordFilter(["代考", "*"])("在古代，考试叫科举")).toBeUndefined();
});
