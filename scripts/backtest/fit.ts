import mapValues from "lodash/mapValues";
import round from "lodash/round";
import { Matrix, solve } from "ml-matrix";

import { BANDS, bandOfRatio } from "@/lib/admission/report/bands";
import {
  chanceAt,
  outlookOf,
  TAIL_POWER,
  termReader,
  type Terms,
} from "@/lib/admission/report/outlook";

import { median } from "./score";
import type { Trial } from "./trials";

/** One candidate against one college. */
export interface Sample {
  terms: Terms;
  ratio: number;
  held: boolean;
}

const PER_BAND = 10;
const LOWEST_RATIO = 0.5;
const STEPS_FROM_NOTHING = 10;
const FIRST_SPREAD = 0.3;

/** Evenly spaced colleges of each band, so that the fit does not depend on how reports choose their ten. */
export function samplesOf({ admissions, profiles, outcomes }: Trial): Sample[] {
  const termsOf = termReader(admissions.scale, admissions.level);
  const colleges = admissions.optionsFor([]).flatMap(({ college, history }) => {
    const outcome = outcomes.get(college.id);
    return history && outcome
      ? [
          {
            terms: termsOf(history),
            refRank: history.refRank,
            nextRank: outcome.rank,
          },
        ]
      : [];
  });

  return profiles.flatMap(({ slipRank }, offset) =>
    BANDS.flatMap((band) => {
      const inBand = colleges.filter(
        ({ refRank }) =>
          slipRank / refRank >= LOWEST_RATIO &&
          bandOfRatio(slipRank / refRank) === band,
      );
      const stride = Math.ceil(inBand.length / PER_BAND);
      return inBand
        .filter((_, index) => (index + offset) % stride === 0)
        .map(({ terms, refRank, nextRank }) => ({
          terms,
          ratio: slipRank / refRank,
          held: slipRank <= nextRank,
        }));
    }),
  );
}

function mapWeights(weights: Terms, change: (weight: number) => number): Terms {
  return {
    shift: mapValues(weights.shift, change),
    spread: mapValues(weights.spread, change),
  };
}

/** One step of Fisher scoring towards the likeliest weights. */
function improve(weights: Terms, samples: readonly Sample[]): Terms {
  const size =
    Object.keys(weights.shift).length + Object.keys(weights.spread).length;
  // Starting from the identity damps the step of a term that the samples barely vary.
  const information = Matrix.eye(size);
  const gradient = Matrix.zeros(size, 1);

  for (const { terms, ratio, held } of samples) {
    const outlook = outlookOf(terms, weights);
    const chance = chanceAt(outlook, ratio);
    const margin = (outlook.shift - Math.log(ratio)) / outlook.spread;
    const steepness = TAIL_POWER / Math.hypot(1, margin);
    const slopes = [
      ...Object.values(terms.shift).map(
        (term) => (term * steepness) / outlook.spread,
      ),
      ...Object.values(terms.spread).map((term) => -term * steepness * margin),
    ];
    slopes.forEach((slope, row) => {
      gradient.set(
        row,
        0,
        gradient.get(row, 0) + slope * (Number(held) - chance),
      );
      const weighted = slope * chance * (1 - chance);
      slopes.forEach((other, column) =>
        information.set(
          row,
          column,
          information.get(row, column) + weighted * other,
        ),
      );
    });
  }

  const step = solve(information, gradient);
  let row = 0;
  return mapWeights(weights, (weight) => round(weight + step.get(row++, 0), 4));
}

export function fit(samples: readonly Sample[]): Terms {
  const [first] = samples;
  if (!first) throw new Error("There is nothing to fit the odds on");
  let weights = mapWeights(first.terms, () => 0);
  weights.spread.base = Math.log(FIRST_SPREAD);
  for (let step = 0; step < STEPS_FROM_NOTHING; step += 1)
    weights = improve(weights, samples);
  return weights;
}

/** Leaving one province out moves the weights little, so a few steps from the full fit reach the new best. */
export function refit(weights: Terms, samples: readonly Sample[]): Terms {
  return improve(improve(improve(weights, samples), samples), samples);
}

/** The logistic scale of a year's change in a line's score, for candidates whose rank is not known. */
export function fitPointSpread(trials: readonly Trial[]): number {
  const changes = trials.flatMap(({ admissions, outcomes }) =>
    admissions.optionsFor([]).flatMap(({ college, newest }) => {
      const outcome = outcomes.get(college.id);
      return outcome ? [outcome.score - newest.score] : [];
    }),
  );
  return round(median(changes.map(Math.abs)) / Math.log(3), 1);
}
