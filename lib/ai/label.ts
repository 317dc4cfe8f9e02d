import type { Translate } from "@/lib/i18n";

/** AI text keeps its label when it leaves the app. */
export function withAiLabel(t: Translate, text: string): string {
  return `【${t("ai.label")}】\n${text}`;
}
