import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Logo } from "@/components/ui/logo";
import { ProgressBar } from "@/components/ui/progress-bar";
import { EmptyState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import type { Progress } from "@/db/device/prepare";
import { DatabaseContext } from "@/hooks/use-database";
import { useStartup } from "@/hooks/use-startup";

void SplashScreen.preventAutoHideAsync();

function Preparing({ stage, done }: Progress) {
  const { t } = useTranslation();
  return (
    <View className="w-64 items-center gap-1 self-center">
      <Logo size={96} />
      <Text variant="title" className="mt-4">
        {t("common.appName")}
      </Text>
      <Text color="muted">{t("common.motto")}</Text>
      <View className="mb-2 mt-10 w-40">
        {stage !== "waiting" && (
          <ProgressBar label={t("common.startup.preparing")} value={done} />
        )}
      </View>
      <Text
        role="status"
        variant="detail"
        color="muted"
        className="text-center"
      >
        {t(`common.startup.${stage}`)}
      </Text>
    </View>
  );
}

/** Holds the app back until its fonts and database are ready. The splash stays until there is something to show. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { fontsSettled, db, failed, progress, retry } = useStartup();
  const visible = fontsSettled && Boolean(db || failed || progress);

  useEffect(() => {
    if (visible) SplashScreen.hide();
  }, [visible]);

  if (!visible) return null;
  if (db) return <DatabaseContext value={db}>{children}</DatabaseContext>;
  return (
    <View className="flex-1 justify-center">
      {failed ? (
        <EmptyState
          icon="server-outline"
          title={t("common.startup.failed")}
          hint={t("common.startup.failedHint")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      ) : (
        progress && <Preparing {...progress} />
      )}
    </View>
  );
}
