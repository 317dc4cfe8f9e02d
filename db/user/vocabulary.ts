import {
  afterAnswer,
  SCHOOL_WORDS,
  type Word,
  type WordLevel,
  type WordProgress,
} from "@/lib/study/vocabulary";

import type { Database, Sql } from "../database";

export interface StudyDay {
  /** The words answered today, the latest first. */
  studied: (Word & { isKnown: boolean })[];
  checkedDays: ReadonlySet<string>;
}

export type NextWord = Word & { isReview: boolean };

export interface WordTotals {
  total: number;
  known: number;
  learning: number;
}

const WORD = "id, word, phonetic, meaning";
const SEEN_WORDS = "user_word_progress JOIN vocabulary ON id = word_id";
const IN_LEVEL = "iif(? = 'cet4', cet4, cet6)";
const COUNT_ON_DAY =
  "SELECT count(*) AS count FROM user_word_progress WHERE last_seen = ?";

export async function readStudyDay(db: Sql, today: string): Promise<StudyDay> {
  const [words, checkIns] = await Promise.all([
    db.all<Word & { recalls: number }>(
      `SELECT ${WORD}, recalls FROM ${SEEN_WORDS} WHERE last_seen = ? ORDER BY seq DESC`,
      [today],
    ),
    db.all<{ date: string }>("SELECT date FROM user_check_in"),
  ]);
  return {
    studied: words.map(({ recalls, ...word }) => ({
      ...word,
      isKnown: recalls > 0,
    })),
    checkedDays: new Set(checkIns.map(({ date }) => date)),
  };
}

/** Missed words that are due come before new ones. Null when the list has nothing left for today. */
export async function readNextWord(
  db: Sql,
  level: WordLevel,
  today: string,
): Promise<NextWord | null> {
  const [due] = await db.all<Word>(
    `SELECT ${WORD} FROM ${SEEN_WORDS} WHERE ${IN_LEVEL} AND due <= ? ORDER BY due, seq LIMIT 1`,
    [level, today],
  );
  if (due) return { ...due, isReview: true };
  const [unseen] = await db.all<Word>(
    `SELECT ${WORD} FROM vocabulary
     WHERE ${IN_LEVEL} AND id NOT IN (SELECT word_id FROM user_word_progress)
     ORDER BY frequency_order <= ?, frequency_order LIMIT 1`,
    [level, SCHOOL_WORDS[level]],
  );
  return unseen ? { ...unseen, isReview: false } : null;
}

export async function readWordTotals(
  db: Sql,
  level: WordLevel,
): Promise<WordTotals> {
  const [totals] = await db.all<WordTotals>(
    `SELECT count(*) AS total, total(status = 'known') AS known, total(status = 'learning') AS learning
     FROM vocabulary LEFT JOIN user_word_progress ON id = word_id WHERE ${IN_LEVEL}`,
    [level],
  );
  return totals ?? { total: 0, known: 0, learning: 0 };
}

export interface WordAnswer {
  wordId: string;
  isKnown: boolean;
}

export function answerWord(
  db: Database,
  { wordId, isKnown }: WordAnswer,
  today: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [before] = await tx.all<WordProgress>(
      "SELECT status, last_seen AS lastSeen, due, recalls FROM user_word_progress WHERE word_id = ?",
      [wordId],
    );
    const { status, lastSeen, due, recalls } = afterAnswer(
      before,
      isKnown,
      today,
    );
    await tx.run(
      "INSERT OR REPLACE INTO user_word_progress (word_id, status, last_seen, due, recalls) VALUES (?, ?, ?, ?, ?)",
      [wordId, status, lastSeen, due, recalls],
    );
    await tx.run(
      `UPDATE user_check_in SET count = max(count, (${COUNT_ON_DAY})) WHERE date = ?`,
      [today, today],
    );
  });
}

/** Resolves with whether it counted: once a day, and only after a word. */
export async function checkIn(db: Sql, today: string): Promise<boolean> {
  const added = await db.run(
    `INSERT OR IGNORE INTO user_check_in (date, count) SELECT ?, count FROM (${COUNT_ON_DAY}) WHERE count > 0`,
    [today, today],
  );
  return added > 0;
}
