import fc from "fast-check";
import { expect, it } from "vitest";

import { redact, REDACTED } from "./redact";

const fullWidth = (text) =>
  text
    .replace(/[!-~]/g, (sign) =>
      String.fromCharCode(sign.charCodeAt(0) + 0xfee0),
    )
    .replaceAll(" ", "　");

it.each([
  "13812345678",
  "138 1234 5678",
  "138-1234-5678",
  "138.1234.5678",
  "+86 138 1234 5678",
  "008613812345678",
  "1 3 8 1 2 3 4 5 6 7 8",
  "幺三八一二三四五六七八",
  "0371-67781234",
  "(010) 6278 1234",
  "410102200806071234",
  "41010220080607123X",
  "410102 20080607 123x",
  "410102 2008 06 07 1234",
  "4101 0220 0806 0712 3X",
  "410102080607123",
  "27410101150123",
  "2741 0101 1501 23",
  "27 41 0101 15 0123",
  "010150123",
  "li.ming+gk@example.com",
])("removes %s, in full width too", (number) => {
  for (const typed of [number, fullWidth(number)]) {
    expect(redact(`我的是${typed}，河南600分`)).toBe(
      `我的是${REDACTED}，河南600分`,
    );
    expect(redact(`${typed} 600分 23638名`)).toBe(`${REDACTED} 600分 23638名`);
  }
});

it.each([
  ["手机号：1381 2345 678 600 23638", "手机号：# 600 23638"],
  ["电话 138 123 456 78 考了600", "电话 # 考了600"],
  ["准考证号是 0101 5012 3 600分", "准考证号是 # 600分"],
  ["考号1501234，位次23638", "考号#，位次23638"],
  ["身份证 410 102 2008 0607 1234", "身份证 #"],
  ["13812345678分数600", "#分数600"],
  ["138 1234 5678 位次23638", "# 位次23638"],
  ["查成绩27410101150123", "查成绩#"],
  ["600 13812345678 23638", "600 # 23638"],
  ["138 1234 5678一本线多少", "#一本线多少"],
])("reads %s as %s", (typed, sent) => {
  expect(redact(typed)).toBe(sent.replace("#", REDACTED));
});

it.each([
  "语数外物 130 125 140 88",
  "河南 2024 600 23638",
  "2023-2024 580-600 能上985 211吗",
  "位次 1500 1600 620",
  "排名1,234,567",
  "１２３４５６名　６００分",
  "预算 150 5000 8000元",
  "专业代码080901，院校代码10459",
  "五百八十分，两万三千六百三十八名",
  "九八五二一一",
  "热线12356",
])("leaves %s alone", (typed) => {
  expect(redact(typed)).toBe(typed);
});

it("never harms a year, a score and a rank, however they are spaced", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 200, max: 900 }),
      fc.integer({ min: 1, max: 999_999 }),
      fc.constantFrom(" ", "  ", "-", "，", "\n"),
      fc.shuffledSubarray([0, 1, 2], { minLength: 2 }),
      (score, rank, gap, order) => {
        const typed = `河南 ${order.map((index) => [2024, score, rank][index]).join(gap)} 能上郑大吗`;
        expect(redact(typed)).toBe(typed);
      },
    ),
    { numRuns: 2000 },
  );
});

it("changes nothing the second time, so app and server may both apply it", () => {
  const once = redact(
    "手机13812345678 600 23638 考生号27410101150123 130 125 140",
  );
  expect(redact(once)).toBe(once);
});
