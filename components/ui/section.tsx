import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface TextLinkProps {
  label: string;
  onPress: () => void;
  className?: string;
}

/** A quiet action with a chevron, such as "see all". */
export function TextLink({ label, onPress, className = "" }: TextLinkProps) {
  return (
    <Touchable
      role="button"
      onPress={onPress}
      className={`min-h-11 min-w-11 flex-row items-center gap-0.5 ${className}`}
    >
      <Text variant="detail" strong color="blue" className="shrink">
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} color="blue" />
    </Touchable>
  );
}

interface SectionProps {
  title: string;
  /** A grey fact at the end of the heading's line. */
  aside?: string;
  action?: TextLinkProps;
  children: ReactNode;
  className?: string;
}

export function Section({
  title,
  aside,
  action,
  children,
  className = "",
}: SectionProps) {
  return (
    <View className={`gap-2.5 ${className}`}>
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="shrink grow">
          {title}
        </Text>
        {aside !== undefined && (
          <Text variant="caption" color="muted" className="shrink text-right">
            {aside}
          </Text>
        )}
        {action && <TextLink {...action} className="-my-2.5" />}
      </View>
      {children}
    </View>
  );
}
