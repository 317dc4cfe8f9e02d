import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

const KINDS = {
  note: { tone: "grey", icon: "information-circle-outline" },
  info: { tone: "blue", icon: "information-circle" },
  success: { tone: "green", icon: "checkmark-circle" },
  warning: { tone: "amber", icon: "alert-circle" },
  error: { tone: "red", icon: "close-circle" },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  title?: string;
  text: string;
  /** Actions under the text. */
  children?: ReactNode;
}

export function Notice({ kind = "info", title, text, children }: NoticeProps) {
  const { tone, icon } = KINDS[kind];
  return (
    <View
      role={kind === "error" ? "alert" : undefined}
      className={`flex-row gap-2 rounded-xl px-3 py-2.5 bg-${tone}-wash`}
    >
      <View className="h-5 justify-center">
        <Icon name={icon} size={16} color={tone} />
      </View>
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text variant="detail" strong color={tone}>
            {title}
          </Text>
        )}
        <Text variant="detail" color={tone}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}
