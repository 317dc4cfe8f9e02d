import type { OfferedMajor } from "./admissions";
import { BAND_EDGES, bandOfRatio, type Band } from "./bands";
import type { Candidate } from "./candidate";
import type { Option } from "./options";
import { newestCounted, type Lined } from "./past-lines";
import type { PastLine, Placing } from "./report";

/** Without ranks, a line this far above the score is still worth listing. */
const REACH_POINTS = 10;

/** A line published as "580 or above" is taken to be a little higher, and is no risk only to ranks far inside it. */
const CEILING = { extraPoints: 5, clearRatio: 0.25 };

/** True where a ratio would mislead, because the candidate's rank or the line's is known only as "within the top N". */
function comparesScores(
  { standing }: Candidate,
  { lines }: Lined,
  rank: number,
  ratio: number,
): boolean {
  const newest = newestCounted(lines);
  if (
    standing.source === "topRow" &&
    (ratio >= 1 || (newest?.rank ?? Infinity) <= rank)
  )
    return true;
  if (ratio > BAND_EDGES.reach) return false;
  return (
    newest?.bound === "within" ||
    (newest?.bound === "ceiling" && ratio > CEILING.clearRatio)
  );
}

export function pointsAbove(candidate: Candidate, line: PastLine): number {
  return (
    candidate.score -
    line.score -
    (line.bound === "ceiling" ? CEILING.extraPoints : 0)
  );
}

export function bandOf(candidate: Candidate, target: Lined): Band | null {
  const { rank } = candidate;
  if (rank === null || target.refRank === null) return null;
  const ratio = rank / target.refRank;
  if (!comparesScores(candidate, target, rank, ratio))
    return bandOfRatio(ratio);

  // Scores move by ten points between years, so they alone never make a college safe.
  const newest = newestCounted(target.lines);
  return newest && pointsAbove(candidate, newest) >= 0 ? "match" : "reach";
}

export function ratioOf(candidate: Candidate, target: Lined): Placing["ratio"] {
  const { rank } = candidate;
  if (rank === null || target.refRank === null) return null;
  const ratio = rank / target.refRank;
  return comparesScores(candidate, target, rank, ratio) ? null : ratio;
}

export function hasRanks(candidate: Candidate, target: Lined): boolean {
  return candidate.rank !== null && target.refRank !== null;
}

export function isWithinReach(candidate: Candidate, target: Lined): boolean {
  if (hasRanks(candidate, target)) return bandOf(candidate, target) !== null;
  const newest = newestCounted(target.lines);
  return (
    newest !== undefined && pointsAbove(candidate, newest) >= -REACH_POINTS
  );
}

export function majorsWithinReach(
  candidate: Candidate,
  option: Option,
): OfferedMajor[] {
  return option.majors.filter(
    (major) => isWithinReach(candidate, major) && candidate.isOpen(major),
  );
}

export function easiestMajorBand(
  candidate: Candidate,
  option: Option,
): Band | null {
  const easiest = option.majors.findLast(
    (major) => major.refRank !== null && candidate.isOpen(major),
  );
  return easiest ? bandOf(candidate, easiest) : null;
}
