import type { Level } from "./college";
import type { CatalogueLink } from "./major";
import type { SubjectRequirement } from "./subjects";
import type { Track } from "./tracks";

/** Who a line admitted. Only "ordinary" lines may be used to recommend. */
export const ADMISSION_TYPES = [
  "ordinary",
  /** 提前批, with 综合评价 and publicly funded teachers and doctors. */
  "early",
  /** 国家, 地方 and 高校专项, and plans for one city or area. */
  "specialPlan",
  /** 中外合作, overseas campuses and other programmes with a higher fee. */
  "joint",
  /** 预科. */
  "preparatory",
  /** 民族班, teaching in a minority language, and Xinjiang's 单列类. */
  "ethnic",
  /** 定向: tied to a job afterwards. */
  "directed",
  /** Nursing, art degrees and other programmes that admit apart from the rest of the college. */
  "separate",
  /** Marked ordinary by its source, but contradicted by the college's other figures. */
  "doubtful",
] as const;
export type AdmissionType = (typeof ADMISSION_TYPES)[number];

/**
 * What a score is: a college's 投档线, a college's lowest admitted score as a third party lists it,
 * the lowest score admitted to a major (专业最低分), or the line of the major's whole group.
 */
export type Figure =
  "filingLine" | "collegeLowest" | "majorLowest" | "groupLine";

/**
 * Where a rank comes from: that year's table, an estimated table, or the line's source. Outside the
 * table there may be only a bound: "within" its top row, or "beyond" its last. "ceiling" is
 * Shanghai's 580, published for any line from 580 up: the true score and rank are this good or better.
 */
export type RankKind =
  "table" | "estimate" | "source" | "ceiling" | "within" | "beyond" | "none";

/** One year's lowest admitted score. */
export interface Line {
  year: number;
  /** That year's own track. */
  track: Track;
  /** As that year's source names it; null where it names none. */
  batch: string | null;
  minScore: number;
  minRank: number | null;
  rankKind: RankKind;
  /** Set in place of `minRank` when `rankKind` is "within" or "beyond". */
  rankBound: number | null;
  figure: Figure;
  sourceId: string;
}

export interface CollegeLine extends Line {
  collegeId: string;
  level: Level;
  admissionType: AdmissionType;
  /** The college's line: its lowest ordinary one. At most one for a college, track, year and level. */
  isMain: boolean;
  /** The major group or programme that the line is for. */
  note: string | null;
}

export interface MajorLine extends Line {
  avgScore: number | null;
}

/** A major that a college admits to in one province and track, with its line in each year. */
export interface Programme extends CatalogueLink {
  /** Unique in its province and track, within one data version. */
  id: string;
  collegeId: string;
  level: Level;
  name: string;
  /** Short facts: class, campus, conditions. */
  note: string | null;
  admissionType: AdmissionType;
  /** Nursing or an art degree at a general college: open to all, but it never sets the college's line. */
  admitsApart: boolean;
  /** The year of the plan that `requirement`, `tuition` and `studyYears` come from. Show it beside them. */
  planYear: number;
  /** Includes the first-choice subject in a 3+1+2 province. */
  requirement: SubjectRequirement;
  /** This province's plan names no subjects, so `requirement` is what the major asks for elsewhere. */
  requirementIsInferred: boolean;
  /** Yuan a year; 0 is free and null is unknown. */
  tuition: number | null;
  studyYears: number | null;
  /** Oldest first, and never empty. */
  lines: MajorLine[];
}

/** Whose lines: the candidates of one province and track. 物理类 and 理科 name the same pool. */
export interface Pool {
  provinceCode: string;
  track: Track;
}
