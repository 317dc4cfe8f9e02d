import { Checkbox } from "expo-checkbox";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useColors } from "@/hooks/use-theme";

import { CheckboxLabel } from "./checkbox-label";

interface ChecklistRowProps {
  text: string;
  hint?: string;
  done: boolean;
  onChange: (done: boolean) => void;
  /** A control at the row's end. */
  aside?: ReactNode;
}

const BOX = { width: 20, height: 20 };

export function ChecklistRow({
  text,
  hint,
  done,
  onChange,
  aside,
}: ChecklistRowProps) {
  const colors = useColors();
  return (
    <View className="flex-row items-center">
      <CheckboxLabel selected={done} onPress={() => onChange(!done)}>
        <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5">
          <View>
            {/* In a browser the library's empty box is white, even on a dark page. */}
            <View className="absolute inset-0 rounded border-2 border-grey-solid" />
            <Checkbox
              value={done}
              onValueChange={onChange}
              color={colors.action}
              style={[BOX, { opacity: done ? 1 : 0 }]}
              importantForAccessibility="no-hide-descendants"
            />
          </View>
          <View className="flex-1">
            <Text
              variant="row"
              color={done ? "muted" : "main"}
              className={done ? "line-through" : "no-underline"}
            >
              {text}
            </Text>
            {hint !== undefined && (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </View>
        </View>
      </CheckboxLabel>
      {aside}
    </View>
  );
}
