import {
  answerWord,
  checkIn,
  readNextWord,
  readStudyDay,
  readWordTotals,
  type WordAnswer,
} from "@/db/user/vocabulary";
import { dayOf } from "@/lib/study/days";
import { streakOf } from "@/lib/study/streak";
import { useStudyChoices } from "@/store/study";

import { useLocalMutation, useLocalQuery } from "./use-database";
import { useNow } from "./use-now";

const VOCABULARY = ["vocabulary"];

/** Today's words and the streak. They roll over at local midnight. */
export function useVocabulary() {
  const today = dayOf(useNow());
  const level = useStudyChoices((choices) => choices.level);
  return useLocalQuery(
    [...VOCABULARY, level, today],
    async (db) => {
      const [day, next] = await Promise.all([
        readStudyDay(db, today),
        readNextWord(db, level, today),
      ]);
      return {
        ...day,
        today,
        level,
        next,
        streak: streakOf(day.checkedDays, today),
        isCheckedIn: day.checkedDays.has(today),
      };
    },
    { keepPrevious: true },
  );
}

export type Vocabulary = NonNullable<ReturnType<typeof useVocabulary>["data"]>;

export function useWordTotals() {
  const level = useStudyChoices((choices) => choices.level);
  return useLocalQuery(
    [...VOCABULARY, level],
    (db) => readWordTotals(db, level),
    { keepPrevious: true },
  );
}

export function useAnswerWord() {
  return useLocalMutation(VOCABULARY, (db, answer: WordAnswer) =>
    answerWord(db, answer, dayOf(new Date())),
  );
}

export function useCheckIn() {
  return useLocalMutation(VOCABULARY, (db) => checkIn(db, dayOf(new Date())));
}
