import type { Candidate } from "./candidate";
import oddsModel from "./odds-model.json";
import type { Option } from "./options";
import { chanceAt, logistic } from "./outlook";
import { pointsAbove, ratioOf } from "./placing";

/** No college is certain, either way. */
const DOUBT = 0.01;

export function oddsOf(candidate: Candidate, option: Option): number {
  const ratio = ratioOf(candidate, option);
  const chance =
    ratio !== null && option.outlook
      ? chanceAt(option.outlook, ratio)
      : logistic(pointsAbove(candidate, option.newest) / oddsModel.pointSpread);
  return Math.min(Math.max(chance, DOUBT), 1 - DOUBT);
}
