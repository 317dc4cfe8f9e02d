import { type Href, router } from "expo-router";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { Card } from "./card";
import { type IconName, IconTile } from "./icon";
import { Text } from "./text";

interface EntryCardProps {
  href: Href;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

/** A way into a tool. In a row that wraps, two share a line where they fit. */
export function EntryCard({ href, icon, tone, title, detail }: EntryCardProps) {
  return (
    <Card
      flush
      onPress={() => router.push(href)}
      className="min-w-[150px] grow basis-[40%] flex-row items-center gap-2.5 p-3"
    >
      <IconTile name={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}
