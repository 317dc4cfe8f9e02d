import { router } from "expo-router";
import { View } from "react-native";

import { type IconName, IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Tone } from "@/constants/theme";
import type { Article, ArticleCategory } from "@/lib/knowledge/article";

export const CATEGORY_MARKS: Record<
  ArticleCategory,
  { name: IconName; tone: Tone }
> = {
  strategy: { name: "compass-outline", tone: "blue" },
  reform: { name: "git-branch-outline", tone: "purple" },
  college: { name: "school-outline", tone: "indigo" },
  major: { name: "book-outline", tone: "green" },
  scam: { name: "shield-checkmark-outline", tone: "red" },
};

export function openArticle(id: string): void {
  router.push({ pathname: "/articles/[id]", params: { id } });
}

/** A row for a MenuGroup. */
export function ArticleRow({ article }: { article: Article }) {
  return (
    <Touchable
      role="button"
      feedback="row"
      onPress={() => openArticle(article.id)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <IconTile {...CATEGORY_MARKS[article.category]} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{article.title}</Text>
        <Text variant="detail" color="muted" numberOfLines={2}>
          {article.summary}
        </Text>
      </View>
    </Touchable>
  );
}
