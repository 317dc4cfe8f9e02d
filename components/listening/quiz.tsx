import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ListeningScript } from "@/api/contract/papers";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { optionLetter } from "@/lib/study/listening";

type Question = ListeningScript["questions"][number];

export interface Attempt {
  /** The chosen option, by question. */
  choices: Record<number, number>;
  isMarked: boolean;
}

export const NEW_ATTEMPT: Attempt = { choices: {}, isMarked: false };

interface QuestionCardProps {
  number: number;
  question: Question;
  choice: number | undefined;
  isMarked: boolean;
  onChoose: (option: number) => void;
}

function QuestionCard({
  number,
  question,
  choice,
  isMarked,
  onChoose,
}: QuestionCardProps) {
  const { t } = useTranslation();
  const { prompt, options, answer, explanation } = question;
  const isRight = choice === answer;
  const markedTone = isRight ? "green" : "red";
  const tone = isMarked ? markedTone : "blue";
  const verdict = isRight
    ? t("study.listening.right")
    : t("study.listening.answerIs", { letter: optionLetter(answer) });

  return (
    <Card className="mb-3 gap-2.5">
      <Text variant="label">{`${number}. ${prompt}`}</Text>
      <View role="radiogroup" aria-label={prompt} className="gap-1.5">
        {options.map((option, index) => (
          <Touchable
            key={index}
            role="radio"
            selected={index === choice}
            onPress={() => onChoose(index)}
            className={`min-h-11 flex-row items-center gap-3 rounded-xl px-3 py-2 ${index === choice ? `bg-${tone}-wash` : "bg-field"}`}
          >
            <Text strong color={index === choice ? tone : "muted"}>
              {optionLetter(index)}
            </Text>
            <Text
              strong={index === choice}
              color={index === choice ? tone : "main"}
              className="flex-1"
            >
              {option}
            </Text>
          </Touchable>
        ))}
      </View>
      {isMarked && (
        <Notice
          kind={isRight ? "success" : "warning"}
          title={explanation ? verdict : undefined}
          text={explanation || verdict}
        />
      )}
    </Card>
  );
}

interface QuizProps {
  questions: readonly Question[];
  attempt: Attempt;
  onChange: (attempt: Attempt) => void;
}

export function Quiz({
  questions,
  attempt: { choices, isMarked },
  onChange,
}: QuizProps) {
  const { t } = useTranslation();
  const total = questions.length;
  const right = questions.filter(
    ({ answer }, index) => choices[index] === answer,
  ).length;

  function choose(question: number, option: number) {
    if (!isMarked)
      onChange({ isMarked, choices: { ...choices, [question]: option } });
  }

  return (
    <LongList
      // Marking starts the list again from its top, where the score is.
      key={String(isMarked)}
      data={questions}
      extraData={choices}
      contentContainerStyle={{ padding: 16 }}
      renderItem={({ item, index }) => (
        <QuestionCard
          number={index + 1}
          question={item}
          choice={choices[index]}
          isMarked={isMarked}
          onChoose={(option) => choose(index, option)}
        />
      )}
      ListHeaderComponent={
        isMarked ? (
          <Card className="mb-3 flex-row items-center justify-between gap-3">
            <Text role="alert" variant="heading" className="shrink">
              {t("study.listening.result", { right, total })}
            </Text>
            <Button
              variant="tinted"
              label={t("study.listening.again")}
              onPress={() => onChange(NEW_ATTEMPT)}
            />
          </Card>
        ) : null
      }
      ListFooterComponent={
        isMarked ? null : (
          <Button
            label={t("study.listening.submit", {
              answered: Object.keys(choices).length,
              total,
            })}
            onPress={() => onChange({ choices, isMarked: true })}
          />
        )
      }
    />
  );
}
