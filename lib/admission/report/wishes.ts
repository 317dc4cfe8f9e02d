import { locationOf } from "../college";
import { provincesOfRegion, type Priority } from "../priorities";
import type { Admissions, OfferedMajor } from "./admissions";
import type { Candidate } from "./candidate";
import type { Option } from "./options";
import { canEnter } from "./placing";

/** A priority, ready to be put to a college. */
export interface Wish {
  priority: Priority;
  isMet(candidate: Candidate, option: Option): boolean;
}

/** Starts from the easiest major, and stops at the first fee that is `cheapEnough`. */
function cheapest(
  candidate: Candidate,
  majors: readonly OfferedMajor[],
  cheapEnough: number,
): number | null {
  let lowest = Infinity;
  for (
    let index = majors.length - 1;
    index >= 0 && lowest > cheapEnough;
    index -= 1
  ) {
    const major = majors[index];
    if (
      major &&
      major.tuition !== null &&
      major.tuition < lowest &&
      canEnter(candidate, major)
    )
      lowest = major.tuition;
  }
  return lowest === Infinity ? null : lowest;
}

/** The fee that counts is that of a wanted major, where one is within reach: a cheap major that nobody asked for is no saving. */
export function lowestTuition(
  candidate: Candidate,
  { college, majors }: Option,
  cheapEnough = 0,
): number | null {
  const wanted = candidate.wanted.get(college);
  return (
    (wanted && cheapest(candidate, wanted, cheapEnough)) ??
    cheapest(candidate, majors, cheapEnough)
  );
}

function testOf(
  { key, values }: Priority,
  admissions: Admissions,
): Wish["isMet"] {
  switch (key) {
    case "region": {
      const codes = new Set(
        values.flatMap((value) =>
          provincesOfRegion(value, admissions.scale.province.code),
        ),
      );
      return (_, { college }) => codes.has(locationOf(college));
    }
    case "tag":
      return (_, { college }) =>
        college.tags.some((tag) => values.includes(tag));
    case "type":
      return (_, { college }) => values.includes(college.type);
    case "field": {
      const byCollege = admissions.majorsIn(values);
      return (candidate, { college }) =>
        byCollege.get(college)?.some((major) => canEnter(candidate, major)) ??
        false;
    }
    case "cost": {
      const ceiling = Math.max(...values.map(Number));
      return (candidate, option) => {
        const tuition = lowestTuition(candidate, option, ceiling);
        return tuition === null
          ? option.college.ownership === "public"
          : tuition <= ceiling;
      };
    }
  }
}

export function toWish(priority: Priority, admissions: Admissions): Wish {
  return { priority, isMet: testOf(priority, admissions) };
}

/** The weighted share of the candidate's wishes that a college meets. */
export function matchScoreOf(candidate: Candidate, option: Option): number {
  let met = 0;
  let total = 0;
  for (const wish of candidate.wishes) {
    total += wish.priority.weight;
    if (wish.isMet(candidate, option)) met += wish.priority.weight;
  }
  return total === 0 ? 0 : met / total;
}
