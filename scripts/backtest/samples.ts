import { createAdmissions } from "@/lib/admission/report/admissions";
import { BAND_CAP, bandOfRatio, BANDS } from "@/lib/admission/report/bands";
import { buildReport } from "@/lib/admission/report/build";
import { termReader, type Terms } from "@/lib/admission/report/outlook";

import type { Trial } from "./trials";

/** One candidate against one college. */
export interface Sample {
  terms: Terms;
  ratio: number;
  held: boolean;
}

const LOWEST_RATIO = 0.5;

function collegesWithOutcomes({ admissions, outcomes }: Trial) {
  const termsOf = termReader(admissions.scale, admissions.level);
  return admissions.optionsFor([]).flatMap(({ college, history }) => {
    const outcome = outcomes.get(college.id);
    if (!history || !outcome) return [];
    const terms = termsOf(history);
    const sampleAt = (rank: number): Sample => ({
      terms,
      ratio: rank / history.refRank,
      held: rank <= outcome.rank,
    });
    return [{ id: college.id, sampleAt }];
  });
}

/** Evenly spaced colleges of each band, as a whole band's list shows them. */
export function bandSamples(trial: Trial): Sample[] {
  const colleges = collegesWithOutcomes(trial);
  return trial.profiles.flatMap(({ slipRank }, offset) => {
    const samples = colleges
      .map(({ sampleAt }) => sampleAt(slipRank))
      .filter(({ ratio }) => ratio >= LOWEST_RATIO);
    return BANDS.flatMap((band) => {
      const inBand = samples.filter(({ ratio }) => bandOfRatio(ratio) === band);
      const stride = Math.ceil(inBand.length / BAND_CAP);
      return inBand.filter((_, index) => (index + offset) % stride === 0);
    });
  });
}

/** The colleges that reports choose, which are larger and steadier than the rest of their bands. */
export function reportSamples(trial: Trial, weights: Terms): Sample[] {
  const admissions = createAdmissions(trial.admissions, weights);
  const samplers = new Map(
    collegesWithOutcomes(trial).map(({ id, sampleAt }) => [id, sampleAt]),
  );
  return trial.profiles.flatMap((profile) =>
    buildReport(admissions, profile).items.flatMap(
      ({ college }) => samplers.get(college.id)?.(profile.slipRank) ?? [],
    ),
  );
}
