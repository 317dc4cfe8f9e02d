import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays } from "./days";
import { readDate } from "./typed-date";

test.each([
  "2027-06-07",
  "2027-6-7",
  "2027/06/07",
  "2027.6.7",
  "2027。6。7",
  "2027 6 7",
  "20270607",
  "2027 0607",
  "2027年6月7日",
  "2027年06月07号",
  "2027 年 6 月 7 日",
  "27年6月7日",
  "2027年6月7日 星期一",
  "2027-6-7（周一）",
  "二〇二七年六月七日",
  "二零二七年六月七号",
  "２０２７－０６－０７",
  "２０２７／６／７",
  "２０２７０６０７",
  "  2027 - 6 - 7\n",
  "20 27-6-7",
  "2027–06–07",
  "2027-\u200b06-07",
  "7 June 2027",
  "07 Jun 2027",
  "Monday, June 7th, 2027",
])("%j is 7 June 2027", (typed) => {
  expect(readDate(typed)).toEqual({ date: "2027-06-07" });
});

test.each([
  ["25/12/2027", { date: "2027-12-25" }],
  ["12/25/2027", { date: "2027-12-25" }],
  ["二〇二七年十二月二十五日", { date: "2027-12-25" }],
  ["6/6/2027", { date: "2027-06-06" }],
  ["2028-2-29", { date: "2028-02-29" }],
  [
    "6/7/2027",
    { fault: "twoReadings", one: "2027-06-07", other: "2027-07-06" },
  ],
  ["27-6-7", { fault: "unclear" }],
  ["2027117", { fault: "unclear" }],
  ["6月7日", { fault: "incomplete" }],
  ["2027年6月", { fault: "incomplete" }],
  ["2027-2-29", { fault: "noSuchDay", year: 2027, month: 2, length: 28 }],
  ["20270631", { fault: "noSuchDay", year: 2027, month: 6, length: 30 }],
  ["2027-6-0", { fault: "noSuchDay", year: 2027, month: 6, length: 30 }],
  ["2027-13-1", { fault: "noSuchMonth", month: 13 }],
  ["20277-6-7", { fault: "noSuchYear" }],
  ["202-6-7", { fault: "noSuchYear" }],
  ["2027-6-7-8", { fault: "unreadable" }],
  ["明天", { fault: "unreadable" }],
  ["", { fault: "unreadable" }],
])("%j reads as %j", (typed, reading) => {
  expect(readDate(typed)).toEqual(reading);
});

const fullWidth = (text) =>
  text.replace(/[!-~]/g, (mark) =>
    String.fromCharCode(mark.charCodeAt(0) + 0xfee0),
  );

test("every date reads back from each of its spellings", () => {
  fc.assert(
    fc.property(fc.nat(36_500), (offset) => {
      const date = addDays("2000-01-01", offset);
      const [year, month, day] = date.split("-").map(Number);
      const spellings = [
        date,
        date.replaceAll("-", ""),
        `${year}/${month}/${day}`,
        ` ${year} 年 ${month} 月 ${day} 日`,
      ];
      for (const spelling of [...spellings, ...spellings.map(fullWidth)])
        expect(readDate(spelling)).toEqual({ date });
    }),
  );
});

test("any text gives a real date or a fault", () => {
  const piece = fc.constantFrom(
    "2027",
    "0",
    "2",
    "13",
    "29",
    "31",
    "-",
    "/",
    " ",
    "年",
    "月",
    "十",
    "〇",
    "May",
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const reading = readDate(pieces.join(""));
      if (reading.date)
        expect(new Date(reading.date).toISOString()).toContain(reading.date);
      else expect(reading.fault).toBeTypeOf("string");
    }),
    { numRuns: 3000 },
  );
  expect(readDate("1".repeat(1_000_000))).toEqual({ fault: "unreadable" });
});
