import type Sqlite from "better-sqlite3";

import { homophones } from "./homophones";
import { readArticles, readQaEntries } from "./knowledge-files";

const SCHEMA = `
CREATE TABLE articles (
  id TEXT PRIMARY KEY,
  position INTEGER NOT NULL,
  category TEXT NOT NULL,
  title TEXT NOT NULL,
  summary TEXT NOT NULL,
  body TEXT NOT NULL,
  basis TEXT NOT NULL,
  updated_at TEXT NOT NULL
);
CREATE TABLE qa_entries (
  id TEXT PRIMARY KEY,
  position INTEGER NOT NULL,
  topic TEXT NOT NULL,
  question TEXT NOT NULL,
  variants TEXT NOT NULL,
  keywords TEXT NOT NULL,
  answer TEXT NOT NULL,
  basis TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  common INTEGER NOT NULL,
  article_id TEXT,
  province_code TEXT
);
CREATE TABLE qa_homophones (characters TEXT PRIMARY KEY) WITHOUT ROWID;`;

/** Creates and fills the article and Q&A tables. The same content always gives the same rows. */
export function writeKnowledge(sqlite: Sqlite.Database): void {
  sqlite.exec(SCHEMA);
  const addArticle = sqlite.prepare(
    `INSERT INTO articles
     VALUES (@id, @position, @category, @title, @summary, @body, @basis, @updatedAt)`,
  );
  const addEntry = sqlite.prepare(
    `INSERT INTO qa_entries
     VALUES (@id, @position, @topic, @question, @variants, @keywords, @answer, @basis, @updatedAt,
       @common, @articleId, @provinceCode)`,
  );
  const addHomophones = sqlite.prepare("INSERT INTO qa_homophones VALUES (?)");

  sqlite.transaction(() => {
    readArticles().forEach((article, position) =>
      addArticle.run({ ...article, position }),
    );
    readQaEntries().forEach((entry, position) =>
      addEntry.run({
        ...entry,
        position,
        variants: JSON.stringify(entry.variants),
        keywords: JSON.stringify(entry.keywords),
        common: Number(entry.common),
      }),
    );
    homophones().forEach((characters) => addHomophones.run(characters));
  })();
}
