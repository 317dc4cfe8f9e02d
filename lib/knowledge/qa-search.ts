import MiniSearch from "minisearch";

import { tidy } from "@/lib/input/tidy";

import type { Homophones, QaEntry } from "./qa";

export interface QaMatch {
  entry: QaEntry;
  /** From 0 to 1: how much of the question the entry accounts for. */
  confidence: number;
}

export interface QaSearchOptions {
  /** The asker's province, for a question that names none ("能填几个志愿"). */
  provinceCode?: string;
  limit?: number;
}

/** Best first, and empty when no entry answers the question. */
export type QaSearch = (
  question: string,
  options?: QaSearchOptions,
) => QaMatch[];

/** From here up a match can be given as the answer; below, it is only a suggestion. */
export const CONFIDENT = 0.5;

const bigrams = (text: string) =>
  [...tidy(text)].slice(1).map((_, at) => tidy(text).slice(at, at + 2));

export function createQaSearch(
  entries: readonly QaEntry[],
  _homophones: Homophones,
): QaSearch {
  const index = new MiniSearch<QaEntry>({
    fields: ["question", "variants", "keywords"],
    tokenize: bigrams,
  });
  index.addAll(entries);
  return (question, { limit = 5 } = {}) =>
    index
      .search(question)
      .slice(0, limit)
      .flatMap(({ id, terms }) =>
        entries
          .filter((entry) => entry.id === id)
          .map((entry) => ({
            entry,
            confidence: terms.length / bigrams(question).length,
          })),
      );
}
