import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import {
  CONFIDENT,
  type QaMatch,
  type QaSearch,
} from "@/lib/knowledge/qa-search";

import type { Question } from "./question";

/** A chat gives one answer where the Q&A screen gives a list to choose from, so it needs a better match. */
export const SURE = CONFIDENT + 0.08;

const MOST_MATCHES = 4;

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
