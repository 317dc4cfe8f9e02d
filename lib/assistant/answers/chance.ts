import minBy from "lodash/minBy";

import type { College } from "@/lib/admission/college";
import { describeRequirement } from "@/lib/admission/describe-programme";
import type { Pool } from "@/lib/admission/lines";
import {
  describeMajorVerdict,
  describeOdds,
  describeReason,
  describeVerdict,
} from "@/lib/admission/report/describe";
import type { PastLine, ReportMajor } from "@/lib/admission/report/report";
import {
  judgeCollege,
  type Outcome,
  type Verdict,
} from "@/lib/admission/report/verdict";
import { standingOf } from "@/lib/admission/standing";
import { joinFacts } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";

import type { CollegeRow, MajorLineRow, Standing } from "../answer";
import type { Field, Question } from "../question";
import { answerCutoff } from "./cutoff";
import { collegesOf, type Desk, type Reply } from "./desk";
import {
  closestFirst,
  collegesCard,
  fieldsAt,
  mainLines,
  majorLinesCard,
} from "./lines";
import { subjectObstacles } from "./major";
import { ASK_FIGURE, forEachPool, profileOf } from "./pools";
import { caveats, describeStanding } from "./standing";
import { bullets, lineOf, listed, poolName } from "./wording";
import { hasFigure } from "../understand/candidate";

function toStanding(outcome: Outcome | null): Standing | undefined {
  if (outcome === "underLine") return "tooHigh";
  return outcome === null || outcome === "unbanded" || outcome === "noLine"
    ? undefined
    : outcome;
}

function toMajorRow(
  { name, campus, lines, tuition, requirement }: ReportMajor,
  outcome: Outcome | null,
): MajorLineRow {
  return {
    name,
    lines,
    standing: toStanding(outcome),
    tuition: tuition ?? undefined,
    note: joinFacts(describeRequirement(t, requirement), campus),
  };
}

interface Judgement {
  fields: Field[];
  verdict: Verdict;
  row: CollegeRow;
  planYear: number;
}

/** The report's verdict on one college, and on the question's fields there. */
export async function judge(
  college: College,
  pool: Pool,
  question: Question,
  desk: Desk,
): Promise<Judgement> {
  const { candidate } = question;
  const fields = await fieldsAt(college, pool, question, desk);
  const [profile, admissions] = await Promise.all([
    profileOf(candidate, pool, desk),
    desk.source.admissions(pool, college.level),
  ]);
  const verdict = judgeCollege(
    admissions,
    profile,
    college,
    fields.flatMap(({ codes }) => codes),
  );
  const lines = verdict.item?.lines ?? (await mainLines(college, pool, desk));
  return {
    verdict: { ...verdict, majors: closestFirst(verdict.majors, fields) },
    row: {
      college,
      lines,
      standing: toStanding(verdict.outcome),
      odds: verdict.item?.odds ?? undefined,
    },
    planYear: admissions.planYear,
    fields,
  };
}

const newestLine = ([line]: readonly PastLine[]) =>
  line
    ? `${line.year} 年的${t(`terms.figure.${line.figure}`)}是 ${lineOf(line)}。`
    : "";

const oddsOf = ({ odds }: CollegeRow) =>
  odds === undefined ? "" : `位次相近的考生，${describeOdds(t, odds)}能过线。`;

const describeCollegeChance = ({ verdict, row }: Judgement) =>
  describeVerdict(t, verdict) + oddsOf(row);

/** The conclusion: on the major if one was asked about, since a college within reach says little of it. */
function conclude(judgement: Judgement): string {
  const { college, majors, item } = judgement.verdict;
  const { fields } = judgement;
  const [major] = majors;
  if (major)
    return `${college.name}的${describeMajorVerdict(t, major)}${major.outcome === "subjectsClosed" ? "" : newestLine(major.lines)}`;
  const absent =
    fields.length > 0 && item
      ? `没有收录${college.name}${listed(fields)}在这个科类的普通类录取线，只能看学校：`
      : "";
  return (
    absent + describeCollegeChance(judgement) + newestLine(judgement.row.lines)
  );
}

