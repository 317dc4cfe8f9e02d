import { readFileSync } from "node:fs";

import { afterAll, beforeAll, expect, test } from "vitest";
import { parse } from "yaml";

import listed from "@/content/study/papers.json";
import { pinsOf } from "@/scripts/data/pins";
import { startTestServer } from "@/test/support/server";

import { addGaokaoPapers, addOwnMaterial } from "./shelves";

let server;
let own;
beforeAll(async () => {
  server = await startTestServer();
  own = await addOwnMaterial(server.db, server.settings.PAPERS_DIR);
});
afterAll(() => server.stop());

test("our own material says that a model wrote it, and never passes for a past paper", () => {
  expect(own).toHaveLength(listed.length);
  for (const { label, title, credit, format, fileSize } of own) {
    expect(["mock", "notes"]).toContain(label);
    expect(title).not.toContain("真题");
    expect(credit).toContain("AI 模型撰写");
    expect(fileSize).toBeLessThan(format === "pdf" ? 700_000 : 1_000_000);
  }
});

test.each(listed.filter(({ script }) => script))(
  "$id is built from its current source",
  async ({ id }) => {
    const sections = parse(readFileSync(`content/study/${id}.yaml`, "utf8"));
    const { transcript, questions } = await server.api.papers.script(id);
    const talk = transcript
      .filter(({ speaker }) => speaker)
      .map(({ speaker, text }) => `${speaker}: ${text}\n`);
    expect(talk.join("")).toBe(
      sections.map((section) => section.talk).join(""),
    );
    expect(
      questions.map((question) => ({
        ...question,
        answer: "ABCD"[question.answer],
      })),
    ).toEqual(sections.flatMap((section) => section.questions));
  },
);

test("the pinned gaokao papers are listed once each, the newest first, however often they are loaded", async () => {
  const sources = pinsOf("paper").map((pin) => ({
    ...pin,
    localPath: "content/study/built/calculus-notes.pdf",
  }));
  await addGaokaoPapers(server.db, server.settings.PAPERS_DIR, sources);
  await addGaokaoPapers(server.db, server.settings.PAPERS_DIR, sources);
  const papers = (await server.api.papers.list()).filter(
    ({ label }) => label === "pastPaper",
  );
  expect(papers.map(({ title }) => title)).toEqual(
    ["2026 年全国", "2025 年全国", "2024 年新高考", "2023 年新高考"].flatMap(
      (exam) => [`${exam} I 卷 · 数学`, `${exam} II 卷 · 数学`],
    ),
  );
  expect(papers[0].credit).toMatch(/deekur\/gaokaomath.*CC BY 4\.0/);
});
