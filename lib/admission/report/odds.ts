import { rankOfScore, type RankTable } from "../rank-table";
import type { Candidate } from "./candidate";
import oddsModel from "./odds-model.json";
import type { Option } from "./options";
import { chanceAt, logistic, TAIL_POWER, type Outlook } from "./outlook";
import { bandOf, pointsAbove, ratioOf } from "./placing";

/** No college is certain, either way. */
const DOUBT = 0.01;

/** In the back-test, reaches that the model rated higher held less often than it said. */
const BEST_REACH = 0.6;

function worstRankAt(table: RankTable, score: number): number {
  const found = rankOfScore(table, score);
  return found.kind === "ranked"
    ? found.band[1]
    : (table.at(-1)?.cumulativeRank ?? 1);
}

/**
 * A rank estimated from the old table is on the old scale, so the drift that all ranks share from year to year
 * does not apply to it. And an easier or harder paper would move it, which widens the spread.
 */
function outlookForEstimate(
  { admissions, score }: Candidate,
  { shift, spread }: Outlook,
): Outlook {
  const { table } = admissions.scale;
  const points = oddsModel.pointSpread;
  const rankDoubt =
    Math.log(
      worstRankAt(table, score - points) / worstRankAt(table, score + points),
    ) / 2;
  return {
    shift: shift - admissions.sharedShift,
    spread: Math.hypot(spread, TAIL_POWER * rankDoubt),
  };
}

function chanceOf(candidate: Candidate, option: Option): number {
  const ratio = ratioOf(candidate, option);
  if (ratio === null || !option.outlook)
    return logistic(
      pointsAbove(candidate, option.newest) / oddsModel.pointSpread,
    );
  return chanceAt(
    candidate.standing.source === "slip"
      ? option.outlook
      : outlookForEstimate(candidate, option.outlook),
    ratio,
  );
}

export function oddsOf(candidate: Candidate, option: Option): number {
  const best = bandOf(candidate, option) === "reach" ? BEST_REACH : 1 - DOUBT;
  return Math.min(Math.max(chanceOf(candidate, option), DOUBT), best);
}
