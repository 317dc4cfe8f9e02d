import type { Scheme } from "@/constants/theme";
import type { Language } from "@/lib/i18n";

import { createPersistedStore } from "./persisted";

export interface Settings {
  appearance: Scheme | "system";
  language: Language | "system";
  haptics: boolean;
}

// The data is Chinese, so the UI starts in Chinese whatever the phone's language.
const DEFAULTS: Settings = {
  appearance: "system",
  language: "zh",
  haptics: true,
};

export const useSettings = createPersistedStore(
  "settings",
  DEFAULTS,
  (set) => ({
    change: (changes: Partial<Settings>) => set(changes),
  }),
);
