import range from "lodash/range";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { haptics } from "@/hooks/haptics";
import { useCheckIn, type Vocabulary } from "@/hooks/use-vocabulary";
import { addDays, weekdayOf } from "@/lib/study/days";
import { showToast } from "@/services/toast";

const LAST_WEEK = range(-6, 1);

function DayMark({ day, isChecked }: { day: string; isChecked: boolean }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(
        `study.vocabulary.${isChecked ? "dayChecked" : "dayMissed"}`,
        { day: weekdayOf(t, day) },
      )}
      className={`h-4 w-4 items-center justify-center rounded-full ${isChecked ? "bg-green-solid" : "bg-line"}`}
    >
      {isChecked && <Icon name="checkmark" size={12} color="white" />}
    </View>
  );
}

export function CheckInBar({
  vocabulary,
  isSetDone,
}: {
  vocabulary: Vocabulary;
  isSetDone: boolean;
}) {
  const { t } = useTranslation();
  const { today, checkedDays, streak, isCheckedIn } = vocabulary;
  const checkIn = useCheckIn();

  function announce(counted: boolean) {
    if (!counted)
      return showToast(
        "info",
        t(`study.vocabulary.${isCheckedIn ? "countedAlready" : "studyFirst"}`),
      );
    haptics.success();
    showToast("success", t("study.vocabulary.counted"));
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="gap-1">
        <Text variant="label">
          {t("study.vocabulary.streak", { days: streak })}
        </Text>
        <View className="flex-row gap-1">
          {LAST_WEEK.map((offset) => addDays(today, offset)).map((day) => (
            <DayMark key={day} day={day} isChecked={checkedDays.has(day)} />
          ))}
        </View>
      </View>
      <Button
        variant={isSetDone && !isCheckedIn ? "primary" : "tinted"}
        icon={isCheckedIn ? "checkmark-circle" : "flame-outline"}
        label={t(`study.vocabulary.${isCheckedIn ? "checkedIn" : "checkIn"}`)}
        disabled={checkIn.isPending}
        onPress={() => checkIn.mutate(undefined, { onSuccess: announce })}
        className="min-w-28"
      />
    </View>
  );
}
