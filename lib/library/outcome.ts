import { type Band, BANDS } from "@/lib/admission/report/bands";
import type { Outcome } from "@/lib/admission/report/verdict";
import type { Translate } from "@/lib/i18n";

export const isBand = (outcome: Outcome): outcome is Band =>
  BANDS.some((band) => band === outcome);

/** A band, or in a word why there is none. */
export function describeOutcome(t: Translate, outcome: Outcome): string {
  return isBand(outcome)
    ? t(`terms.band.${outcome}`)
    : t(`library.outcome.${outcome}`);
}
