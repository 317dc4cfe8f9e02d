import sortBy from "lodash/sortBy";

import type { Level } from "@/lib/admission/college";
import type { AdmissionType } from "@/lib/admission/lines";
import { scoreOfRank } from "@/lib/admission/rank-table";
import { trackModeIn } from "@/lib/admission/tracks";

import type { KnownCollege } from "../colleges/directory";
import type {
  DraftCollegeLine,
  DraftLine,
  DraftMajorLine,
  DraftPool,
  DraftProgramme,
} from "../lines/draft";

export interface Admitted {
  programme: DraftProgramme;
  line: DraftMajorLine;
}

/** What one college took from one province and track, at one level in one year. Repairs work on one at a time. */
export interface Intake {
  pool: DraftPool;
  college: KnownCollege;
  level: Level;
  year: number;
  /** The level's control lines that year, lowest first. */
  controlScores: number[];
  /** The chosen source's lines. A repair may add to them. */
  listed: DraftCollegeLine[];
  majors: Admitted[];
  /** The majors of the college's branch campuses. */
  branchMajors: Admitted[];
  /** Gives a line another admission type, and records why. */
  overrule(line: DraftLine, type: AdmissionType, reason: string): void;
}

/** Where a false "safe" costs a family most, and so where less is needed to doubt a line. */
export const isElite = ({ college }: Intake): boolean =>
  college.tags.includes("211");

export const isOrdinary = (line: DraftLine): boolean =>
  line.admissionType === "ordinary";

export const setsLine = ({ programme, line }: Admitted): boolean =>
  isOrdinary(line) &&
  !(programme.admitsApart && line.level === "undergraduate");

/** The majors that may set the college's line, lowest first. */
export const ordinaryMajors = ({ majors }: Intake): Admitted[] =>
  sortBy(majors.filter(setsLine), ({ line }) => line.score);

/** The listed lines that still count as ordinary, lowest first. */
export const ordinaryListed = ({ listed }: Intake): DraftCollegeLine[] =>
  sortBy(listed.filter(isOrdinary), "score");

/** The index gives a bare score, so nothing but the college's other figures can say what kind of line it is. */
export const isBare = (line: DraftLine): boolean =>
  line.figure === "collegeLowest";

/** Bonus points, later rounds and closed majors put this much between a college's line and its majors'. */
export const SLACK_POINTS = 10;
export const SHARP_POINTS = 20;

const depthOf = ({ ranking }: DraftLine) =>
  ranking.minRank ?? ranking.rankBound ?? NaN;

/** Far in both points and rank: ranks alone swing at the top of the table, and points alone at its foot. */
export function isFarUnder(
  line: DraftLine,
  other: DraftLine,
  times: number,
): boolean {
  return (
    other.score - line.score >= SHARP_POINTS &&
    depthOf(line) > times * depthOf(other)
  );
}

/** The same across years, with the other year's rank read as this year's score. */
export function isFarUnderOtherYear(
  { pool }: Intake,
  line: DraftLine,
  other: DraftLine,
  times: number,
): boolean {
  // A change of tracks can by itself double a rank.
  const slack =
    trackModeIn(pool.province, line.year) ===
    trackModeIn(pool.province, other.year)
      ? 1
      : 2;
  if (!(depthOf(line) > slack * times * depthOf(other))) return false;
  const equal = scoreOfRank(
    pool.rankTables.get(line.year) ?? [],
    depthOf(other),
  );
  return equal !== null && equal.score - line.score >= SHARP_POINTS;
}
