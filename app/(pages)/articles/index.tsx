import { useLocalSearchParams } from "expo-router";

import { ArticlesScreen } from "@/components/knowledge/articles-screen";

export default function ArticlesRoute() {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return <ArticlesScreen initialCategory={category} />;
}
