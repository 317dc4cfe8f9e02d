import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ArticleRow } from "@/components/knowledge/article-row";
import { QaRow } from "@/components/knowledge/qa-row";
import { MenuGroup } from "@/components/ui/menu";
import { Section } from "@/components/ui/section";
import { EmptyState, Loaded } from "@/components/ui/states";
import {
  useArticleMatches,
  useArticles,
  useQaMatches,
} from "@/hooks/use-knowledge";
import type { Article } from "@/lib/knowledge/article";

const FEATURED = 4;
const MATCHES_SHOWN = 3;

function Articles({
  title,
  articles,
}: {
  title: string;
  articles: readonly Article[];
}) {
  const { t } = useTranslation();
  if (articles.length === 0) return null;
  return (
    <Section
      title={title}
      action={{
        label: t("common.seeAll"),
        onPress: () => router.push("/articles"),
      }}
    >
      <MenuGroup>
        {articles.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </MenuGroup>
    </Section>
  );
}

export function FeaturedReading() {
  const { t } = useTranslation();
  const articles = useArticles().data ?? [];
  return (
    <Articles
      title={t("library.home.reading")}
      articles={articles.slice(0, FEATURED)}
    />
  );
}

/** Answers and articles for text that names no college or major. */
export function MatchingReading({ text }: { text: string }) {
  const { t } = useTranslation();
  const answers = useQaMatches(text);
  const articles = useArticleMatches(text).data ?? [];

  return (
    <Loaded query={answers}>
      {(matches) => (
        <>
          {matches.length > 0 && (
            <Section title={t("knowledge.qa.title")}>
              <MenuGroup>
                {matches.slice(0, MATCHES_SHOWN).map(({ entry }) => (
                  <QaRow key={entry.id} entry={entry} />
                ))}
              </MenuGroup>
            </Section>
          )}
          <Articles
            title={t("knowledge.articles.title")}
            articles={articles.slice(0, MATCHES_SHOWN)}
          />
          {matches.length + articles.length === 0 && (
            <EmptyState
              icon="search-outline"
              title={t("library.home.none")}
              hint={t("library.home.noneHint")}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
