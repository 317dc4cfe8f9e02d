import once from "lodash/once";

import type { PriorityKey } from "../priorities";
import type { Profile } from "../profile";
import type { Admissions } from "./admissions";
import { BAND_CAP, BANDS, type Band } from "./bands";
import { findObstacle } from "./build";
import { toCandidate, type Candidate } from "./candidate";
import { sortItems, toItem } from "./item";
import { findProspects, noProspects } from "./prospects";
import type { Report, ReportItem } from "./report";
import { matchScoreOf, toWish } from "./wishes";

const prospectsOf = (candidate: Candidate) =>
  findObstacle(candidate) ? noProspects() : findProspects(candidate);

export interface BandEntry {
  collegeId: string;
  matchScore: number;
  /** Made on request: a band can hold a thousand colleges, and a screen shows six. */
  item(): ReportItem;
}

/** Every college of a band, most selective first. */
export function listBand(
  admissions: Admissions,
  profile: Profile,
  band: Band,
): BandEntry[] {
  const candidate = toCandidate(admissions, profile);
  return prospectsOf(candidate).bands[band].map((option) => ({
    collegeId: option.college.id,
    matchScore: matchScoreOf(candidate, option),
    item: once(() => toItem(candidate, option)),
  }));
}

export function removeItem(report: Report, collegeId: string): Report {
  return {
    ...report,
    items: report.items.filter((item) => item.college.id !== collegeId),
  };
}

/** Null when the item's band is full. */
export function addItem(
  report: Report,
  item: ReportItem,
  replacingCollegeId?: string,
): Report | null {
  const kept = report.items.filter(
    ({ college }) =>
      college.id !== item.college.id && college.id !== replacingCollegeId,
  );
  const cap = item.band === null ? BAND_CAP * BANDS.length : BAND_CAP;
  if ((item.band === null) !== (report.mode === "byScore")) return null;
  if (kept.filter(({ band }) => band === item.band).length >= cap) return null;
  return { ...report, items: sortItems([...kept, item]) };
}

export interface MatchCounts {
  /** The colleges in any band. */
  total: number;
  /** How many of them a priority with these values would match. */
  of(key: PriorityKey, values: string[]): number;
}

export function countMatches(
  admissions: Admissions,
  profile: Profile,
): MatchCounts {
  const candidate = toCandidate(admissions, profile);
  const { bands, byScore } = prospectsOf(candidate);
  const options = [...BANDS.flatMap((band) => bands[band]), ...byScore];
  return {
    total: options.length,
    of(key, values) {
      const { isMet } = toWish({ key, values, weight: 1 }, admissions);
      return options.filter((option) => isMet(candidate, option)).length;
    },
  };
}
