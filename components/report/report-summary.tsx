import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AiLabel } from "@/components/ai/ai-label";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { TextLink } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { type OpenReport, useStartReport } from "@/hooks/use-reports";
import type { Level } from "@/lib/admission/college";
import { describeNotice } from "@/lib/admission/report/describe";
import { isWarning } from "@/lib/admission/report/notices";
import { FREE_REPORTS } from "@/lib/pro/quota";

import { reviseAnswers } from "./revise-answers";
import { StandingCard } from "./standing-card";
import { Warnings } from "./warnings";

/** The top of a report: the candidate, and what they must know before reading the list. */
export function ReportSummary({ record, saved, lock }: OpenReport) {
  const { t } = useTranslation();
  const startReport = useStartReport();
  const { profile, standing, notices, level, otherLevel } = record.report;

  const waysOn = notices.find(({ kind }) => kind === "otherPaths");
  const asksForSlip = notices.some(({ kind }) =>
    ["rankEstimated", "topRow", "belowTable"].includes(kind),
  );
  const warnings = notices
    .filter((notice) => isWarning(notice) && notice !== waysOn)
    .map((notice) => describeNotice(t, notice));

  async function remake(wanted: Level) {
    if (await startReport(profile, wanted)) router.replace("/report");
  }

  return (
    <>
      {saved && (
        <Text variant="heading" className="px-1">
          {record.title}
        </Text>
      )}
      <StandingCard
        profile={profile}
        standing={standing}
        action={
          <IconButton
            icon="create-outline"
            color="white"
            size={20}
            label={t("report.revise")}
            onPress={() => reviseAnswers(profile)}
          />
        }
      />
      {lock === "quota" && (
        <Notice
          kind="note"
          text={t("report.lock.quota", { free: FREE_REPORTS })}
        >
          <TextLink
            label={t("pro.about")}
            onPress={() => router.push("/pro")}
            className="-my-2"
          />
        </Notice>
      )}
      {lock === "oldData" && (
        <Notice kind="note" text={t("report.lock.oldData")}>
          <TextLink
            label={t("report.lock.remake")}
            onPress={() => remake(level)}
            className="-my-2"
          />
        </Notice>
      )}
      <Warnings texts={warnings}>
        {asksForSlip && (
          <TextLink
            label={t("report.addSlipRank")}
            onPress={() => reviseAnswers(profile, "score")}
            className="-my-3"
          />
        )}
      </Warnings>
      {waysOn && <Notice kind="success" text={describeNotice(t, waysOn)} />}
      {record.aiInsight !== null && (
        <Card
          className="items-start gap-1.5"
          onPress={() =>
            router.push({
              pathname: "/report/insight",
              params: { id: record.id },
            })
          }
        >
          <AiLabel />
          <Text numberOfLines={3}>
            {record.aiInsight.replace(/[#*]/g, "").replace(/\s+/g, " ").trim()}
          </Text>
          <Text variant="detail" strong color="blue">
            {t("report.insight.read")}
          </Text>
        </Card>
      )}
      {otherLevel && (
        <Button
          variant="tinted"
          icon="swap-horizontal"
          label={t(`report.otherLevel.${otherLevel}`)}
          onPress={() => remake(otherLevel)}
        />
      )}
    </>
  );
}
