import mapValues from "lodash/mapValues";
import round from "lodash/round";
import { Matrix, solve } from "ml-matrix";

import {
  chanceAt,
  outlookOf,
  TAIL_POWER,
  type Terms,
} from "@/lib/admission/report/outlook";

import type { Sample } from "./samples";
import { median } from "./score";
import type { Trial } from "./trials";

const STEPS_FROM_NOTHING = 10;
const FIRST_SPREAD = 0.3;

function mapWeights(weights: Terms, change: (weight: number) => number): Terms {
  return {
    shift: mapValues(weights.shift, change),
    spread: mapValues(weights.spread, change),
  };
}

function addScaled(sums: number[], values: readonly number[], factor: number) {
  for (let index = 0; index < values.length; index += 1)
    sums[index] = (sums[index] ?? 0) + (values[index] ?? 0) * factor;
}

/** One step of Fisher scoring towards the likeliest weights. */
function improve(weights: Terms, samples: readonly Sample[]): Terms {
  const size =
    Object.keys(weights.shift).length + Object.keys(weights.spread).length;
  // Starting from the identity damps the step of a term that the samples barely vary.
  const information = Matrix.eye(size).to2DArray();
  const gradient = Matrix.zeros(size, 1).to1DArray();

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
    addScaled(gradient, slopes, Number(held) - chance);
    information.forEach((sums, row) =>
      addScaled(sums, slopes, (slopes[row] ?? 0) * chance * (1 - chance)),
    );
  }

  const step = solve(information, Matrix.columnVector(gradient));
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

/** Leaving one province out moves the weights little, so two steps from the full fit reach the new best. */
export function refit(weights: Terms, samples: readonly Sample[]): Terms {
  return improve(improve(weights, samples), samples);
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
