import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StandingCard } from "@/components/report/standing-card";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { BAND_TONES } from "@/constants/theme";
import { useAdmissions, useScale } from "@/hooks/use-admissions";
import { useStartReport } from "@/hooks/use-reports";
import type { Profile } from "@/lib/admission/profile";
import { type Band, BANDS } from "@/lib/admission/report/bands";
import { buildReport } from "@/lib/admission/report/build";
import { describeNotice } from "@/lib/admission/report/describe";
import { type Scale, standingOf } from "@/lib/admission/standing";
import { formatCount, MISSING } from "@/lib/format";
import { useCurrentReport } from "@/store/current-report";

import { DistributionChart } from "./distribution-chart";
import type { StartAction } from "./invitation";

const WHY_BY_SCORE = ["noTable", "belowTable", "noLineRanks"];

interface DashboardProps {
  profile: Profile;
  start: StartAction;
}

function LoadedDashboard({
  profile,
  start,
  scale,
}: DashboardProps & { scale: Scale }) {
  const { t } = useTranslation();
  const startReport = useStartReport();
  const { data: admissions } = useAdmissions(profile);
  const standing = standingOf(scale, profile);
  const report = admissions && buildReport(admissions, profile);
  const whyUnbanded =
    report && report.mode !== "banded"
      ? report.notices.find(
          ({ kind }) =>
            report.items.length === 0 || WHY_BY_SCORE.includes(kind),
        )
      : undefined;

  async function openReport(band?: Band) {
    // The report that is open already may hold the family's own swaps.
    const held = useCurrentReport.getState().current?.report;
    const isHeld =
      held?.level === standing.level &&
      JSON.stringify(held.profile) === JSON.stringify(profile);
    if (isHeld || (await startReport(profile)))
      router.push({ pathname: "/report", params: band && { band } });
  }

  return (
    <View className="gap-3">
      <StandingCard profile={profile} standing={standing} />
      {whyUnbanded ? (
        <Notice kind="note" text={describeNotice(t, whyUnbanded)} />
      ) : (
        <View className="flex-row gap-2.5">
          {BANDS.map((band) => (
            <Touchable
              key={band}
              role="button"
              onPress={() => openReport(band)}
              className={`flex-1 items-center rounded-2xl px-0.5 py-2.5 bg-${BAND_TONES[band]}-wash`}
            >
              <Text variant="label" color={BAND_TONES[band]}>
                {t(`terms.band.${band}`)}
              </Text>

              <Text variant="title" color={BAND_TONES[band]}>
                {report ? formatCount(report.counts[band]) : MISSING}
              </Text>
              <Text variant="pill" strong={false} color={BAND_TONES[band]}>
                {t(`decide.colleges.${standing.level}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          large
          variant="tinted"
          label={t("decide.viewReport")}
          onPress={() => openReport()}
          className="shrink grow"
        />
        <Button large {...start} className="shrink grow" />
      </View>
      {scale.table.length > 0 && (
        <Card className="gap-2">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text role="heading" variant="label">
              {t("decide.distribution.title", { year: standing.year })}
            </Text>
            <Text variant="caption" color="muted">
              {t(
                standing.source === "slip"
                  ? "decide.distribution.markedEqual"
                  : "decide.distribution.label",
              )}
            </Text>
          </View>
          <DistributionChart
            table={scale.table}
            score={
              standing.source === "slip"
                ? (standing.equalScore?.score ?? null)
                : profile.score
            }
            lineScore={standing.line?.score}
          />
        </Card>
      )}
    </View>
  );
}

export function Dashboard(props: DashboardProps) {
  const scale = useScale(props.profile.provinceCode, props.profile.track);
  return (
    <Loaded query={scale}>
      {(loaded) => <LoadedDashboard {...props} scale={loaded} />}
    </Loaded>
  );
}
