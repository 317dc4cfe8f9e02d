import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { StudyDay } from "@/db/user/vocabulary";
import { useAnswerWord } from "@/hooks/use-vocabulary";

/** Shows what a word meant, so that a wrong "I know it" can be taken back. */
export function StudiedWord({
  id,
  word,
  meaning,
  isKnown,
}: StudyDay["studied"][number]) {
  const { t } = useTranslation();
  const { mutate } = useAnswerWord();
  return (
    <View
      testID="studied-word"
      className="mb-2 flex-row items-center gap-3 rounded-xl bg-card px-4 py-2.5"
    >
      <View className="flex-1">
        <Text variant="label">{word}</Text>
        <Text variant="detail" color="muted">
          {meaning}
        </Text>
      </View>
      {isKnown ? (
        <Touchable
          role="button"
          label={t("study.vocabulary.mistakenWord", { word })}
          onPress={() => mutate({ wordId: id, isKnown: false })}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <Text variant="detail" color="blue">
            {t("study.vocabulary.mistaken")}
          </Text>
        </Touchable>
      ) : (
        <Pill tone="amber" label={t("study.vocabulary.returns")} />
      )}
    </View>
  );
}
