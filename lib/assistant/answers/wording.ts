import { type College, ELITE_TAGS } from "@/lib/admission/college";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { describeLineRank } from "@/lib/admission/report/describe";
import type { PastLine } from "@/lib/admission/report/report";
import { TRACK_NAMES, trackIn } from "@/lib/admission/tracks";
import { LATEST_YEAR } from "@/lib/admission/years";
import { inChinese as t } from "@/lib/i18n";

import type { Optional } from "./desk";

export const SOURCES = {
  ranks: "考试院一分一段表的第三方汇编",
  estimatedRanks: "第三方推算的位次表",
  lines: "考试院和高校公布数据的第三方汇编",
  colleges: "教育部高校名单的第三方副本",
  majors: "教育部本科专业目录；介绍由模型撰写",
};

export const listed = (items: readonly { name: string }[]): string =>
  items.map(({ name }) => name).join("、");

/** Joins the clauses that apply into one sentence. */
export function sentence(...clauses: Optional<string>[]): string {
  const text = clauses.filter(Boolean).join("，");
  return text && `${text}。`;
}

export const bullets = (lines: readonly string[]): string =>
  lines.map((line) => `- ${line}`).join("\n");

/** 河南理科, or just 浙江 where there is one track. */
export function poolName(
  { provinceCode, track }: Pool,
  year = LATEST_YEAR,
): string {
  const province = provinceOf(provinceCode);
  const own = trackIn(province, track, year);
  return province.name + (own === "general" ? "" : TRACK_NAMES[own]);
}

export const scoreOf = ({ score, bound }: PastLine): string =>
  `${score} 分${bound === "ceiling" ? "及以上" : ""}`;

/** **612 分**（位次 16,980） */
export function lineOf(line: PastLine): string {
  return `**${scoreOf(line)}**${line.rank === null ? "" : `（位次 ${describeLineRank(t, line)}）`.replace(" 前", "前")}`;
}

/** Lower is better known: 0 for 985, then 211, 双一流, other 本科 and 专科. */
export function tierIndex({ tags, level }: College): number {
  const elite = ELITE_TAGS.findIndex((tag) => tags.includes(tag));
  return elite >= 0
    ? elite
    : ELITE_TAGS.length + Number(level === "vocational");
}

export function tierName(college: College): string {
  const tag = ELITE_TAGS[tierIndex(college)];
  if (tag) return tag === "dfc" ? "双一流高校" : ` ${tag} 高校`;
  return `${t(`terms.ownership.${college.ownership}`)}${t(`terms.level.${college.level}`)}院校`;
}
