import type { Level } from "./college";
import { entryLine, type ControlLine } from "./control-lines";
import type { Profile } from "./profile";
import type { Province } from "./provinces";
import {
  rankOfScore,
  scoreOfRank,
  type RankLookup,
  type RankScore,
  type RankTable,
} from "./rank-table";
import type { Track } from "./tracks";

/** What a score is measured against: the latest rank table and control lines of one province and track. */
export interface Scale {
  province: Province;
  year: number;
  /** That year's own track. */
  track: Track;
  table: RankTable;
  controlLines: readonly ControlLine[];
}

/** The candidate against the undergraduate control line of the scale's year. */
export interface LineStanding {
  batch: string;
  score: number;
  rank: number | null;
  above: boolean;
  /** This year's line could fall on either side, so the candidate should be asked. */
  near: boolean;
  /** `above` is the candidate's own answer. */
  answered: boolean;
}

export interface Standing {
  /** The year and track of the table. */
  year: number;
  track: Track;
  estimate: RankLookup;
  /** The province publishes no table, and this one is a third party's estimate. */
  tableEstimated: boolean;
  /** The rank that reports band on. In the table's top row it is that row's worst. */
  rank: number | null;
  source: "slip" | "estimate" | "topRow" | "none";
  /** The score that the slip rank had in the table's year. */
  equalScore: RankScore | null;
  /** The slip rank is too far from the estimate to be a year's drift. */
  slipDoubtful: boolean;
  line: LineStanding | null;
  /** The level of the report that comes first. */
  level: Level;
}

type Result = Pick<Profile, "score" | "slipRank" | "aboveLine">;

/**
 * A dropped digit is a factor of ten. Near the top a few points do as much, and near the bottom a
 * small factor is many points, so a slip rank is queried only when it is far by both measures.
 */
const SLIP_DOUBTS = [
  { factor: 4, points: 15 },
  { factor: 2, points: 70 },
];

/** How far the undergraduate line has moved in a year. */
const LINE_DRIFT = { points: 45, rankShare: 0.2 };

function isSlipDoubtful(
  estimate: RankLookup,
  slipRank: number,
  pointsApart: number,
): boolean {
  if (estimate.kind === "noTable") return false;
  const [best, worst] =
    estimate.kind === "ranked"
      ? estimate.band
      : [estimate.lowestRank, Infinity];
  const factorApart = Math.max(best / slipRank, slipRank / worst);
  return SLIP_DOUBTS.some(
    ({ factor, points }) => factorApart > factor && pointsApart > points,
  );
}

function standAgainstLine(
  scale: Scale,
  { score, slipRank, aboveLine }: Result,
): LineStanding | null {
  const line = entryLine(scale.controlLines, "undergraduate");
  if (!line) return null;

  const byScore = {
    above: score >= line.score,
    near: Math.abs(score - line.score) <= LINE_DRIFT.points,
  };
  const { above, near } =
    slipRank === undefined || line.rank === null
      ? byScore
      : {
          above: slipRank <= line.rank,
          near: Math.abs(slipRank / line.rank - 1) <= LINE_DRIFT.rankShare,
        };

  return {
    batch: line.batch,
    score: line.score,
    rank: line.rank,
    above: aboveLine ?? above,
    near: near || (byScore.near && byScore.above !== above),
    answered: aboveLine !== undefined,
  };
}

function rankToUse(
  estimate: RankLookup,
  slipRank?: number,
): Pick<Standing, "rank" | "source"> {
  if (slipRank !== undefined) return { rank: slipRank, source: "slip" };
  if (estimate.kind !== "ranked") return { rank: null, source: "none" };
  return {
    rank: estimate.band[1],
    source: estimate.inTopRow ? "topRow" : "estimate",
  };
}

export function standingOf(scale: Scale, result: Result): Standing {
  const { score, slipRank } = result;
  const estimate = rankOfScore(scale.table, score);
  const equalScore =
    slipRank === undefined ? null : scoreOfRank(scale.table, slipRank);
  const pointsApart = Math.abs(
    score - ((equalScore ?? scale.table.at(-1))?.score ?? score),
  );
  const line = standAgainstLine(scale, result);

  return {
    year: scale.year,
    track: scale.track,
    estimate,
    tableEstimated: scale.province.rankTable === "estimated",
    ...rankToUse(estimate, slipRank),
    equalScore,
    slipDoubtful:
      slipRank !== undefined && isSlipDoubtful(estimate, slipRank, pointsApart),
    line,
    level: line?.above === false ? "vocational" : "undergraduate",
  };
}
