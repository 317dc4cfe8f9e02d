import { View } from "react-native";

import { HeroCard } from "@/components/ui/hero-card";
import { Text } from "@/components/ui/text";

interface TitleCardProps {
  name: string;
  facts: string;
  badges?: readonly string[];
}

/** The head of a college's or a major's page. */
export function TitleCard({ name, facts, badges = [] }: TitleCardProps) {
  return (
    <HeroCard className="gap-1">
      <Text selectable variant="title" color="white">
        {name}
      </Text>
      <Text color="white">{facts}</Text>
      {badges.length > 0 && (
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          {badges.map((badge) => (
            <Text
              key={badge}
              variant="caption"
              strong
              color="hero-from"
              className="overflow-hidden rounded-md bg-white px-2 py-0.5"
            >
              {badge}
            </Text>
          ))}
        </View>
      )}
    </HeroCard>
  );
}
