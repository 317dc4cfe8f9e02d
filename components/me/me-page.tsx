import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused, useScrollToTop } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useRef } from "react";
import { ScrollView, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/hooks/use-theme";

const COLUMN = "w-full max-w-column self-center px-4";

/** How far the gradient runs on behind the menus while it fades. */
const FADE = 150;

/** It runs sideways, so that the strip under the status bar and the part that scrolls join without a seam. */
function Sky(props: ViewProps) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors["hero-from"], colors["hero-to"]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      {...props}
    />
  );
}

/** The Me tab's frame: a gradient header that fades out behind the first menu. */
export function MePage({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}) {
  const { page } = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  return (
    <View role="main" className="flex-1 bg-page">
      {isFocused && <StatusBar style="light" />}
      <Sky style={{ height: insets.top }} />
      <ScrollView ref={scroller}>
        <Sky style={{ marginBottom: -FADE }}>
          <View className={COLUMN}>{header}</View>
          <LinearGradient
            colors={[`${page}00`, page]}
            // The overhang covers the gradient's edge where it falls between two pixels.
            style={{ height: FADE + 1, marginBottom: -1 }}
          />
        </Sky>
        <View className={`gap-4 pb-8 ${COLUMN}`}>{children}</View>
      </ScrollView>
    </View>
  );
}
