import * as Haptics from "expo-haptics";

import { logFault } from "@/services/log";
import { useSettings } from "@/store/settings";

function feel(play: () => Promise<void>): void {
  if (useSettings.getState().haptics)
    play().catch((error) => logFault("haptics", error));
}

/** Touch feedback, silent when the user has switched it off. */
export const haptics = {
  tap: () => feel(Haptics.selectionAsync),
  success: () =>
    feel(() =>
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    ),
};
