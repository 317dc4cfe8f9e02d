import type { CollegeType, EliteTag, Ownership } from "../college";
import type { Track } from "../tracks";
import type { OfferedMajor } from "./admissions";
import { isRiskier, type Band } from "./bands";
import type { Candidate } from "./candidate";
import type { Option } from "./options";
import { isRanked } from "./past-lines";
import { bandOf, canEnter } from "./placing";
import type { ReportItem } from "./report";
import type { Restriction } from "./restrictions";
import { feeReason, wishReason } from "./wish-reasons";

export type Reason =
  | { kind: "ahead" | "behind"; gap: number; refRank: number }
  | { kind: "levelWith"; refRank: number }
  | {
      kind: "scoreAbove" | "scoreBelow" | "scoreLevel";
      year: number;
      score: number;
      points: number;
    }
  | { kind: "missedYear"; year: number; rank: number }
  | { kind: "swings"; best: number; worst: number }
  | { kind: "thinMargin"; year: number; points: number }
  | { kind: "oneYear"; year: number }
  | {
      kind: "oneYearNewTracks";
      year: number;
      otherYear: number;
      otherTrack: Track;
    }
  | { kind: "lineInTopRow" | "lineBeyondTable"; rank: number }
  | { kind: "lineHidden"; score: number }
  | { kind: "standIn"; major: string }
  | { kind: "closedMajors" | "someMajors"; some: number; total: number }
  | {
      kind:
        | "noMajorInReach"
        | "noMajorData"
        | "branchCampus"
        | "vocationalMajors"
        | Restriction;
    }
  | { kind: "majorsRiskier"; band: Band }
  | { kind: "regionMet" | "regionUnmet"; province: string }
  | { kind: "tagMet"; tag: EliteTag }
  | { kind: "tagUnmet"; values: string[] }
  | { kind: "typeMet" | "typeUnmet"; type: CollegeType }
  | { kind: "fieldMet" | "fieldClosed" | "fieldTooHigh"; major: string }
  | { kind: "fieldRiskier"; major: string; band: Band }
  | { kind: "fieldAbsent"; values: string[] }
  | { kind: "costMet" | "costUnmet" | "highFee"; tuition: number }
  | {
      kind: "costMetByOwnership" | "costUnmetByOwnership";
      ownership: Ownership;
    };

export type Tone = "good" | "caution" | "neutral";

const GOOD: Reason["kind"][] = [
  "ahead",
  "scoreAbove",
  "regionMet",
  "tagMet",
  "typeMet",
  "fieldMet",
  "costMet",
  "costMetByOwnership",
];
const NEUTRAL: Reason["kind"][] = [
  "behind",
  "levelWith",
  "scoreBelow",
  "scoreLevel",
  "lineInTopRow",
  "lineBeyondTable",
  "closedMajors",
  "someMajors",
  "branchCampus",
  "regionUnmet",
  "tagUnmet",
  "typeUnmet",
  "fieldAbsent",
];

export function toneOf({ kind }: Reason): Tone {
  if (GOOD.includes(kind)) return "good";
  return NEUTRAL.includes(kind) ? "neutral" : "caution";
}

const THIN_POINTS = 3;
const WIDE_SWING = 1.3;

function placingReason(
  candidate: Candidate,
  { newest }: Option,
  { rankGap, refRank }: ReportItem,
): Reason {
  if (rankGap === null || refRank === null) {
    const points = candidate.score - newest.score;
    const kind = points > 0 ? "scoreAbove" : "scoreBelow";
    return {
      kind: points === 0 ? "scoreLevel" : kind,
      year: newest.year,
      score: newest.score,
      points: Math.abs(points),
    };
  }
  if (rankGap === 0) return { kind: "levelWith", refRank };
  return {
    kind: rankGap > 0 ? "ahead" : "behind",
    gap: Math.abs(rankGap),
    refRank,
  };
}

