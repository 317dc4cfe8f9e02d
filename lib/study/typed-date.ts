import uniq from "lodash/uniq";
import moment from "moment";

import { readNumeral } from "@/lib/assistant/understand/numerals";
import { tidy } from "@/lib/input/tidy";

import { DAY_FORMAT } from "./days";

export const DATE_YEARS = { first: 2000, last: 2099 };

export type DateFault =
  | { fault: "unreadable" | "incomplete" | "unclear" | "noSuchYear" }
  | { fault: "noSuchMonth"; month: number }
  | { fault: "noSuchDay"; year: number; month: number; length: number }
  | { fault: "twoReadings"; one: string; other: string };

export type DateReading = { date: string } | DateFault;

const MAX_LENGTH = 60;
const WEEKDAY =
  /\(?(?:(?:星期|周|礼拜)[一二三四五六日天]|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)\)?/i;
const CHINESE_NUMBER = /[零〇一二三四五六七八九十]+/g;
const DIGITS_AND_MARKS = /^[\d\s\-‐-―−_/\\.。,、·年月日号]+$/;
const ENGLISH_FORMATS = [
  "D MMMM YYYY",
  "MMMM D YYYY",
  "YYYY MMMM D",
  "D MMM YYYY",
  "MMM D YYYY",
  "YYYY MMM D",
];

function dateOf(year: number, month: number, day: number): DateReading {
  if (year < DATE_YEARS.first || year > DATE_YEARS.last)
    return { fault: "noSuchYear" };
  if (month < 1 || month > 12) return { fault: "noSuchMonth", month };
  const firstDay = moment.utc([year, month - 1]);
  const length = firstDay.daysInMonth();
  if (day < 1 || day > length)
    return { fault: "noSuchDay", year, month, length };
  return { date: firstDay.date(day).format(DAY_FORMAT) };
}

/** With the year last, some countries put the day first and some the month. */
function readYearLast(
  first: number,
  second: number,
  year: number,
): DateReading {
  const readings = [dateOf(year, first, second), dateOf(year, second, first)];
  const [one, other] = uniq(
    readings.flatMap((reading) => ("date" in reading ? [reading.date] : [])),
  );
  if (one && other) return { fault: "twoReadings", one, other };
  return dateOf(year, Math.min(first, second), Math.max(first, second));
}

function readEnglish(text: string): DateReading {
  const words =
    text
      .replace(/(\d)(?:st|nd|rd|th)\b/i, "$1")
      .replace(/\bsept\b/i, "Sep")
      .match(/[a-z]+|\d+/gi) ?? [];
  const spelling = words.map((word) => word.replace(/^0/, "")).join(" ");
  const date = moment.utc(spelling, ENGLISH_FORMATS, "en", true);
  return date.isValid()
    ? dateOf(date.year(), date.month() + 1, date.date())
    : { fault: "unreadable" };
}

/** A space parts the numbers of "2027 6 7", and is a slip in "20 27-6-7". */
function numbersOf(text: string): string[] {
  const spaced = text.match(/\d+/g) ?? [];
  if (spaced.length === 3) return spaced;
  return (
    tidy(text)
      .replace(/^(\d{4})\D?(\d\d)(\d\d)$/, "$1-$2-$3")
      .match(/\d+/g) ?? []
  );
}

/** Reads a date in any usual spelling. It never guesses a year or an order. */
export function readDate(typed: string): DateReading {
  if (typed.trim().length > MAX_LENGTH) return { fault: "unreadable" };
  const text = typed
    .split(/\s+/)
    .map(tidy)
    .join(" ")
    .replace(WEEKDAY, "")
    .replace(CHINESE_NUMBER, (number) => String(readNumeral(number) ?? number))
    .replace(/^ ?(\d\d ?年)/, "20$1");
  if (/[a-z]/i.test(text)) return readEnglish(text);
  if (!DIGITS_AND_MARKS.test(text)) return { fault: "unreadable" };

  const [first, second, third, ...rest] = numbersOf(text);
  if (!first || rest.length > 0) return { fault: "unreadable" };
  if (!second || !third)
    return { fault: first.length > 4 ? "unclear" : "incomplete" };
  if (first.length > 2)
    return dateOf(Number(first), Number(second), Number(third));
  if (third.length < 4) return { fault: "unclear" };
  return readYearLast(Number(first), Number(second), Number(third));
}
