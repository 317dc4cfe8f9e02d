import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Disclosure } from "@/components/ui/disclosure";
import { Markdown } from "@/components/ui/markdown";
import { TextLink } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { QaEntry } from "@/lib/knowledge/qa";

import { openArticle } from "./article-row";
import { Basis } from "./basis";

interface QaRowProps {
  entry: QaEntry;
  startsOpen?: boolean;
}

/** A row for a MenuGroup: the question, which unfolds into its answer. */
export function QaRow({ entry, startsOpen }: QaRowProps) {
  const { t } = useTranslation();
  const { question, answer, articleId } = entry;
  return (
    <Disclosure
      startsOpen={startsOpen}
      heading={(isOpen) => (
        <Text variant="row" strong={isOpen} className="flex-1">
          {question}
        </Text>
      )}
    >
      <View className="gap-3 px-4 pb-4">
        <Markdown compact>{answer}</Markdown>
        <Basis of={entry} />
        {articleId !== null && (
          <TextLink
            label={t("knowledge.qa.readMore")}
            onPress={() => openArticle(articleId)}
            className="-my-3 self-start"
          />
        )}
      </View>
    </Disclosure>
  );
}
