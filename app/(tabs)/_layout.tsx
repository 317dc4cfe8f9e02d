import { Tabs } from "expo-router/js-tabs";

import { TabBar, TABS } from "@/components/layout/tab-bar";
import { useWarmUp } from "@/hooks/use-warm-up";

export default function TabsLayout() {
  useWarmUp();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
