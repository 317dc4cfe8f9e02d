import type { Profile } from "../profile";
import { standingOf, type Scale, type Standing } from "../standing";
import type { Admissions } from "./admissions";
import { openTo, type OpenTest } from "./options";
import { toWish, type Wish } from "./wishes";

/** A profile, worked out once against one set of admissions. */
export interface Candidate {
  admissions: Admissions;
  profile: Profile;
  standing: Standing;
  /** Null when the candidate or the lines have no usable rank. */
  rank: number | null;
  /** Set when the rank is known only to be within the table's top row. */
  topRowSize: number | null;
  /** The score on the scale of the latest lines. */
  score: number;
  isOpen: OpenTest;
  wishes: Wish[];
  /** Each college's majors in the fields that were asked for. */
  wanted: ReturnType<Admissions["majorsIn"]>;
}

/** A slip rank gives the score exactly inside the table, and only a limit outside it. */
function scoreOnScale(
  { table }: Scale,
  { equalScore, source }: Standing,
  score: number,
): number {
  if (equalScore)
    return equalScore.inTopRow
      ? Math.max(score, equalScore.score)
      : equalScore.score;
  const lowest = table.at(-1);
  return source === "slip" && lowest ? Math.min(score, lowest.score) : score;
}

export function toCandidate(
  admissions: Admissions,
  profile: Profile,
): Candidate {
  const standing = standingOf(admissions.scale, profile);
  const fields = profile.priorities.flatMap(({ key, values }) =>
    key === "field" ? values : [],
  );

  return {
    admissions,
    profile,
    standing,
    rank: admissions.hasRanks ? standing.rank : null,
    topRowSize: standing.source === "topRow" ? standing.rank : null,
    score: scoreOnScale(admissions.scale, standing, profile.score),
    isOpen: openTo(profile.subjects),
    wishes: profile.priorities.map((priority) => toWish(priority, admissions)),
    wanted: admissions.majorsIn(fields),
  };
}
