import sortBy from "lodash/sortBy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  BarChart,
  type BarChartRenderBarProps,
} from "react-native-chart-kit/v2";
import { G, Line, Rect, Text as SvgText } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { type ColorName, FONTS } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { useWidth } from "@/hooks/use-width";
import { type RankTable, scoreDistribution } from "@/lib/admission/rank-table";

interface DistributionChartProps {
  table: RankTable;
  /** On the table's own scale. */
  score: number | null;
  /** The undergraduate control line; bars under it are grey. */
  lineScore?: number;
}

type Bucket = { from: number; to: number; count: number };

const HEIGHT = 136;
const MARKER_TOP = 12;
const LABEL_STEP = 100;

function Key({ color, label }: { color: ColorName; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-sm opacity-50 bg-${color}`} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** How many candidates got each ten points, with one score marked. */
export function DistributionChart({
  table,
  score,
  lineScore,
}: DistributionChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, onLayout } = useWidth();
  const buckets: Bucket[] = sortBy(scoreDistribution(table), "from");
  // The top bucket also holds every higher score.
  const marked =
    score === null ? undefined : buckets.findLast(({ from }) => from <= score);

  function drawBar({
    bar: { raw: bucket, x, y, width: barWidth, height, baselineY },
  }: BarChartRenderBarProps<Bucket>) {
    if (!bucket) return null;
    const middle = x + barWidth / 2;
    const isMarked = bucket === marked;
    const underLine = lineScore !== undefined && bucket.to < lineScore;
    return (
      <G>
        <Rect
          x={x}
          y={y}
          width={barWidth}
          height={height}
          rx={1.5}
          fill={
            underLine && !isMarked ? colors["grey-solid"] : colors["blue-solid"]
          }
          opacity={isMarked ? 1 : 0.4}
        />
        {bucket.from % LABEL_STEP === 0 && (
          <SvgText
            x={middle}
            y={baselineY + 12}
            textAnchor="middle"
            fontSize={10}
            fontFamily={FONTS.regular}
            fill={colors.muted}
          >
            {bucket.from}
          </SvgText>
        )}
        {isMarked && (
          <>
            <Line
              x1={middle}
              x2={middle}
              y1={MARKER_TOP + 4}
              y2={y}
              stroke={colors.blue}
              strokeDasharray="2 2"
            />
            <SvgText
              x={middle}
              y={MARKER_TOP}
              textAnchor="middle"
              fontSize={12}
              fontFamily={FONTS.strong}
              fill={colors.blue}
            >
              {score}
            </SvgText>
          </>
        )}
      </G>
    );
  }

  return (
    <View className="gap-1">
      <View
        onLayout={onLayout}
        style={{ height: HEIGHT }}
        // The chart keeps room for its hidden axis labels.
        className="-mb-3 -ml-7 -mr-2"
      >
        {width > 0 && (
          <BarChart
            accessibilityLabel={t("decide.distribution.label")}
            data={buckets}
            xKey="from"
            yKey="count"
            width={width}
            height={HEIGHT}
            barWidthRatio={0.85}
            showXAxisLabels={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            theme={{ background: "transparent", plotBackground: "transparent" }}
            renderBar={drawBar}
          />
        )}
      </View>
      {lineScore !== undefined && (
        <View className="flex-row flex-wrap justify-center gap-x-4">
          <Key color="grey-solid" label={t("decide.distribution.underLine")} />
          <Key
            color="blue-solid"
            label={t("decide.distribution.aboveLine", { score: lineScore })}
          />
        </View>
      )}
    </View>
  );
}
