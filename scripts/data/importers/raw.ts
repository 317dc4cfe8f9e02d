import type { Level } from "@/lib/admission/college";
import type { Figure } from "@/lib/admission/lines";

import type { Tally } from "../ledger";

/** 物理类 and 理科 are "physics" here, and 历史类 and 文科 "history", so that a pool's years line up. */
export type Side = "physics" | "history" | "general";

/** A score as its source gives it, before any repair. */
export interface RawLine {
  tally: Tally;
  year: number;
  batch: string | null;
  score: number;
  rank: number | null;
  figure: Figure;
}

export interface RawCollegeLine extends RawLine {
  provinceCode: string;
  side: Side;
  collegeName: string;
  /** The source's word for a line that is not ordinary. */
  label: string;
  group: string;
  /** A reserve is used only if the chosen source has no line. */
  role?: "reserve";
}

export interface RawProgramme {
  side: Side;
  collegeName: string;
  name: string;
  note: string;
  category: string;
  level: Level | null;
  /** The plan's batch, track and category, run together. */
  labels: string;
  planYear: number;
  requirement: string;
  tuition: string;
  studyYears: number | null;
  lines: (RawLine & { average: number | null })[];
}

/** Undefined for art, sport and the tracks taught in Mongolian. */
export function sideOf(track: string): Side | undefined {
  if (/^(首选)?物理类?$|^理[科工]$/.test(track)) return "physics";
  if (/^(首选)?历史类?$|^文[科史]$/.test(track)) return "history";
  return track === "综合" ? "general" : undefined;
}

export const OTHER_YEAR = "of another year";
export const ART_OR_SPORT = "art or sport";
export const NOT_CHOSEN = "another source is chosen for that province and year";
export const NO_SCORE = "no score";
