import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";

import { Text } from "@/components/ui/text";
import { FONTS } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { useWidth } from "@/hooks/use-width";
import { DATA_YEARS } from "@/lib/admission/years";
import { MISSING } from "@/lib/format";
import {
  type CollegeRecord,
  hardestMajorIn,
  mainLineIn,
} from "@/lib/library/college-record";

const HEIGHT = 168;
/** Points above and below the lines, so that a flat line still gets whole-number ticks. */
const MARGIN = 3;
const DASHED = [5, 4];

interface TrendChartProps {
  record: CollegeRecord;
  /** The score that the candidate's rank had, by year. */
  ownScores?: ReadonlyMap<number, number>;
}

/** The span from the college's line up to its hardest major, year by year, with the candidate across it. */
export function TrendChart({ record, ownScores }: TrendChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, onLayout } = useWidth();

  const data = DATA_YEARS.map((year) => ({
    year: String(year),
    hardestMajor: hardestMajorIn(record, year)?.minScore ?? null,
    college: mainLineIn(record, year)?.minScore ?? null,
    own: ownScores?.get(year) ?? null,
  }));
  const series = (
    [
      { yKey: "hardestMajor", color: colors["purple-solid"] },
      { yKey: "college", color: colors["blue-solid"] },
      {
        yKey: "own",
        color: colors.main,
        strokeDasharray: DASHED,
        strokeWidth: 1.5,
      },
    ] as const
  ).filter(({ yKey }) => data.some((point) => point[yKey] !== null));

  const scores = series.flatMap(({ yKey }) =>
    data.flatMap((point) => point[yKey] ?? []),
  );

  return (
    <View className="gap-1">
      <View onLayout={onLayout} style={{ height: HEIGHT }} className="-mx-2">
        {width > 0 && (
          <LineChart
            accessibilityLabel={t("library.lines.chart")}
            data={data}
            xKey="year"
            series={series}
            width={width}
            height={HEIGHT}
            legend={false}
            showHorizontalGridLines
            yDomain={{
              min: Math.min(...scores) - MARGIN,
              max: Math.max(...scores) + MARGIN,
              nice: true,
            }}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.line,
              mutedText: colors.muted,
              typography: { fontFamily: FONTS.regular },
            }}
          />
        )}
      </View>
      {series.map(({ yKey, color }) => (
        <View key={yKey} className="flex-row items-center gap-2">
          <View
            className="h-2 w-2 rounded-full"
            style={{ backgroundColor: color }}
          />
          <Text variant="caption" color="muted" className="flex-1">
            {t(`library.lines.${yKey}`)}
          </Text>
          <Text variant="caption" strong>
            {data.map((point) => point[yKey] ?? MISSING).join(" → ")}
          </Text>
        </View>
      ))}
    </View>
  );
}
