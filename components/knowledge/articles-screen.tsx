import sortBy from "lodash/sortBy";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { LongList } from "@/components/ui/long-list";
import { EmptyState, Loaded } from "@/components/ui/states";
import { SearchField } from "@/components/ui/text-field";
import { useArticleMatches } from "@/hooks/use-knowledge";
import { type Article, ARTICLE_CATEGORIES } from "@/lib/knowledge/article";

import { ArticleRow } from "./article-row";

function renderArticle({ item }: { item: Article }) {
  return (
    <Card flush className="mb-2">
      <ArticleRow article={item} />
    </Card>
  );
}

export function ArticlesScreen({
  initialCategory,
}: {
  initialCategory?: string;
}) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [category, setCategory] = useState(
    ARTICLE_CATEGORIES.find((known) => known === initialCategory),
  );
  const matches = useArticleMatches(useDeferredValue(text));

  // The linked category goes first, where a narrow screen cannot hide it.
  const categories = sortBy(
    ARTICLE_CATEGORIES,
    (choice) => choice !== initialCategory,
  );

  function showAll() {
    setText("");
    setCategory(undefined);
  }

  return (
    <Page
      title={t("knowledge.articles.title")}
      scroll={false}
      top={
        <>
          <SearchField
            label={t("knowledge.articles.search")}
            value={text}
            onChangeText={setText}
          />
          <ChipGroup scroll>
            {[undefined, ...categories].map((choice) => (
              <Chip
                key={choice ?? "all"}
                role="radio"
                label={
                  choice ? t(`knowledge.category.${choice}`) : t("common.all")
                }
                selected={choice === category}
                onPress={() => setCategory(choice)}
              />
            ))}
          </ChipGroup>
        </>
      }
    >
      <Loaded query={matches}>
        {(articles) => (
          <LongList
            // A new list starts from its top.
            key={`${category}:${articles[0]?.id}`}
            data={articles.filter(
              (article) => !category || article.category === category,
            )}
            keyExtractor={({ id }) => id}
            renderItem={renderArticle}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: 16 }}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title={t("knowledge.articles.none")}
                hint={t("knowledge.articles.noneHint")}
                action={{
                  label: t("knowledge.articles.showAll"),
                  onPress: showAll,
                }}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
