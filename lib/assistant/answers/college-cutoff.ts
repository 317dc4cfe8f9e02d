import sortBy from "lodash/sortBy";

import type { College } from "@/lib/admission/college";
import type { Pool } from "@/lib/admission/lines";
import type { PastLine } from "@/lib/admission/report/report";
import { TRACK_NAMES } from "@/lib/admission/tracks";
import { DATA_YEARS } from "@/lib/admission/years";
import { inChinese as t } from "@/lib/i18n";

import type { Question } from "../question";
import { type Desk, type Reply } from "./desk";
import { collegesCard, mainLines } from "./lines";
import { lineOf, poolName } from "./wording";
import { yearsToShow } from "./years";

export interface Lookup {
  college: College;
  pool: Pool;
  question: Question;
  desk: Desk;
}

/** 2024 年武汉大学在河南理科的投档线是…；2023 年是…。 The year asked about leads. */
export function describeLines(
  subject: string,
  lines: readonly PastLine[],
  { pool, question }: Lookup,
): string {
  const years = yearsToShow(question);
  const [first, ...others] = sortBy(lines, ({ year }) => years.indexOf(year));
  if (!first)
    return `没有收录${subject}在${poolName(pool)}的录取线，可能当年没有招生，或只在提前批等特殊类型招生，请查学校招生网。`;

  const absent = question.years.filter(
    (year) =>
      DATA_YEARS.includes(year) && !lines.some((line) => line.year === year),
  );
  const rest = others.map(
    (line) =>
      `；${line.year} 年${line.track === first.track ? "" : TRACK_NAMES[line.track]}是 ${lineOf(line).replaceAll("**", "")}`,
  );
  const lead = `${first.year} 年${subject}在${poolName(pool, first.year)}的${t(`terms.figure.${first.figure}`)}是 ${lineOf(first)}`;
  return `${absent.map((year) => `没有收录 ${year} 年的这条线。`).join("")}${lead}${rest.join("")}。`;
}

export async function collegeCutoff(lookup: Lookup): Promise<Reply> {
  const { college, pool, desk } = lookup;
  const own = await mainLines(college, pool, desk);
  // A college that has since been raised to 本科 has only its 专科 lines.
  const lines =
    own.length > 0
      ? own
      : await mainLines({ ...college, level: "vocational" }, pool, desk);
  const note =
    lines.length > own.length
      ? "只收录了它的专科录取线，不能当作本科线"
      : undefined;
  return {
    say: [
      describeLines(
        note ? `${college.name}「专科」` : college.name,
        lines,
        lookup,
      ),
      note && `${note}。`,
    ],
    isBlank: lines.length === 0,
    notes: [
      lines.length > 0 &&
        "这是普通类的最低线，不含专项计划等特殊类型，热门专业会更高。比较时看位次，别只看分数。",
    ],
    cards: [
      collegesCard(`${poolName(pool)}录取线`, [{ college, lines, note }], pool),
    ],
    followUps: [`${college.name}各专业多少分`],
  };
}
