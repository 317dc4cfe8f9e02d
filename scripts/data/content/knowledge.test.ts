import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import Sqlite from "better-sqlite3";
import { describe, expect, onTestFinished, test } from "vitest";

import { openNodeDatabase } from "@/db/node";
import {
  listArticles,
  listQaEntries,
  loadQaSearch,
} from "@/db/reference/knowledge";
import { PROVINCES } from "@/lib/admission/provinces";

import { writeKnowledge } from "./knowledge";
import { readArticles, readQaEntries } from "./knowledge-files";

const articles = readArticles();
const entries = readQaEntries();

const idsOf = (items) => items.map(({ id }) => id);
const answerOf = (id) => entries.find((entry) => entry.id === id).answer;
const bodyOf = (id) => articles.find((article) => article.id === id).body;

function compile() {
  const sqlite = new Sqlite(":memory:");
  writeKnowledge(sqlite);
  return sqlite;
}

describe("the compiled content", () => {
  test("is the same bytes each time", () => {
    expect(compile().serialize().equals(compile().serialize())).toBe(true);
  });

  test("reads back as it was written, and can be searched", async () => {
    const folder = mkdtempSync(path.join(tmpdir(), "knowledge-"));
    const file = path.join(folder, "knowledge.db");
    await compile().backup(file);
    const db = openNodeDatabase(file);
    onTestFinished(() => {
      db.close();
      rmSync(folder, { recursive: true });
    });

    expect(await listQaEntries(db)).toEqual(entries);
    expect(await listArticles(db)).toEqual(
      articles.map((article) => ({ ...article, order: undefined })),
    );
    expect((await loadQaSearch(db))("平行自愿")[0].entry.id).toBe(
      "parallel-choice",
    );
  });
});

describe("articles", () => {
  test("number at least 36, besides six on scams", () => {
    const scams = articles.filter(({ category }) => category === "scam");
    expect(scams.length).toBeGreaterThanOrEqual(6);
    expect(articles.length - scams.length).toBeGreaterThanOrEqual(36);
  });

  test("each have 800 Chinese characters and a table", () => {
    const thin = articles.filter(
      ({ body }) =>
        body.match(/\p{sc=Han}/gu).length < 800 || !/^\| -+ \|/m.test(body),
    );
    expect(idsOf(thin)).toEqual([]);
  });

  test("keep tables to the three columns that fit a phone", () => {
    expect(
      idsOf(articles.filter(({ body }) => /^(\| -+ ){4}/m.test(body))),
    ).toEqual([]);
  });
});

describe("answers", () => {
  test("number at least 150 besides the provinces', and open with a paragraph", () => {
    expect(
      entries.filter(({ provinceCode }) => !provinceCode).length,
    ).toBeGreaterThanOrEqual(150);
    expect(
      idsOf(entries.filter(({ answer }) => /^[-#|]/.test(answer))),
    ).toEqual([]);
  });

  test("link only to articles that exist", () => {
    const known = [null, ...idsOf(articles)];
    expect(
      idsOf(entries.filter(({ articleId }) => !known.includes(articleId))),
    ).toEqual([]);
  });

  test("give each province's rule with its year", () => {
    expect(answerOf("form-21")).toMatch(/2026 年.*112 个.*没有专业调剂/s);
    expect(answerOf("form-23")).toMatch(/2024 年.*40 个院校专业组/);
    expect(answerOf("form-65")).toContain(
      "2027 年起实行新高考，志愿设置很可能改变",
    );
    expect(answerOf("exam-31")).toContain("660 分");
    expect(answerOf("exam-33")).toContain("技术");
  });
});

test("provinces listed in prose agree with the table of provinces", () => {
  const namedIn = (text) => PROVINCES.filter(({ name }) => text.includes(name));
  const byMajor = PROVINCES.filter(({ form }) => form.unit === "major");
  expect(namedIn(answerOf("major-plus-college"))).toEqual(byMajor);
  expect(namedIn(answerOf("mode-3-3"))).toEqual(
    PROVINCES.filter(({ reformMode }) => reformMode === "new3+3"),
  );
  for (const { name, form } of byMajor) {
    expect(bodyOf("major-plus-college")).toMatch(
      new RegExp(`${name}.*\\| ${form.choices} `),
    );
  }
  for (const { name, reformYear } of PROVINCES) {
    expect(bodyOf("new-gaokao")).toMatch(
      new RegExp(`\\| ${reformYear} .*${name}`),
    );
  }
});

test("no bold starts or ends on punctuation beside a letter, where Markdown prints the asterisks", () => {
  const texts = [
    ...articles.map(({ body }) => body),
    ...entries.map(({ answer }) => answer),
  ];
  const broken = texts.flatMap((text) =>
    [...text.matchAll(/(?<=(.?))\*\*(.+?)\*\*(?=(.?))/g)]
      .map(
        ([, before, bold, after]) => `${before || " "}${bold}${after || " "}`,
      )
      .filter((span) =>
        /^[\p{L}\p{N}][\p{P}\p{S}]|[\p{P}\p{S}][\p{L}\p{N}]$/u.test(span),
      ),
  );
  expect(broken).toEqual([]);
});
