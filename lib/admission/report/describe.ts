import { formatCount, MISSING } from "@/lib/format";
import type { Translate } from "@/lib/i18n";

import { describeRequirement, nameWithCampus } from "../describe-programme";
import { isCatalogueCode } from "../fields";
import { describeChoice } from "../priorities";
import type { Standing } from "../standing";
import type { Notice } from "./notices";
import type { Reason } from "./reasons";
import type { PastLine } from "./report";
import type { MajorVerdict, Verdict } from "./verdict";

export function describeNotice(t: Translate, notice: Notice): string {
  return t(`advice.notice.${notice.kind}`, { replace: notice });
}

export function describeReason(t: Translate, reason: Reason): string {
  if (reason.kind !== "tagUnmet" && reason.kind !== "fieldAbsent")
    return t(`advice.reason.${reason.kind}`, { replace: reason });
  if (reason.values.some(isCatalogueCode))
    return t("advice.reason.majorAbsent");

  const key = reason.kind === "tagUnmet" ? "tag" : "field";
  const choices = reason.values
    .map((value) => describeChoice(t, key, value))
    .join(t("advice.listSeparator"));
  return t(`advice.reason.${reason.kind}`, { choices });
}

export function describeVerdict(
  t: Translate,
  { outcome, college }: Verdict,
): string {
  return t(`advice.verdict.${outcome}`, { name: college.name });
}

export function describeMajorVerdict(
  t: Translate,
  major: MajorVerdict,
): string {
  const { outcome, requirement } = major;
  const name = nameWithCampus(major);
  if (outcome !== "subjectsClosed")
    return t(`advice.verdict.${outcome}`, { name });
  return t("advice.verdict.majorClosed", {
    name,
    subjects: describeRequirement(t, requirement),
  });
}

/** In tenths, and never as certain either way. */
export function describeOdds(t: Translate, odds: number): string {
  const tenths = Math.round(odds * 10);
  if (tenths === 0) return t("advice.odds.slim");
  return tenths === 10
    ? t("advice.odds.high")
    : t("advice.odds.about", { tenths });
}

/** One line on which rank was used, for cards, images and AI calls. */
export function describeRankSource(
  t: Translate,
  { source, year, rank, equalScore, estimate, tableEstimated }: Standing,
): string {
  switch (source) {
    case "slip":
      if (!equalScore) return t("advice.rankSource.slip");
      return t(
        `advice.rankSource.${equalScore.inTopRow ? "slipInTopRow" : "slipEquals"}`,
        { year, score: equalScore.score },
      );
    case "topRow":
      return t("advice.rankSource.topRow", { year, rank });
    case "estimate":
      return t(
        `advice.rankSource.${tableEstimated ? "estimatedTable" : "estimate"}`,
        { year },
      );
    case "none":
      return t(
        `advice.rankSource.${estimate.kind === "noTable" ? "noTable" : "belowTable"}`,
        { year },
      );
  }
}

export function describeLineRank(
  t: Translate,
  { rank, bound }: Pick<PastLine, "rank" | "bound">,
): string {
  if (rank === null) return MISSING;
  if (bound === null) return formatCount(rank);
  return t(`advice.lineRank.${bound === "beyond" ? "beyond" : "within"}`, {
    rank,
  });
}
