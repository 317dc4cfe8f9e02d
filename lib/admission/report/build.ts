import uniqBy from "lodash/uniqBy";

import type { Level } from "../college";
import type { Profile } from "../profile";
import type { Admissions } from "./admissions";
import { BAND_CAP, BANDS } from "./bands";
import { toCandidate, type Candidate } from "./candidate";
import { sortItems, toItem } from "./item";
import {
  explainEmptyBand,
  filingNotes,
  findDataObstacle,
  findLineObstacle,
  hasVocationalReport,
  lineWarnings,
  listWarnings,
  methodNotes,
  rankWarnings,
  type Notice,
} from "./notices";
import type { Option } from "./options";
import { pickBand, pickByScore } from "./pick";
import { findProspects, type CollegeFilter } from "./prospects";
import type { Report } from "./report";

function otherLevelOf(candidate: Candidate, safeCount: number): Level | null {
  const { line, level } = candidate.standing;
  if (candidate.admissions.level === "vocational")
    return level === "undergraduate" || line?.near ? "undergraduate" : null;
  const needsBackstop =
    line?.near ||
    (safeCount < BAND_CAP && candidate.rank !== null) ||
    level === "vocational";
  return needsBackstop && hasVocationalReport(candidate) ? "vocational" : null;
}

function heading(candidate: Candidate, safeCount: number) {
  const { profile, standing, admissions } = candidate;
  return {
    profile,
    standing,
    level: admissions.level,
    planYear: admissions.planYear,
    otherLevel: otherLevelOf(candidate, safeCount),
  };
}

function noReport(candidate: Candidate, why: Notice): Report {
  const warnings = [
    why,
    ...lineWarnings(candidate),
    ...rankWarnings(candidate),
  ];
  return {
    ...heading(candidate, 0),
    mode: "none",
    items: [],
    counts: { reach: 0, match: 0, safe: 0 },
    emptyBands: {},
    notices: [
      ...uniqBy(warnings, (notice) => notice.kind),
      { kind: "otherPaths" },
      ...filingNotes(candidate),
    ],
  };
}

/** A university's name in a 专科 report reads as a degree, so its 专科 majors are left for the whole band's list. */
function ofOwnLevel(options: Option[], level: Level): Option[] {
  if (level === "undergraduate") return options;
  const vocational = options.filter(({ college }) => college.level === level);
  return vocational.length > 0 ? vocational : options;
}

/** Near the undergraduate line, its report can be read from either side. */
export function findObstacle(candidate: Candidate): Notice | null {
  const isInDoubt =
    candidate.admissions.level === "undergraduate" &&
    candidate.standing.line?.near;
  return (
    findDataObstacle(candidate) ??
    (isInDoubt ? null : findLineObstacle(candidate))
  );
}

/** `only` narrows the colleges before anything is counted or chosen. */
export function buildReport(
  admissions: Admissions,
  profile: Profile,
  only?: CollegeFilter,
): Report {
  const candidate = toCandidate(admissions, profile);
  const obstacle = findObstacle(candidate);
  if (obstacle) return noReport(candidate, obstacle);

  const prospects = findProspects(candidate, only);
  const { bands, byScore } = prospects;
  const isBanded = candidate.rank !== null;
  const picks = isBanded
    ? BANDS.flatMap((band) =>
        pickBand(candidate, band, ofOwnLevel(bands[band], admissions.level)),
      )
    : pickByScore(candidate, ofOwnLevel(byScore, admissions.level));
  if (picks.length === 0)
    return noReport(candidate, {
      kind: "nothingInReach",
      level: admissions.level,
    });

  const empty = BANDS.filter((band) => isBanded && bands[band].length === 0);
  return {
    ...heading(candidate, bands.safe.length),
    mode: isBanded ? "banded" : "byScore",
    items: sortItems(picks.map((option) => toItem(candidate, option))),
    counts: {
      reach: bands.reach.length,
      match: bands.match.length,
      safe: bands.safe.length,
    },
    emptyBands: Object.fromEntries(
      empty.map((band) => [band, explainEmptyBand(candidate, band, prospects)]),
    ),
    notices: [
      ...lineWarnings(candidate),
      ...rankWarnings(candidate),
      ...listWarnings(candidate, bands.safe.length),
      ...methodNotes(candidate),
      ...filingNotes(candidate),
    ],
  };
}