/** What the mean hides: a year that went the other way, a wide swing, or a margin of only a few points. */
function historyReason(
  { rank }: Candidate,
  { newest, isErratic }: Option,
  item: ReportItem,
): Reason | null {
  if (rank === null || item.ratio === null) return null;
  const years = item.lines.filter(isRanked);
  const missed = years.find(
    (line) => rank > line.rank && line.bound !== "beyond",
  );
  const cleared = years.find((line) => rank <= line.rank);
  if (missed && cleared)
    return { kind: "missedYear", year: missed.year, rank: missed.rank };

  const ranks = (isErratic ? item.lines : years)
    .map((line) => line.rank)
    .filter((held) => held !== null);
  const [best, worst] = [Math.min(...ranks), Math.max(...ranks)];
  if (worst / best > WIDE_SWING) return { kind: "swings", best, worst };
  const isThin =
    item.band === "safe" &&
    item.scoreGap !== null &&
    item.scoreGap <= THIN_POINTS;
  return isThin
    ? { kind: "thinMargin", year: newest.year, points: THIN_POINTS }
    : null;
}

function boundReason(
  { topRowSize }: Candidate,
  { newest }: Option,
  item: ReportItem,
): Reason | null {
  if (newest.bound === "ceiling")
    return { kind: "lineHidden", score: newest.score };
  if (item.band === null || newest.rank === null) return null;
  if (newest.bound === "beyond")
    return { kind: "lineBeyondTable", rank: newest.rank };

  return item.ratio === null
    ? { kind: "lineInTopRow", rank: topRowSize ?? newest.rank }
    : null;
}

function yearsReason({ lines, history, newest }: Option): Reason | null {
  if (
    (history?.ranks.length ?? lines.filter((line) => line.counted).length) > 1
  )
    return null;
  const { year } = lines.find(isRanked) ?? newest;
  const other = lines.find((line) => line.track !== newest.track);
  return other
    ? {
        kind: "oneYearNewTracks",
        year,
        otherYear: other.year,
        otherTrack: other.track,
      }
    : { kind: "oneYear", year };
}

/** A college's line can lie well under all of its majors on record, and then it flatters. */
function easiestMajorReason(
  candidate: Candidate,
  option: Option,
  item: ReportItem,
): Reason | null {
  if (item.band === null || option.majors.length === 0) return null;
  const band = option.easiest && bandOf(candidate, option.easiest);
  if (band === null)
    return item.majors.length === 0 ? { kind: "noMajorInReach" } : null;
  return isRiskier(band, item.band) ? { kind: "majorsRiskier", band } : null;
}

const countNames = (majors: readonly OfferedMajor[]) =>
  new Set(majors.map((major) => major.title.name)).size;

function majorReasons(
  candidate: Candidate,
  option: Option,
  item: ReportItem,
): (Reason | null)[] {
  if (option.majors.length === 0) return [{ kind: "noMajorData" }];
  if (option.majors.every((major) => canEnter(candidate, major))) return [];
  const total = countNames(option.majors);
  const openMajors = option.majors.filter(candidate.isOpen);
  const open =
    openMajors.length === option.majors.length ? total : countNames(openMajors);
  const reached = item.majors.length;
  return [
    open < total ? { kind: "closedMajors", some: total - open, total } : null,
    reached > 0 && reached < open
      ? { kind: "someMajors", some: reached, total: open }
      : null,
  ];
}

/** Most important first: where the candidate stands, what could upset that, the priorities, then the rest. */
export function reasonsFor(
  candidate: Candidate,
  option: Option,
  item: ReportItem,
): Reason[] {
  const { college, standIn, restriction } = option;
  const reasons: (Reason | null)[] = [
    placingReason(candidate, option, item),
    historyReason(candidate, option, item),
    standIn && { kind: "standIn", major: standIn.title.name },
    easiestMajorReason(candidate, option, item),
    boundReason(candidate, option, item),
    restriction && { kind: restriction },
    candidate.admissions.level === "vocational" &&
    college.level !== "vocational"
      ? { kind: "vocationalMajors" }
      : null,
    ...candidate.wishes.map((wish) =>
      wishReason(candidate, option, item, wish),
    ),
    feeReason(candidate, option),
    yearsReason(option),
    ...majorReasons(candidate, option, item),
    college.parentId === null ? null : { kind: "branchCampus" },
  ];
  return reasons.filter((reason) => reason !== null);
}
