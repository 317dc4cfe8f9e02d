import groupBy from "lodash/groupBy";
import minBy from "lodash/minBy";

import type { DraftCollegeLine, DraftProgramme } from "./draft";

/**
 * One college's lines as its majors imply them: the lowest of each year, level, admission type and
 * batch. Majors that have since closed are not in the plan, so these can only err high.
 */
export function linesFromMajors(
  programmes: readonly DraftProgramme[],
): DraftCollegeLine[] {
  const lowest = new Map<string, DraftCollegeLine>();
  for (const { college, name, admitsApart, lines } of programmes) {
    for (const line of lines) {
      const isApart =
        admitsApart &&
        line.admissionType === "ordinary" &&
        line.level === "undergraduate";
      const admissionType = isApart ? "separate" : line.admissionType;
      const key = `${line.year}|${line.level}|${admissionType}|${line.batch}`;
      if (
        admissionType === "doubtful" ||
        line.score >= (lowest.get(key)?.score ?? Infinity)
      )
        continue;
      lowest.set(key, {
        ...line,
        admissionType,
        college,
        note: name,
        isMain: false,
        isDerived: true,
      });
    }
  }
  return [...lowest.values()];
}

const slotOf = (line: DraftCollegeLine) =>
  `${line.year}|${line.level}|${line.admissionType}`;

/** One college's listed lines, with its majors standing in wherever the list has no line of that type. */
export function fillFromMajors(
  listed: DraftCollegeLine[],
  programmes: readonly DraftProgramme[],
): DraftCollegeLine[] {
  const filled = new Set(listed.map(slotOf));
  return [
    ...listed,
    ...linesFromMajors(programmes).filter((line) => !filled.has(slotOf(line))),
  ];
}

/** Marks the lowest ordinary line of each year and level as the college's line. */
export function markMainLines(lines: readonly DraftCollegeLine[]): void {
  const ordinary = lines.filter((line) => line.admissionType === "ordinary");
  for (const line of lines) line.isMain = false;
  for (const rivals of Object.values(groupBy(ordinary, slotOf))) {
    const lowest = minBy(rivals, "score");
    if (lowest) lowest.isMain = true;
  }
}
