import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useAiConsent } from "@/store/ai-consent";

/** Says, above the composer, whether the next question will leave the phone. */
export function AiSwitch({
  onChange,
}: {
  onChange: (alwaysAsks: boolean) => void;
}) {
  const { t } = useTranslation();
  const isOn = useAiConsent((consent) => consent.alwaysAsks);
  return (
    <View className="-my-1 flex-row items-center gap-2">
      <Chip
        icon="sparkles"
        label={t("ai.chat.switch")}
        selected={isOn}
        onPress={() => onChange(!isOn)}
      />
      <Text variant="caption" color="muted" className="flex-1">
        {t(isOn ? "ai.chat.switchOn" : "ai.chat.switchOff")}
      </Text>
    </View>
  );
}
