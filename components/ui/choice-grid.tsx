import { View } from "react-native";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChoiceGridProps<Value> {
  /** What the grid chooses, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  selected: readonly (Value | null)[];
  onPress: (value: Value) => void;
  columns: number;
  multiple?: boolean;
}

/** Equal cells for short choices that are quicker to scan than to scroll. */
export function ChoiceGrid<Value extends string>({
  label,
  options,
  selected,
  onPress,
  columns,
  multiple,
}: ChoiceGridProps<Value>) {
  return (
    <View
      role={multiple ? "group" : "radiogroup"}
      aria-label={label}
      className="-m-1 flex-row flex-wrap"
    >
      {options.map((option) => {
        const chosen = selected.includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={multiple ? "checkbox" : "radio"}
            selected={chosen}
            disabled={option.disabled}
            onPress={() => onPress(option.value)}
            className="p-1"
            style={{ width: `${100 / columns}%` }}
          >
            <View
              className={`min-h-11 grow justify-center rounded-xl ${chosen ? "bg-action" : "bg-field"}`}
            >
              <Text
                strong={chosen}
                color={chosen ? "white" : "main"}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
