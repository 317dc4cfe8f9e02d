import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";

import { AgreementGate } from "@/components/layout/agreement-gate";
import { Toasts } from "@/components/layout/toasts";
import { useEntitlementSync } from "@/hooks/use-entitlement";
import { useScheme } from "@/hooks/use-theme";
import { useHasAgreed } from "@/store/agreement";

export { CrashScreen as ErrorBoundary } from "@/components/layout/crash-screen";

function EntitlementSync() {
  useEntitlementSync();
  return null;
}

export default function RootLayout() {
  const hasAgreed = useHasAgreed();
  return (
    <ThemeProvider value={useScheme() === "dark" ? DarkTheme : DefaultTheme}>
      <BottomSheetModalProvider>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <AgreementGate routeName={route.name}>{children}</AgreementGate>
          )}
        />
      </BottomSheetModalProvider>
      <Toasts />
      {/* Nothing is asked of anyone, the app store included, before the user agrees. */}
      {hasAgreed && <EntitlementSync />}
    </ThemeProvider>
  );
}
