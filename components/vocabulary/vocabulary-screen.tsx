import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { ProgressBar } from "@/components/ui/progress-bar";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useVocabulary, type Vocabulary } from "@/hooks/use-vocabulary";
import { useStudyChoices } from "@/store/study";

import { CheckInBar } from "./check-in-bar";
import { PlanSheet } from "./plan-sheet";
import { StudiedWord } from "./studied-word";
import { WordCard } from "./word-card";

function SetProgress({
  vocabulary: { level, studied },
  size,
}: {
  vocabulary: Vocabulary;
  size: number;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="detail" color="muted">
        {t(`study.exams.${level}`)}
      </Text>
      <View className="flex-1">
        <ProgressBar
          label={t("study.vocabulary.today")}
          value={studied.length / size}
        />
      </View>
      <Text variant="detail" strong>{`${studied.length} / ${size}`}</Text>
    </View>
  );
}

interface SetEndProps {
  vocabulary: Vocabulary;
  onMore: () => void;
  onPlan: () => void;
}

function SetEnd({
  vocabulary: { next, studied },
  onMore,
  onPlan,
}: SetEndProps) {
  const { t } = useTranslation();
  const known = studied.filter((word) => word.isKnown).length;
  return (
    <Card>
      {next ? (
        <EmptyState
          icon="trophy-outline"
          title={t("study.vocabulary.done")}
          hint={t("study.vocabulary.doneHint", {
            known,
            unknown: studied.length - known,
          })}
          action={{ label: t("study.vocabulary.more"), onPress: onMore }}
        />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title={t("study.vocabulary.exhausted")}
          hint={t("study.vocabulary.exhaustedHint")}
          action={{ label: t("study.vocabulary.plan"), onPress: onPlan }}
        />
      )}
    </Card>
  );
}

export function VocabularyScreen() {
  const { t } = useTranslation();
  const query = useVocabulary();
  const goal = useStudyChoices((choices) => choices.dailyGoal);
  const [isPlanning, setPlanning] = useState(false);
  const [extraSet, setExtraSet] = useState<{ day: string; after: number }>();

  const { data } = query;
  const size =
    goal + (extraSet && extraSet.day === data?.today ? extraSet.after : 0);
  const word = data && data.studied.length < size ? data.next : null;
  const openPlan = () => setPlanning(true);

  return (
    <Page
      title={t("study.vocabulary.title")}
      scroll={false}
      actions={
        <IconButton
          icon="options-outline"
          label={t("study.vocabulary.plan")}
          onPress={openPlan}
        />
      }
      top={data && <SetProgress vocabulary={data} size={size} />}
      footer={data && <CheckInBar vocabulary={data} isSetDone={!word} />}
    >
      <Loaded query={query}>
        {(vocabulary) => (
          <LongList
            data={vocabulary.studied}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <StudiedWord {...item} />}
            // Words arrive at the top, and must not push the card out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ padding: 16 }}
            ListEmptyComponent={
              <Text variant="caption" color="muted" className="px-4 pt-2">
                {t("study.vocabulary.method")}
              </Text>
            }
            ListHeaderComponent={
              <View className="gap-4 pb-1.5">
                {word ? (
                  <WordCard key={word.id} word={word} />
                ) : (
                  <SetEnd
                    vocabulary={vocabulary}
                    onMore={() =>
                      setExtraSet({
                        day: vocabulary.today,
                        after: vocabulary.studied.length,
                      })
                    }
                    onPlan={openPlan}
                  />
                )}
                {vocabulary.studied.length > 0 && (
                  <Text
                    role="heading"
                    variant="caption"
                    color="muted"
                    className="px-4"
                  >
                    {t("study.vocabulary.studied")}
                  </Text>
                )}
              </View>
            }
          />
        )}
      </Loaded>
      <PlanSheet open={isPlanning} onClose={() => setPlanning(false)} />
    </Page>
  );
}
