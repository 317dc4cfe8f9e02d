import type { OfferedMajor } from "./admissions";
import { BAND_EDGES, bandOfRatio, type Band } from "./bands";
import type { Candidate } from "./candidate";
import type { Target } from "./past-lines";
import type { PastLine, Placing } from "./report";

const REACH_EDGE = BAND_EDGES.reach;

/** Without ranks, a line this far above the score is still worth listing. */
const REACH_POINTS = 10;

/** A line published as "580 or above" is taken to be a little higher, and is no risk only to ranks far inside it. */
const CEILING = { extraPoints: 5, clearRatio: 0.25 };

/** True where a ratio would mislead, because the candidate's rank or the line's is known only as "within the top N". */
function comparesScores(
  { topRowSize }: Candidate,
  newest: PastLine | undefined,
  ratio: number,
): boolean {
  if (
    topRowSize !== null &&
    (ratio >= 1 || (newest?.rank ?? Infinity) <= topRowSize)
  )
    return true;
  if (ratio > REACH_EDGE || !newest?.bound) return false;
  return (
    newest.bound === "within" ||
    (newest.bound === "ceiling" && ratio > CEILING.clearRatio)
  );
}

export function pointsAbove(candidate: Candidate, line: PastLine): number {
  return (
    candidate.score -
    line.score -
    (line.bound === "ceiling" ? CEILING.extraPoints : 0)
  );
}

export function hasRanks(candidate: Candidate, target: Target): boolean {
  return candidate.rank !== null && target.refRank !== null;
}

export function ratioOf(
  candidate: Candidate,
  { refRank, newest }: Target,
): Placing["ratio"] {
  if (candidate.rank === null || refRank === null) return null;
  const ratio = candidate.rank / refRank;
  return comparesScores(candidate, newest, ratio) ? null : ratio;
}

export function bandOf(candidate: Candidate, target: Target): Band | null {
  const ratio = ratioOf(candidate, target);
  if (ratio !== null) return bandOfRatio(ratio);
  if (!target.newest || !hasRanks(candidate, target)) return null;
  // Scores move by ten points between years, so they alone never make a college safe.
  return pointsAbove(candidate, target.newest) >= 0 ? "match" : "reach";
}

export function isWithinReach(
  candidate: Candidate,
  { refRank, newest }: Target,
): boolean {
  if (candidate.rank === null || refRank === null)
    return (
      newest !== undefined && pointsAbove(candidate, newest) >= -REACH_POINTS
    );
  const ratio = candidate.rank / refRank;
  return ratio <= REACH_EDGE || comparesScores(candidate, newest, ratio);
}

export function canEnter(candidate: Candidate, major: OfferedMajor): boolean {
  return isWithinReach(candidate, major) && candidate.isOpen(major);
}
