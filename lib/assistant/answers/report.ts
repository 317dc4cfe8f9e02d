import sortBy from "lodash/sortBy";

import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { type Band, BANDS } from "@/lib/admission/report/bands";
import { describeOdds } from "@/lib/admission/report/describe";
import type { Report } from "@/lib/admission/report/report";
import { formatCount } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";

import type { Question } from "../question";
import { hasFigure } from "../understand/candidate";
import { joinWishes, meetsWishes } from "../wishes";
import { answerChance, judge } from "./chance";
import { collegesOf, type Desk, mergeReplies, type Reply } from "./desk";
import { collegesCard } from "./lines";
import { poolsOf } from "./pools";
import {
  answerRecommend,
  bandedReply,
  listFor,
  shownEntries,
} from "./recommend";
import { type Entry, toEntry } from "./shortlist";
import { caveats, describeStanding } from "./standing";
import { bullets, listed, sentence, tierIndex, tierName } from "./wording";

interface List {
  report: Report;
  /** Safest first. */
  entries: Entry[];
  pool: Pool;
}

const ENOUGH_SAFE = 3;
const inBand = ({ entries }: List, band: Band) =>
  entries.filter(({ row }) => row.standing === band);
const oddsOf = ({ row }: Entry) =>
  row.odds !== undefined && `位次相近的考生${describeOdds(t, row.odds)}能过线`;

function single(
  title: string,
  ranked: readonly Entry[],
  pool: Pool,
  describe: (first: Entry) => string,
): Reply {
  const [first] = ranked;
  if (!first) return { say: ["这些院校没有可以比较的数据。"] };
  return {
    say: [describe(first)],
    cards: [
      collegesCard(
        title,
        ranked.slice(0, 3).map(({ row }) => row),
        pool,
      ),
    ],
  };
}

function describeBalance(list: List): string {
  const counts = BANDS.map(
    (band) => `${t(`terms.band.${band}`)} ${inBand(list, band).length} 所`,
  ).join("、");
  const { name, form } = provinceOf(list.pool.provinceCode);
  const verdict =
    inBand(list, "safe").length >= ENOUGH_SAFE
      ? "保底有一定余量，前提是这些学校你真的愿意去"
      : "保底偏少，有滑档风险，请再补几所";
  return `名单里有${counts}，${verdict}。${name} ${form.year} 年本科批最多可填 ${form.choices} 个志愿，尽量填满。`;
}

function aboutList(list: List, question: Question): Reply {
  const { entries, pool, report } = list;
  const hardestFirst = [...entries].reverse();
  switch (question.aspect) {
    case "safest":
      return single("最稳的几所", entries, pool, (entry) =>
        sentence(
          `最稳的是${entry.row.college.name}`,
          "你比它往年的录取线高出最多",
          oddsOf(entry),
        ),
      );
    case "riskiest":
      return single("风险最大的几所", hardestFirst, pool, (entry) =>
        sentence(
          `风险最大的是${entry.row.college.name}`,
          oddsOf(entry),
          "可以放在前面试一试，但别把希望都押在它上面",
        ),
      );
    case "best":
      return single(
        "层次和录取线最高的几所",
        sortBy(hardestFirst, ({ row }) => tierIndex(row.college)),
        pool,
        (entry) =>
          sentence(
            `按层次和录取线看，最高的是${entry.row.college.name}`,
            `它是${tierName(entry.row.college)}`,
            "是否最适合你，还要看能进什么专业、想去哪座城市",
          ),
      );
    case "tuition":
      return single(
        "学费最低的几所",
        sortBy(
          entries.filter(({ tuition }) => tuition),
          "tuition",
        ),
        pool,
        ({ row, tuition }) =>
          sentence(
            `学费最低的是${row.college.name}`,
            `够得着的专业每年 ${formatCount(tuition ?? 0)} 元起（${report.planYear} 年招生计划）`,
          ),
      );
    case "order":
      return mergeReplies([
        {
          say: [
            "填报顺序按**冲、稳、保**从前往后排，同一档里把最想去的放前面。平行志愿只投一次档，保底放在前面，后面的就没机会了。按录取线从高到低是：",
          ],
        },
        { say: bandedReply(hardestFirst, pool).say },
      ]);
    case "balance":
      return mergeReplies([
        { say: [describeBalance(list)] },
        bandedReply(inBand(list, "safe").slice(0, ENOUGH_SAFE), pool),
      ]);
    case "reach":
    case "match":
    case "safe": {
      const band = inBand(list, question.aspect);
      const lines = band.map(
        ({ row }) =>
          row.college.name +
          (row.odds === undefined ? "" : `：${describeOdds(t, row.odds)}`),
      );
      return {
        say: [
          `「${t(`terms.band.${question.aspect}`)}」这一档有 ${band.length} 所${band.length > 0 ? "，位次相近的考生过线的比例是：" : "。"}`,
          bullets(lines),
        ],
        cards: bandedReply(band.slice(0, 3), pool).cards,
      };
    }
    default:
      return mergeReplies([
        {
          say: [
            `${describeStanding(question.candidate, pool, report.standing)}。${describeBalance(list)}`,
          ],
        },
        bandedReply(shownEntries(hardestFirst, {}), pool),
      ]);
  }
}

