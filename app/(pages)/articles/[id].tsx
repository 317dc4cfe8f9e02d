import { useLocalSearchParams } from "expo-router";

import { ArticleScreen } from "@/components/knowledge/article-screen";

export default function ArticleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ArticleScreen id={id} />;
}
