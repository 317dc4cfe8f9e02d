import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { BAND_TONES } from "@/constants/theme";
import { BACKTEST } from "@/lib/admission/report/backtest-results";
import { BANDS } from "@/lib/admission/report/bands";
import { DATA_YEARS } from "@/lib/admission/years";

import { BandBadge } from "./band-badge";

const EXPLAINED = ["rank", "bands", "odds", "cutoff"] as const;
const LIMITS = ["oneYear", "knownRank", "lineOnly", "sources"] as const;

const percent = (share: number) => `${(share * 100).toFixed(1)}%`;

/** The rule and its back-test, in plain words. */
export function MethodScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("report.method.title")}>
      <Card>
        <Section title={t("report.method.tested", { year: BACKTEST.testYear })}>
          <Text color="muted">
            {t("report.method.how", {
              ...BACKTEST,
              years: DATA_YEARS.join("–"),
            })}
          </Text>
          {BANDS.map((band) => (
            <View key={band} className="gap-1">
              <View className="flex-row items-center gap-2">
                <BandBadge band={band} />
                <Text variant="detail" color="muted" className="flex-1">
                  {t("report.method.held")}
                </Text>
                <Text variant="title" color={BAND_TONES[band]}>
                  {percent(BACKTEST[`${band}Held`])}
                </Text>
              </View>
              <ProgressBar
                label={t(`terms.band.${band}`)}
                tone={BAND_TONES[band]}
                value={BACKTEST[`${band}Held`]}
              />
            </View>
          ))}
          <Text variant="detail" color="muted" className="mt-1">
            {t("report.method.spread", {
              lowest: percent(BACKTEST.lowestSafeHeld),
              points: (BACKTEST.calibrationError * 100).toFixed(1),
            })}
          </Text>
          <Notice
            kind="warning"
            text={t("report.method.fromScore", {
              held: percent(BACKTEST.safeHeldFromScore),
            })}
          />
        </Section>
      </Card>
      <Card>
        <Section title={t("report.method.limits")}>
          {LIMITS.map((limit) => (
            <Text key={limit} color="muted">
              {t(`report.method.limit.${limit}`)}
            </Text>
          ))}
        </Section>
      </Card>
      {EXPLAINED.map((term) => (
        <Card key={term}>
          <Section title={t(`terms.glossary.${term}.name`)}>
            <Text color="muted">{t(`terms.glossary.${term}.meaning`)}</Text>
          </Section>
        </Card>
      ))}
    </Page>
  );
}
