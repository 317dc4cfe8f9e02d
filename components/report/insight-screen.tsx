import { useTranslation } from "react-i18next";

import { InsightCard } from "@/components/ai/insight-card";
import { Page } from "@/components/layout/page";
import { Notice } from "@/components/ui/notice";
import { type OpenReport, useEditReport } from "@/hooks/use-reports";

import { StandingCard } from "./standing-card";

export function InsightScreen({ record }: OpenReport) {
  const { t } = useTranslation();
  const { setInsight } = useEditReport(record.id);
  const { report } = record;
  return (
    <Page title={t("report.insight.title")}>
      <StandingCard profile={report.profile} standing={report.standing} />
      {record.insightOutdated && (
        <Notice kind="warning" text={t("report.insight.outdated")} />
      )}
      <InsightCard
        report={report}
        insight={record.aiInsight}
        onInsight={setInsight}
      />
    </Page>
  );
}
