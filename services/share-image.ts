import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

const folder = () => new Directory(Paths.cache, "shared");

/** Hands a picture of the view to the system's share sheet. Its file stays, as the receiving app may read it later. */
export async function shareImage(view: View, title: string): Promise<void> {
  // iOS's default way of drawing gives a blank picture for a view this tall.
  const picture = await captureRef(view, {
    format: "png",
    result: "base64",
    useRenderInContext: true,
  });
  // In a folder of our own, unlike the library's temporary files, it can be found and deleted after a restart.
  const file = new File(folder(), `zemu-${Date.now()}.png`);
  file.create({ intermediates: true });
  file.write(picture, { encoding: "base64" });
  await shareAsync(file.uri, {
    mimeType: "image/png",
    UTI: "public.png",
    dialogTitle: title,
  });
}

export function clearSharedImages(): void {
  if (folder().exists) folder().delete();
}
