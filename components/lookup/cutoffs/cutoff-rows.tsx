import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Pool } from "@/lib/admission/lines";
import { DATA_YEARS, LATEST_YEAR } from "@/lib/admission/years";
import { joinFacts, MISSING } from "@/lib/format";
import { placeOf } from "@/lib/library/college-facts";
import {
  describeMinRank,
  describeMinScore,
} from "@/lib/library/college-record";
import type { CutoffOrder, CutoffRow } from "@/lib/lookup/cutoff-table";
import { trackOf } from "@/lib/lookup/pool";

const YEAR_COLUMN = "w-[24%] min-w-[76px] items-end";

interface CutoffHeaderProps {
  pool: Pool;
  count: number;
  order: CutoffOrder | null;
  onOrderChange: (order: CutoffOrder) => void;
}

/** Tapping a year sorts by its score, and tapping it again turns the order round. */
export function CutoffHeader({
  pool,
  count,
  order,
  onOrderChange,
}: CutoffHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center px-4">
      <Text role="status" variant="caption" color="muted" className="flex-1">
        {t("data.count", { total: count })}
      </Text>
      {DATA_YEARS.map((year) => {
        const sorted =
          order && "year" in order && order.year === year ? order : undefined;
        const descending = !sorted?.descending;
        const track = t(`terms.track.${trackOf(pool, year)}`);
        return (
          <Touchable
            key={year}
            role="button"
            label={`${year} ${track} ${t(descending ? "data.sort.descending" : "data.sort.ascending")}`}
            onPress={() => onOrderChange({ year, descending })}
            className={`min-h-11 justify-center py-1 ${YEAR_COLUMN}`}
          >
            <View className="flex-row items-center gap-0.5">
              <Icon
                name={
                  sorted
                    ? sorted.descending
                      ? "arrow-down"
                      : "arrow-up"
                    : "swap-vertical"
                }
                size={12}
                color={sorted ? "blue" : "muted"}
              />
              <Text variant="caption" strong color={sorted ? "blue" : "main"}>
                {year}
              </Text>
            </View>
            <Text
              variant="pill"
              strong={false}
              color="muted"
              className="text-right"
            >
              {track}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface CutoffRowViewProps {
  row: CutoffRow;
  /** A rank to measure the latest line against. */
  nearRank?: number;
  onPress: (row: CutoffRow) => void;
}

export function CutoffRowView({ row, nearRank, onPress }: CutoffRowViewProps) {
  const { t } = useTranslation();
  const { college, admissionType, lines } = row;
  const latest = lines[LATEST_YEAR];
  const [tag] = college.tags;
  const lead =
    nearRank !== undefined && latest?.minRank
      ? latest.minRank - nearRank
      : undefined;

  return (
    <Touchable
      role="button"
      feedback="row"
      testID="cutoff-row"
      onPress={() => onPress(row)}
      className="flex-row border-b border-field px-4 py-2.5"
    >
      <View className="flex-1 items-start gap-0.5">
        <Text variant="label">{college.name}</Text>
        <Text variant="caption" color="muted">
          {joinFacts(
            tag && t(`terms.tag.${tag}`),
            college.ownership !== "public" &&
              t(`terms.ownership.${college.ownership}`),
            placeOf(college),
          )}
          {latest?.batch && `\n${latest.batch}`}
        </Text>
        {admissionType !== "ordinary" && (
          <Pill
            tone="amber"
            label={t(`terms.admissionType.${admissionType}`)}
          />
        )}
        {lead !== undefined && (
          <Text variant="caption" color={lead < 0 ? "amber" : "blue"}>
            {lead === 0
              ? t("data.cutoffs.level", { year: LATEST_YEAR })
              : t(lead < 0 ? "data.cutoffs.behind" : "data.cutoffs.ahead", {
                  year: LATEST_YEAR,
                  places: Math.abs(lead),
                })}
          </Text>
        )}
      </View>
      {DATA_YEARS.map((year) => {
        const line = lines[year];
        return (
          <View key={year} className={YEAR_COLUMN}>
            <Text
              variant="heading"
              color={!line ? "muted" : year === LATEST_YEAR ? "blue" : "main"}
            >
              {line ? describeMinScore(line) : MISSING}
            </Text>
            <Text
              variant="pill"
              strong={false}
              color="muted"
              className="text-right"
            >
              {line &&
                `${t("terms.rank")} ${describeMinRank(t, line)}\n${t(`terms.figure.${line.figure}`)}`}
            </Text>
          </View>
        );
      })}
    </Touchable>
  );
}
