import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

const END_OF_CLAUSE = /[，。：；（]|[,.:;] | \(|$/;

/** Each warning's first clause stands out, so that several can be taken in at a glance. */
export function Warnings({
  texts,
  children,
}: {
  texts: readonly string[];
  children?: ReactNode;
}) {
  if (texts.length === 0) return null;
  return (
    <View className="gap-2 rounded-2xl bg-amber-wash px-4 py-3">
      {texts.map((text) => {
        const end = text.search(END_OF_CLAUSE);
        return (
          <Text key={text} variant="detail" color="grey">
            <Text variant="detail" strong color="amber">
              {text.slice(0, end)}
            </Text>
            {text.slice(end)}
          </Text>
        );
      })}
      {children}
    </View>
  );
}
