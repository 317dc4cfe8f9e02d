import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastKind = "success" | "error" | "info";

export function showToast(
  kind: ToastKind,
  headline: string,
  detail?: string,
): void {
  Toast.show({
    type: kind,
    text1: headline,
    text2: detail,
    visibilityTime: kind === "success" ? 2000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(headline);
}
