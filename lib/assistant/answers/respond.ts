import compact from "lodash/compact";
import groupBy from "lodash/groupBy";
import isEqual from "lodash/isEqual";
import uniq from "lodash/uniq";
import uniqWith from "lodash/uniqWith";
import without from "lodash/without";

import { provinceOf } from "@/lib/admission/provinces";
import { inChinese } from "@/lib/i18n";

import type { Answer, Card } from "../answer";
import { cardTitle } from "../plain-text";
import type { Ambiguity, Intent, Question } from "../question";
import { answerChance } from "./chance";
import { answerCollege } from "./college";
import { answerCollegeList } from "./college-list";
import { answerCompare } from "./compare";
import { answerControlLine, answerFromLineGap } from "./control-lines";
import {
  answerCrisis,
  answerDistress,
  answerOffTopic,
  answerSmallTalk,
} from "./conversation";
import { answerCutoff } from "./cutoff";
import { type Desk, mergeReplies, type Reply } from "./desk";
import { postscript, preface } from "./framing";
import { answerMajor } from "./major";
import {
  answerPolicy,
  entryReplyById,
  searchKnowledge,
  sureReply,
} from "./policy";
import { answerRank } from "./rank";
import { answerRecommend } from "./recommend";
import { answerReport } from "./report";
import { listed } from "./wording";

const ANSWERERS: Record<
  Intent,
  (question: Question, desk: Desk) => Reply | Promise<Reply>
> = {
  rank: answerRank,
  controlLine: answerControlLine,
  cutoff: answerCutoff,
  chance: answerChance,
  recommend: answerRecommend,
  compare: answerCompare,
  college: answerCollege,
  collegeList: answerCollegeList,
  major: answerMajor,
  report: answerReport,
  policy: answerPolicy,
  crisis: answerCrisis,
  distress: answerDistress,
  smallTalk: answerSmallTalk,
  offTopic: answerOffTopic,
};

const USES_FIGURE: readonly Intent[] = [
  "rank",
  "controlLine",
  "chance",
  "recommend",
  "compare",
  "report",
];

/** The nearest question that can be answered when this one lacks its subject. */
function answerableIntent({ intent, colleges, fields }: Question): Intent {
  if (intent === "chance" && colleges.length === 0) return "recommend";
  const lacksSubject =
    (intent === "compare" && colleges.length < 2 && fields.length < 2) ||
    (intent === "college" && colleges.length === 0) ||
    (intent === "major" && fields.length === 0);
  if (!lacksSubject) return intent;
  return colleges.length > 0
    ? "college"
    : fields.length > 0
      ? "major"
      : "policy";
}

/** Why the candidate's figure cannot be compared with the tables, if it cannot. */
function refuseFigure(
  { intent, candidate, text }: Question,
  desk: Desk,
): Reply | undefined {
  if (!USES_FIGURE.includes(intent) && intent !== "cutoff") return undefined;
  if (/单列类/.test(text)) {
    return mergeReplies([
      {
        say: ["新疆单列类单独划线，我只能按普通类判断，拿来给你参考会误导你。"],
      },
      entryReplyById("xinjiang-classes", desk),
    ]);
  }
  if (!candidate.provinceCode || intent === "cutoff") return undefined;
  const { name, maxScore, rankTable } = provinceOf(candidate.provinceCode);
  if ((candidate.score ?? 0) > maxScore) {
    return {
      say: [
        `${name}高考满分是 **${maxScore} 分**，${candidate.score} 分超出了范围。`,
      ],
      ask: "请再告诉我一次分数；如果这是位次，请在前面加上「位次」。",
    };
  }
  if (
    rankTable === "none" &&
    candidate.rank !== undefined &&
    candidate.score === undefined
  ) {
    return {
      say: [`${name}不公布一分一段表，往年录取线也没有位次可比。`],
      ask: "你的分数是多少？",
    };
  }
  return undefined;
}

function clarify(
  { typed, options, assumed }: Ambiguity,
  isAnswered: boolean,
): Reply {
  const [first, ...others] = options;
  if (!first) {
    return {
      stance: "unsure",
      say: [
        `我在教育部普通高校名单里没有找到「${typed}」。请核对全名；港澳和国外的学校不在我的数据里，也要当心名字相近的虚假大学。`,
      ],
      followUps: ["怎么识别野鸡大学"],
    };
  }
  if (assumed)
    return {
      say: [
        `「${typed}」我按${first.name}理解${others.length > 0 ? `，它也可能指${listed(others)}` : ""}。`,
      ],
      followUps: others.map(({ name }) => name),
    };
  return {
    say: [
      !isAnswered &&
        `没有找到叫「${typed}」的学校，名字相近的有${listed(options)}。`,
    ],
    ask: isAnswered
      ? `你说的「${typed}」是哪一所？`
      : "你说的是不是下面的学校？",
    choices: options.map(({ name }) => ({ label: name, send: name })),
  };
}

/** Drops empty cards, and joins those that would have the same heading and source. */
function tidyCards(cards: readonly Card[]): Card[] {
  const groups = groupBy(
    cards.filter(({ rows }) => rows.length > 0),
    (card) => card.kind + cardTitle(inChinese, card) + card.source,
  );
  // The cards of a group are of one kind, so their rows are too.
  return Object.values(groups).map(
    (twins) =>
      ({
        ...twins[0],
        rows: uniqWith(
          twins.flatMap(({ rows }): unknown[] => rows),
          isEqual,
        ),
      }) as Card,
  );
}

async function mainReply(typed: Question, desk: Desk): Promise<Reply> {
  const question = { ...typed, intent: answerableIntent(typed) };
  const {
    intent,
    candidate: { lineGap },
  } = question;
  const answer = async (asked: Question) =>
    refuseFigure(asked, desk) ?? ANSWERERS[intent](asked, desk);
  const reply = await (lineGap && USES_FIGURE.includes(intent)
    ? answerFromLineGap(question, lineGap, desk, answer)
    : answer(question));
  return mergeReplies([
    await preface(question, desk),
    reply,
    await postscript(question, desk),
  ]);
}

export async function respond(question: Question, desk: Desk): Promise<Answer> {
  const { ambiguities, colleges } = question;
  const isAnswered = ({ options }: Ambiguity) =>
    options.some((option) => colleges.some(({ id }) => id === option.id));
  // With its only college unknown, any figure would answer a different question.
  const isCollegeUnknown = ambiguities.length > 0 && colleges.length === 0;
  const main = isCollegeUnknown
    ? question.intent === "policy" && sureReply(searchKnowledge(question, desk))
    : await mainReply(question, desk);
  const reply = mergeReplies(
    compact([
      ...ambiguities.map((ambiguity) =>
        clarify(ambiguity, isAnswered(ambiguity)),
      ),
      main,
    ]),
  );

  const text = compact([...uniq(reply.say), reply.ask]).join("\n\n");
  const cards = tidyCards(compact(reply.cards));
  const shown = uniq(
    cards.flatMap((card) =>
      card.kind === "colleges"
        ? card.rows.map(({ college }) => college.name)
        : [],
    ),
  );
  return {
    question: { ...question, shown },
    stance: reply.ask ? "asking" : (reply.stance ?? "answered"),
    text,
    brief: compact(reply.echoes).reduce(
      (rest, echo) => rest.replace(echo, ""),
      text,
    ),
    notes: uniq(compact(reply.notes)),
    cards,
    choices: reply.choices ?? [],
    followUps: reply.ask
      ? []
      : without(uniq(compact(reply.followUps)), question.text).slice(0, 3),
  };
}
