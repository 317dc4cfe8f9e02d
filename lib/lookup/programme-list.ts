import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";

import {
  describeRequirement,
  describeTuition,
} from "@/lib/admission/describe-programme";
import type { Programme } from "@/lib/admission/lines";
import { leadsTo, type Major } from "@/lib/admission/major";
import { joinFacts } from "@/lib/format";
import type { Translate } from "@/lib/i18n";
import { nameKey } from "@/lib/search/name-key";

/** Scores are ordered only among their like: 本科 before 专科, ordinary before special, this year's before older. */
export function sortProgrammes(
  programmes: readonly Programme[],
  descending: boolean,
): Programme[] {
  return sortBy(
    programmes,
    ({ level }) => level === "vocational",
    ({ admissionType }) => admissionType !== "ordinary",
    ({ lines }) => -(lines.at(-1)?.year ?? 0),
    ({ lines }) => (lines.at(-1)?.minScore ?? 0) * (descending ? -1 : 1),
  );
}

/** Those whose name or note holds the text, or that lead to one of the catalogue majors that it found. */
export function searchProgrammes(
  programmes: readonly Programme[],
  text: string,
  majors: readonly Pick<Major, "code">[],
): Programme[] {
  const key = nameKey(text);
  return programmes.filter(
    (programme) =>
      nameKey(programme.name + (programme.note ?? "")).includes(key) ||
      majors.some(({ code }) => leadsTo(programme, code)),
  );
}

/** Subjects, fee and length, with the year of the plan that they come from. */
export function describePlan(
  t: Translate,
  {
    planYear,
    requirement,
    requirementIsInferred,
    tuition,
    studyYears,
  }: Programme,
): string {
  const subjects = describeRequirement(t, requirement);
  return t("data.majors.plan", {
    year: planYear,
    facts: joinFacts(
      requirementIsInferred
        ? t("data.majors.inferred", { subjects })
        : subjects,
      describeTuition(t, tuition),
      studyYears !== null && t("data.majors.studyYears", { years: studyYears }),
    ),
  });
}

/** The programmes of these colleges, in the colleges' order, so that the best match of a search stays first. */
export function atColleges(
  programmes: readonly Programme[],
  colleges: readonly { id: string }[],
): Programme[] {
  const byCollege = groupBy(programmes, "collegeId");
  return colleges.flatMap(({ id }) => byCollege[id] ?? []);
}
