import { View } from "react-native";

import type { Member } from "@/api/contract/accounts";
import { Text } from "@/components/ui/text";

const TONES = ["blue", "green", "amber", "purple", "indigo"] as const;

/** The first character of a nickname. Its colour follows the account, so namesakes can often be told apart. */
export function Avatar({ id, nickname, large }: Member & { large?: boolean }) {
  const tone = TONES[id.charCodeAt(id.length - 1) % TONES.length] ?? "blue";
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-${tone}-wash ${large ? "h-16 w-16" : "h-9 w-9"}`}
    >
      <Text
        variant={large ? "title" : "label"}
        color={tone}
        maxFontSizeMultiplier={1}
      >
        {Array.from(nickname)[0]}
      </Text>
    </View>
  );
}