/** 为什么没有郑大: whether it is listed, then the report's own verdict on it. */
async function aboutColleges(
  { entries, pool }: List,
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const say = await Promise.all(
    collegesOf(question, desk).map(async (college) => {
      if (entries.some(({ row }) => row.college.id === college.id))
        return `${college.name}就在名单里。`;
      const { verdict } = await judge(college, pool, question, desk);
      return verdict.item?.band
        ? `${college.name}其实够得着。每一档只按你的偏好和梯度列出一部分，它没有排进去，喜欢的话可以加上。`
        : `${college.name}不在名单里，原因是：`;
    }),
  );
  return mergeReplies([{ say }, await answerChance(question, desk)]);
}

/** The open report, or else the list that the last answer recommended. */
async function findList(
  question: Question,
  desk: Desk,
): Promise<List | undefined> {
  const { report, previous } = desk.context;
  const [pool] = poolsOf(question.candidate, desk);
  const safestFirst = (entries: readonly Entry[]) =>
    sortBy(
      entries,
      ({ row }) => -BANDS.findIndex((band) => band === row.standing),
      ({ ratio, row }) => ratio ?? row.lines[0]?.score,
    );
  if (
    report &&
    (previous?.intent !== "recommend" || question.text.includes("报告"))
  ) {
    return {
      report,
      pool: report.profile,
      entries: safestFirst(report.items.map((item) => toEntry(item))),
    };
  }
  if (!pool || !hasFigure(question.candidate)) return undefined;
  const made = await listFor(pool, question, desk);
  return {
    report: made.report,
    pool,
    entries: safestFirst(shownEntries(made.entries, previous ?? {})),
  };
}

export async function answerReport(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const list = await findList(question, desk);
  const asksOfField =
    question.fields.length > 0 && list?.report === desk.context.report;
  if (question.colleges.length > 0)
    return list
      ? aboutColleges(list, question, desk)
      : answerChance(question, desk);
  if (
    !list ||
    list.entries.length === 0 ||
    asksOfField ||
    poolsOf(question.candidate, desk).length > 1
  )
    return answerRecommend(question, desk);

  const conditions = joinWishes({
    ...question.wishes,
    maxTuition: undefined,
  });
  const entries = list.entries.filter(({ row }) =>
    meetsWishes(row.college, question.wishes, list.pool.provinceCode),
  );
  const count = `名单里符合「${conditions}」的有 ${entries.length} 所${entries.length > 0 ? `：${listed(entries.map(({ row }) => row.college))}` : ""}。`;
  const isCount =
    conditions !== "" && (!question.aspect || entries.length === 0);
  return {
    ...(isCount
      ? {
          say: [count],
          cards: bandedReply(shownEntries(entries, {}), list.pool).cards,
        }
      : aboutList({ ...list, entries }, question)),
    notes: caveats(question.aspect || isCount ? [] : list.report.notices, {})
      .notes,
    followUps: [
      question.aspect !== "riskiest" && "哪个风险最大",
      question.aspect !== "order" && "这些学校怎么排顺序",
      question.aspect !== "balance" && "保底够不够",
    ],
  };
}
