import minBy from "lodash/minBy";

import type { Programme } from "@/lib/admission/lines";
import { DATA_YEARS } from "@/lib/admission/years";
import { inChinese as t } from "@/lib/i18n";

import type { Question } from "../question";
import { collegeCutoff, describeLines, type Lookup } from "./college-cutoff";
import { collegesOf, type Desk, mergeReplies, type Reply } from "./desk";
import {
  collegesCard,
  factsCard,
  fieldsAt,
  inFields,
  programmesCard,
  toPastLines,
} from "./lines";
import { everyMajorCutoff, fieldCutoff } from "./major-cutoff";
import { ASK_PROVINCE, forEachPool } from "./pools";
import { answerThreshold, risingLines } from "./threshold";
import { listed, poolName, sentence } from "./wording";
import { hasFigure } from "../understand/candidate";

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
