import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { type Draft, type Step, STEPS } from "@/lib/flow/draft";

export interface StepProps {
  draft: Draft;
  onChange: (draft: Draft) => void;
}

export function StepBar({ step }: { step: Step }) {
  const { t } = useTranslation();
  const current = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("flow.progress", {
        step: current + 1,
        steps: STEPS.length,
      })}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={current + 1}
      className="flex-row gap-1.5"
    >
      {STEPS.map((name, index) => (
        <View key={name} className="flex-1 gap-1.5">
          <View
            className={`h-1 rounded-full ${index <= current ? "bg-blue-solid" : "bg-line"}`}
          />
          <Text
            variant="caption"
            strong={index === current}
            color={index === current ? "blue" : "muted"}
            className="text-center"
          >
            {t(`flow.${name}.name`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function StepQuestion({ step }: { step: Step }) {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5 px-1 pb-1 pt-1">
      <Text role="heading" variant="title">
        {t(`flow.${step}.question`)}
      </Text>
      <Text color="muted">{t(`flow.${step}.why`)}</Text>
    </View>
  );
}
