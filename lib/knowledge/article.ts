export const ARTICLE_CATEGORIES = [
  "strategy",
  "reform",
  "college",
  "major",
  "scam",
] as const;

export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

export interface Article {
  id: string;
  category: ArticleCategory;
  title: string;
  summary: string;
  /** Markdown. */
  body: string;
  /** The rules and issuers that the text rests on, each with its year. */
  basis: string;
  /** YYYY-MM-DD. */
  updatedAt: string;
}
