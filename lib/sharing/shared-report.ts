import partition from "lodash/partition";

import { type Band, BANDS } from "@/lib/admission/report/bands";
import {
  describeLineRank,
  describeNotice,
  describeOdds,
  describeRankSource,
  describeReason,
} from "@/lib/admission/report/describe";
import { isWarning, type Notice } from "@/lib/admission/report/notices";
import type {
  PastLine,
  Report,
  ReportItem,
} from "@/lib/admission/report/report";
import { withAiLabel } from "@/lib/ai/label";
import {
  describeOrigin,
  describeRank,
  describeSubjects,
} from "@/lib/flow/describe-profile";
import { joinFacts } from "@/lib/format";
import type { Translate } from "@/lib/i18n";
import { placeOf } from "@/lib/library/college-facts";

const MAJORS_NAMED = 5;

/** A notice with a score or rank states the candidate's own, or a line that they are close to. */
const hasFigures = (notice: Notice) => "score" in notice || "rank" in notice;

/** What leaves the phone in an image or a text. Both are drawn from this, so they hide the same things. */
export interface SharedReport {
  heading: string;
  candidate: string;
  /** Null when the score and rank are left out. */
  figures: string | null;
  rankSource: string;
  warnings: string[];
  groups: {
    band: Band | null;
    whyEmpty?: string;
    entries: {
      item: ReportItem;
      lines: string[];
      reasons: string[];
      majors: string | null;
    }[];
  }[];
  insight: string | null;
  notes: string[];
}

/** 2024 投档线 580 · 位次 38,211 */
export function describePastLine(t: Translate, line: PastLine): string {
  return joinFacts(
    `${line.year} ${t(`terms.figure.${line.figure}`)} ${line.score}`,
    `${t("terms.rank")} ${describeLineRank(t, line)}`,
    !line.counted &&
      t("report.contextOnly", { track: t(`terms.track.${line.track}`) }),
  );
}

function describeMajors(t: Translate, { majors }: ReportItem): string | null {
  if (majors.length === 0) return null;
  const names = majors
    .slice(0, MAJORS_NAMED)
    .map(({ name }) => name)
    .join("、");
  return t(
    majors.length > MAJORS_NAMED
      ? "report.share.someMajors"
      : "report.share.majors",
    { names, majors: majors.length },
  );
}

interface SharingOptions {
  insight: string | null;
  /** Also leaves out the reasons and the insight, from which the rank could be worked out. */
  hideFigures: boolean;
  dataWarning?: string;
}

export function prepareForSharing(
  t: Translate,
  report: Report,
  { insight, hideFigures, dataWarning }: SharingOptions,
): SharedReport {
  const { profile, standing } = report;
  const say = (notice: Notice) => describeNotice(t, notice);
  const [warnings, notes] = partition(
    report.notices.filter((notice) => !(hideFigures && hasFigures(notice))),
    isWarning,
  );

  return {
    heading: t(`report.titleOf.${report.level}`),
    candidate: joinFacts(
      describeOrigin(t, profile),
      describeSubjects(t, profile),
    ),
    figures: hideFigures
      ? null
      : joinFacts(
          t("terms.scoreValue", { score: profile.score }),
          standing.rank !== null &&
            `${t("terms.rank")} ${describeRank(standing)}`,
        ),
    rankSource: hideFigures
      ? t(
          `report.share.hiddenSource.${standing.source === "topRow" ? "estimate" : standing.source}`,
        )
      : describeRankSource(t, standing),
    warnings: [...(dataWarning ? [dataWarning] : []), ...warnings.map(say)],
    groups: (report.mode === "banded" ? BANDS : [null]).map((band) => {
      const whyEmpty =
        band && !hideFigures ? report.emptyBands[band] : undefined;
      return {
        band,
        whyEmpty: whyEmpty && say(whyEmpty),
        entries: report.items
          .filter((item) => item.band === band)
          .map((item) => ({
            item,
            lines: item.lines.map((line) => describePastLine(t, line)),
            reasons: hideFigures
              ? []
              : item.reasons.map((reason) => describeReason(t, reason)),
            majors: describeMajors(t, item),
          })),
      };
    }),
    insight: hideFigures ? null : insight,
    notes: notes.map(say),
  };
}

/** A summary short enough to paste into a chat: one line a college. */
export function summaryText(t: Translate, shared: SharedReport): string {
  const groups = shared.groups.map(({ band, whyEmpty, entries }) => [
    band && `【${t(`terms.band.${band}`)}】`,
    whyEmpty,
    ...entries.map(({ item: { college, odds }, lines }) =>
      joinFacts(
        college.name,
        placeOf(college),
        lines[0],
        odds !== null && describeOdds(t, odds),
      ),
    ),
  ]);
  return [
    [
      joinFacts(t("common.appName"), shared.heading),
      shared.candidate,
      shared.figures,
      shared.rankSource,
      ...shared.warnings,
    ],
    ...groups,
    [shared.insight && withAiLabel(t, shared.insight)],
    shared.notes,
  ]
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}
