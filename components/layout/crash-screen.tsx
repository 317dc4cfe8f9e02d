import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/states";
import { logFault } from "@/services/log";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => logFault("screen", error), [error]);
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        icon="bandage-outline"
        title={t("common.crash.title")}
        hint={t("common.crash.hint")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </View>
  );
}
