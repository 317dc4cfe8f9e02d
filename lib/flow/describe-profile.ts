import type { Profile } from "@/lib/admission/profile";
import { provinceOf } from "@/lib/admission/provinces";
import type { Standing } from "@/lib/admission/standing";
import { formatCount, joinFacts, MISSING } from "@/lib/format";
import type { Translate } from "@/lib/i18n";

/** 河南 · 物理类 */
export function describeOrigin(
  t: Translate,
  { provinceCode, track }: Pick<Profile, "provinceCode" | "track">,
): string {
  return joinFacts(provinceOf(provinceCode).name, t(`terms.track.${track}`));
}

export function describeSubjects(t: Translate, { subjects }: Profile): string {
  if (subjects.length === 0) return t("flow.noSubjects");
  return subjects.map((subject) => t(`terms.subject.${subject}`)).join(" + ");
}

/** The rank in use. Inside the table's top row only its band is known. */
export function describeRank({ rank, source }: Standing): string {
  if (rank === null) return MISSING;
  return source === "topRow" ? `1–${formatCount(rank)}` : formatCount(rank);
}
