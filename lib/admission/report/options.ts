import type { College } from "../college";
import { meets, type Subject, type SubjectRequirement } from "../subjects";
import type { Offer, OfferedMajor } from "./admissions";
import type { History, Outlook } from "./outlook";
import {
  bySelectivity,
  isRanked,
  newestCounted,
  referenceRank,
} from "./past-lines";
import type { PastLine } from "./report";
import { restrictionOf, type Restriction } from "./restrictions";

/** A college as it stands for one combination of subjects. */
export interface Option {
  college: College;
  /** Open and closed ones alike, most selective first. */
  majors: OfferedMajor[];
  /** The lines to band on, newest first. */
  lines: PastLine[];
  newest: PastLine;
  refRank: number | null;
  /** Null when there is no rank to reason from. */
  history: History | null;
  outlook: Outlook | null;
  /** The open major with the lowest ranked lines. */
  easiest: OfferedMajor | null;
  restriction: Restriction | null;
  /** Its rank more than doubled between years, which even a change of tracks does not explain. */
  isErratic: boolean;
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
  if (!majors.some((major) => major.admitsApart)) return majors;
  const usual = majors.filter((major) => !major.admitsApart);
  return usual.length > 0 ? usual : majors;
}

const differTwofold = (a: number | null, b: number | null) =>
  a !== null && b !== null && (a > 2 * b || b > 2 * a);

type Forecast = (history: History) => Outlook;

function toOption(
  { college, majors, lines }: Offer,
  open: OfferedMajor[],
  forecast: Forecast,
  standIn: OfferedMajor | null,
): Option | null {
  const newest = newestCounted(lines);
  if (!newest) return null;
  const refRank = referenceRank(lines);
  const setters = lineSetters(open);
  const history =
    refRank === null
      ? null
      : {
          college,
          refRank,
          ranks: lines.filter(isRanked).map((line) => line.rank),
          majorRanks: setters
            .map((major) => major.refRank)
            .filter((rank) => rank !== null),
          lowestMajorRank: lowestIn(newest.year, setters)?.line.rank ?? null,
        };
  return {
    college,
    majors,
    lines,
    newest,
    refRank,
    history,
    outlook: history && forecast(history),
    easiest: open.findLast((major) => major.refRank !== null) ?? null,
    restriction: restrictionOf(college),
    isErratic: lines.some((line) => differTwofold(line.rank, newest.rank)),
    standIn,
  };
}

/** In each year that closed majors set the line, the lowest open major's line takes its place. */
function narrow(
  { college, majors, lines: ownLines }: Option,
  isOpen: OpenTest,
  forecast: Forecast,
): Option | null {
  const open = majors.filter(isOpen);
  if (open.length === 0) return null;

  const setters = lineSetters(majors);
  const openSetters = lineSetters(open);
  let standIn: OfferedMajor | null = null;
  let isRaised = false;
  const lines = ownLines.map((line) => {
    if (!line.counted) return line;
    const lowest = lowestIn(line.year, setters);
    const lowestOpen = lowestIn(line.year, openSetters);
    const holds = lowest
      ? lowestOpen &&
        lowestOpen.line.score <= Math.max(line.score, lowest.line.score)
      : !isRaised;
    isRaised ||= !holds;
    if (isRaised) standIn ??= lowestOpen?.major ?? null;
    if (holds) return line;
    // With no open major on record that year, nothing shows that the line was this candidate's to meet.
    return lowestOpen?.line ?? { ...line, counted: false };
  });
  return toOption({ college, majors, lines }, open, forecast, standIn);
}

/** The majors that a college's lines and outlook rest on. While these are open, its other majors change neither. */
function lowestMajors({ majors, lines, easiest }: Option): OfferedMajor[] {
  const setters = lineSetters(majors);
  return setters.slice(-2).concat(
    easiest ?? [],
    lines.flatMap((line) => lowestIn(line.year, setters)?.major ?? []),
  );
}

export function prepareOptions(
  offers: readonly Offer[],
  forecast: Forecast,
): (subjects: readonly Subject[]) => Option[] {
  const unrestricted = offers
    .map((offer) => toOption(offer, offer.majors, forecast, null))
    .filter((option) => option !== null)
    .sort(bySelectivity);

  let lowest: OfferedMajor[][] | undefined;

  return (subjects) => {
    if (subjects.length === 0) return unrestricted;
    const isOpen = openTo(subjects);
    lowest ??= unrestricted.map(lowestMajors);
    return unrestricted
      .map((option, index) =>
        lowest?.[index]?.every(isOpen)
          ? option
          : narrow(option, isOpen, forecast),
      )
      .filter((option) => option !== null)
      .sort(bySelectivity);
  };
}
