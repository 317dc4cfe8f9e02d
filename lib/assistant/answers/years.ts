import { comingExamYear, DATA_YEARS } from "@/lib/admission/years";

import type { Question } from "../question";

const JUNE = 5;

/** The held years, those asked about first and then the newest. */
export function yearsToShow({ years }: Question): number[] {
  const newestFirst = [...DATA_YEARS].reverse();
  return [
    ...newestFirst.filter((year) => years.includes(year)),
    ...newestFirst.filter((year) => !years.includes(year)),
  ];
}

/** Opens an answer whose year is not held, so that another year's figure is never taken for it. */
export function missingYearsNote(
  { years, intent, candidate }: Question,
  today: Date,
): string | undefined {
  const missing = years.filter((year) => !DATA_YEARS.includes(year));
  // 今年位次2万，相当于24年多少分 asks nothing of this year.
  const convertsRank =
    intent === "rank" &&
    candidate.rank !== undefined &&
    missing.length < years.length;
  if (missing.length === 0 || convertsRank) return undefined;
  // From June on, this year's figures may be out.
  const firstUnknown =
    comingExamYear(today) +
    Number(
      comingExamYear(today) === today.getFullYear() && today.getMonth() >= JUNE,
    );
  const held = `${DATA_YEARS.join("、")} 年`;
  return missing.every((year) => year >= firstUnknown)
    ? `${missing.join("、")} 年的数据还没有产生，谁也无法提前确定。我这里有 ${held}的，可以作参考。`
    : `我这里没有 ${missing.join("、")} 年的数据，只收录了 ${held}的。其他年份请查省考试院或学校招生网。`;
}
