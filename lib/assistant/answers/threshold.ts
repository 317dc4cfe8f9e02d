import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import type { Pool } from "@/lib/admission/lines";
import { LATEST_YEAR } from "@/lib/admission/years";

import type { CollegeRow } from "../answer";
import type { Question } from "../question";
import { joinWishes } from "../wishes";
import type { Desk, Reply } from "./desk";
import { CARD_ROWS, collegesCard } from "./lines";
import { ASK_PROVINCE, forEachPool } from "./pools";
import { wantedMajors, wishedOffers } from "./shortlist";
import { lineOf, listed, poolName } from "./wording";
import { yearsToShow } from "./years";

/** Every college of the kind asked about with its line for the year, or its lowest for the field, lowest first. */
export async function risingLines(
  pool: Pool,
  question: Question,
  { source }: Desk,
) {
  const admissions = await source.admissions(
    pool,
    question.wishes.level ?? "undergraduate",
  );
  const [year = LATEST_YEAR] = yearsToShow(question);
  const rows: CollegeRow[] =
    question.fields.length > 0
      ? wantedMajors(admissions, question).map(({ college, major }) => ({
          college,
          major: major.title.name,
          lines: major.lines,
        }))
      : wishedOffers(admissions, question).map(({ college, lines }) => ({
          college,
          lines,
        }));
  const lined = rows.flatMap((row) =>
    row.lines.flatMap((line) => (line.year === year ? [{ row, line }] : [])),
  );
  return uniqBy(
    sortBy(lined, ({ line }) => line.score),
    ({ row }) => row.college.id,
  );
}

/** What it takes to enter any college of a kind: 上 211 要多少分, 学临床最低多少分. */
export async function answerThreshold(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const kind = joinWishes(question.wishes);
  const subject = `「${[kind && `${kind}院校`, listed(question.fields)].filter(Boolean).join("的") || "本科院校"}」`;
  if (!question.candidate.provinceCode)
    return {
      say: [`${subject}要多少分、多少位次，每个省都不一样。`],
      ...ASK_PROVINCE,
    };

  return forEachPool(question.candidate, desk, async (pool) => {
    const rising = await risingLines(pool, question, desk);
    const [lowest, highest] = [rising[0], rising.at(-1)];
    if (!lowest || !highest)
      return { say: [`没有收录${subject}在${poolName(pool)}的普通类录取线。`] };
    const { year } = lowest.line;
    const range = `最低的是${lowest.row.college.name} ${lineOf(lowest.line)}，最高的是${highest.row.college.name} ${lineOf(highest.line)}`;
    const rows = rising.map(({ row }) => row);
    return {
      say: [
        `${year} 年在${poolName(pool)}招生的${subject}收录了 ${rows.length} 所，${range}。`,
      ],
      notes: [
        "门槛最低的往往地处偏远或学费较高，想有挑选的余地，要比它高出一截。",
      ],
      cards: [
        collegesCard(
          `${poolName(pool)}门槛最低的`,
          rows.slice(0, CARD_ROWS),
          pool,
        ),
        collegesCard(
          `${poolName(pool)}门槛最高的`,
          rows.slice(CARD_ROWS).slice(-1),
          pool,
        ),
      ],
      followUps: ["我的成绩能上哪些"],
    };
  });
}
