import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";
import { BAND_TONES } from "@/constants/theme";
import type { Outcome } from "@/lib/admission/report/verdict";
import { describeOutcome, isBand } from "@/lib/library/outcome";

export function OutcomePill({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation();
  return (
    <Pill
      tone={isBand(outcome) ? BAND_TONES[outcome] : "grey"}
      label={describeOutcome(t, outcome)}
    />
  );
}
