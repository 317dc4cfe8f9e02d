import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** A browser shares by saving the picture. */
export async function shareImage(view: View, title: string): Promise<void> {
  const link = document.createElement("a");
  link.href = await captureRef(view, { format: "png", result: "data-uri" });
  link.download = `${title}.png`;
  link.click();
}

/** The saved pictures are the user's own downloads: the app holds no copy. */
export function clearSharedImages(): void {}
