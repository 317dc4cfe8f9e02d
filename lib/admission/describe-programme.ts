import type { Translate } from "@/lib/i18n";

import type { Subject, SubjectRequirement } from "./subjects";

/** 物理 + 化学, 物理 + 化学/生物, or 不限选科. */
export function describeRequirement(
  t: Translate,
  { allOf, anyOf }: SubjectRequirement,
): string {
  const nameOf = (subject: Subject) => t(`terms.subject.${subject}`);
  const parts = [...allOf.map(nameOf), anyOf.map(nameOf).join("/")].filter(
    Boolean,
  );
  return parts.length > 0 ? parts.join(" + ") : t("terms.anySubjects");
}

export function describeTuition(t: Translate, tuition: number | null): string {
  if (tuition === null) return t("terms.tuition.unknown");
  return tuition === 0
    ? t("terms.tuition.free")
    : t("terms.tuition.yearly", { tuition });
}

/** The campus that a plan's note names, if it names one. */
export const campusIn = (note: string): string | null =>
  note.split("；").find((fact) => fact.endsWith("校区")) ?? null;

/** An outlying campus often admits far lower, so a major is never rated without it. */
export function nameWithCampus({
  name,
  campus,
}: {
  name: string;
  campus: string | null;
}): string {
  return campus ? `${name}（${campus}）` : name;
}
