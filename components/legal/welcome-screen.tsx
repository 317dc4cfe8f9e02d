import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { useColors } from "@/hooks/use-theme";
import { DATA_YEARS } from "@/lib/admission/years";
import { logFault } from "@/services/log";
import { useAgreement } from "@/store/agreement";
import { forgetSession } from "@/store/session";

import { LegalLinks } from "./legal-links";

const POINTS = [
  { name: "report", icon: "compass", tone: "blue" },
  { name: "private", icon: "lock-closed", tone: "green" },
  { name: "study", icon: "school", tone: "indigo" },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { remote } = useServices();
  const { agreedTo, agree } = useAgreement();
  const isFirstLaunch = agreedTo === null;

  function start() {
    // The iOS keychain outlives an uninstall, and a new install must not start signed in.
    if (isFirstLaunch)
      forgetSession(remote).catch((error: unknown) =>
        logFault("session", error),
      );
    agree();
  }

  return (
    <LinearGradient
      role="main"
      colors={[colors["blue-wash"], colors.bar]}
      locations={[0, 0.5]}
      style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView
        tabIndex={0}
        contentContainerClassName="w-full max-w-md grow justify-evenly gap-6 self-center px-8 pb-4 pt-10"
      >
        <View className="items-center">
          <Logo size={96} />
          <Text role="heading" variant="display" className="mt-4">
            {t("common.appName")}
          </Text>
          <Text variant="row" color="muted" className="text-center">
            {t("common.motto")}
          </Text>
        </View>
        <View className="gap-6">
          {POINTS.map(({ name, icon, tone }) => (
            <View key={name} className="flex-row items-center gap-4">
              <IconTile name={icon} tone={tone} />
              <View className="flex-1">
                <Text variant="row" strong>
                  {t(`me.welcome.${name}.title`)}
                </Text>
                <Text variant="detail" color="muted">
                  {t(`me.welcome.${name}.text`, {
                    years: DATA_YEARS.join("–"),
                  })}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
      <View className="w-full max-w-md self-center px-6 pb-6 pt-2">
        <Text variant="caption" color="muted" className="text-center">
          {t(isFirstLaunch ? "me.welcome.read" : "me.welcome.changed")}
        </Text>
        <LegalLinks />
        <Button large label={t("me.welcome.agree")} onPress={start} />
      </View>
    </LinearGradient>
  );
}
