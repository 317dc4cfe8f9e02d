import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { LegalLinks } from "@/components/legal/legal-links";
import { Card } from "@/components/ui/card";
import { Logo } from "@/components/ui/logo";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";

const CREDITS = [
  { role: "dictionary", name: "ECDICT", licence: "MIT" },
  { role: "papers", name: "deekur/gaokaomath", licence: "CC BY 4.0" },
  { role: "voices", name: "CMU Flite", licence: undefined },
  { role: "font", name: "Noto Sans SC", licence: "OFL 1.1" },
  { role: "icons", name: "Ionicons", licence: "MIT" },
  { role: "framework", name: "Expo, React Native", licence: "MIT" },
  { role: "look", name: "TokenTeam/iwut", licence: undefined },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("me.about.title")}>
      <View className="items-center py-4">
        <Logo size={80} />
        <Text variant="title" className="mt-3">
          {t("common.appName")}
        </Text>
        <Text variant="detail" color="muted">
          {t("me.about.version", { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <Card className="gap-1">
        <Text variant="label">{t("common.motto")}</Text>
        <Text color="muted">{t("me.about.purpose")}</Text>
      </Card>
      <MenuGroup title={t("me.about.credits")}>
        <MenuRow
          label={t("me.about.data")}
          detail={t("me.about.dataHint")}
          onPress={() => router.push("/settings/data")}
        />
        {CREDITS.map(({ role, name, licence }) => (
          <MenuRow
            key={role}
            label={name}
            detail={t(`me.about.role.${role}`)}
            value={licence}
          />
        ))}
      </MenuGroup>
      <Text variant="caption" color="muted" className="px-4">
        {t("me.about.modelWritten")}
      </Text>
      <LegalLinks />
    </Page>
  );
}
