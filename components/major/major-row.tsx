import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Major } from "@/lib/admission/major";
import { joinFacts } from "@/lib/format";

import { DisciplineMark } from "./discipline-mark";

export function openMajor({ code }: Pick<Major, "code">): void {
  router.push({ pathname: "/majors/[code]", params: { code } });
}

interface MajorRowProps {
  major: Major;
  /** Opens the major's page by default. */
  onPress?: (major: Major) => void;
  /** At the row's end. It is inside the row's button, so it must not be a control. */
  aside?: ReactNode;
  className?: string;
}

export function MajorRow({
  major,
  onPress,
  aside,
  className = "px-4",
}: MajorRowProps) {
  return (
    <Touchable
      role="button"
      feedback="row"
      onPress={() => (onPress ?? openMajor)(major)}
      className={`flex-row items-center gap-3 py-3 ${className}`}
    >
      <DisciplineMark code={major.disciplineCode} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{major.name}</Text>
        <Text variant="caption" color="muted">
          {joinFacts(major.discipline, major.category, major.code)}
        </Text>
      </View>
      {aside}
    </Touchable>
  );
}
