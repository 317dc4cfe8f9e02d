import memoize from "lodash/memoize";

import { tidy } from "@/lib/input/tidy";

export const SUBJECTS = [
  "physics",
  "history",
  "chemistry",
  "biology",
  "politics",
  "geography",
  "technology",
] as const;
export type Subject = (typeof SUBJECTS)[number];

/** Every subject of `allOf`, and one of `anyOf` unless that is empty. Both empty is 不限. */
export interface SubjectRequirement {
  readonly allOf: readonly Subject[];
  readonly anyOf: readonly Subject[];
}

const BY_NAME = new Map<string, Subject>([
  ["物理", "physics"],
  ["历史", "history"],
  ["化学", "chemistry"],
  ["生物", "biology"],
  ["生物学", "biology"],
  ["政治", "politics"],
  ["思想政治", "politics"],
  ["地理", "geography"],
  ["技术", "technology"],
]);

export function findSubject(name: string): Subject | undefined {
  return BY_NAME.get(tidy(name));
}

/** `elected` is all three of the candidate's subjects, the first choice included. */
export function meets(
  { allOf, anyOf }: SubjectRequirement,
  elected: readonly Subject[],
): boolean {
  const isElected = (subject: Subject) => elected.includes(subject);
  return (
    allOf.every(isElected) && (anyOf.length === 0 || anyOf.some(isElected))
  );
}

/** Reads 不限, 物理和化学, 化学或生物 and 首选物理，再选化学、生物(2科必选). Null when it cannot be read. */
export function parseRequirement(text: string): SubjectRequirement | null {
  const allOf: Subject[] = [];
  const anyOf: Subject[] = [];
  for (const clause of tidy(text).split(/,?再选/)) {
    const names = clause.replace(/^首选|\(.*\)$|必选$/g, "");
    if (names === "不限") continue;
    for (const name of names.split(/[和或、/+]/)) {
      const subject = BY_NAME.get(name);
      if (!subject) return null;
      (/[或/]/.test(names) ? anyOf : allOf).push(subject);
    }
  }
  return unpackRequirement(packRequirement({ allOf, anyOf }));
}

const toBits = (subjects: readonly Subject[]) =>
  subjects.reduce(
    (bits, subject) => bits | (1 << SUBJECTS.indexOf(subject)),
    0,
  );

const fromBits = (bits: number) =>
  SUBJECTS.filter((_, index) => bits & (1 << index));

/** A requirement as the small integer that the database stores. 不限 is 0. */
export function packRequirement({ allOf, anyOf }: SubjectRequirement): number {
  return toBits(allOf) | (toBits(anyOf) << SUBJECTS.length);
}

/** Equal integers give the same object, so requirements can be compared and cached by identity. */
export const unpackRequirement = memoize(
  (packed: number): SubjectRequirement => ({
    allOf: fromBits(packed),
    anyOf: fromBits(packed >> SUBJECTS.length),
  }),
);
