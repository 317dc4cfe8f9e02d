import { useScrollToTop } from "expo-router";
import { type ComponentRef, type ReactNode, useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/text";
import { CARET_CLEARANCE } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

import { FormScroll } from "./form-scroll";
import { Themed } from "./themed";

interface TabPageProps {
  title: string;
  subtitle: string;
  /** At the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

/** The open page of a tab: a large title and no bar, with tinted cards on a plain ground. */
export function TabPage({ title, subtitle, aside, children }: TabPageProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ComponentRef<typeof FormScroll>>(null);
  useScrollToTop(scroller);

  return (
    <Themed
      role="main"
      colors={{ ...colors, page: colors.bar, card: colors["open-card"] }}
      className="flex-1 bg-bar"
      style={{ paddingTop: insets.top }}
    >
      <FormScroll
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        bottomOffset={CARET_CLEARANCE}
      >
        <View className="w-full max-w-column gap-5 self-center px-5 pb-8 pt-6">
          <View className="flex-row flex-wrap items-start justify-between gap-x-3">
            <View className="shrink">
              <Text role="heading" variant="display">
                {title}
              </Text>
              <Text variant="label" strong={false} color="muted">
                {subtitle}
              </Text>
            </View>
            {aside && <View className="mt-2.5">{aside}</View>}
          </View>
          {children}
        </View>
      </FormScroll>
    </Themed>
  );
}
