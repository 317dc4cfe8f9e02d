import sortBy from "lodash/sortBy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";
import { describeLineRank } from "@/lib/admission/report/describe";
import type { PastLine } from "@/lib/admission/report/report";

interface FigureProps {
  caption: string;
  value: string;
  detail?: string;
  color?: ColorName;
}

export function LineFigure({ caption, value, detail, color }: FigureProps) {
  return (
    <View className="min-w-[30%] grow">
      <Text variant="pill" strong={false} color="muted">
        {caption}
      </Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </View>
  );
}

/** Each year's score and rank side by side, oldest first as in every table, and then any further figure. */
export function PastLines({
  lines,
  children,
}: {
  lines: readonly PastLine[];
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-2">
      {sortBy(lines, "year").map((line) => (
        <LineFigure
          key={line.year}
          caption={
            line.counted
              ? `${line.year} ${t(`terms.figure.${line.figure}`)}`
              : t("report.contextYear", {
                  year: line.year,
                  track: t(`terms.track.${line.track}`),
                })
          }
          value={t("terms.scoreValue", { score: line.score })}
          detail={`${t("terms.rank")} ${describeLineRank(t, line)}`}
          color={line.counted ? "main" : "muted"}
        />
      ))}
      {children}
    </View>
  );
}
