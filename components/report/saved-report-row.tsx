import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { MenuRow } from "@/components/ui/menu";
import type { ReportSummary } from "@/db/user/reports";
import { formatTime } from "@/lib/calendar";
import { joinFacts } from "@/lib/format";

interface SavedReportRowProps {
  summary: ReportSummary;
  value?: string;
  /** Opens the report by default. */
  onPress?: () => void;
}

export function SavedReportRow({
  summary,
  value,
  onPress,
}: SavedReportRowProps) {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon="document-text"
      label={summary.title}
      detail={joinFacts(
        formatTime(summary.createdAt),
        t("report.collegeCount", { colleges: summary.itemCount }),
      )}
      value={value}
      onPress={
        onPress ??
        (() =>
          router.push({ pathname: "/report/[id]", params: { id: summary.id } }))
      }
    />
  );
}
