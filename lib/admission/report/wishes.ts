import minBy from "lodash/minBy";

import type { College } from "../college";
import type { MajorTitle } from "../fields";
import { provincesOfRegion, type Priority } from "../priorities";
import type { Admissions, OfferedMajor } from "./admissions";

/** A priority, ready to be put to a college and the majors there that are open and within reach. */
export interface Wish {
  priority: Priority;
  needsMajors: boolean;
  isMet(college: College, majors: readonly OfferedMajor[]): boolean;
}

/** The fee that counts is that of a wanted major, where there is one: a cheap major that nobody asked for is no saving. */
export function lowestTuition(
  majors: readonly OfferedMajor[],
  wanted: ReadonlySet<MajorTitle>,
): number | null {
  const cheapest = (among: readonly OfferedMajor[]) =>
    minBy(among, (major) => major.tuition)?.tuition;
  return (
    cheapest(majors.filter((major) => wanted.has(major.title))) ??
    cheapest(majors) ??
    null
  );
}

function testOf(
  { key, values }: Priority,
  admissions: Admissions,
  wanted: ReadonlySet<MajorTitle>,
): Wish["isMet"] {
  switch (key) {
    case "region": {
      const codes = new Set(
        values.flatMap((value) =>
          provincesOfRegion(value, admissions.scale.province.code),
        ),
      );
      return (college) => codes.has(college.provinceCode);
    }
    case "tag":
      return (college) => college.tags.some((tag) => values.includes(tag));
    case "type":
      return (college) => values.includes(college.type);
    case "field": {
      const titles = new Set(
        values.flatMap((value) => admissions.titlesIn(value)),
      );
      return (_, majors) => majors.some((major) => titles.has(major.title));
    }
    case "cost": {
      const ceiling = Math.max(...values.map(Number));
      return (college, majors) => {
        const tuition = lowestTuition(majors, wanted);
        return tuition === null
          ? college.ownership === "public"
          : tuition <= ceiling;
      };
    }
  }
}

export function toWish(
  priority: Priority,
  admissions: Admissions,
  wanted: ReadonlySet<MajorTitle>,
): Wish {
  return {
    priority,
    needsMajors: priority.key === "field" || priority.key === "cost",
    isMet: testOf(priority, admissions, wanted),
  };
}

/** The weighted share of the wishes that are met. */
export function matchScoreOf(
  wishes: readonly Wish[],
  college: College,
  majors: readonly OfferedMajor[],
): number {
  let met = 0;
  let total = 0;
  for (const wish of wishes) {
    total += wish.priority.weight;
    if (wish.isMet(college, majors)) met += wish.priority.weight;
  }
  return total === 0 ? 0 : met / total;
}
