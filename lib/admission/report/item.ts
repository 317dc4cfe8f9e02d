import type { OfferedMajor } from "./admissions";
import { BANDS, isRiskier, type Band } from "./bands";
import type { Candidate } from "./candidate";
import { oddsOf } from "./odds";
import type { Option } from "./options";
import { bySelectivity, newestCounted } from "./past-lines";
import { bandOf, canEnter, ratioOf } from "./placing";
import { reasonsFor } from "./reasons";
import type { ReportItem, ReportMajor } from "./report";
import { matchScoreOf } from "./wishes";

export function toReportMajor(
  candidate: Candidate,
  major: OfferedMajor,
  wanted: boolean,
): ReportMajor {
  return {
    name: major.title.name,
    campus: major.campus,
    requirement: major.requirement,
    tuition: major.tuition,
    lines: major.lines,
    wanted,
    band: bandOf(candidate, major),
    refRank: candidate.admissions.hasRanks ? major.refRank : null,
    ratio: ratioOf(candidate, major),
  };
}

/**
 * Wanted fields first. Then the best majors that are as likely as the college itself, and last the riskier
 * ones, nearest first. A name that the plan repeats for several classes is shown once.
 */
function listMajors(
  candidate: Candidate,
  { college, majors }: Option,
  collegeBand: Band | null,
): ReportMajor[] {
  const wanted = candidate.wanted.get(college) ?? [];
  const byName = new Map<string, ReportMajor>();
  for (const group of [wanted, majors]) {
    const likely: ReportMajor[] = [];
    const riskier: ReportMajor[] = [];
    for (const major of group) {
      if (!canEnter(candidate, major)) continue;
      const placed = toReportMajor(candidate, major, group === wanted);
      (placed.band && collegeBand && isRiskier(placed.band, collegeBand)
        ? riskier
        : likely
      ).push(placed);
    }
    for (const placed of likely.concat(riskier.reverse())) {
      if (!byName.has(placed.name)) byName.set(placed.name, placed);
    }
  }
  return [...byName.values()];
}

export function toItem(candidate: Candidate, option: Option): ReportItem {
  const { rank, standing } = candidate;
  const { college, lines, newest, refRank } = option;
  const band = bandOf(candidate, option);
  const ratio = ratioOf(candidate, option);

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
    matchScore: matchScoreOf(candidate, option),
    odds: band && oddsOf(candidate, option),
    majors: listMajors(candidate, option, band),
    reasons: [],
  };
  item.reasons = reasonsFor(candidate, option, item);
  return item;
}

const placeOf = ({ band }: ReportItem) =>
  band ? BANDS.indexOf(band) : BANDS.length;
const asTarget = ({ refRank, lines }: ReportItem) => ({
  refRank,
  newest: newestCounted(lines),
});

/** By band, then best match, then most selective. */
export function sortItems(items: ReportItem[]): ReportItem[] {
  return [...items].sort(
    (a, b) =>
      placeOf(a) - placeOf(b) ||
      b.matchScore - a.matchScore ||
      (a.band
        ? bySelectivity(asTarget(a), asTarget(b))
        : (a.scoreGap ?? 0) - (b.scoreGap ?? 0)),
  );
}
