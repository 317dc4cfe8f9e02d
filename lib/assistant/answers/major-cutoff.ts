import sortBy from "lodash/sortBy";

import type { Programme } from "@/lib/admission/lines";

import { collegeCutoff, describeLines, type Lookup } from "./college-cutoff";
import { mergeReplies, type Reply } from "./desk";
import {
  inFields,
  ordinaryProgrammes,
  programmesCard,
  toPastLines,
} from "./lines";
import { lineOf, poolName } from "./wording";
import { yearsToShow } from "./years";

const GROUP_LINE_NOTE =
  "标为「专业组线」的是整个专业组的最低分，这个专业本身可能更高。";
const hasGroupLine = (programmes: readonly Programme[]) =>
  programmes.some(({ lines }) =>
    lines.some(({ figure }) => figure === "groupLine"),
  );

export async function fieldCutoff(lookup: Lookup): Promise<Reply> {
  const { college, pool, question, desk } = lookup;
  const programmes = await ordinaryProgrammes(college, pool, desk);
  const [year] = yearsToShow(question);
  // Of a major's several classes, the lowest in the year asked about stands for it.
  const lowestFirst = sortBy(
    programmes,
    ({ lines }) => lines.find((line) => line.year === year)?.minScore,
  );
  const found = question.fields.map((field) => ({
    field,
    programme: inFields(lowestFirst, [field])[0],
  }));
  const say = found.map(({ field, programme }) => {
    if (!programme)
      return `没有收录${college.name}${field.name}在${poolName(pool)}的普通类录取线，可能没有在这个科类招生。`;
    const lines = describeLines(
      `${college.name}「${programme.name}」`,
      toPastLines(programme.lines, pool),
      lookup,
    );
    return programme.majorCode === null &&
      programme.name !== field.name &&
      college.level === "undergraduate"
      ? `${lines}这是大类招生，入学后再分流。`
      : lines;
  });
  const shown = inFields(lowestFirst, question.fields);
  if (shown.length === 0)
    return {
      ...mergeReplies([{ say }, await collegeCutoff(lookup)]),
      isBlank: true,
    };
  return {
    say,
    notes: [hasGroupLine(shown) && GROUP_LINE_NOTE],
    cards: [programmesCard(college, pool, shown)],
    followUps: [`${college.name}哪个专业分最低`],
  };
}

export async function everyMajorCutoff(lookup: Lookup): Promise<Reply> {
  const { college, pool, question, desk } = lookup;
  const [year] = yearsToShow(question);
  const programmes = await ordinaryProgrammes(college, pool, desk);
  const lined = programmes.flatMap((programme) =>
    toPastLines(programme.lines, pool).flatMap((line) =>
      line.year === year ? [{ programme, line }] : [],
    ),
  );
  const rising = sortBy(lined, ({ line }) => line.score);
  const [lowest, highest] = [rising[0], rising.at(-1)];
  if (!lowest || !highest)
    return mergeReplies([
      { say: [`没有收录${college.name}在${poolName(pool)}的分专业录取线。`] },
      await collegeCutoff(lookup),
    ]);

  const ends = [
    `最低的是「${lowest.programme.name}」 ${lineOf(lowest.line)}`,
    `最高的是「${highest.programme.name}」 ${lineOf(highest.line)}`,
  ];
  const shown = rising.map(({ programme }) => programme);
  if (question.aspect !== "lowest")
    [ends, shown].forEach((list) => list.reverse());
  return {
    say: [
      `${year} 年${college.name}在${poolName(pool, year)}已收录的 ${rising.length} 个普通类专业里，${ends.join("，")}。`,
    ],
    notes: [hasGroupLine(shown) && GROUP_LINE_NOTE],
    cards: [programmesCard(college, pool, shown)],
  };
}
