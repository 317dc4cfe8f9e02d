import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AiLabel } from "@/components/ai/ai-label";
import { goBack, Page } from "@/components/layout/page";
import { IconButton } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { HeroCard } from "@/components/ui/hero-card";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import type { EssayGrading } from "@/db/user/essays";
import { useDeleteEssay, useEssay } from "@/hooks/use-essays";
import { withAiLabel } from "@/lib/ai/label";
import { bandOf, countWords, SCALED_MAX, scaledScore } from "@/lib/study/essay";
import { copyText } from "@/services/clipboard";

import { describeGrading } from "./wording";

function Actions({ grading }: { grading: EssayGrading }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const remove = useDeleteEssay();
  const score = `${grading.score} ${t("study.essay.outOf", { max: grading.maxScore })}`;
  const summary = [
    describeGrading(t, grading),
    score,
    ...grading.comments,
  ].join("\n");

  function confirm() {
    remove.mutate(grading.id);
    goBack();
  }

  return (
    <>
      <IconButton
        icon="copy-outline"
        size={20}
        label={t("study.essay.copy")}
        onPress={() => copyText(withAiLabel(t, summary))}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        label={t("study.essay.delete")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("study.essay.delete")}
        message={t("study.essay.deleteHint")}
        confirmLabel={t("common.delete")}
        onConfirm={confirm}
      />
    </>
  );
}

function ScoreCard({ grading }: { grading: EssayGrading }) {
  const { t } = useTranslation();
  const { examType, score, maxScore } = grading;
  const band = bandOf(examType, score);
  const scaled = scaledScore(examType, score);
  return (
    <HeroCard className="gap-1">
      <Text variant="detail" color="white">
        {describeGrading(t, grading)}
      </Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="display" color="white">
          {score}{" "}
          <Text variant="heading" strong={false} color="white">
            {t("study.essay.outOf", { max: maxScore })}
          </Text>
        </Text>
        {band && (
          <Text variant="label" color="white">
            {t("study.essay.band", { from: band[0], to: band[1] })}
          </Text>
        )}
      </View>
      <Text variant="detail" color="white">
        {scaled === null
          ? t("study.essay.partB")
          : t("study.essay.scaled", { score: scaled, max: SCALED_MAX })}
      </Text>
    </HeroCard>
  );
}

function Grading({ grading }: { grading: EssayGrading }) {
  const { t } = useTranslation();
  return (
    <>
      <ScoreCard grading={grading} />
      <Card className="gap-3">
        <View className="flex-row items-center justify-between">
          <Text role="heading" variant="heading">
            {t("study.essay.comments")}
          </Text>
          <AiLabel />
        </View>
        {grading.comments.map((comment, index) => (
          <View key={index} className="flex-row gap-2.5">
            <Text strong color="blue">
              {index + 1}
            </Text>
            <Text className="flex-1">{comment}</Text>
          </View>
        ))}
        <Divider />
        <Text variant="caption" color="muted">
          {t("study.essay.disclaimer")}
        </Text>
      </Card>
      <Card className="gap-3">
        <View className="flex-row items-center justify-between">
          <Text role="heading" variant="heading">
            {t("study.essay.text")}
          </Text>
          <Text variant="caption" color="muted">
            {t("study.essay.words", { words: countWords(grading.text) })}
          </Text>
        </View>
        {grading.prompt !== "" && (
          <Text
            selectable
            variant="detail"
            color="muted"
            className="rounded-xl bg-field p-3"
          >
            {grading.prompt}
          </Text>
        )}
        <Text selectable>{grading.text}</Text>
      </Card>
    </>
  );
}

export function GradingScreen() {
  const { t } = useTranslation();
  const query = useEssay(Number(useLocalSearchParams().id));
  return (
    <Page
      title={t("study.essay.result")}
      actions={query.data && <Actions grading={query.data} />}
    >
      <Loaded query={query}>
        {(grading) =>
          grading ? (
            <Grading grading={grading} />
          ) : (
            <EmptyState
              icon="create-outline"
              title={t("study.essay.gone")}
              hint={t("common.notFound.hint")}
              action={{
                label: t("study.essay.history"),
                onPress: () => router.replace("/essay/history"),
              }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
