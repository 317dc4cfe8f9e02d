export const QA_TOPICS = [
  "filing",
  "strategy",
  "admission",
  "exam",
  "routes",
  "limits",
  "colleges",
  "majors",
  "money",
  "campus",
  "scams",
  "provinces",
] as const;

export type QaTopic = (typeof QA_TOPICS)[number];

export interface QaEntry {
  id: string;
  topic: QaTopic;
  question: string;
  /** Other ways that people ask the same thing. */
  variants: string[];
  keywords: string[];
  /** Markdown whose first paragraph is the conclusion. */
  answer: string;
  /** The rules and issuers that the answer rests on, each with its year. */
  basis: string;
  /** YYYY-MM-DD. */
  updatedAt: string;
  /** Offered before anything is typed. */
  common: boolean;
  /** The article that goes deeper. */
  articleId: string | null;
  /** Set when the answer holds for one province only. */
  provinceCode: string | null;
}

/** Each string holds characters that a pinyin keyboard offers for the same keys. */
export type Homophones = readonly string[];
