import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AiLabel } from "@/components/ai/ai-label";
import { Page } from "@/components/layout/page";
import { Card } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import type { EssaySummary } from "@/db/user/essays";
import { useEssays } from "@/hooks/use-essays";

import { describeGrading } from "./wording";

export function openGrading(id: number): void {
  router.push({ pathname: "/essay/[id]", params: { id } });
}

function EssayRow({ essay }: { essay: EssaySummary }) {
  const { t } = useTranslation();
  return (
    <Card
      testID="grading"
      onPress={() => openGrading(essay.id)}
      className="mb-3 flex-row items-center gap-4"
    >
      <View className="flex-1 gap-1">
        <Text numberOfLines={2}>{essay.opening}</Text>
        <Text variant="caption" color="muted">
          {describeGrading(t, essay)}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="title" color="blue">
          {essay.score}
          <Text variant="caption" color="muted">{` / ${essay.maxScore}`}</Text>
        </Text>
        <AiLabel />
      </View>
    </Card>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const query = useEssays();
  return (
    <Page title={t("study.essay.history")} scroll={false}>
      <Loaded query={query}>
        {(essays) => (
          <LongList
            data={essays}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item }) => <EssayRow essay={item} />}
            contentContainerStyle={{ padding: 16 }}
            ListEmptyComponent={
              <EmptyState
                icon="create-outline"
                title={t("study.essay.noHistory")}
                hint={t("study.essay.noHistoryHint")}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
