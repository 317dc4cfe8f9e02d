import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CollegePickerSheet } from "@/components/college/college-picker-sheet";
import { Card } from "@/components/ui/card";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { OpenReport } from "@/hooks/use-reports";
import { describeNotice } from "@/lib/admission/report/describe";
import { isWarning } from "@/lib/admission/report/notices";
import { formatTime } from "@/lib/calendar";

/** The end of a report: ways to go further, the standing notes, and what it was made from. */
export function ReportTools({ record, saved }: OpenReport) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { id, report } = record;

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="search"
          label={t("report.verdict.ask")}
          detail={t("report.verdict.askHint")}
          onPress={() => setPicking(true)}
        />
        <MenuRow
          icon="chatbubbles"
          tone="purple"
          label={t("report.askAssistant")}
          detail={
            report.items.length > 0 ? t("report.askAssistantHint") : undefined
          }
          onPress={() =>
            router.push({
              pathname: "/assistant",
              params: { reportId: saved ? id : "current" },
            })
          }
        />
        <MenuRow
          icon="shield-checkmark"
          tone="green"
          label={t("report.method.title")}
          detail={t("report.method.hint")}
          onPress={() => router.push("/report/method")}
        />
      </MenuGroup>
      <Card>
        <Section title={t("report.notes")}>
          {report.notices
            .filter((notice) => !isWarning(notice))
            .map((notice) => (
              <Text key={notice.kind} variant="detail" color="muted">
                {describeNotice(t, notice)}
              </Text>
            ))}
        </Section>
      </Card>
      <Text variant="caption" color="muted" className="text-center">
        {t("report.madeFrom", {
          time: formatTime(record.createdAt),
          version: record.dataVersion,
        })}
      </Text>
      <CollegePickerSheet
        open={picking}
        title={t("report.verdict.ask")}
        onClose={() => setPicking(false)}
        onPick={(college) =>
          router.push({
            pathname: "/report/verdict",
            params: { id, collegeId: college.id },
          })
        }
      />
    </>
  );
}
