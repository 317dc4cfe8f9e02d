import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/states";

export function Unreadable() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("study.papers.unreadable")}
      hint={t("study.papers.unreadableHint")}
    />
  );
}
