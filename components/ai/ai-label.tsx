import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";

/** Goes beside all text that a model wrote. */
export function AiLabel() {
  const { t } = useTranslation();
  return <Pill tone="purple" label={t("ai.label")} />;
}
