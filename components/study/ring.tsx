import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

interface RingProps {
  /** Spoken in place of the figure inside. */
  label: string;
  /** From 0 to 1. */
  share: number;
  size: number;
  color: ColorName;
  children: ReactNode;
}

const TRACK_ALPHA = "33";

export function Ring({ label, share, size, color, children }: RingProps) {
  const tint = useColors()[color];
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible role="img" aria-label={label}>
      <CircularProgress
        size={size * Math.min(fontScale, 1.6)}
        width={size / 13}
        fill={share * 100}
        rotation={0}
        lineCap="round"
        tintColor={tint}
        backgroundColor={tint + TRACK_ALPHA}
      >
        {() => <>{children}</>}
      </CircularProgress>
    </View>
  );
}
