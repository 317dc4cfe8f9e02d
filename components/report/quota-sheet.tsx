import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { ReportSummary } from "@/db/user/reports";
import { useDeleteReport, useSavedReports } from "@/hooks/use-reports";
import { FREE_REPORTS } from "@/lib/pro/quota";

import { DeleteReportSheet } from "./delete-report-sheet";
import { SavedReportRow } from "./saved-report-row";

/** A lapsed member may have hundreds; the oldest are the likeliest to go. */
const OFFERED = 5;

interface QuotaSheetProps {
  open: boolean;
  onClose: () => void;
  /** A saved report was deleted, so saving is worth another try. */
  onFreed: () => void;
}

export function QuotaSheet({ open, onClose, onFreed }: QuotaSheetProps) {
  const { t } = useTranslation();
  const { data: reports = [] } = useSavedReports();
  const [doomed, setDoomed] = useState<ReportSummary | null>(null);
  const deletion = useDeleteReport();

  function seePro() {
    onClose();
    router.push("/pro");
  }

  function deleteDoomed() {
    if (doomed) deletion.mutate(doomed.id, { onSuccess: onFreed });
    setDoomed(null);
  }

  return (
    <>
      <ConfirmSheet
        open={open}
        onClose={onClose}
        title={t("report.quota.title", { free: FREE_REPORTS })}
        message={t("report.quota.message", {
          surplus: Math.max(1, reports.length - FREE_REPORTS + 1),
        })}
        confirmLabel={t("pro.about")}
        onConfirm={seePro}
      >
        <View className="-mx-4">
          {reports.slice(-OFFERED).map((summary) => (
            <SavedReportRow
              key={summary.id}
              summary={summary}
              value={t("common.delete")}
              onPress={() => setDoomed(summary)}
            />
          ))}
        </View>
      </ConfirmSheet>
      <DeleteReportSheet
        open={doomed !== null}
        reportTitle={doomed?.title ?? ""}
        onClose={() => setDoomed(null)}
        onConfirm={deleteDoomed}
      />
    </>
  );
}
