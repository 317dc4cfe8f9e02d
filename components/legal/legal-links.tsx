import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { LEGAL_PAGES } from "@/lib/legal/edition";

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center">
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => router.push(`/legal/${page}`)}
          className="min-h-11 justify-center px-3"
        >
          <Text strong color="blue">
            {t(`me.legal.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
