import { View } from "react-native";

import { Icon } from "./icon";
import { Sheet, type SheetProps } from "./sheet";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChoiceSheetProps<Value> extends Pick<
  SheetProps,
  "open" | "onClose" | "title"
> {
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | null;
  /** The sheet closes itself after a choice. */
  onChange: (value: Value) => void;
}

export function ChoiceSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheet
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title} className="-mx-2">
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              selected={selected}
              onPress={() => {
                onChange(option.value);
                sheet.onClose();
              }}
              className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2 ${selected ? "bg-blue-wash" : "bg-transparent"}`}
            >
              <View className="flex-1">
                <Text
                  variant="row"
                  strong={selected}
                  color={selected ? "blue" : "main"}
                >
                  {option.label}
                </Text>
                {option.detail !== undefined && (
                  <Text variant="caption" color="muted">
                    {option.detail}
                  </Text>
                )}
              </View>
              {selected && (
                <Icon name="checkmark-circle" size={22} color="blue" />
              )}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
