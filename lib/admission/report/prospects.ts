import type { College } from "../college";
import type { Band } from "./bands";
import type { Candidate } from "./candidate";
import type { Option } from "./options";
import { bandOf, isWithinReach } from "./placing";

export type CollegeFilter = (college: College) => boolean;

/** Every college that a candidate could list, most selective first. */
export interface Prospects {
  bands: Record<Band, Option[]>;
  /** Filled only when there are no ranks to band on. */
  byScore: Option[];
  /** The least selective college above the reach band. */
  nextAbove: Option | null;
}

export const noProspects = (): Prospects => ({
  bands: { reach: [], match: [], safe: [] },
  byScore: [],
  nextAbove: null,
});

export function findProspects(
  candidate: Candidate,
  only?: CollegeFilter,
): Prospects {
  const open = candidate.admissions.optionsFor(candidate.profile.subjects);
  const options = only ? open.filter((option) => only(option.college)) : open;
  const prospects = noProspects();

  if (candidate.rank === null) {
    const byScore = options.filter((option) =>
      isWithinReach(candidate, option),
    );
    return {
      ...prospects,
      byScore: byScore.sort((a, b) => b.newest.score - a.newest.score),
    };
  }

  const { reach, match, safe } = prospects.bands;
  for (const option of options) {
    const band = bandOf(candidate, option);
    if (band === "safe") safe.push(option);
    else if (band) (band === "match" ? match : reach).push(option);
    else if (option.refRank !== null) prospects.nextAbove = option;
  }
  return prospects;
}
