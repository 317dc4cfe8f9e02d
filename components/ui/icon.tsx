import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import type { ColorName, Tone } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "muted" }: IconProps) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
  );
}

interface IconTileProps {
  name: IconName;
  tone: Tone;
  /** The small solid tile of menus, in place of the washed one. */
  solid?: boolean;
}

export function IconTile({ name, tone, solid }: IconTileProps) {
  const shape = solid
    ? `h-8 w-8 rounded-lg bg-${tone}-solid`
    : `h-11 w-11 rounded-[14px] bg-${tone}-wash`;
  return (
    <View className={`items-center justify-center ${shape}`}>
      <Icon name={name} size={solid ? 18 : 21} color={solid ? "white" : tone} />
    </View>
  );
}