function withReasons({ row, verdict }: Judgement): CollegeRow {
  return {
    ...row,
    note: verdict.item?.reasons
      .slice(0, 4)
      .map((reason) => describeReason(t, reason))
      .join("；"),
  };
}

function likeliest(judgements: readonly Judgement[]): string {
  const placings = judgements.map(({ verdict: { college, majors, item } }) => ({
    college,
    placing: majors[0] ?? item,
    isClosed: majors[0]?.outcome === "subjectsClosed",
  }));
  const best = minBy(
    placings.filter(({ placing, isClosed }) => placing?.band && !isClosed),
    ({ placing }) => placing?.ratio,
  );
  return best ? `这几所里，${best.college.name}的把握相对最大。\n\n` : "";
}

async function chanceIn(
  pool: Pool,
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { candidate } = question;
  const judgements = await Promise.all(
    collegesOf(question, desk).map((college) =>
      judge(college, pool, question, desk),
    ),
  );
  const standing = standingOf(
    await desk.source.scale(pool),
    await profileOf(candidate, pool, desk),
  );
  const conclusions = judgements.map((judgement) =>
    conclude(judgement)
      .replace(/属于「([冲稳保])」/, "属于「**$1**」")
      .replace(/希望很小|不能报/, "**$&**"),
  );
  const only = judgements.length === 1 ? judgements[0] : undefined;
  const basis = `${describeStanding(candidate, pool, standing)}。`;
  const findings = only
    ? conclusions.join("")
    : likeliest(judgements) + bullets(conclusions);
  const isOneOfTwoTracks = !candidate.track && pool.track !== "general";

  const majorCards = judgements.map(
    ({ verdict: { college, majors, item }, planYear }) => {
      const withinReach = only && !isOneOfTwoTracks ? (item?.majors ?? []) : [];
      const rows =
        majors.length > 0
          ? majors.map((major) => toMajorRow(major, major.outcome))
          : withinReach.map((major) => toMajorRow(major, major.band));
      return majorLinesCard(college, pool, rows, planYear);
    },
  );
  const collegeCard = collegesCard(
    `${poolName(pool)}录取线`,
    judgements.map(withReasons),
    pool,
  );
  const { warnings, notes } = caveats(
    judgements.flatMap(({ verdict }) => verdict.notices),
    candidate,
  );
  // A major may have no line in this track because the track cannot take it, however safe the college is.
  const obstacles = judgements.some(({ verdict }) => verdict.majors.length > 0)
    ? []
    : await subjectObstacles(question, desk);
  return {
    say: [
      ...obstacles,
      ...(isOneOfTwoTracks
        ? [`${basis}${only ? "" : "\n\n"}${findings}`]
        : [
            findings,
            basis,
            only?.verdict.item &&
              only.verdict.majors.length > 0 &&
              `如果不挑专业，${describeCollegeChance(only)}`,
          ]),
      ...warnings,
    ],
    echoes: judgements.flatMap(({ row, verdict }) => [
      oddsOf(row),
      newestLine(verdict.majors[0]?.lines ?? row.lines),
    ]),
    notes,
    cards:
      question.fields.length > 0
        ? [...majorCards, collegeCard]
        : [collegeCard, ...majorCards],
    followUps: [
      "这个成绩还能报哪些学校",
      only && `${only.row.college.name}各专业多少分`,
      "推荐几所保底的学校",
    ],
  };
}

export async function answerChance(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { candidate } = question;
  if (candidate.provinceCode && hasFigure(candidate))
    return forEachPool(candidate, desk, (pool) =>
      chanceIn(pool, question, desk),
    );
  const lines = await answerCutoff(question, desk);
  return candidate.provinceCode
    ? { ...lines, ask: (lines.ask ?? "") + ASK_FIGURE.ask }
    : lines;
}
