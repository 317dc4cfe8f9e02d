import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/hero-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { PROVINCES } from "@/lib/admission/provinces";
import { DATA_YEARS } from "@/lib/admission/years";
import { STEPS } from "@/lib/flow/draft";

export interface StartAction {
  label: string;
  onPress: () => void;
}

const STEP_ICONS = {
  origin: "location",
  score: "speedometer",
  priorities: "options",
  review: "document-text",
} as const;

/** The Decide tab before there is a profile. */
export function Invitation({ start }: { start: StartAction }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <HeroCard className="gap-1.5">
        <Text variant="title" color="white">
          {t("decide.invitation.title")}
        </Text>
        <Text color="white">
          {t("decide.invitation.text", {
            provinces: PROVINCES.length,
            years: DATA_YEARS.join("–"),
          })}
        </Text>
        <View className="-mx-3 mt-4 flex-row">
          {STEPS.map((step, index) => (
            <View key={step} className="flex-1 items-center gap-1.5">
              <View className="h-11 w-11 items-center justify-center">
                <View className="absolute inset-0 rounded-[14px] bg-white opacity-15" />
                <Icon name={STEP_ICONS[step]} color="white" />
              </View>
              <Text variant="caption" color="white" className="text-center">
                {`${index + 1} ${t(`flow.${step}.name`)}`}
              </Text>
            </View>
          ))}
        </View>
      </HeroCard>
      <Button large {...start} />
      <View className="flex-row items-center justify-center gap-1">
        <Icon name="lock-closed" size={12} color="green" />
        <Text variant="caption" color="muted" className="shrink">
          {t("decide.invitation.private")}
        </Text>
      </View>
    </View>
  );
}
