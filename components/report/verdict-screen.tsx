import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollegePickerSheet } from "@/components/college/college-picker-sheet";
import { CollegeRow } from "@/components/college/college-row";
import { Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Term } from "@/components/ui/term";
import { Text } from "@/components/ui/text";
import { useAdmissions } from "@/hooks/use-admissions";
import { useCollege } from "@/hooks/use-colleges";
import type { OpenReport } from "@/hooks/use-reports";
import {
  describeRankSource,
  describeVerdict,
} from "@/lib/admission/report/describe";
import { judgeCollege } from "@/lib/admission/report/verdict";

import { CollegeCard } from "./college-card";
import { useItemToggle } from "./use-item-toggle";

/** "Can I get into this college?", by the report's own rules. */
export function VerdictScreen({ record, lock }: OpenReport) {
  const { t } = useTranslation();
  const { collegeId = "" } = useLocalSearchParams<{ collegeId?: string }>();
  const [picking, setPicking] = useState(false);
  const { profile, standing, level } = record.report;
  const college = useCollege(collegeId);
  const admissions = useAdmissions(
    college.data ? profile : null,
    college.data?.level,
  );
  const { includes, toggle, swapSheet } = useItemToggle(record);

  const verdict =
    college.data &&
    admissions.data &&
    judgeCollege(admissions.data, profile, college.data);
  const item = verdict?.item;
  const swappable = item?.band && item.college.level === level && !lock;

  return (
    <Page
      title={t("report.verdict.title")}
      footer={
        <View className="flex-row gap-3">
          <Button
            large
            variant="tinted"
            label={t(
              verdict === null
                ? "library.colleges.pick"
                : "report.verdict.another",
            )}
            onPress={() => setPicking(true)}
            className="flex-1"
          />
          {swappable && (
            <Button
              large
              variant={includes(item) ? "secondary" : "primary"}
              label={t(
                includes(item) ? "report.swap.remove" : "report.swap.add",
              )}
              onPress={() => toggle(item)}
              className="flex-1"
            />
          )}
        </View>
      }
    >
      <Loaded
        query={{ ...(college.isError ? college : admissions), data: verdict }}
      >
        {(found) =>
          found ? (
            <>
              <Card className="gap-1.5">
                <Text variant="row" strong>
                  {describeVerdict(t, found)}
                </Text>
                <Text variant="caption" color="muted">
                  {describeRankSource(t, standing)}
                </Text>
              </Card>
              {found.item ? (
                <CollegeCard item={found.item} standing={standing} />
              ) : (
                <Card flush>
                  <CollegeRow college={found.college} />
                </Card>
              )}
              <View className="flex-row flex-wrap justify-center gap-6 py-2">
                <Term term="bands" />
                <Term term="odds" />
                <Term term="cutoff" />
              </View>
            </>
          ) : (
            <EmptyState
              icon="search"
              title={t("report.verdict.ask")}
              hint={t("report.verdict.askHint")}
            />
          )
        }
      </Loaded>
      <CollegePickerSheet
        open={picking}
        title={t("report.verdict.ask")}
        onClose={() => setPicking(false)}
        onPick={({ id }) => router.setParams({ collegeId: id })}
      />
      {swapSheet}
    </Page>
  );
}
