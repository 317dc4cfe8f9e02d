import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";

import type { College } from "@/lib/admission/college";
import type { Pool, Programme } from "@/lib/admission/lines";
import type { PastLine } from "@/lib/admission/report/report";
import { TRACK_NAMES } from "@/lib/admission/tracks";
import { DATA_YEARS } from "@/lib/admission/years";
import { inChinese as t } from "@/lib/i18n";

import type { Question } from "../question";
import { collegesOf, type Desk, mergeReplies, type Reply } from "./desk";
import {
  collegesCard,
  factsCard,
  fieldsAt,
  inFields,
  mainLines,
  ordinaryProgrammes,
  programmesCard,
  toPastLines,
} from "./lines";
import { ASK_PROVINCE, forEachPool } from "./pools";
import { answerThreshold, risingLines } from "./threshold";
import { lineOf, listed, poolName, sentence } from "./wording";
import { yearsToShow } from "./years";
import { hasFigure } from "../understand/candidate";

interface Lookup {
  college: College;
  pool: Pool;
  question: Question;
  desk: Desk;
}

/** 2024 年武汉大学在河南理科的投档线是…；2023 年是…。 The year asked about leads. */
function describeLines(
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

async function collegeCutoff(lookup: Lookup): Promise<Reply> {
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

const GROUP_LINE_NOTE =
  "标为「专业组线」的是整个专业组的最低分，这个专业本身可能更高。";
const hasGroupLine = (programmes: readonly Programme[]) =>
  programmes.some(({ lines }) =>
    lines.some(({ figure }) => figure === "groupLine"),
  );

async function fieldCutoff(lookup: Lookup): Promise<Reply> {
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

async function everyMajorCutoff(lookup: Lookup): Promise<Reply> {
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

async function specialCutoff(
  lookup: Lookup,
  type: "joint" | "specialPlan" | "early",
): Promise<Reply> {
  const { college, pool, question, desk } = lookup;
  const [lines, programmes] = await Promise.all([
    desk.source.linesOfCollege(pool, college.id),
    desk.source.programmesOfCollege(pool, college.id),
  ]);
  const isOfType = (entry: Pick<Programme, "admissionType" | "level">) =>
    entry.admissionType === type && entry.level === college.level;
  const special = programmes.filter(isOfType);
  const held = [
    ...lines.filter(isOfType),
    ...special.flatMap((programme) => programme.lines),
  ];
  const lowest = DATA_YEARS.flatMap(
    (year) =>
      minBy(
        held.filter((line) => line.year === year),
        "minScore",
      ) ?? [],
  );
  const name = `${college.name}「${t(`terms.admissionType.${type}`)}」`;
  const finding =
    lowest.length > 0
      ? describeLines(name, toPastLines(lowest, pool), lookup)
      : `没有收录${name}在${poolName(pool)}的录取线。`;
  const ordinary = await collegeCutoff(lookup);
  return {
    say: [
      finding,
      !ordinary.isBlank && `普通类作对照：${ordinary.say.join("")}`,
    ],
    isBlank: lowest.length === 0,
    notes: [
      type === "joint"
        ? "这类项目学费高得多，一般不能转到普通专业，我不给它分冲稳保。"
        : "这类招生有资格要求，名额少、波动大，我不给它分冲稳保。",
    ],
    cards: [
      programmesCard(college, pool, [
        ...inFields(special, question.fields),
        ...special,
      ]),
      ...(ordinary.cards ?? []),
    ],
  };
}

const PEERS_EACH_WAY = 3;

async function peerCutoffs(lookup: Lookup): Promise<Reply> {
  const { college, pool, question, desk } = lookup;
  const rows = (await risingLines(pool, question, desk))
    .map(({ row }) => row)
    .reverse();
  const place = rows.findIndex((row) => row.college.id === college.id);
  if (place < 0) return collegeCutoff(lookup);
  const start = Math.max(0, place - PEERS_EACH_WAY);
  const end = place + 1 + PEERS_EACH_WAY;
  const side = (word: string, from: number, to: number) =>
    from < Math.min(to, rows.length) &&
    `略${word}或持平的有${listed(rows.slice(from, to).map((row) => row.college))}`;
  return {
    say: [
      sentence(
        `在${poolName(pool)}，和${college.name}的录取线相比`,
        side("高", start, place),
        side("低", place + 1, end),
      ),
    ],
    cards: [
      collegesCard(`${poolName(pool)}录取线`, rows.slice(start, end), pool),
    ],
  };
}

async function cutoffOf(lookup: Lookup): Promise<Reply> {
  const { aspect, fields } = lookup.question;
  if (aspect === "joint" || aspect === "specialPlan" || aspect === "early")
    return specialCutoff(lookup, aspect);
  if (aspect === "peers") return peerCutoffs(lookup);
  if (fields.length > 0) return fieldCutoff(lookup);
  if (aspect) return everyMajorCutoff(lookup);

  const reply = await collegeCutoff(lookup);
  if (!reply.isBlank) return reply;
  // Military and police colleges admit only early, and some campuses only to joint programmes.
  const lines = await lookup.desk.source.linesOfCollege(
    lookup.pool,
    lookup.college.id,
  );
  const type = (["early", "joint"] as const).find((each) =>
    lines.some(({ admissionType }) => admissionType === each),
  );
  return type ? specialCutoff(lookup, type) : reply;
}

export async function answerCutoff(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { candidate } = question;
  const colleges = collegesOf(question, desk);
  if (colleges.length === 0) return answerThreshold(question, desk);
  if (!candidate.provinceCode) {
    return {
      say: [
        `${listed(colleges)}${listed(question.fields)}的录取分数线和位次，各省、各科类都不一样。`,
      ],
      cards: [factsCard(colleges)],
      ...ASK_PROVINCE,
    };
  }
  const reply = await forEachPool(candidate, desk, async (pool) =>
    mergeReplies(
      await Promise.all(
        colleges.map(async (college) =>
          cutoffOf({
            college,
            pool,
            question: {
              ...question,
              fields: await fieldsAt(college, pool, question, desk),
            },
            desk,
          }),
        ),
      ),
    ),
  );
  return {
    ...reply,
    followUps: [
      hasFigure(candidate) ? "我有希望吗" : "我能上吗",
      ...(reply.followUps ?? []),
      "学费多少",
    ],
  };
}
