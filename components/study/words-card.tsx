import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HeroCard } from "@/components/ui/hero-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Vocabulary } from "@/hooks/use-vocabulary";
import { joinFacts } from "@/lib/format";
import { useStudyChoices } from "@/store/study";

import { Ring } from "./ring";

function nextStep({ studied, isCheckedIn }: Vocabulary, goal: number) {
  if (isCheckedIn) return "checkedIn";
  if (studied.length >= goal) return "checkIn";
  return studied.length > 0 ? "resume" : "start";
}

/** The ring fills with today's words, around the streak that they keep going. */
export function WordsCard({ vocabulary }: { vocabulary: Vocabulary }) {
  const { t } = useTranslation();
  const goal = useStudyChoices((choices) => choices.dailyGoal);
  const { level, studied, streak } = vocabulary;
  return (
    <Touchable role="button" onPress={() => router.push("/vocabulary")}>
      <HeroCard className="flex-row items-center gap-3">
        <View className="flex-1 items-start">
          <Text variant="detail" color="white">
            {joinFacts(t("study.vocabulary.today"), t(`study.exams.${level}`))}
          </Text>
          <Text variant="display" color="white">
            {studied.length}
            <Text
              variant="heading"
              strong={false}
              color="white"
            >{` / ${goal}`}</Text>
          </Text>
          <View className="mt-2.5 min-h-9 max-w-full flex-row items-center gap-0.5 rounded-full bg-white pl-4 pr-3">
            <Text strong color="action" className="shrink">
              {t(`study.vocabulary.${nextStep(vocabulary, goal)}`)}
            </Text>
            <Icon name="chevron-forward" size={15} color="action" />
          </View>
        </View>
        <Ring
          label={t("study.vocabulary.streak", { days: streak })}
          share={studied.length / goal}
          size={104}
          color="white"
        >
          <Text variant="display" color="white" className="-my-1">
            {streak}
          </Text>
          <Text variant="pill" strong={false} color="white">
            {t("study.vocabulary.streakUnit")}
          </Text>
        </Ring>
      </HeroCard>
    </Touchable>
  );
}
