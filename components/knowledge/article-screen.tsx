import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { Card, Divider } from "@/components/ui/card";
import { Markdown } from "@/components/ui/markdown";
import { MenuGroup } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useArticles } from "@/hooks/use-knowledge";
import type { Article } from "@/lib/knowledge/article";

import { ArticleRow, CATEGORY_MARKS } from "./article-row";
import { Basis } from "./basis";

function Reading({ article, next }: { article: Article; next?: Article }) {
  const { t } = useTranslation();
  const { category, title, summary, body } = article;
  return (
    <>
      <Card className="gap-4">
        <View className="items-start gap-2">
          <Pill
            label={t(`knowledge.category.${category}`)}
            tone={CATEGORY_MARKS[category].tone}
          />
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="muted">{summary}</Text>
        </View>
        <Divider />
        <Markdown>{body}</Markdown>
        <Divider />
        <Basis of={article} />
      </Card>
      <Notice
        kind="note"
        text={t(
          category === "scam" ? "knowledge.callPolice" : "knowledge.lastWord",
        )}
      />
      {next && (
        <MenuGroup title={t("knowledge.articles.next")}>
          <ArticleRow article={next} />
        </MenuGroup>
      )}
    </>
  );
}

export function ArticleScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <Page title={t("knowledge.articles.one")}>
      <Loaded query={useArticles()}>
        {(articles) => {
          const at = articles.findIndex((article) => article.id === id);
          const article = articles[at];
          if (article)
            return <Reading article={article} next={articles[at + 1]} />;
          return (
            <EmptyState
              icon="document-text-outline"
              title={t("knowledge.articles.missing")}
              hint={t("common.notFound.hint")}
              action={{
                label: t("knowledge.articles.showAll"),
                onPress: () => router.replace("/articles"),
              }}
            />
          );
        }}
      </Loaded>
    </Page>
  );
}
