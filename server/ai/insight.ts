import minBy from "lodash/minBy";
import uniq from "lodash/uniq";

import type { InsightRequest } from "@/api/contract/ai";
import { describeChoice, type Priority } from "@/lib/admission/priorities";
import { BANDS } from "@/lib/admission/report/bands";
import {
  describeLineRank,
  describeNotice,
  describeOdds,
  describeRankSource,
  describeReason,
} from "@/lib/admission/report/describe";
import type {
  PastLine,
  Report,
  ReportItem,
  ReportMajor,
} from "@/lib/admission/report/report";
import {
  describeOrigin,
  describeRank,
  describeSubjects,
} from "@/lib/flow/describe-profile";
import { joinFacts } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";
import { describeCollege } from "@/lib/library/college-facts";
import { Refusal } from "@/server/refusal";

import type { Briefing } from "./converse";
import { createEvidence } from "./evidence";
import { factsOfReport } from "./facts";
import { NO_SCOPE } from "./guard/scope";
import { rebuildReport } from "./listed-report";
import { INSIGHT_REQUEST, insightPrompt } from "./prompts";
import type { Reference } from "./reference";

const MAJORS_NAMED = 2;

/** Keeps the prompt short: the first majors within reach, and the cheapest, whose fee the reasons quote. */
function trimMajors(item: ReportItem): ReportItem {
  const cheapest = minBy(item.majors, "tuition");
  return {
    ...item,
    majors: uniq([
      ...item.majors.slice(0, MAJORS_NAMED),
      ...(cheapest ? [cheapest] : []),
    ]),
  };
}

const describeLine = (line: PastLine) =>
  `${line.year} 年最低 ${line.score} 分，位次 ${describeLineRank(t, line)}`;

const describeMajor = ({ name, lines, tuition }: ReportMajor) =>
  `${name}：${[...lines.slice(0, 1).map(describeLine), ...(tuition ? [`学费 ${tuition} 元`] : [])].join("，")}`;

const describePriority = ({ key, weight, values }: Priority) =>
  `${t(`advice.priority.${key}`)}（重要度 ${weight}/3）：${values.map((value) => describeChoice(t, key, value)).join("、")}`;

function describeItem({
  college,
  band,
  odds,
  lines,
  reasons,
  majors,
}: ReportItem): string {
  const standing = joinFacts(
    band && t(`terms.band.${band}`),
    odds !== null && describeOdds(t, odds),
  );
  return [
    `### ${joinFacts(college.name, standing)}`,
    joinFacts(
      describeCollege(t, college),
      ...college.tags.map((tag) => t(`terms.tag.${tag}`)),
    ),
    lines.map(describeLine).join("；"),
    ...reasons.map((reason) => `- ${describeReason(t, reason)}`),
    ...majors.map((major) => `- 够得着 ${describeMajor(major)}`),
  ].join("\n");
}

function describeReport({
  profile,
  standing,
  items,
  emptyBands,
  notices,
  mode,
}: Report): string {
  const balance = BANDS.map(
    (band) =>
      `${t(`terms.band.${band}`)} ${items.filter((item) => item.band === band).length} 所`,
  );
  return [
    "## 考生",
    joinFacts(describeOrigin(t, profile), describeSubjects(t, profile)),
    `你的分数 ${profile.score} 分，位次 ${describeRank(standing)}（${describeRankSource(t, standing)}）`,
    ...(profile.priorities.length > 0
      ? profile.priorities.map(describePriority)
      : ["没有设置偏好"]),
    "## 提醒",
    ...[...Object.values(emptyBands), ...notices].map(
      (notice) => `- ${describeNotice(t, notice)}`,
    ),
    `## 院校${mode === "banded" ? `：${balance.join("，")}` : ""}`,
    ...items.map(describeItem),
  ].join("\n");
}

export async function briefOnReport(
  reference: Reference,
  request: InsightRequest,
): Promise<Briefing> {
  const whole = await rebuildReport(reference, request);
  if (whole.items.length === 0)
    throw new Refusal(
      "invalid",
      "None of these colleges has a line for this profile.",
    );

  const today = new Date();
  const report = { ...whole, items: whole.items.map(trimMajors) };
  const evidence = createEvidence(
    reference,
    { ...report.profile, rank: report.profile.slipRank },
    today,
  );
  evidence.addFacts(factsOfReport(report));
  for (const { college, band } of report.items)
    if (band) evidence.standings.set(college.id, band);
  return {
    system: insightPrompt(today, describeReport(report)),
    messages: [{ role: "user", content: INSIGHT_REQUEST }],
    evidence,
    opening: NO_SCOPE,
  };
}
