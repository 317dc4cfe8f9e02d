import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { useEntitlement } from "@/hooks/use-entitlement";
import { useIsSignedIn } from "@/hooks/use-member";
import { useSavedReports } from "@/hooks/use-reports";
import { DATA_YEARS } from "@/lib/admission/years";
import { LEGAL_PAGES } from "@/lib/legal/edition";

import { EraseMenu } from "./erase-menu";
import { MePage } from "./me-page";
import { ProfileHeader } from "./profile-header";
import { SettingsMenu } from "./settings-menu";

const LEGAL_ICONS = { privacy: "shield-checkmark", terms: "reader" } as const;

function BelongingsMenu() {
  const { t } = useTranslation();
  const { pro } = useEntitlement();
  const { data: reports } = useSavedReports();
  const isSignedIn = useIsSignedIn();

  return (
    <MenuGroup>
      <MenuRow
        icon="diamond"
        tone="amber"
        label={t("pro.title")}
        value={t(pro ? "me.pro.active" : "me.pro.offer")}
        onPress={() => router.push("/pro")}
      />
      <MenuRow
        icon="document-text"
        label={t("decide.saved.title")}
        value={reports && t("me.reportCount", { n: reports.length })}
        onPress={() => router.push("/report/saved")}
      />
      <MenuRow
        icon="people"
        tone="green"
        label={t("circle.account.title")}
        value={t(isSignedIn ? "me.signedIn" : "me.signedOut")}
        onPress={() => router.push("/account")}
      />
    </MenuGroup>
  );
}

function AboutMenu() {
  const { t } = useTranslation();
  return (
    <MenuGroup title={t("me.about.group")}>
      <MenuRow
        icon="server"
        tone="green"
        label={t("me.dataVersion")}
        value={DATA_YEARS.join("–")}
        onPress={() => router.push("/settings/data")}
      />
      <MenuRow
        icon="analytics"
        tone="indigo"
        label={t("report.method.title")}
        onPress={() => router.push("/report/method")}
      />
      {LEGAL_PAGES.map((page) => (
        <MenuRow
          key={page}
          icon={LEGAL_ICONS[page]}
          tone="grey"
          label={t(`me.legal.${page}`)}
          onPress={() => router.push(`/legal/${page}`)}
        />
      ))}
      <MenuRow
        icon="information-circle"
        label={t("me.about.title")}
        onPress={() => router.push("/settings/about")}
      />
    </MenuGroup>
  );
}

export function MeScreen() {
  return (
    <MePage header={<ProfileHeader />}>
      <BelongingsMenu />
      <SettingsMenu />
      <AboutMenu />
      <EraseMenu />
    </MePage>
  );
}
