import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useColors } from "@/hooks/use-theme";

/** The gradient card for a screen's key figures. Text on it is white. */
export function HeroCard({
  children,
  className = "",
}: {
  children: ReactNode;
  className?: string;
}) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors["hero-from"], colors["hero-to"]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 20, overflow: "hidden" }}
    >
      <View className={`p-5 ${className}`}>{children}</View>
    </LinearGradient>
  );
}
