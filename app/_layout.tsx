import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";

import { Toasts } from "@/components/layout/toasts";
import { useEntitlementSync } from "@/hooks/use-entitlement";
import { useScheme } from "@/hooks/use-theme";

export { CrashScreen as ErrorBoundary } from "@/components/layout/crash-screen";

export default function RootLayout() {
  useEntitlementSync();
  return (
    <ThemeProvider value={useScheme() === "dark" ? DarkTheme : DefaultTheme}>
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </BottomSheetModalProvider>
      <Toasts />
    </ThemeProvider>
  );
}
