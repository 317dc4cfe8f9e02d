import clamp from "lodash/clamp";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = "blue" }: ProgressBarProps) {
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View
        className={`h-full rounded-full bg-${tone}-solid`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
