import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Hands a picture of the view to the system's share sheet. The library clears its file when the app closes. */
export async function shareImage(view: View, title: string): Promise<void> {
  // iOS's default way of drawing gives a blank picture for a view this tall.
  const uri = await captureRef(view, {
    format: "png",
    result: "tmpfile",
    useRenderInContext: true,
  });
  await shareAsync(uri, {
    mimeType: "image/png",
    UTI: "public.png",
    dialogTitle: title,
  });
}
