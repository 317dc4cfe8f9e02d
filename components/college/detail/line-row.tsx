import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { Line } from "@/lib/admission/lines";
import {
  describeFigure,
  describeMinRank,
  describeMinScore,
} from "@/lib/library/college-record";

/** Who was admitted and what the figure is on the left; the score and rank on the right. */
export function LineRow({
  title,
  note,
  line,
}: {
  title: string;
  note: string | null;
  line: Line;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3 px-4 py-2.5">
      <View className="flex-1">
        <Text strong>{title}</Text>
        <Text variant="caption" color="muted">
          {describeFigure(t, line)}
        </Text>
        {note !== null && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
      <View className="items-end">
        <Text variant="label" color="blue">
          {t("terms.scoreValue", { score: describeMinScore(line) })}
        </Text>
        <Text variant="caption" color="muted">
          {t("terms.rank")} {describeMinRank(t, line)}
        </Text>
      </View>
    </View>
  );
}
