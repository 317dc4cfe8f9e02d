import type { College, Level } from "../college";
import type { Figure } from "../lines";
import type { Profile } from "../profile";
import type { Standing } from "../standing";
import type { SubjectRequirement } from "../subjects";
import type { Track } from "../tracks";
import type { Band } from "./bands";
import type { Notice } from "./notices";
import type { Reason } from "./reasons";

/** One year's lowest admitted score and its rank. */
export interface PastLine {
  year: number;
  track: Track;
  score: number;
  rank: number | null;
  /** Set when `rank` is only a limit: the table's top row, its last row, or a score published as "or above". */
  bound: "within" | "beyond" | "ceiling" | null;
  figure: Figure;
  /** False for a year that is shown as context and not averaged. */
  counted: boolean;
}

/** Where a candidate stands against some past lines. */
export interface Placing {
  /** Null when the lines are out of reach, and where there are no ranks to band on. */
  band: Band | null;
  /** The mean of the counted ranks. */
  refRank: number | null;
  /** Rank ÷ reference rank. Null when scores were compared instead. */
  ratio: number | null;
}

export interface ReportMajor extends Placing {
  name: string;
  /** Null where the plan names none. */
  campus: string | null;
  /** Like the tuition, from the plan of `Report.planYear`. */
  requirement: SubjectRequirement;
  /** Yuan a year; 0 is free and null is unknown. */
  tuition: number | null;
  /** Newest first. */
  lines: PastLine[];
  /** In a field that the candidate asked for. */
  wanted: boolean;
}

export interface ReportItem extends Placing {
  college: College;
  /** Newest first. */
  lines: PastLine[];
  /** Places ahead of the reference rank; negative when behind it. */
  rankGap: number | null;
  /** Points above the newest counted line, on that year's scale. */
  scoreGap: number | null;
  /** The weighted share of priorities that are met, 0–1; 0 when there are none. */
  matchScore: number;
  /** How often a like placing cleared the next year's line, 0–1. */
  odds: number | null;
  /** Open to the candidate and within reach, wanted fields first. */
  majors: ReportMajor[];
  reasons: Reason[];
}

/** Plain JSON: it can be saved, and drawn with no database. */
export interface Report {
  profile: Profile;
  standing: Standing;
  level: Level;
  /** The plan that subject requirements and fees come from. */
  planYear: number;
  /** The other level, when its report is worth offering. */
  otherLevel: Level | null;
  /** "byScore" lists lines near the score, unbanded. With "none", the first notice says why. */
  mode: "banded" | "byScore" | "none";
  /** Reach, match, then safe; best match first within each. */
  items: ReportItem[];
  /** Of whole bands, uncapped. */
  counts: Record<Band, number>;
  /** Why a band has no college at all. */
  emptyBands: Partial<Record<Band, Notice>>;
  notices: Notice[];
}
