import { View } from "react-native";

import { Text } from "./text";

/** A labelled value, for a row of them that wraps. */
export function Fact({
  label,
  value,
  note,
}: {
  label: string;
  value: string;
  note?: string;
}) {
  return (
    <View className="shrink grow">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
      {note !== undefined && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
