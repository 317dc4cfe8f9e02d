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

type Forecast = (history: History) => Outlook;

function toOption(
  { college, majors, lines }: Offer,
  setters: OfferedMajor[],
  forecast: Forecast,
  standIn: OfferedMajor | null,
): Option | null {
  const newest = newestCounted(lines);
  if (!newest) return null;
  const refRank = referenceRank(lines);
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
    standIn,
  };
}

/** In each year that closed majors set the line, the lowest open major's line takes its place. */
function narrow(
  option: Option,
  isOpen: OpenTest,
  forecast: Forecast,
): Option | null {
  if (option.majors.every(isOpen)) return option;
  const open = lineSetters(option.majors.filter(isOpen));
  if (open.length === 0) return null;

  const all = lineSetters(option.majors);
  let standIn: OfferedMajor | null = null;
  const lines = option.lines.map((line) => {
    if (!line.counted) return line;
    const lowestOpen = lowestIn(line.year, open);
    if (lowestOpen && lowestOpen.line.score <= line.score) return line;

    const lowest = lowestIn(line.year, all);
    // With no open major on record that year, nothing shows that the line was this candidate's to meet.
    if (!lowestOpen)
      return lowest || standIn ? { ...line, counted: false } : line;
    if (lowest && lowestOpen.line.score <= lowest.line.score) return line;
    standIn ??= lowestOpen.major;
    return lowestOpen.line;
  });
  const isSame = lines.every((line, index) => line === option.lines[index]);
  return isSame
    ? option
    : toOption(
        { college: option.college, majors: option.majors, lines },
        open,
        forecast,
        standIn,
      );
}

export function prepareOptions(
  offers: readonly Offer[],
  forecast: Forecast,
): (subjects: readonly Subject[]) => Option[] {
  const unrestricted = offers
    .map(({ college, lines, majors: unsorted }) => {
      const majors = [...unsorted].sort(bySelectivity);
      return toOption(
        { college, majors, lines },
        lineSetters(majors),
        forecast,
        null,
      );
    })
    .filter((option) => option !== null)
    .sort(bySelectivity);

  return (subjects) => {
    if (subjects.length === 0) return unrestricted;
    const isOpen = openTo(subjects);
    return unrestricted
      .map((option) => narrow(option, isOpen, forecast))
      .filter((option) => option !== null)
      .sort(bySelectivity);
  };
}
