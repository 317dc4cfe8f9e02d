import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AiFailure } from "@/components/ai/ai-failure";
import { useConsentGate } from "@/components/ai/use-consent-gate";
import { Page } from "@/components/layout/page";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Segments } from "@/components/ui/segments";
import { TextField } from "@/components/ui/text-field";
import { useGradeEssay } from "@/hooks/use-essays";
import { joinFacts } from "@/lib/format";
import {
  EXAM_TYPES,
  EXAMS,
  findEssayFault,
  MAX_PROMPT_LENGTH,
} from "@/lib/study/essay";
import { useEssayDraft } from "@/store/study";

import { openGrading } from "./history-screen";
import { WordCount } from "./word-count";

function ClearDraft() {
  const { t } = useTranslation();
  const edit = useEssayDraft((draft) => draft.edit);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        label={t("study.essay.clear")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("study.essay.clear")}
        message={t("study.essay.clearHint")}
        confirmLabel={t("common.clear")}
        onConfirm={() => edit({ prompt: "", text: "" })}
      />
    </>
  );
}

/** The draft stays after grading, so that it can be revised and sent again. */
export function EssayScreen() {
  const { t } = useTranslation();
  const { examType, prompt, text, edit } = useEssayDraft();
  const { grade, isGrading, failure } = useGradeEssay();
  const { withConsent, consentNote } = useConsentGate();

  const {
    maxScore,
    advisedWords: [from, to],
  } = EXAMS[examType];
  const isPromptTooLong = prompt.trim().length > MAX_PROMPT_LENGTH;
  const isSendable = !findEssayFault(text) && !isPromptTooLong;
  const submit = () =>
    withConsent(() =>
      grade(
        { examType, prompt: prompt.trim(), text: text.trim() },
        { onSuccess: openGrading },
      ),
    );

  return (
    <Page
      title={t("study.essay.title")}
      actions={
        <IconButton
          icon="time-outline"
          label={t("study.essay.history")}
          onPress={() => router.push("/essay/history")}
        />
      }
      footer={
        <>
          {failure && isSendable && (
            <AiFailure error={failure} onRetry={submit} />
          )}
          <WordCount text={text} />
          <Button
            large
            icon="sparkles"
            label={t(isGrading ? "study.essay.grading" : "study.essay.submit")}
            disabled={!isSendable}
            busy={isGrading}
            onPress={submit}
          />
        </>
      }
    >
      <Segments
        label={t("study.essay.exam")}
        options={EXAM_TYPES.map((value) => ({
          value,
          label: t(`study.exams.${value}`),
        }))}
        value={examType}
        onChange={(value) => edit({ examType: value })}
      />
      <Card className="gap-3">
        <TextField
          multiline
          lines={2}
          label={t("study.essay.prompt")}
          placeholder={t("study.essay.promptHint")}
          value={prompt}
          onChangeText={(value) => edit({ prompt: value })}
          error={
            isPromptTooLong
              ? t("study.essay.promptTooLong", { max: MAX_PROMPT_LENGTH })
              : undefined
          }
        />
        <TextField
          multiline
          latin
          lines={10}
          // The keyboard would correct the very mistakes that are to be marked.
          autoCorrect={false}
          spellCheck={false}
          label={t("study.essay.text")}
          placeholder={t("study.essay.textHint")}
          hint={joinFacts(
            examType === "postgrad" && t("study.essay.partB"),
            t("study.essay.rules", { max: maxScore, from, to }),
          )}
          value={text}
          onChangeText={(value) => edit({ text: value })}
        />
      </Card>
      {prompt + text !== "" && <ClearDraft />}
      {consentNote}
    </Page>
  );
}
