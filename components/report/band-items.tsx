import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { TextLink } from "@/components/ui/section";
import { EmptyState } from "@/components/ui/states";
import { Term } from "@/components/ui/term";
import { useHasPainted } from "@/hooks/use-after-paint";
import type { OpenReport } from "@/hooks/use-reports";
import type { Band } from "@/lib/admission/report/bands";
import { describeNotice } from "@/lib/admission/report/describe";

import { CollegeCard } from "./college-card";

/** Enough to fill a screen; the rest follow the first paint. */
const FIRST_CARDS = 2;

/** One band's colleges, or the whole list of a report that has no bands. */
export function BandItems({
  record,
  lock,
  band,
}: OpenReport & { band: Band | null }) {
  const { t } = useTranslation();
  const { report } = record;
  const items = report.items.filter((item) => item.band === band);
  const shown = useHasPainted() ? Infinity : FIRST_CARDS;
  const whyEmpty = band && report.emptyBands[band];

  return (
    <>
      {band && (
        <View className="-my-2.5 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-1">
          <View className="shrink">
            <Term term="bands" label={t(`report.bandMeaning.${band}`)} />
          </View>
          {report.counts[band] > 0 && !lock && (
            <TextLink
              label={t("report.browse", { colleges: report.counts[band] })}
              onPress={() =>
                router.push({
                  pathname: "/report/band",
                  params: { id: record.id, band },
                })
              }
            />
          )}
        </View>
      )}
      {items.slice(0, shown).map((item) => (
        <CollegeCard
          key={item.college.id}
          item={item}
          standing={report.standing}
        />
      ))}
      {band && items.length === 0 && (
        <Card flush>
          <EmptyState
            icon="file-tray-outline"
            title={t("report.emptyBand", { band: t(`terms.band.${band}`) })}
            hint={
              whyEmpty ? describeNotice(t, whyEmpty) : t("report.emptiedBand")
            }
          />
        </Card>
      )}
    </>
  );
}
