import type { CollegeType, EliteTag, Ownership } from "../college";
import { provinceOf } from "../provinces";
import type { Track } from "../tracks";
import type { OfferedMajor } from "./admissions";
import { isRiskier, type Band } from "./bands";
import type { Candidate } from "./candidate";
import type { Option } from "./options";
import { isRanked } from "./past-lines";
import { easiestMajorBand } from "./placing";
import type { ReportItem } from "./report";
import type { Restriction } from "./restrictions";
import { lowestTuition, type Wish } from "./wishes";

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

type Facts = Omit<ReportItem, "reasons">;

const THIN_POINTS = 3;
const WIDE_SWING = 1.3;
const HIGH_FEE = 15_000;

function placingReason(
  candidate: Candidate,
  { newest }: Option,
  { rankGap, refRank }: Facts,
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
  { newest }: Option,
  item: Facts,
): Reason | null {
  if (rank === null || item.ratio === null) return null;
  const years = item.lines.filter(isRanked);
  const missed = years.find(
    (line) => rank > line.rank && line.bound !== "beyond",
  );
  const cleared = years.find((line) => rank <= line.rank);
  if (missed && cleared)
    return { kind: "missedYear", year: missed.year, rank: missed.rank };

  const ranks = years.map((line) => line.rank);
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
  { standing }: Candidate,
  { newest }: Option,
  item: Facts,
): Reason | null {
  if (newest.bound === "ceiling")
    return { kind: "lineHidden", score: newest.score };
  if (item.band === null || newest.rank === null) return null;
  if (newest.bound === "beyond")
    return { kind: "lineBeyondTable", rank: newest.rank };
  const topRow = standing.source === "topRow" ? standing.rank : null;
  return item.ratio === null
    ? { kind: "lineInTopRow", rank: topRow ?? newest.rank }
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
  item: Facts,
): Reason | null {
  if (item.band === null || option.majors.length === 0) return null;
  const band = easiestMajorBand(candidate, option);
  if (band === null)
    return item.majors.length === 0 ? { kind: "noMajorInReach" } : null;
  return isRiskier(band, item.band) ? { kind: "majorsRiskier", band } : null;
}

const countNames = (majors: readonly OfferedMajor[]) =>
  new Set(majors.map((major) => major.title.name)).size;

function majorReasons(
  candidate: Candidate,
  option: Option,
  item: Facts,
): (Reason | null)[] {
  const total = countNames(option.majors);
  if (total === 0) return [{ kind: "noMajorData" }];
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

function fieldReason(
  candidate: Candidate,
  option: Option,
  item: Facts,
  values: string[],
): Reason {
  const inField =
    candidate.admissions.majorsIn(values).get(option.college) ?? [];
  const reached = item.majors.find(
    ({ name, wanted }) =>
      wanted && inField.some(({ title }) => title.name === name),
  );
  if (reached) {
    const { name: major, band } = reached;
    return band && item.band && isRiskier(band, item.band)
      ? { kind: "fieldRiskier", major, band }
      : { kind: "fieldMet", major };
  }
  const open = inField.filter(candidate.isOpen);
  const tooHigh = open.findLast((major) =>
    major.lines.some((line) => line.counted),
  );
  if (tooHigh) return { kind: "fieldTooHigh", major: tooHigh.title.name };
  const [closed] = open.length === 0 ? inField : [];
  return closed
    ? { kind: "fieldClosed", major: closed.title.name }
    : { kind: "fieldAbsent", values };
}

function wishReason(
  candidate: Candidate,
  option: Option,
  item: Facts,
  wish: Wish,
): Reason {
  const { college } = option;
  const { key, values } = wish.priority;
  const isMet = wish.isMet(candidate, option);
  switch (key) {
    case "region":
      return {
        kind: isMet ? "regionMet" : "regionUnmet",
        province: provinceOf(college.provinceCode).name,
      };
    case "tag": {
      const tag = college.tags.find((held) => values.includes(held));
      return tag ? { kind: "tagMet", tag } : { kind: "tagUnmet", values };
    }
    case "type":
      return { kind: isMet ? "typeMet" : "typeUnmet", type: college.type };
    case "field":
      return fieldReason(candidate, option, item, values);
    case "cost": {
      const tuition = lowestTuition(candidate, option);
      if (tuition !== null)
        return { kind: isMet ? "costMet" : "costUnmet", tuition };
      return {
        kind: isMet ? "costMetByOwnership" : "costUnmetByOwnership",
        ownership: college.ownership,
      };
    }
  }
}

/** A family that set no budget should still not be surprised by a fee. */
function feeReason(candidate: Candidate, option: Option): Reason | null {
  if (candidate.wishes.some((wish) => wish.priority.key === "cost"))
    return null;
  const tuition = lowestTuition(candidate, option);
  return tuition !== null && tuition >= HIGH_FEE
    ? { kind: "highFee", tuition }
    : null;
}

/** Most important first: where the candidate stands, what could upset that, the priorities, then the rest. */
export function reasonsFor(
  candidate: Candidate,
  option: Option,
  item: Facts,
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
