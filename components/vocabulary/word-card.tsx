import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { NextWord } from "@/db/user/vocabulary";
import { useAnswerWord } from "@/hooks/use-vocabulary";
import { formatPhonetic } from "@/lib/study/vocabulary";

/** An unknown word stays, with its meaning shown, until the user moves on. */
export function WordCard({ word }: { word: NextWord }) {
  const { t } = useTranslation();
  const [face, setFace] = useState<"covered" | "revealed" | "missed">(
    "covered",
  );
  const { mutate } = useAnswerWord();
  const answer = (isKnown: boolean) => mutate({ wordId: word.id, isKnown });

  return (
    <Card testID="word-card">
      <View className="flex-row">
        <Pill
          tone={word.isReview ? "amber" : "blue"}
          label={t(`study.vocabulary.${word.isReview ? "review" : "new"}`)}
        />
      </View>
      <Text role="heading" variant="display" className="mt-3 text-center">
        {word.word}
      </Text>
      <Text variant="row" color="muted" className="min-h-6 text-center">
        {word.phonetic && formatPhonetic(word.phonetic)}
      </Text>
      <View
        aria-live="polite"
        className="min-h-36 items-center justify-center py-3"
      >
        {face === "covered" ? (
          <Button
            variant="plain"
            icon="eye-outline"
            label={t("study.vocabulary.reveal")}
            onPress={() => setFace("revealed")}
          />
        ) : (
          <Text variant="row">{word.meaning}</Text>
        )}
      </View>
      {face === "missed" ? (
        <Button
          large
          label={t("study.vocabulary.next")}
          onPress={() => answer(false)}
        />
      ) : (
        <View className="flex-row gap-3">
          <Button
            large
            variant="secondary"
            label={t("study.vocabulary.unknown")}
            onPress={() =>
              face === "revealed" ? answer(false) : setFace("missed")
            }
            className="flex-1"
          />
          <Button
            large
            label={t("study.vocabulary.known")}
            onPress={() => answer(true)}
            className="flex-1"
          />
        </View>
      )}
    </Card>
  );
}
