import type { College } from "../college";
import { meets, type Subject, type SubjectRequirement } from "../subjects";
import type { Offer, OfferedMajor } from "./admissions";
import { isRanked, newestCounted, referenceRank } from "./past-lines";
import type { PastLine } from "./report";

/** A college as it stands for one combination of subjects. */
export interface Option {
  college: College;
  /** Open and closed ones alike. */
  majors: OfferedMajor[];
  /** The lines to band on, newest first. */
  lines: PastLine[];
  newest: PastLine;
  refRank: number | null;
  /** The counted ranks, newest first. */
  ranks: number[];
  /** The lowest open major, when it stands in for a line that closed majors set. */
  standIn: OfferedMajor | null;
}

export type OpenTest = (major: OfferedMajor) => boolean;

/** With no subjects given, every major counts as open. */
export function openTo(subjects: readonly Subject[]): OpenTest {
  if (subjects.length === 0) return () => true;
  // Thousands of majors share a few dozen requirement objects.
  const known = new Map<SubjectRequirement, boolean>();
  return ({ requirement }) => {
    let isOpen = known.get(requirement);
    if (isOpen === undefined)
      known.set(requirement, (isOpen = meets(requirement, subjects)));
    return isOpen;
  };
}

function lowestIn(year: number, majors: readonly OfferedMajor[]) {
  let lowest: { major: OfferedMajor; line: PastLine } | undefined;
  for (const major of majors) {
    for (const line of major.lines) {
      if (line.year === year && (!lowest || line.score < lowest.line.score))
        lowest = { major, line };
    }
  }
  return lowest;
}

function lineSetters(majors: OfferedMajor[]): OfferedMajor[] {
  const usual = majors.filter((major) => !major.admitsApart);
  return usual.length > 0 ? usual : majors;
}

function toOption(
  { college, majors }: Offer,
  lines: PastLine[],
  standIn: OfferedMajor | null,
): Option | null {
  const newest = newestCounted(lines);
  if (!newest) return null;
  const ranks = lines.filter(isRanked).map((line) => line.rank);
  return {
    college,
    majors,
    lines,
    newest,
    refRank: referenceRank(lines),
    ranks,
    standIn,
  };
}

/** In each year that closed majors set the line, the lowest open major's line takes its place. */
function narrow(option: Option, isOpen: OpenTest): Option | null {
  if (option.majors.every(isOpen)) return option;
  const open = lineSetters(option.majors.filter(isOpen));
  if (open.length === 0) return null;

  const all = lineSetters(option.majors);
  let standIn: OfferedMajor | null = null;
  const lines = option.lines.map((line) => {
    if (!line.counted) return line;
    const lowestOpen = lowestIn(line.year, open);
    const lowest = lowestIn(line.year, all);
    // With no open major on record that year, nothing shows that the line was this candidate's to meet.
    if (!lowestOpen)
      return lowest || standIn ? { ...line, counted: false } : line;
    if (lowestOpen.line.score <= Math.max(line.score, lowest?.line.score ?? 0))
      return line;
    standIn ??= lowestOpen.major;
    return lowestOpen.line;
  });
  return toOption(option, lines, standIn);
}

/** Lines in a table's top row may share one bound for a rank, so scores break ties. */
export function bySelectivity(a: Option, b: Option): number {
  return (
    (a.refRank ?? Number.MAX_VALUE) - (b.refRank ?? Number.MAX_VALUE) ||
    b.newest.score - a.newest.score
  );
}

export function prepareOptions(
  offers: readonly Offer[],
): (subjects: readonly Subject[]) => Option[] {
  const unrestricted = offers
    .flatMap((offer) => toOption(offer, offer.lines, null) ?? [])
    .sort(bySelectivity);
  return (subjects) => {
    if (subjects.length === 0) return unrestricted;
    const isOpen = openTo(subjects);
    return unrestricted
      .map((option) => narrow(option, isOpen))
      .filter((option) => option !== null)
      .sort(bySelectivity);
  };
}
