import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Page } from "@/components/layout/page";
import { IconButton } from "@/components/ui/button";
import { Segments } from "@/components/ui/segments";
import { BAND_TONES } from "@/constants/theme";
import { useHasPainted } from "@/hooks/use-after-paint";
import type { OpenReport } from "@/hooks/use-reports";
import { type Band, BANDS } from "@/lib/admission/report/bands";

import { BandItems } from "./band-items";
import { ReportFooter } from "./report-footer";
import { ReportMenu } from "./report-menu";
import { ReportSummary } from "./report-summary";
import { ReportTools } from "./report-tools";

const STICKY_SEGMENTS = [1];

export function ReportScreen(open: OpenReport) {
  const { t } = useTranslation();
  const { record, saved } = open;
  const { report } = record;
  const banded = report.mode === "banded";
  const params = useLocalSearchParams<{ band?: string }>();
  const [band, setBand] = useState<Band>(
    BANDS.find((name) => name === params.band) ??
      report.items[0]?.band ??
      "match",
  );
  const scroller = useRef<ScrollView>(null);
  const place = useRef({ summaryHeight: 0, offset: 0 });
  // What is far below the fold is drawn after the first paint.
  const painted = useHasPainted();

  function showBand(next: Band) {
    setBand(next);
    const { summaryHeight, offset } = place.current;
    if (offset > summaryHeight)
      scroller.current?.scrollTo({ y: summaryHeight, animated: false });
  }

  return (
    <Page
      scroll={false}
      title={t(`report.titleOf.${report.level}`)}
      actions={
        <>
          {report.items.length > 0 && (
            <IconButton
              icon="share-outline"
              label={t("report.share.title")}
              onPress={() =>
                router.push({
                  pathname: "/report/share",
                  params: { id: record.id },
                })
              }
            />
          )}
          {saved && <ReportMenu {...open} />}
        </>
      }
      footer={<ReportFooter {...open} />}
    >
      <ScrollView
        ref={scroller}
        stickyHeaderIndices={banded ? STICKY_SEGMENTS : undefined}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          (place.current.offset = nativeEvent.contentOffset.y)
        }
      >
        <View
          className="gap-2.5 px-4 pb-1 pt-4"
          onLayout={({ nativeEvent }) =>
            (place.current.summaryHeight = nativeEvent.layout.height)
          }
        >
          <ReportSummary {...open} />
        </View>
        <View>
          {banded && (
            <View className="bg-page px-4 py-2">
              <Segments
                label={t("terms.glossary.bands.name")}
                value={band}
                onChange={showBand}
                options={BANDS.map((value) => ({
                  value,
                  label: t(`terms.band.${value}`),
                  tone: BAND_TONES[value],
                  count: report.items.filter((item) => item.band === value)
                    .length,
                }))}
              />
            </View>
          )}
        </View>
        <View className="gap-3 px-4 pb-8 pt-2">
          <BandItems key={band} {...open} band={banded ? band : null} />
          {painted && <ReportTools {...open} />}
        </View>
      </ScrollView>
    </Page>
  );
}
