import type { Level } from "../college";
import { entryLine } from "../control-lines";
import { hasThreeSubjectVocationalScores } from "../coverage";
import type { FormUnit } from "../provinces";
import { comparableYears, type Track } from "../tracks";
import { DATA_YEARS } from "../years";
import { BAND_CAP, type Band } from "./bands";
import type { Candidate } from "./candidate";
import type { Prospects } from "./prospects";

type LineFacts = { year: number; batch: string; score: number };

export type Notice =
  | ({
      kind:
        "underLine" | "nearLineAbove" | "nearLineUnder" | "underVocationalLine";
    } & LineFacts)
  | ({ kind: "underLineByRank"; rank: number } & LineFacts)
  | {
      kind:
        | "underLineByAnswer"
        | "undergraduateIfAbove"
        | "supplementaryRound"
        | "backstop"
        | "otherPaths";
    }
  | { kind: "noLines"; province: string; level: Level; authority: string }
  | { kind: "vocationalOtherScale"; province: string; authority: string }
  | { kind: "nothingInReach"; level: Level }
  | {
      kind: "noTable" | "estimatedTable" | "noLineRanks" | "candidateClasses";
      province: string;
    }
  | { kind: "belowTable"; year: number; score: number }
  | { kind: "rankEstimated"; year: number; rank: number }
  | { kind: "topRow"; year: number; score: number; rank: number }
  | { kind: "slipDoubtful"; year: number; score: number; rank: number }
  | { kind: "slipUsed"; rank: number }
  | {
      kind: "tracksChanged";
      province: string;
      year: number;
      track: Track;
      pastTrack: Track;
    }
  | { kind: "oneYearOnly"; province: string; year: number }
  | {
      kind:
        | "noSafe"
        | "noSafeLeft"
        | "tinyRanks"
        | "noSubjects"
        | "odds"
        | "listOrder"
        | "withdrawal"
        | "fieldsByName";
    }
  | { kind: "fewSafe"; colleges: number }
  | { kind: "nothingAbove" | "gapInLines" }
  | { kind: "nextAbove"; college: string; refRank: number }
  | {
      kind: "form";
      province: string;
      year: number;
      unit: FormUnit;
      choices: number;
    }
  | { kind: "lastWord"; authority: string; planYear: number };

const STANDING_NOTES: Notice["kind"][] = [
  "slipUsed",
  "oneYearOnly",
  "fieldsByName",
  "odds",
  "form",
  "listOrder",
  "withdrawal",
  "lastWord",
];

/** Warnings open a report; the other notices close it. */
export const isWarning = (notice: Notice): boolean =>
  !STANDING_NOTES.includes(notice.kind);

const TIBET = "54";
const TINY_RANK = 500;

const present = (notices: (Notice | false | null)[]) =>
  notices.filter((notice) => notice !== false && notice !== null);

function lineNotice({ standing }: Candidate): Notice | null {
  const { line, year, source } = standing;
  if (!line) return null;
  const facts = { year, batch: line.batch, score: line.score };
  if (line.answered) return line.above ? null : { kind: "underLineByAnswer" };
  if (line.near)
    return { kind: line.above ? "nearLineAbove" : "nearLineUnder", ...facts };
  if (line.above) return null;
  return source === "slip" && line.rank !== null
    ? { kind: "underLineByRank", rank: line.rank, ...facts }
    : { kind: "underLine", ...facts };
}

/** The control line that shuts a candidate out of this level, if one does. */
export function findLineObstacle(candidate: Candidate): Notice | null {
  const { admissions, standing } = candidate;
  if (admissions.level === "undergraduate")
    return standing.level === "vocational" ? lineNotice(candidate) : null;

  const line = entryLine(admissions.scale.controlLines, "vocational");
  const isUnder =
    line &&
    standing.level === "vocational" &&
    Math.max(candidate.score, candidate.profile.score) < line.score;
  return isUnder
    ? {
        kind: "underVocationalLine",
        year: line.year,
        batch: line.batch,
        score: line.score,
      }
    : null;
}

/** What the data lacks for any advice at this level, if it does. */
export function findDataObstacle({ admissions }: Candidate): Notice | null {
  const { level, offers, scale } = admissions;
  const { name: province, authority } = scale.province;
  if (level === "vocational" && hasThreeSubjectVocationalScores(scale.province))
    return { kind: "vocationalOtherScale", province, authority };
  return offers.length === 0
    ? { kind: "noLines", province, level, authority }
    : null;
}

