import groupBy from "lodash/groupBy";
import meanBy from "lodash/meanBy";
import sumBy from "lodash/sumBy";

import type { Profile } from "@/lib/admission/profile";
import { createAdmissions } from "@/lib/admission/report/admissions";
import type { Band } from "@/lib/admission/report/bands";
import { buildReport } from "@/lib/admission/report/build";
import type { Terms } from "@/lib/admission/report/outlook";

import type { Trial } from "./trials";

/** A report's item, and whether the candidate cleared that college's line in the test year. */
export interface ScoredItem {
  band: Band | null;
  ratio: number | null;
  odds: number;
  /** Null when the college has no line that year. */
  held: boolean | null;
}

/** Makes the trial's reports with the app's own code and these weights. */
export function runTrial(
  { admissions, profiles, outcomes }: Trial,
  weights: Terms,
  change: Partial<Profile> = {},
): ScoredItem[] {
  const refitted = createAdmissions(admissions, weights);
  return profiles.flatMap((profile) =>
    buildReport(refitted, { ...profile, ...change })
      .items.filter((item) => item.band !== null)
      .map(({ college, band, ratio, odds }) => {
        const outcome = outcomes.get(college.id);
        return {
          band,
          ratio,
          odds: odds ?? NaN,
          held: outcome ? profile.slipRank <= outcome.rank : null,
        };
      }),
  );
}

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (
    ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) /
    2
  );
}

const miss = (pick: ScoredItem) => pick.odds - Number(pick.held);

export function scoreItems(all: readonly ScoredItem[]) {
  const picks = all.filter((pick) => pick.held !== null);
  const {
    safe = [],
    match = [],
    reach = [],
  } = groupBy(picks, (pick) => pick.band);
  const heldShare = (among: ScoredItem[]) =>
    meanBy(among, (pick) => Number(pick.held));
  const tenths = Object.values(
    groupBy(picks, (pick) => Math.floor(pick.odds * 10)),
  );
  return {
    items: picks.length,
    unscored: all.length - picks.length,
    safeHeld: heldShare(safe),
    matchHeld: heldShare(match),
    reachHeld: heldShare(reach),
    safeMedianRatio: median(safe.flatMap((pick) => pick.ratio ?? [])),
    brier: meanBy(picks, (pick) => miss(pick) ** 2),
    /** The gap between odds and outcomes in each tenth of the odds, weighted by its items. */
    calibrationError:
      sumBy(tenths, (tenth) => Math.abs(sumBy(tenth, miss))) / picks.length,
  };
}

export type Score = ReturnType<typeof scoreItems>;
