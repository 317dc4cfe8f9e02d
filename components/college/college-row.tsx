import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { College } from "@/lib/admission/college";
import { describeCollege } from "@/lib/library/college-facts";

import { CollegeMark } from "./college-mark";
import { CollegeTags } from "./college-tags";

export function openCollege({ id }: Pick<College, "id">): void {
  router.push({ pathname: "/colleges/[id]", params: { id } });
}

interface CollegeRowProps<Item extends College> {
  college: Item;
  /** Opens the college's page by default. */
  onPress?: (college: Item) => void;
  /** Replaces the line of facts under the name. */
  detail?: string;
  /** At the row's end. It is inside the row's button, so it must not be a control. */
  aside?: ReactNode;
  /** Leaves out the type's mark, to give a long `detail` the whole width. */
  plain?: boolean;
  className?: string;
}

export function CollegeRow<Item extends College>({
  college,
  onPress,
  detail,
  aside,
  plain,
  className = "px-4",
}: CollegeRowProps<Item>) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      feedback="row"
      testID="college-row"
      onPress={() => (onPress ?? openCollege)(college)}
      className={`flex-row items-center gap-3 py-3 ${className}`}
    >
      {!plain && <CollegeMark type={college.type} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1">
          <Text variant="label" className="mr-0.5 shrink">
            {college.name}
          </Text>
          <View className="flex-row gap-1">
            <CollegeTags college={college} />
          </View>
        </View>
        <Text variant="caption" color="muted">
          {detail ?? describeCollege(t, college)}
        </Text>
      </View>
      {aside}
    </Touchable>
  );
}