export function hasVocationalReport({ admissions }: Candidate): boolean {
  return (
    admissions.hasVocationalLines &&
    !hasThreeSubjectVocationalScores(admissions.scale.province)
  );
}

/** How far the rank, and the lines that it is compared with, can be trusted. */
export function rankWarnings({
  admissions,
  standing,
  profile,
  rank,
}: Candidate): Notice[] {
  const { year, estimate, source } = standing;
  const province = admissions.scale.province.name;
  const own = standing.rank;
  return present([
    profile.track !== standing.track && {
      kind: "tracksChanged",
      province,
      year,
      track: profile.track,
      pastTrack: standing.track,
    },
    own !== null &&
      standing.slipDoubtful && {
        kind: "slipDoubtful",
        year,
        score: profile.score,
        rank: own,
      },
    estimate.kind === "noTable" && { kind: "noTable", province },
    profile.provinceCode === TIBET && { kind: "candidateClasses", province },
    estimate.kind === "belowTable" &&
      own === null && { kind: "belowTable", year, score: estimate.lowestScore },
    standing.tableEstimated && { kind: "estimatedTable", province },
    rank !== null &&
      source === "topRow" && {
        kind: "topRow",
        year,
        score: profile.score,
        rank,
      },
    rank !== null &&
      source === "estimate" && { kind: "rankEstimated", year, rank },
    rank !== null &&
      source !== "topRow" &&
      rank <= TINY_RANK && { kind: "tinyRanks" },
  ]);
}

export function lineWarnings(candidate: Candidate): Notice[] {
  const { level } = candidate.admissions;
  const isUnder = candidate.standing.level === "vocational";
  return present([
    lineNotice(candidate),
    isUnder && {
      kind:
        level === "vocational" ? "supplementaryRound" : "undergraduateIfAbove",
    },
    !isUnder && level === "vocational" && { kind: "backstop" },
  ]);
}

function noSafeNotice(candidate: Candidate): Notice {
  return {
    kind:
      candidate.admissions.level === "undergraduate" ? "noSafe" : "noSafeLeft",
  };
}

export function listWarnings(
  candidate: Candidate,
  safeCount: number,
): Notice[] {
  const { admissions, profile, rank } = candidate;
  const { province, table } = admissions.scale;
  return present([
    !admissions.hasRanks &&
      table.length > 0 && { kind: "noLineRanks", province: province.name },
    rank !== null && safeCount === 0 && noSafeNotice(candidate),
    safeCount > 0 &&
      safeCount < BAND_CAP && { kind: "fewSafe", colleges: safeCount },
    profile.subjects.length === 0 && { kind: "noSubjects" },
  ]);
}

export function methodNotes({
  admissions,
  standing,
  rank,
  profile,
}: Candidate): Notice[] {
  const { province, year } = admissions.scale;
  return present([
    rank !== null && standing.source === "slip" && { kind: "slipUsed", rank },
    comparableYears(province).length < DATA_YEARS.length && {
      kind: "oneYearOnly",
      province: province.name,
      year,
    },
    admissions.level === "vocational" &&
      profile.priorities.some(({ key }) => key === "field") && {
        kind: "fieldsByName",
      },
    rank !== null && { kind: "odds" },
  ]);
}

/** What every report states. */
export function filingNotes({ admissions }: Candidate): Notice[] {
  const { name, form, authority } = admissions.scale.province;
  return present([
    { kind: "form", province: name, ...form },
    { kind: "listOrder" },
    form.unit !== "major" && { kind: "withdrawal" },
    { kind: "lastWord", authority, planYear: admissions.planYear },
  ]);
}

export function explainEmptyBand(
  candidate: Candidate,
  band: Band,
  { bands, nextAbove }: Prospects,
): Notice {
  if (band === "safe") return noSafeNotice(candidate);
  if (band === "match" && bands.reach.length > 0) return { kind: "gapInLines" };
  if (!nextAbove?.refRank) return { kind: "nothingAbove" };
  return band === "reach"
    ? {
        kind: "nextAbove",
        college: nextAbove.college.name,
        refRank: nextAbove.refRank,
      }
    : { kind: "gapInLines" };
}
