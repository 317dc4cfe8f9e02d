import type { Pool } from "@/lib/admission/lines";
import { type Band, BANDS } from "@/lib/admission/report/bands";
import { describeNotice } from "@/lib/admission/report/describe";
import type { Report } from "@/lib/admission/report/report";
import { standingOf } from "@/lib/admission/standing";
import { inChinese as t } from "@/lib/i18n";

import type { CollegeRow } from "../answer";
import type { Question } from "../question";
import { hasFigure } from "../understand/candidate";
import { describeWishes } from "../wishes";
import { type Desk, mergeReplies, type Reply } from "./desk";
import { collegesCard } from "./lines";
import {
  ASK_FIGURE,
  ASK_PROVINCE,
  forEachPool,
  poolsOf,
  profileOf,
} from "./pools";
import { type Entry, shortlist } from "./shortlist";
import { caveats, describeStanding } from "./standing";
import { risingLines } from "./threshold";
import { bullets, lineOf, listed, poolName } from "./wording";

const conditionsOf = ({ wishes, fields }: Question) =>
  [
    ...describeWishes(wishes).map(({ label }) => label),
    ...fields.map(({ name }) => name),
  ].join("、");

/** The few of each band that a chat has room for. Asking for one band shows more of it. */
export function shownEntries(
  entries: readonly Entry[],
  { aspect, page = 0 }: Pick<Question, "aspect" | "page">,
): Entry[] {
  const of = (band?: Band) =>
    entries.filter(({ row }) => row.standing === band);
  const asked = BANDS.find((band) => band === aspect);
  const pageOf = (band: Band | undefined, size: number) =>
    of(band).slice(page * size, (page + 1) * size);
  if (asked && of(asked).length > 0) return pageOf(asked, 8);
  return [...BANDS.flatMap((band) => pageOf(band, 3)), ...pageOf(undefined, 8)];
}

/** Lists colleges under 冲, 稳 and 保, in words and as cards. */
export function bandedReply(entries: readonly Entry[], pool: Pool): Reply {
  const groups = [...BANDS, undefined].flatMap((band) => {
    const rows = entries
      .map(({ row }) => row)
      .filter(({ standing }) => standing === band);
    return rows.length > 0
      ? [{ name: band ? t(`terms.band.${band}`) : "分数相近", rows }]
      : [];
  });
  const names = (rows: CollegeRow[]) =>
    listed(rows.map(({ college }) => college));
  return {
    say: [
      bullets(groups.map(({ name, rows }) => `**${name}**：${names(rows)}`)),
    ],
    cards: groups.map(({ name, rows }) =>
      collegesCard(`${name} · ${poolName(pool)}`, rows, pool),
    ),
  };
}

export async function listFor(pool: Pool, question: Question, desk: Desk) {
  const profile = await profileOf(question.candidate, pool, desk);
  const standing = standingOf(await desk.source.scale(pool), profile);
  const wanted =
    question.wishes.level ??
    (question.wishes.tags ? "undergraduate" : standing.level);
  return shortlist(
    await desk.source.admissions(pool, wanted),
    profile,
    question,
  );
}

/** Says why there is nothing, and what the nearest thing is. */
async function nothingInReach(
  pool: Pool,
  question: Question,
  desk: Desk,
  report: Report,
): Promise<Reply> {
  const opening = describeStanding(question.candidate, pool, report.standing);
  const conditions = conditionsOf(question);
  const hasNoLines = report.notices[0]?.kind === "vocationalOtherScale";
  if (conditions === "" || hasNoLines) {
    const reasons = report.notices.filter(
      (notice, index) =>
        index === 0 ||
        notice.kind === "otherPaths" ||
        notice.kind.startsWith("underLine"),
    );
    return {
      say: [
        `${opening}。`,
        ...reasons.map((notice) => describeNotice(t, notice)),
      ],
      followUps: ["征集志愿怎么填", "要不要复读"],
    };
  }
  const [nearest] = await risingLines(
    pool,
    {
      ...question,
      years: [],
      wishes: { ...question.wishes, level: report.level },
    },
    desk,
  );
  const gap = nearest
    ? `门槛最低的是${nearest.row.college.name}，${nearest.line.year} 年要 ${lineOf(nearest.line)}。`
    : "";
  const subjects =
    question.fields.length > 0 && report.profile.subjects.length > 0
      ? "、选科也符合"
      : "";
  return mergeReplies([
    {
      say: [
        `${opening}，符合「${conditions}」的院校里没有够得着${subjects}的。${gap}`,
        "去掉这些条件再看：",
      ],
      cards: [
        nearest &&
          collegesCard(`${poolName(pool)}门槛最低的`, [nearest.row], pool),
      ],
    },
    await recommendIn(pool, { ...question, wishes: {}, fields: [] }, desk),
  ]);
}

