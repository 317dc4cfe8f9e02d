import compact from "lodash/compact";
import difference from "lodash/difference";
import union from "lodash/union";

import { provinceOf } from "@/lib/admission/provinces";
import { daysUntil, nextGaokao } from "@/lib/calendar";
import type { QaEntry } from "@/lib/knowledge/qa";
import type { QaMatch } from "@/lib/knowledge/qa-search";

import { questionsIn, searchBothWays, SURE } from "../knowledge";
import type { Question } from "../question";
import { collegesOf, type Desk, mergeReplies, type Reply } from "./desk";
import { factsCard } from "./lines";
import { listed } from "./wording";

export function searchKnowledge(
  question: Question,
  { searchQa }: Desk,
): QaMatch[] {
  return searchBothWays(searchQa, question, question.candidate.provinceCode);
}

/** The entry's own question heads it, since a bare 不能 could be read as the reply to other words. */
function entryReply({ id, question, answer, basis }: QaEntry): Reply {
  return {
    say: [`**${question}**`, answer.trim()],
    cards: [
      { kind: "reading", rows: [{ id, title: question }], source: basis },
    ],
  };
}

/** A runner-up this close is as likely to be the answer as the best match. */
const CLOSE_SECOND = 0.08;

const isSure = ({ confidence }: QaMatch) => confidence >= SURE;

function likeliestEntries([best, second]: readonly QaMatch[]): QaEntry[] {
  if (!best) return [];
  const isClose =
    second &&
    (!isSure(best) || second.confidence >= best.confidence - CLOSE_SECOND) &&
    !best.entry.provinceCode;
  return isClose ? [best.entry, second.entry] : [best.entry];
}

/** The entry that answers the question, or the two that may. Undefined when none does for sure. */
export function sureReply(
  matches: readonly QaMatch[],
  least = SURE,
): Reply | undefined {
  return matches.some(({ confidence }) => confidence >= least)
    ? mergeReplies(likeliestEntries(matches).map(entryReply))
    : undefined;
}

/** A knowledge entry that an answer always gives for some subject. */
export function entryReplyById(id: string, { entryById }: Desk): Reply {
  const entry = entryById.get(id);
  return entry ? entryReply(entry) : { say: [] };
}

const EARLY_ROUTES: [RegExp, string][] = [
  [/军校/, "military"],
  [/警校/, "police"],
];

/** 多少分能上军校 has no one figure. */
function earlyRouteReply({ text }: Question, desk: Desk): Reply | undefined {
  const [, id] = EARLY_ROUTES.find(([route]) => route.test(text)) ?? [];
  if (!id || !/多少分|分数线|[3-6]\d\d(?![\d度])/.test(text)) return undefined;
  const lead =
    "军校和警校多在提前批招生，按学校、专业和性别分别划线，我不给它们分冲稳保。告诉我具体校名和省份，可以查已收录的往年分数线。";
  return mergeReplies([{ say: [lead] }, entryReplyById(id, desk)]);
}

const PROVINCE_RULES: [RegExp, string][] = [
  [/专业组|志愿模式|平行志愿|实时|[几少\d]个志愿|[填报](多少|几)个/, "form"],
  [/满分|总分|3\+[13]|文理|改革|(哪年|几年|时候|是).*新高考/, "exam"],
];

/** The named province's own rule, which a general entry on the same matter would crowd out. */
function provinceRule(
  { text, candidate: { provinceCode } }: Question,
  desk: Desk,
): Reply | undefined {
  const [, kind] = PROVINCE_RULES.find(([matter]) => matter.test(text)) ?? [];
  return kind &&
    provinceCode &&
    text.includes(provinceOf(provinceCode).name.slice(0, 2))
    ? entryReplyById(`${kind}-${provinceCode}`, desk)
    : undefined;
}

function countdownReply({ text }: Question, desk: Desk): Reply | undefined {
  if (
    !/高考.*(还有|还剩|倒计时)|(多少天|几天|多久)就?高考/.test(text) ||
    !/天|多久|倒计时/.test(text)
  )
    return undefined;
  const { today } = desk.context;
  return mergeReplies([
    { say: [`离高考还有 **${daysUntil(nextGaokao(today), today)} 天**。`] },
    entryReplyById("exam-date", desk),
  ]);
}

function noAnswer({ candidate: { provinceCode }, text }: Question): Reply {
  const authority = provinceCode
    ? provinceOf(provinceCode).authority
    : "本省教育考试院";
  return {
    stance: "unsure",
    say: [
      `这个问题我没有找到可靠的答案，不想乱说。政策请以${authority}和学校招生章程为准。`,
      /专业(怎么样|咋样|好|学|就业)/.test(text)
        ? "专业介绍只收录了本科专业，可以试试它的全名。"
        : "也可以换个说法，或写出学校、专业的全名。我能回答位次、分数线、专业和志愿规则。",
    ],
    followUps: ["志愿怎么填", "平行志愿是什么意思"],
  };
}

function knowledgeReply(question: Question, desk: Desk): Reply {
  const matches = searchKnowledge(question, desk);
  // Background and a second question both blur the match of the whole message.
  const ofClauses = questionsIn(question.text).flatMap((text) =>
    searchKnowledge({ ...question, text, gist: undefined }, desk)
      .slice(0, 1)
      .filter(isSure)
      .map(({ entry }) => entry),
  );
  const sure = union(
    matches.some(isSure) ? likeliestEntries(matches) : [],
    ofClauses,
  );
  const given = sure.length > 0 ? sure : likeliestEntries(matches);
  const related = difference(
    matches.map(({ entry }) => entry),
    given,
  ).map((entry) => entry.question);
  const ownRule = provinceRule(question, desk);
  if (ownRule || sure.length > 0)
    return {
      ...mergeReplies(compact([ownRule, ...sure.map(entryReply)])),
      followUps: related,
    };
  if (given.length === 0) return noAnswer(question);
  return mergeReplies([
    {
      say: ["我不太确定有没有理解对，志愿问答里最接近的是："],
      ask:
        related.length > 0
          ? "如果不是这个，你想问的是下面哪一个？"
          : "如果不是这个，请换个说法再问一次。",
      choices: related.map((label) => ({ label, send: label })),
    },
    ...given.map(entryReply),
  ]);
}

/** Matters on which a major's own caution has something to say. */
const MAJOR_GATE = /色|视力|近视|身高|体检|艺考|单科|口试|警校/;

export async function answerPolicy(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const colleges = collegesOf(question, desk);
  const majors = await Promise.all(
    (MAJOR_GATE.test(question.text) ? question.fields : []).map(
      ({ codes: [code = ""] }) => desk.source.majorDetail(code),
    ),
  );
  return mergeReplies([
    {
      say: [
        colleges.length > 0 &&
          `${listed(colleges)}自己的规定我没有收录，请查它当年的招生章程。`,
      ],
    },
    earlyRouteReply(question, desk) ??
      countdownReply(question, desk) ??
      knowledgeReply(question, desk),
    {
      say: majors.map(
        (major) => major?.caution && `关于${major.name}：${major.caution}`,
      ),
      cards: [factsCard(colleges)],
    },
  ]);
}
