import { createInstance, type TFunction } from "i18next";

import { formatCount } from "@/lib/format";

import { en } from "./locales/en";
import { zh } from "./locales/zh";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof zh };
  }
}

export const LANGUAGES = ["zh", "en"] as const;
export type Language = (typeof LANGUAGES)[number];
export type Translate = TFunction;

export const i18n = createInstance();

void i18n.init({
  lng: "zh",
  resources: { zh: { translation: zh }, en: { translation: en } },
  initAsync: false,
  // Strings end in React text nodes or plain text, never in HTML.
  interpolation: { escapeValue: false },
});

// `{{rank, grouped}}` prints 23,638.
i18n.services.formatter?.add("grouped", formatCount);

// `{{days, counted(noun: day)}}` prints 1 day or 2 days. Hermes lacks the Intl.PluralRules that i18next's own plurals need.
i18n.services.formatter?.add(
  "counted",
  (count: number, _language, { noun }: { noun: string }) =>
    `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`,
);

/** For text that is Chinese whatever the UI's language: the query script and the assistant. */
export const inChinese: Translate = i18n.getFixedT("zh");
