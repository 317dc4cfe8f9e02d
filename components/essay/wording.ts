import moment from "moment";

import type { EssayGrading } from "@/db/user/essays";
import { joinFacts } from "@/lib/format";
import type { Translate } from "@/lib/i18n";

export function describeGrading(
  t: Translate,
  { examType, createdAt }: Pick<EssayGrading, "examType" | "createdAt">,
): string {
  return joinFacts(
    t(`study.exams.${examType}`),
    moment(createdAt).format("YYYY-MM-DD HH:mm"),
  );
}
