import sortBy from "lodash/sortBy";

import type { College } from "@/lib/admission/college";
import type { Major } from "@/lib/admission/major";
import type { Profile } from "@/lib/admission/profile";
import type { Admissions } from "@/lib/admission/report/admissions";
import {
  judgeField,
  type MajorVerdict,
  type Outcome,
} from "@/lib/admission/report/verdict";

/** A college that teaches a major. */
export interface Offering {
  college: College;
  /** How the candidate stands against that major there. Absent with no profile, or no line in their province. */
  verdict?: MajorVerdict;
}

const LISTING_ORDER: (Outcome | undefined)[] = [
  "reach",
  "match",
  "safe",
  "unbanded",
  "tooHigh",
  "subjectsClosed",
  "underLine",
  "noLine",
  undefined,
];

/** Those within reach first, most selective first; then those out of reach, nearest first; then the rest. */
export function judgeOfferings(
  admissions: Admissions,
  profile: Profile,
  major: Pick<Major, "code" | "name">,
  colleges: readonly College[],
): Offering[] {
  const judged = judgeField(admissions, profile, major.code);
  const offerings = colleges.map((college) => {
    const majors = judged.get(college.id) ?? [];
    // A class only may lead to the major, so the major's own line counts wherever it has one.
    return {
      college,
      verdict: majors.find(({ name }) => name === major.name) ?? majors[0],
    };
  });
  return sortBy(
    offerings,
    ({ verdict }) => LISTING_ORDER.indexOf(verdict?.outcome),
    ({ verdict }) =>
      verdict?.outcome === "tooHigh" ? verdict.ratio : verdict?.refRank,
  );
}
