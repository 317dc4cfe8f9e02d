import { useTranslation } from "react-i18next";

import { useConsentGate } from "@/components/ai/use-consent-gate";
import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { MenuGroup, MenuRow, SwitchRow } from "@/components/ui/menu";
import { useSheets } from "@/hooks/use-sheets";
import { LANGUAGES } from "@/lib/i18n";
import { useAiConsent } from "@/store/ai-consent";
import { useSettings } from "@/store/settings";

const APPEARANCE_CHOICES = ["system", "light", "dark"] as const;
const LANGUAGE_CHOICES = ["system", ...LANGUAGES] as const;

export function SettingsMenu() {
  const { t } = useTranslation();
  const { change, ...settings } = useSettings();
  const { granted, withdraw } = useAiConsent();
  const { withConsent, consentNote } = useConsentGate();
  const { sheet, showSheet } = useSheets<"appearance" | "language">();

  return (
    <>
      <MenuGroup title={t("me.settings")}>
        <MenuRow
          icon="contrast"
          tone="indigo"
          label={t("me.appearance.title")}
          value={t(`me.appearance.${settings.appearance}`)}
          onPress={() => showSheet("appearance")}
        />
        <MenuRow
          icon="language"
          label={t("me.language.title")}
          value={t(`me.language.${settings.language}`)}
          onPress={() => showSheet("language")}
        />
        <SwitchRow
          icon="pulse"
          tone="amber"
          label={t("me.haptics")}
          value={settings.haptics}
          onChange={(haptics) => change({ haptics })}
        />
        <SwitchRow
          icon="sparkles"
          tone="purple"
          label={t("me.ai.title")}
          detail={t(granted ? "me.ai.on" : "me.ai.off")}
          value={granted}
          onChange={(isWanted) => (isWanted ? withConsent() : withdraw())}
        />
      </MenuGroup>

      <ChoiceSheet
        {...sheet("appearance")}
        title={t("me.appearance.title")}
        options={APPEARANCE_CHOICES.map((value) => ({
          value,
          label: t(`me.appearance.${value}`),
        }))}
        value={settings.appearance}
        onChange={(appearance) => change({ appearance })}
      />
      <ChoiceSheet
        {...sheet("language")}
        title={t("me.language.title")}
        options={LANGUAGE_CHOICES.map((value) => ({
          value,
          label: t(`me.language.${value}`),
        }))}
        value={settings.language}
        onChange={(language) => change({ language })}
      />
      {consentNote}
    </>
  );
}