async function recommendIn(
  pool: Pool,
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { candidate, wishes, fields } = question;
  const { report, entries } = await listFor(pool, question, desk);
  if (entries.length === 0) return nothingInReach(pool, question, desk, report);

  const conditions = conditionsOf(question);
  const kind = conditions
    ? `按「${conditions}」来挑，可以看下面这些院校`
    : `可以看下面这些${t(`terms.level.${report.level}`)}院校`;
  const shown = shownEntries(entries, question);
  if (shown.length === 0)
    return {
      say: [
        "挑出来的就是这些了。可以换个地区或专业再问，或者到「志愿」页生成报告，查看每一档的全部院校。",
      ],
    };
  const list = bandedReply(shown, pool);

  // With conditions the report counts only the colleges that meet them, so its warnings of a thin list would mislead.
  const notices = conditions
    ? report.notices.filter((notice) => !/^(no|few)Safe/.test(notice.kind))
    : report.notices;
  const isEmpty = (band: Band) =>
    report.mode === "banded" &&
    !entries.some(({ row }) => row.standing === band);
  const emptyBands = BANDS.filter(isEmpty).map((band) =>
    t(`terms.band.${band}`),
  );
  const isPremiseShaky =
    report.standing.slipDoubtful || report.standing.level === "vocational";
  const { warnings, notes } = caveats(notices, candidate);
  return {
    say: [
      isPremiseShaky && warnings.join(""),
      `${describeStanding(candidate, pool, report.standing)}，${kind}。`,
      ...list.say,
      !isPremiseShaky && warnings.join(""),
      conditions !== "" &&
        isEmpty("safe") &&
        "符合条件的院校里没有能算「保」的，请放宽条件，另找几所保底。",
    ],
    notes: [
      emptyBands.length > 0 &&
        `没有院校落在「${emptyBands.join("」「")}」的范围，我不会为了凑数放宽标准。`,
      fields.length > 0 && "这里的冲稳保是按专业自己的录取线分的。",
      ...notes,
    ],
    // With the track still open, the names stay beside the question that asks for it.
    echoes: poolsOf(candidate, desk).length === 1 ? list.say : [],
    cards: list.cards,
    followUps: [
      report.otherLevel && `看看${t(`terms.level.${report.otherLevel}`)}`,
      report.mode === "banded" && "这里面哪个最稳",
      !wishes.home && !wishes.places && "只看省内的",
      !wishes.ownership &&
        entries.some(({ row }) => row.college.ownership !== "public") &&
        "只要公办",
      "换一批",
    ],
  };
}

export async function answerRecommend(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { candidate } = question;
  const conditions = conditionsOf(question);
  const noted = conditions && `你的要求我记下了：${conditions}。`;
  if (!candidate.provinceCode) {
    const figure =
      candidate.score === undefined ? "成绩" : ` ${candidate.score} 分`;
    return {
      say: [
        `大学按省招生，同样的${figure}在不同省份、不同科类，位次和能报的学校差别很大。${noted}`,
      ],
      ...ASK_PROVINCE,
    };
  }
  if (!hasFigure(candidate))
    return {
      say: [`知道你的分数或位次，我就能把学校分成冲、稳、保三档。${noted}`],
      ...ASK_FIGURE,
    };
  return forEachPool(candidate, desk, (pool) =>
    recommendIn(pool, question, desk),
  );
}
