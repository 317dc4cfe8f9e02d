import minBy from "lodash/minBy";

import { isOrdinary, setsLine, type Admitted, type Intake } from "./intake";
import type { DraftCollegeLine } from "../lines/draft";

const typeOf = (major: Admitted) =>
  isOrdinary(major.line) && !setsLine(major)
    ? "separate"
    : major.line.admissionType;

export function lineFromMajor(major: Admitted): DraftCollegeLine {
  const { college, name } = major.programme;
  return {
    ...major.line,
    admissionType: typeOf(major),
    college,
    note: name,
    role: "derived",
  };
}

/**
 * The intake's lines, with its lowest majors standing in for each admission type that the list lacks.
 * Majors that have since closed are not in the plan, so those lines can only err high.
 */
export function completeLines({ listed, majors }: Intake): DraftCollegeLine[] {
  const listedTypes = new Set(listed.map((line) => line.admissionType)).add(
    "doubtful",
  );
  const lowest = new Map<string, Admitted>();
  for (const major of majors) {
    const type = typeOf(major);
    if (listedTypes.has(type)) continue;
    const key = `${type}|${major.line.batch}`;
    if (major.line.score < (lowest.get(key)?.line.score ?? Infinity))
      lowest.set(key, major);
  }
  return [...listed, ...[...lowest.values()].map(lineFromMajor)];
}

/** A college's line is its lowest ordinary one. */
export const mainLine = (lines: readonly DraftCollegeLine[]) =>
  minBy(lines.filter(isOrdinary), "score");
