import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { haptics } from "@/hooks/haptics";

export interface TouchableProps extends Omit<
  PressableProps,
  "role" | "onPress" | "children"
> {
  role: "button" | "link" | "radio" | "checkbox" | "switch" | "tab";
  /** What a screen reader says. Leave it out only where the visible text says it all. */
  label?: string;
  /** For radios, checkboxes, switches and tabs. */
  selected?: boolean;
  /** Rows turn grey under the finger; everything else dims. */
  feedback?: "dim" | "row";
  onPress: () => void;
  children: ReactNode;
}

export function Touchable({
  role,
  label,
  selected,
  feedback = "dim",
  disabled,
  onPress,
  className = "",
  ...props
}: TouchableProps) {
  const pressed = feedback === "row" ? "active:bg-field" : "active:opacity-60";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={role === "tab" ? selected : undefined}
      aria-checked={role === "tab" ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      className={`${pressed} ${disabled ? "opacity-40" : ""} ${className}`}
      {...props}
    />
  );
}
