import type { Province } from "@/lib/admission/provinces";
import { readScore } from "@/lib/input/whole-number";
import {
  type CollegeFilter,
  countChosen,
  NO_FILTER,
} from "@/lib/library/college-filter";

import type { LineFilter } from "./cutoff-table";

export interface CutoffFilter extends LineFilter {
  colleges: CollegeFilter;
  /** The ends of the score range, as typed. */
  fromText: string;
  toText: string;
}

export const EVERY_LINE: CutoffFilter = {
  admissionTypes: [],
  batches: [],
  colleges: NO_FILTER,
  fromText: "",
  toText: "",
};

/** The table opens on ordinary lines, the only ones that every candidate can use. */
export const ORDINARY_LINES: CutoffFilter = {
  ...EVERY_LINE,
  admissionTypes: ["ordinary"],
};

const isOnlyOrdinary = ({ admissionTypes }: LineFilter) =>
  admissionTypes.length === 1 && admissionTypes[0] === "ordinary";

/** Whether each college's main lines are all that the table needs. */
export const needsOnlyMainLines = (filter: LineFilter): boolean =>
  isOnlyOrdinary(filter) && filter.batches.length === 0;

/** How many choices differ from `ORDINARY_LINES`. */
export function countChanges(filter: CutoffFilter): number {
  const hasRange = (filter.fromText + filter.toText).trim() !== "";
  return (
    countChosen(filter.colleges) +
    filter.batches.length +
    Number(hasRange) +
    Number(!isOnlyOrdinary(filter))
  );
}

export function readScoreRange(
  { fromText, toText }: CutoffFilter,
  { maxScore }: Province,
) {
  const from = readScore(fromText, maxScore);
  const to = readScore(toText, maxScore);
  return {
    from,
    to,
    isBackwards: !from.fault && !to.fault && from.value > to.value,
  };
}
