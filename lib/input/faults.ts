import type { Province } from "@/lib/admission/provinces";
import type { Translate } from "@/lib/i18n";

import { MAX_RANK, type NumberFault } from "./whole-number";

/** Why a typed score was refused. An empty field is unanswered, not wrong, so it has no message. */
export function describeScoreFault(
  t: Translate,
  fault: NumberFault | undefined,
  province: Province,
): string | undefined {
  if (!fault || fault === "empty") return undefined;
  return t(`common.scoreFault.${fault}`, {
    province: province.name,
    max: province.maxScore,
  });
}

export function describeRankFault(
  t: Translate,
  fault: NumberFault | undefined,
): string | undefined {
  if (!fault || fault === "empty") return undefined;
  return t(`common.rankFault.${fault}`, { max: MAX_RANK });
}
