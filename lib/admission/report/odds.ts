import clamp from "lodash/clamp";

import type { Candidate } from "./candidate";
import type { Option } from "./options";
import { pointsAbove, ratioOf } from "./placing";

export function oddsOf(candidate: Candidate, option: Option): number {
  const ratio = ratioOf(candidate, option);
  const logOdds =
    ratio === null
      ? pointsAbove(candidate, option.newest) / 4
      : -9 * Math.log(ratio);
  return clamp(1 / (1 + Math.exp(-logOdds)), 0.01, 0.99);
}
