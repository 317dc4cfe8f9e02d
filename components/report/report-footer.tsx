import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { haptics } from "@/hooks/haptics";
import { type OpenReport, useSaveReport } from "@/hooks/use-reports";
import { showToast } from "@/services/toast";

import { QuotaSheet } from "./quota-sheet";
import { reviseAnswers } from "./revise-answers";

export function ReportFooter({ record, saved }: OpenReport) {
  const { t } = useTranslation();
  const [overQuota, setOverQuota] = useState(false);
  const saving = useSaveReport();
  const { items, profile } = record.report;

  function save() {
    saving.mutate(record, {
      onSuccess(outcome) {
        setOverQuota(outcome === "overQuota");
        if (outcome === "overQuota") return;
        haptics.success();
        showToast("success", t("report.savedToast"));
      },
    });
  }

  if (items.length === 0)
    return (
      <Button
        large
        label={t("report.revise")}
        onPress={() => reviseAnswers(profile)}
      />
    );
  return (
    <View className="flex-row gap-3">
      <Button
        large
        variant="tinted"
        icon="sparkles"
        label={t("report.insight.title")}

        onPress={() =>
          router.push({
            pathname: "/report/insight",
            params: { id: record.id },
          })
        }
        className="flex-1"
      />
      <Button
        large
        variant={saved ? "secondary" : "primary"}
        icon={saved ? "checkmark" : "bookmark"}
        label={t(saved ? "report.saved" : "report.save")}

        busy={saving.isPending}
        onPress={saved ? () => showToast("info", t("report.savedToast")) : save}
        className="flex-1"
      />
      {!saving.isIdle && (
        <QuotaSheet
          open={overQuota}
          onClose={() => setOverQuota(false)}
          onFreed={save}
        />
      )}
    </View>
  );
}
