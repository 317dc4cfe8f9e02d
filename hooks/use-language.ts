import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { Platform } from "react-native";

import { i18n } from "@/lib/i18n";
import { useSettings } from "@/store/settings";

const LANGUAGE_TAGS = { zh: "zh-CN", en: "en" };

/** Keeps the UI's strings in the chosen language. */
export function useLanguageSync(): void {
  const chosen = useSettings((settings) => settings.language);
  const [locale] = useLocales();
  const systemLanguage = locale.languageCode === "zh" ? "zh" : "en";
  const language = chosen === "system" ? systemLanguage : chosen;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    // Screen readers choose their voice by it.
    if (Platform.OS === "web")
      document.documentElement.lang = LANGUAGE_TAGS[language];
  }, [language]);
}
