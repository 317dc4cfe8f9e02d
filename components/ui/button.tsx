import { ActivityIndicator } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { ground: "bg-action", ink: "white" },
  tinted: { ground: "bg-blue-wash", ink: "blue" },
  secondary: { ground: "bg-grey-wash", ink: "main" },
  danger: { ground: "bg-danger", ink: "white" },
  plain: { ground: "bg-transparent", ink: "blue" },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** The pinned main action of a screen. */
  large?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  large,
  icon,
  disabled,
  busy,
  className = "",
}: ButtonProps) {
  const { ground, ink } = VARIANTS[variant];
  const colors = useColors();
  const shape = large
    ? "min-h-[52px] rounded-2xl px-2.5"
    : "min-h-11 rounded-xl px-4";
  return (
    <Touchable
      role="button"
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-1.5 py-2 ${shape} ${ground} ${className}`}
    >
      {busy && (
        <ActivityIndicator aria-hidden size="small" color={colors[ink]} />
      )}
      {icon && !busy && <Icon name={icon} size={18} color={ink} />}
      <Text
        variant={large ? "row" : "label"}
        strong
        color={ink}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  color = "main",
  size = 22,
  className = "",
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      role="button"
      className={`h-11 w-11 items-center justify-center ${className}`}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
