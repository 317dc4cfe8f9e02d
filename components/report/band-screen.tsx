import { router, useLocalSearchParams } from "expo-router";
import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { LongList } from "@/components/ui/long-list";
import { Segments } from "@/components/ui/segments";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { BAND_TONES } from "@/constants/theme";
import { useAdmissions } from "@/hooks/use-admissions";
import type { OpenReport } from "@/hooks/use-reports";
import { BAND_CAP, BANDS } from "@/lib/admission/report/bands";
import { listBand } from "@/lib/admission/report/browse";
import { describeNotice } from "@/lib/admission/report/describe";
import type { ReportItem } from "@/lib/admission/report/report";
import { describePastLine } from "@/lib/sharing/shared-report";

import { ItemHeading } from "./college-card";
import { useItemToggle } from "./use-item-toggle";

interface BandRowProps {
  item: ReportItem;
  reportId: string;
  included: boolean;
  locked: boolean;
  onToggle: (item: ReportItem) => void;
}

function BandRow({ item, reportId, included, locked, onToggle }: BandRowProps) {
  const { t } = useTranslation();
  return (
    <Card flush className="mb-2.5 flex-row">
      <Touchable
        role="button"
        feedback="row"
        onPress={() =>
          router.push({
            pathname: "/report/verdict",
            params: { id: reportId, collegeId: item.college.id },
          })
        }
        className="flex-1 gap-1.5 py-3 pl-4"
      >
        <ItemHeading item={item} />
        <Text variant="caption" color="muted">
          {item.lines.map((line) => describePastLine(t, line)).join("\n")}
        </Text>
      </Touchable>
      <Touchable
        role="checkbox"
        label={t("report.swap.include", { name: item.college.name })}
        selected={included}
        disabled={locked}
        onPress={() => onToggle(item)}
        className="w-14 items-center justify-center"
      >
        <Icon
          name={included ? "checkmark-circle" : "add-circle-outline"}
          size={26}
          color={included ? "blue-solid" : "muted"}
        />
      </Touchable>
    </Card>
  );
}

/** Every college of each band, to swap in and out of the report. */
export function BandScreen({ record, lock }: OpenReport) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ band?: string }>();
  const { items, counts, emptyBands, level } = record.report;
  // An edit gives the record a new, equal profile, which must not list the band again.
  const [profile] = useState(record.report.profile);
  const [band, setBand] = useState(
    BANDS.find((name) => name === params.band) ?? "match",
  );
  const [bestMatchFirst, setBestMatchFirst] = useState(true);
  const admissions = useAdmissions(profile, level);
  const { includes, toggle, swapSheet } = useItemToggle(record);

  const byRank = admissions.data
    ? listBand(admissions.data, profile, band)
    : [];
  const listed = bestMatchFirst
    ? sortBy(byRank, (item) => -item.matchScore)
    : byRank;
  const whyEmpty = emptyBands[band];

  return (
    <Page
      scroll={false}
      title={t("report.swap.screen")}
      top={
        <>
          <Segments
            label={t("terms.glossary.bands.name")}
            value={band}
            onChange={setBand}
            options={BANDS.map((value) => ({
              value,
              label: t(`terms.band.${value}`),
              tone: BAND_TONES[value],
              count: counts[value],
            }))}
          />
          <View className="-mb-1.5 min-h-9 flex-row items-center gap-2 pl-1">
            <Text variant="detail" color="muted" className="flex-1">
              {t("report.swap.included", {
                included: items.filter((item) => item.band === band).length,
                cap: BAND_CAP,
              })}
            </Text>
            {profile.priorities.length > 0 && (
              <Chip
                label={t("report.swap.bestMatchFirst")}
                selected={bestMatchFirst}
                onPress={() => setBestMatchFirst(!bestMatchFirst)}
              />
            )}
          </View>
        </>
      }
    >
      <Loaded query={admissions}>
        {() => (
          <LongList
            key={`${band}-${bestMatchFirst}`}
            data={listed}
            keyExtractor={({ collegeId }) => collegeId}
            contentContainerStyle={{ padding: 16 }}
            renderItem={({ item: entry }) => (
              <BandRow
                item={entry.item()}
                reportId={record.id}
                included={includes(entry.item())}
                locked={lock !== null}
                onToggle={toggle}
              />
            )}
            ListEmptyComponent={
              whyEmpty && (
                <EmptyState
                  icon="file-tray-outline"
                  title={t("report.emptyBand", {
                    band: t(`terms.band.${band}`),
                  })}
                  hint={describeNotice(t, whyEmpty)}
                />
              )
            }
          />
        )}
      </Loaded>
      {swapSheet}
    </Page>
  );
}
