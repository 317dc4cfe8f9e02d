import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { Card, Divider } from "./card";
import { Icon, type IconName, IconTile } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** One card of rows with dividers between them. */
export function MenuGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  return (
    <View className="gap-1.5">
      {title !== undefined && (
        <Text role="heading" variant="caption" color="muted" className="px-4">
          {title}
        </Text>
      )}
      <Card flush>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider inset />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

interface RowLabelProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  destructive?: boolean;
}

const ROW = "min-h-[52px] flex-row items-center gap-3 px-4 py-3";

function RowLabel({
  label,
  detail,
  value,
  icon,
  tone = "blue",
  destructive,
}: RowLabelProps) {
  return (
    <>
      {icon && <IconTile solid name={icon} tone={destructive ? "red" : tone} />}
      {/* A value that would squeeze its label goes under it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View
          className={
            detail === undefined ? "shrink grow" : "min-w-[60%] flex-1"
          }
        >
          <Text variant="row" color={destructive ? "red" : "main"}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="muted" className="shrink">
            {value}
          </Text>
        )}
      </View>
    </>
  );
}

interface MenuRowProps extends RowLabelProps {
  onPress?: () => void;
}

export function MenuRow({ onPress, ...label }: MenuRowProps) {
  const content = <RowLabel {...label} />;
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touchable role="button" feedback="row" onPress={onPress} className={ROW}>
      {content}
      <Icon name="chevron-forward" size={16} color="faint" />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowLabelProps, "value"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a far larger target than the knob. */
export function SwitchRow({ value, onChange, ...label }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      feedback="row"
      selected={value}
      onPress={() => onChange(!value)}
      className={ROW}
    >
      <RowLabel {...label} />
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? "items-end bg-action" : "items-start bg-faint"}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
