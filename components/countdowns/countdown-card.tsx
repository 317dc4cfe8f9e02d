import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Ring } from "@/components/study/ring";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import {
  describeDaysLeft,
  shareElapsed,
  type ShownCountdown,
} from "@/lib/study/countdowns";
import { describeDay } from "@/lib/study/days";

const SOON_DAYS = 7;

function toneOf(days: number): Tone {
  if (days < 0) return "grey";
  return days <= SOON_DAYS ? "amber" : "blue";
}

export function CountdownCard({
  countdown,
  onPress,
}: {
  countdown: ShownCountdown;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { label, date, days, isEstimate } = countdown;
  const tone = toneOf(days);
  const daysLeft = describeDaysLeft(t, days);
  return (
    <Card flush onPress={onPress} className="flex-row items-center gap-3 p-3">
      <Ring
        label={daysLeft}
        share={shareElapsed(days)}
        size={58}
        color={`${tone}-solid`}
      >
        {days > 0 ? (
          <>
            <Text
              variant={days < 1000 ? "heading" : "detail"}
              strong
              color={tone}
              className="-mb-1"
            >
              {days}
            </Text>
            <Text variant="pill" strong={false} color="muted">
              {t(days === 1 ? "study.countdowns.day" : "study.countdowns.days")}
            </Text>
          </>
        ) : (
          <Text variant="caption" strong color={tone}>
            {daysLeft}
          </Text>
        )}
      </Ring>
      <View className="flex-1 gap-0.5">
        <Text variant="label" color={days < 0 ? "muted" : "main"}>
          {label}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="detail" color="muted">
            {describeDay(t, date)}
          </Text>
          {isEstimate && (
            <Pill tone="amber" label={t("study.countdowns.estimate")} />
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color="faint" />
    </Card>
  );
}
