import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

export const TABS = [
  { route: "index", name: "decide", icon: "compass", tone: "blue" },
  { route: "data", name: "data", icon: "stats-chart", tone: "green" },
  { route: "library", name: "library", icon: "library", tone: "purple" },
  { route: "study", name: "study", icon: "school", tone: "indigo" },
  { route: "me", name: "me", icon: "person", tone: "amber" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function openTab(route: string) {
    // A second press on the open tab scrolls it to the top, through this event.
    navigation.emit({
      type: "tabPress",
      target: state.routes.find(({ name }) => name === route)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(route);
  }

  return (
    <View
      role="navigation"
      className="border-t border-field bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {TABS.map(({ route, name, icon, tone }) => {
          const selected = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              selected={selected}
              onPress={() => openTab(route)}
              className="flex-1 items-center gap-0.5 pb-1 pt-2"
            >
              <Icon
                name={selected ? icon : `${icon}-outline`}
                size={24}
                color={selected ? `${tone}-solid` : "muted"}
              />
              <Text
                variant="pill"
                strong={selected}
                color={selected ? tone : "muted"}
                maxFontSizeMultiplier={1.3}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
