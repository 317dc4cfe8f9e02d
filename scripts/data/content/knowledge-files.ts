import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import sortBy from "lodash/sortBy";
import { parse } from "yaml";
import { z } from "zod";

import { type Article, ARTICLE_CATEGORIES } from "@/lib/knowledge/article";
import { QA_TOPICS, type QaEntry } from "@/lib/knowledge/qa";

import { provinceEntries } from "./province-entries";

const CONTENT = path.resolve(__dirname, "../../../content");

const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const text = z.string().trim().min(1);

const articleSchema = z.strictObject({
  id: slug,
  category: z.enum(ARTICLE_CATEGORIES),
  /** Its place within the category. */
  order: z.int().positive(),
  title: text,
  summary: text,
  basis: text,
  updatedAt: z.iso.date(),
  body: text,
});

const qaFileSchema = z.strictObject({
  updatedAt: z.iso.date(),
  /** Holds for each entry that names no basis of its own. */
  basis: text,
  entries: z.array(
    z.strictObject({
      id: slug,
      question: text,
      variants: z.array(text).min(3),
      keywords: z.array(text).min(1),
      answer: text,
      basis: text.optional(),
      article: slug.optional(),
      common: z.boolean().default(false),
    }),
  ),
});

function validate<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  file: string,
) {
  const result = schema.safeParse(value);
  if (!result.success)
    throw new Error(`content/${file}\n${z.prettifyError(result.error)}`);
  return result.data;
}

const read = (file: string) => readFileSync(path.join(CONTENT, file), "utf8");

export function readArticles(): Article[] {
  const articles = readdirSync(path.join(CONTENT, "articles"))
    .filter((name) => name.endsWith(".md"))
    .map((name) => {
      const file = `articles/${name}`;
      const [, frontMatter = "", body] =
        /^---$(.*?)^---$(.*)/ms.exec(read(file)) ?? [];
      const id = path.basename(name, ".md");
      return validate(articleSchema, { ...parse(frontMatter), id, body }, file);
    });
  return sortBy(
    articles,
    ({ category }) => ARTICLE_CATEGORIES.indexOf(category),
    "order",
    "id",
  );
}

export function readQaEntries(): QaEntry[] {
  return QA_TOPICS.flatMap((topic) => {
    if (topic === "provinces") return provinceEntries();
    const file = `qa/${topic}.yaml`;
    const { entries, ...shared } = validate(
      qaFileSchema,
      parse(read(file)),
      file,
    );
    return entries.map(({ article, ...entry }) => ({
      ...shared,
      ...entry,
      topic,
      articleId: article ?? null,
      provinceCode: null,
    }));
  });
}
