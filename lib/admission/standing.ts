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

/** A dropped digit is a factor of ten. Near the top a few points do as much, so both must be far. */
const SLIP_DOUBT = { factor: 4, withPoints: 15, pointsAlone: 70 };

/** How far the undergraduate line can move in a year. It moves further when the tracks change. */
const LINE_DRIFT = {
  sameTracks: { points: 30, rankShare: 0.12 },
  newTracks: { points: 45, rankShare: 0.25 },
};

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
  const isFar =
    slipRank < best / SLIP_DOUBT.factor || slipRank > worst * SLIP_DOUBT.factor;
  const isInBand = slipRank >= best && slipRank <= worst;
  return (
    !isInBand &&
    pointsApart > (isFar ? SLIP_DOUBT.withPoints : SLIP_DOUBT.pointsAlone)
  );
}

function standAgainstLine(
  scale: Scale,
  { score, slipRank, aboveLine }: Result,
): LineStanding | null {
  const line = entryLine(scale.controlLines, "undergraduate");
  if (!line) return null;

  const drift =
    LINE_DRIFT[
      scale.province.reformYear > scale.year ? "newTracks" : "sameTracks"
    ];
  const byScore = {
    above: score >= line.score,
    near: Math.abs(score - line.score) <= drift.points,
  };
  const { above, near } =
    slipRank === undefined || line.rank === null
      ? byScore
      : {
          above: slipRank <= line.rank,
          near: Math.abs(slipRank / line.rank - 1) <= drift.rankShare,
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
