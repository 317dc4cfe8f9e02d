import { setStringAsync } from "expo-clipboard";

import { i18n } from "@/lib/i18n";

import { showToast } from "./toast";

/** Copies text and says whether that worked. */
export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(
    copied ? "success" : "error",
    i18n.t(copied ? "common.copied" : "common.copyFailed"),
  );
}
