import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "./touchable";

interface CardProps {
  children: ReactNode;
  /** No padding, for rows that reach the card's edges. */
  flush?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function Card({ flush, onPress, className = "", ...props }: CardProps) {
  const classes = `overflow-hidden rounded-2xl bg-card ${flush ? "" : "p-4"} ${className}`;
  if (onPress)
    return (
      <Touchable
        role="button"
        onPress={onPress}
        className={classes}
        {...props}
      />
    );
  return <View className={classes} {...props} />;
}

export function Divider({ inset }: { inset?: boolean }) {
  return <View className={`h-px bg-line opacity-70 ${inset ? "ml-4" : ""}`} />;
}
