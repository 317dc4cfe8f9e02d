import moment from "moment";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AiLabel } from "@/components/ai/ai-label";
import { Themed } from "@/components/layout/themed";
import { Card } from "@/components/ui/card";
import { HeroCard } from "@/components/ui/hero-card";
import { Logo } from "@/components/ui/logo";
import { Markdown } from "@/components/ui/markdown";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { BAND_TONES, COLORS } from "@/constants/theme";
import { useHasPainted } from "@/hooks/use-after-paint";
import { joinFacts } from "@/lib/format";
import type { SharedReport } from "@/lib/sharing/shared-report";

import { ItemHeading } from "./college-card";
import { Warnings } from "./warnings";

function PosterGroup({
  band,
  whyEmpty,
  entries,
}: SharedReport["groups"][number]) {
  const { t } = useTranslation();
  const tone = band ? BAND_TONES[band] : "grey";
  return (
    <Card flush>
      <View
        className={`flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2.5 bg-${tone}-wash`}
      >
        <Text variant="heading" color={tone}>
          {joinFacts(
            band && t(`terms.band.${band}`),
            t("report.collegeCount", { colleges: entries.length }),
          )}
        </Text>
        <Text variant="caption" color={tone}>
          {whyEmpty ?? (band && t(`report.bandMeaning.${band}`))}
        </Text>
      </View>
      {entries.map(({ item, lines, reasons, majors }) => (
        <View
          key={item.college.id}
          className="gap-1.5 border-t border-field px-4 py-3"
        >
          <ItemHeading item={item} />
          <View>
            {lines.map((line) => (
              <Text key={line} variant="caption">
                {line}
              </Text>
            ))}
            {[reasons.join("；"), majors].filter(Boolean).map((line) => (
              <Text key={line} variant="caption" color="muted">
                {line}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

/** The whole report as one long picture. It is always light, as it will be read and printed elsewhere. */
export function ReportPoster({
  shared,
  createdAt,
}: {
  shared: SharedReport;
  createdAt: string;
}) {
  const { t } = useTranslation();
  const groups = useHasPainted() ? shared.groups : shared.groups.slice(0, 1);
  return (
    <Themed colors={COLORS.light} className="gap-3 bg-page p-4">
      <HeroCard className="gap-1">
        <Text variant="title" color="white">
          {shared.heading}
        </Text>
        <Text variant="detail" color="white">
          {shared.candidate}
        </Text>
        {shared.figures !== null && (
          <Text variant="title" color="white" className="mt-3">
            {shared.figures}
          </Text>
        )}
        <Text variant="caption" color="white">
          {shared.rankSource}
        </Text>
      </HeroCard>
      <Warnings texts={shared.warnings} />
      {groups.map((group) => (
        <PosterGroup key={group.band} {...group} />
      ))}
      {shared.insight !== null && (
        <Card className="gap-2.5">
          <View className="items-start">
            <AiLabel />
          </View>
          <Markdown compact>{shared.insight}</Markdown>
        </Card>
      )}
      <Card>
        <Section title={t("report.notes")}>
          {shared.notes.map((note) => (
            <Text key={note} variant="caption" color="muted">
              {note}
            </Text>
          ))}
        </Section>
      </Card>
      <View className="flex-row items-center justify-center gap-2 py-2">
        <Logo size={24} />
        <Text variant="caption" color="muted">
          {joinFacts(
            t("common.appName"),
            t("common.motto"),
            moment(createdAt).format("YYYY-MM-DD"),
          )}
        </Text>
      </View>
    </Themed>
  );
}
