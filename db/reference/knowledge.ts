import type { Sql } from "@/db/database";
import type { Article } from "@/lib/knowledge/article";
import type { QaEntry } from "@/lib/knowledge/qa";
import { createQaSearch, type QaSearch } from "@/lib/knowledge/qa-search";

import { loadOnce } from "./cache";

export function listArticles(db: Sql): Promise<Article[]> {
  return db.all<Article>(
    `SELECT id, category, title, summary, body, basis, updated_at AS updatedAt
     FROM articles ORDER BY position`,
  );
}

type QaRow = Omit<QaEntry, "variants" | "keywords" | "common"> & {
  variants: string;
  keywords: string;
  common: number;
};

export async function listQaEntries(db: Sql): Promise<QaEntry[]> {
  const rows = await db.all<QaRow>(
    `SELECT id, topic, question, variants, keywords, answer, basis, updated_at AS updatedAt,
       common, article_id AS articleId, province_code AS provinceCode
     FROM qa_entries ORDER BY position`,
  );
  return rows.map((row) => ({
    ...row,
    variants: JSON.parse(row.variants) as string[],
    keywords: JSON.parse(row.keywords) as string[],
    common: row.common === 1,
  }));
}

export const loadQaSearch = loadOnce(async (db): Promise<QaSearch> => {
  const [entries, homophones] = await Promise.all([
    listQaEntries(db),
    db.all<{ characters: string }>("SELECT characters FROM qa_homophones"),
  ]);
  return createQaSearch(
    entries,
    homophones.map((row) => row.characters),
  );
});
