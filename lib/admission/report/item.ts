import uniqBy from "lodash/uniqBy";

import type { OfferedMajor } from "./admissions";
import { BANDS, isRiskier, type Band } from "./bands";
import type { Candidate } from "./candidate";
import { oddsOf } from "./odds";
import type { Option } from "./options";
import { bySelectivity } from "./past-lines";
import { bandOf, majorsWithinReach, ratioOf } from "./placing";
import { reasonsFor } from "./reasons";
import type { ReportItem, ReportMajor } from "./report";
import { matchScoreOf } from "./wishes";

export function toReportMajor(
  candidate: Candidate,
  major: OfferedMajor,
): ReportMajor {
  return {
    name: major.title.name,
    requirement: major.requirement,
    tuition: major.tuition,
    lines: major.lines,
    wanted: candidate.wanted.has(major.title),
    band: bandOf(candidate, major),
    refRank: candidate.admissions.hasRanks ? major.refRank : null,
    ratio: ratioOf(candidate, major),
  };
}

/**
 * Wanted fields first. Then the best majors that are as likely as the college itself, and last the riskier
 * ones, nearest first. A name that the plan repeats for several classes is shown once.
 */
function orderMajors(
  majors: ReportMajor[],
  collegeBand: Band | null,
): ReportMajor[] {
  const isStretch = ({ band }: ReportMajor) =>
    band !== null && collegeBand !== null && isRiskier(band, collegeBand);
  const likely = majors.filter((major) => !isStretch(major));
  const ordered = likely.concat(majors.filter(isStretch).reverse());
  return uniqBy(
    ordered.filter((major) => major.wanted).concat(ordered),
    (major) => major.name,
  );
}

export function toItem(candidate: Candidate, option: Option): ReportItem {
  const { rank, standing } = candidate;
  const { college, lines, newest, refRank } = option;
  const band = bandOf(candidate, option);
  const ratio = ratioOf(candidate, option);
  const reachable = majorsWithinReach(candidate, option);
  const sharesScale =
    newest.year === standing.year &&
    (standing.source !== "slip" || standing.equalScore?.inTopRow === false);

  const item: ReportItem = {
    college,
    lines,
    band,
    refRank: candidate.admissions.hasRanks ? refRank : null,
    ratio,
    rankGap:
      ratio === null || refRank === null || rank === null
        ? null
        : Math.round(refRank) - rank,
    scoreGap:
      sharesScale || ratio === null ? candidate.score - newest.score : null,
    matchScore: matchScoreOf(candidate.wishes, college, reachable),
    odds: band && oddsOf(candidate, option),
    majors: orderMajors(
      reachable.map((major) => toReportMajor(candidate, major)),
      band,
    ),
    reasons: [],
  };
  item.reasons = reasonsFor(candidate, option, item, reachable);
  return item;
}

/** By band, then best match, then most selective. */
export function sortItems(items: ReportItem[]): ReportItem[] {
  const place = ({ band }: ReportItem) =>
    band ? BANDS.indexOf(band) : BANDS.length;
  return [...items].sort(
    (a, b) =>
      place(a) - place(b) || b.matchScore - a.matchScore || bySelectivity(a, b),
  );
}
