import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import {
  CONFIDENT,
  type QaMatch,
  type QaSearch,
} from "@/lib/knowledge/qa-search";

import type { Question } from "./question";

/** A chat gives one answer where the Q&A screen gives a list to choose from, so it needs a better match. */
export const SURE = CONFIDENT + 0.12;

const MOST_MATCHES = 4;

const ASKS = /[吗么不没]$|什么|啥|怎|咋|哪|几|多[少久]|(.)[不没]\1/;

/** Shorter clauses lean on their neighbours: 有坑吗. */
const SHORTEST_QUESTION = 5;

/** The questions that a message of several clauses holds, without its background. */
export function questionsIn(text: string): string[] {
  const clauses = text.split(/[\s,，.。;；?？!！]+|另外|还有就是|(?<=吗)/);
  return clauses
    .filter(
      (clause) =>
        clause !== text &&
        clause.length >= SHORTEST_QUESTION &&
        ASKS.test(clause),
    )
    .slice(0, MOST_MATCHES);
}

/** The best matches of a question as typed and of its gist. */
export function searchBothWays(
  searchQa: QaSearch,
  { text, gist }: Pick<Question, "text" | "gist">,
  provinceCode?: string,
): QaMatch[] {
  const matches = (gist ? [text, gist] : [text]).flatMap((wording) =>
    searchQa(wording, { provinceCode }),
  );
  return uniqBy(
    sortBy(matches, ({ confidence }) => -confidence),
    "entry",
  ).slice(0, MOST_MATCHES);
}
