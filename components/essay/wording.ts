import type { EssayGrading } from "@/db/user/essays";
import { formatTime } from "@/lib/calendar";
import { joinFacts } from "@/lib/format";
import type { Translate } from "@/lib/i18n";

export function describeGrading(
  t: Translate,
  { examType, createdAt }: Pick<EssayGrading, "examType" | "createdAt">,
): string {
  return joinFacts(t(`study.exams.${examType}`), formatTime(createdAt));
}
