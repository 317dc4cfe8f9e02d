import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Segments } from "@/components/ui/segments";
import { Text } from "@/components/ui/text";
import {
  describeChoice,
  type Priority,
  PRIORITY_CHOICES,
} from "@/lib/admission/priorities";

export const PRIORITY_ICONS = {
  region: { icon: "location", tone: "blue" },
  tag: { icon: "ribbon", tone: "indigo" },
  type: { icon: "business", tone: "purple" },
  field: { icon: "book", tone: "green" },
  cost: { icon: "wallet", tone: "amber" },
} as const;

const WEIGHTS = [1, 2, 3] as const;

/** Longer lists fold after this many choices. */
const FOLD_AT = 8;

interface PriorityCardProps {
  kind: Priority["key"];
  priority: Priority | undefined;
  /** How many colleges in reach match any of these values. */
  count: (values: string[]) => number | undefined;
  onChange: (change: Partial<Omit<Priority, "key">>) => void;
}

export function PriorityCard({
  kind,
  priority,
  count,
  onChange,
}: PriorityCardProps) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const name = t(`advice.priority.${kind}`);
  const values = priority?.values ?? [];
  const choices = PRIORITY_CHOICES[kind];
  const shown = choices.filter(
    (value, index) => unfolded || index < FOLD_AT || values.includes(value),
  );
  const matching = priority && count(values);

  const describeCount = (colleges?: number) =>
    colleges === undefined
      ? undefined
      : t("flow.priorities.count", { colleges });

  function toggle(value: string) {
    const toggled = xor(values, [value]);
    // Cost is one ceiling; the others are any of several.
    onChange({ values: kind === "cost" ? toggled.slice(-1) : toggled });
  }

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <IconTile
          solid
          name={PRIORITY_ICONS[kind].icon}
          tone={PRIORITY_ICONS[kind].tone}
        />
        <Text role="heading" variant="heading" className="flex-1">
          {name}
        </Text>
        {matching !== undefined && (
          <Pill
            tone={matching > 0 ? "blue" : "amber"}
            label={t("flow.priorities.matching", { colleges: matching })}
          />
        )}
      </View>
      <ChipGroup>
        {shown.map((value) => (
          <Chip
            key={value}
            label={describeChoice(t, kind, value)}
            detail={describeCount(count([value]))}
            selected={values.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
        {shown.length < choices.length && (
          <Chip
            role="button"
            label={t("common.more")}
            trailingIcon="chevron-down"
            onPress={() => setUnfolded(true)}
          />
        )}
      </ChipGroup>
      {priority && (
        <Segments
          label={t("flow.priorities.weightOf", { name })}
          options={WEIGHTS.map((value) => ({
            value,
            label: t(`flow.weight.${value}`),
          }))}
          value={priority.weight}
          onChange={(weight) => onChange({ weight })}
        />
      )}
    </Card>
  );
}
