import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import type { QaMatch, QaSearch } from "@/lib/knowledge/qa-search";

import type { Question } from "./question";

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
