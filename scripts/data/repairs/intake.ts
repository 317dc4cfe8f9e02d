import sortBy from "lodash/sortBy";

import type { Level } from "@/lib/admission/college";
import type { AdmissionType } from "@/lib/admission/lines";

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

export const SHARP_POINTS = 20;

/** Whether a line admitted candidates so many times further down the ranking than another did. */
export function isTimesDeeper(
  line: DraftLine,
  other: DraftLine,
  times: number,
): boolean {
  const depth = ({ ranking }: DraftLine) =>
    ranking.minRank ?? ranking.rankBound ?? NaN;
  return depth(line) > times * depth(other);
}
