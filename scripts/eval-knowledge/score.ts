import { readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "yaml";
import { z } from "zod";

import { CONFIDENT, type QaSearch } from "@/lib/knowledge/qa-search";

export const QUESTION_SETS = ["tuning", "held-out"] as const;

type QuestionSet = (typeof QUESTION_SETS)[number];

export function readQuestions(set: QuestionSet) {
  const file = readFileSync(path.join(__dirname, `${set}.yaml`), "utf8");
  const labels = z.record(z.string(), z.array(z.string())).parse(parse(file));
  return Object.entries(labels).map(([question, answers]) => ({
    question,
    answers,
  }));
}

/** Judges the first match alone, as that is the one that people read. */
export function scoreQuestions(search: QaSearch, set: QuestionSet) {
  return readQuestions(set).map(({ question, answers }) => {
    const [first] = search(question);
    const isOffTopic = answers.length === 0;
    return {
      question,
      first,
      isOffTopic,
      isRight: first ? answers.includes(first.entry.id) : isOffTopic,
      isConfident: (first?.confidence ?? 0) >= CONFIDENT,
    };
  });
}
