import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Markdown } from "@/components/ui/markdown";
import { TextLink } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { QaEntry } from "@/lib/knowledge/qa";

import { openArticle } from "./article-row";
import { Basis } from "./basis";

interface QaRowProps {
  entry: QaEntry;
  startsOpen?: boolean;
}

/** A row for a MenuGroup: the question, which unfolds into its answer. */
export function QaRow({ entry, startsOpen = false }: QaRowProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(startsOpen);
  const { question, answer, articleId } = entry;

  return (
    <View>
      <Touchable
        role="button"
        feedback="row"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-[52px] flex-row items-center gap-3 px-4 py-3"
      >
        <Text variant="row" strong={isOpen} className="flex-1">
          {question}
        </Text>
        <Icon
          name={isOpen ? "chevron-up" : "chevron-down"}
          size={16}
          color="faint"
        />
      </Touchable>
      {isOpen && (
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
      )}
    </View>
  );
}
