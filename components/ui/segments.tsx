import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { formatCount } from "@/lib/format";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentsProps<Value> {
  /** What the group chooses, for screen readers. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    count?: number;
    tone?: Tone;
  }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Sized by its labels, for a place in a row that wraps. */
  inline?: boolean;
  className?: string;
}

export function Segments<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  inline,
  className = "",
}: SegmentsProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-2xl bg-field ${className}`}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 p-1 ${inline ? "grow" : "flex-1"}`}
          >
            <View
              className={`flex-1 justify-center rounded-xl ${inline ? "px-1.5" : "px-1"} ${selected ? "bg-thumb" : "bg-transparent"}`}
            >
              <Text
                strong={selected}
                color={selected ? (option.tone ?? "main") : "muted"}
                className="text-center"
              >
                {option.count === undefined
                  ? option.label
                  : `${option.label} ${formatCount(option.count)}`}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
