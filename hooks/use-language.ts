import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";

import { i18n } from "@/lib/i18n";
import { useSettings } from "@/store/settings";

/** Keeps the UI's strings in the chosen language. */
export function useLanguageSync(): void {
  const chosen = useSettings((settings) => settings.language);
  const [locale] = useLocales();
  const systemLanguage = locale.languageCode === "zh" ? "zh" : "en";
  const language = chosen === "system" ? systemLanguage : chosen;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
