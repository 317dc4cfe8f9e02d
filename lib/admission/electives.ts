import type { Province } from "./provinces";
import { SUBJECTS, type Subject } from "./subjects";
import type { Track } from "./tracks";

export const ELECTED_COUNT = 3;

export type SubjectsFault = "count" | "notOffered" | "firstChoice";

export interface Electives {
  /** Settled by the track. */
  fixed: Subject[];
  options: Subject[];
}

const ZHEJIANG = "33";

export function electivesFor(province: Province, track: Track): Electives {
  switch (track) {
    case "science":
      return { fixed: ["physics", "chemistry", "biology"], options: [] };
    case "arts":
      return { fixed: ["history", "politics", "geography"], options: [] };
    case "general":
      return {
        fixed: [],
        options: SUBJECTS.filter(
          (subject) => subject !== "technology" || province.code === ZHEJIANG,
        ),
      };
    default:
      return {
        fixed: [track],
        options: ["chemistry", "biology", "politics", "geography"],
      };
  }
}

/** Why nobody in this province and track can have elected these subjects, or null if they can. */
export function findSubjectsFault(
  province: Province,
  track: Track,
  subjects: readonly Subject[],
): SubjectsFault | null {
  const { fixed, options } = electivesFor(province, track);
  const stray = subjects.find(
    (subject) => !fixed.includes(subject) && !options.includes(subject),
  );
  if (stray)
    return stray === "physics" || stray === "history"
      ? "firstChoice"
      : "notOffered";
  if (
    subjects.length !== ELECTED_COUNT ||
    new Set(subjects).size !== ELECTED_COUNT
  )
    return "count";
  return fixed.every((subject) => subjects.includes(subject))
    ? null
    : "firstChoice";
}
