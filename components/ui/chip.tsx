import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A "button" chip acts or opens something; `selected` then only tints it. */
  role?: "checkbox" | "radio" | "button";
  selected?: boolean;
  /** A count or other short fact after the label. */
  detail?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
}

/** Drawn 36 high inside a 44-point target, so wrapped rows need no vertical gap. */
export function Chip({
  label,
  role = "checkbox",
  selected = false,
  detail,
  icon,
  trailingIcon,
  ...props
}: ChipProps) {
  const quiet = selected ? "white" : "muted";
  return (
    <Touchable
      role={role}
      selected={role === "button" ? undefined : selected}
      className="min-w-11 max-w-full py-1"
      {...props}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1 rounded-[18px] px-3.5 py-1 ${selected ? "bg-action" : "bg-field"}`}
      >
        {icon && <Icon name={icon} size={15} color={quiet} />}
        <Text
          strong={selected}
          color={selected ? "white" : "main"}
          className="shrink"
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={quiet}>
            {detail}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={quiet} />}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  children: ReactNode;
  /** A caption above the chips. */
  title?: string;
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
}

export function ChipGroup({ children, title, scroll }: ChipGroupProps) {
  return (
    <View role="group" aria-label={title} className="gap-1">
      {title !== undefined && (
        <Text variant="detail" color="muted">
          {title}
        </Text>
      )}
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          // Chips slide out at the edge of the screen or card, not at its gutter.
          className="-mx-5"
          contentContainerClassName="gap-2 px-5"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-row flex-wrap gap-x-2">{children}</View>
      )}
    </View>
  );
}
