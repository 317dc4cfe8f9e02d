import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";
import { BAND_TONES } from "@/constants/theme";
import type { Band } from "@/lib/admission/report/bands";

export function BandBadge({ band }: { band: Band }) {
  const { t } = useTranslation();
  return <Pill tone={BAND_TONES[band]} label={t(`terms.band.${band}`)} />;
}
