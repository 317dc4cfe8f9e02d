import "@/global.css";

import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { colorScheme } from "nativewind";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { COLORS } from "@/constants/theme";
import { useLanguageSync } from "@/hooks/use-language";
import { ServicesContext } from "@/hooks/use-services";
import { useScheme } from "@/hooks/use-theme";
import { i18n } from "@/lib/i18n";
import type { Services } from "@/services/services";
import { useSettings } from "@/store/settings";

import { StartupGate } from "./startup-gate";
import { Themed } from "./themed";

// A local read takes about a millisecond; the default timer would add a frame to each.
notifyManager.setScheduler(queueMicrotask);

// Nothing pauses when offline: local reads go on, and remote calls fail at once and offer Retry.
const RUN_ONCE = { networkMode: "always", retry: false } as const;

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const [queries] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { ...RUN_ONCE, refetchOnWindowFocus: false },
          mutations: RUN_ONCE,
        },
      }),
  );
  const scheme = useScheme();
  const appearance = useSettings((settings) => settings.appearance);

  useLanguageSync();
  // Tells the system too, so that keyboards and share sheets match.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queries}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <Themed
                colors={COLORS[scheme]}
                className="flex-1 bg-bar web:overflow-clip"
              >
                <StatusBar style={scheme === "dark" ? "light" : "dark"} />
                <StartupGate>{children}</StartupGate>
              </Themed>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
