import Ionicons from "@expo/vector-icons/Ionicons";
import { NotoSansSC_400Regular } from "@expo-google-fonts/noto-sans-sc/400Regular";
import { NotoSansSC_600SemiBold } from "@expo-google-fonts/noto-sans-sc/600SemiBold";
import { useMutation } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { FONTS } from "@/constants/theme";
import type { Progress } from "@/db/device/prepare";
import { logFault } from "@/services/log";
import { reloadProfile } from "@/store/profile";

import { useServices } from "./use-services";

const FONT_FILES = {
  [FONTS.regular]: NotoSansSC_400Regular,
  [FONTS.strong]: NotoSansSC_600SemiBold,
  ...Ionicons.font,
};

/** Loads the fonts and opens the database, side by side. */
export function useStartup() {
  const { openDatabase } = useServices();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [progress, setProgress] = useState<Progress | null>(null);

  const {
    data: db,
    isError: failed,
    isIdle,
    mutate: open,
  } = useMutation({
    mutationFn: async () => {
      const opened = await openDatabase(setProgress);
      await reloadProfile(opened);
      return opened;
    },
    onError: (error) => logFault("startup", error),
  });

  useEffect(() => {
    if (isIdle) open();
  }, [isIdle, open]);

  // A font that fails to load leaves the system's own, which is no reason to stop.
  return {
    fontsSettled: fontsLoaded || fontError !== null,
    db,
    failed,
    progress,
    retry: () => open(),
  };
}
