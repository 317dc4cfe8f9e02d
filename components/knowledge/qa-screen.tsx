import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { SearchField } from "@/components/ui/text-field";
import { useQaEntries, useQaMatches } from "@/hooks/use-knowledge";
import { MAX_QUESTION_LENGTH } from "@/lib/assistant/limits";

import { QaMatches } from "./qa-matches";
import { QaTopics } from "./qa-topics";

/** One character is not yet a question, and should not be told that it has no answer. */
const SHORTEST_QUESTION = 2;

function AskAi({ question }: { question: string }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="detail" color="muted" className="flex-1">
        {t("knowledge.qa.askAiHint")}
      </Text>
      <Button
        icon="sparkles"
        label={t("knowledge.qa.askAi")}
        onPress={() =>
          router.push({ pathname: "/assistant", params: { question, ai: "1" } })
        }
      />
    </View>
  );
}

export function QaScreen({ linkedId }: { linkedId?: string }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const question = useDeferredValue(text.trim());
  const entries = useQaEntries();
  const matches = useQaMatches(question);
  const isAsking = question.length >= SHORTEST_QUESTION;

  return (
    <Page
      title={t("knowledge.qa.title")}
      scrollKey={matches.data?.[0]?.entry.id}
      top={
        <SearchField
          label={t("knowledge.qa.search")}
          placeholder={t("knowledge.qa.placeholder")}
          maxLength={MAX_QUESTION_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
      footer={isAsking && <AskAi question={text.trim()} />}
    >
      {isAsking ? (
        <Loaded query={matches}>
          {(found) => <QaMatches question={question} matches={found} />}
        </Loaded>
      ) : (
        <Loaded query={entries}>
          {(all) => <QaTopics entries={all} linkedId={linkedId} />}
        </Loaded>
      )}
    </Page>
  );
}
