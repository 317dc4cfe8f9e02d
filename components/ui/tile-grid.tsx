import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { type IconName, IconTile } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface TileGridProps {
  tiles: readonly {
    label: string;
    icon: IconName;
    tone: Tone;
    onPress: () => void;
  }[];
  columns?: number;
}

export function TileGrid({ tiles, columns = 4 }: TileGridProps) {
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {tiles.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          role="button"
          onPress={onPress}
          className="items-center gap-2 px-0.5 py-1"
          style={{ width: `${100 / columns}%` }}
        >
          <IconTile name={icon} tone={tone} />
          <Text variant="caption" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
