import sortBy from "lodash/sortBy";

import type { Article } from "./article";
import type { QaSearch } from "./qa-search";

/**
 * Articles with every word in their heading come first. Then those behind the matching answers,
 * which lets a whole question or a typo find one. Then those that only mention the words.
 */
export function searchArticles(
  articles: readonly Article[],
  text: string,
  searchQa: QaSearch,
): Article[] {
  const words = text
    .normalize("NFKC")
    .toLowerCase()
    .split(/\s+/)
    .filter(Boolean);
  if (words.length === 0) return [...articles];

  const holdsWords = (part: string) =>
    words.every((word) => part.toLowerCase().includes(word));
  const named = articles.filter(({ title, summary }) =>
    holdsWords(title + summary),
  );
  return [
    ...new Set([
      ...sortBy(named, ({ title }) => !holdsWords(title)),
      ...searchQa(text, { limit: 3 }).flatMap(({ entry }) =>
        articles.filter(({ id }) => id === entry.articleId),
      ),
      ...articles.filter(({ body }) => holdsWords(body)),
    ]),
  ];
}
