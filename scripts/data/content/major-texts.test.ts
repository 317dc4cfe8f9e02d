import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { describe, expect, onTestFinished, test } from "vitest";

import { readMajorTexts } from "./major-texts";

/** Above this share of common character pairs, two intros read as one template. */
const MAX_OVERLAP = 0.5;

function bigramsOf({ name, intro }: { name: string; intro: string }) {
  const text = intro.replaceAll(name, "").replace(/\p{P}/gu, "");
  return new Set(Array.from(text.slice(1), (_, at) => text.slice(at, at + 2)));
}

function overlap(first: Set<string>, second: Set<string>) {
  let shared = 0;
  for (const bigram of first) if (second.has(bigram)) shared += 1;
  return shared / Math.min(first.size, second.size);
}

describe("the major descriptions", () => {
  const texts = readMajorTexts();
  const majors = [...texts.values()];

  test("cover the 816 majors of the catalogue once each", () => {
    expect(texts.size).toBe(816);
    expect(new Set(majors.map(({ name }) => name)).size).toBe(816);
  });

  test.each([
    ["080901", "计算机科学与技术"],
    ["030101K", "法学"],
    ["080910T", "数据科学与大数据技术"],
    ["0502100T", "语言学"],
  ])("keep the printed code %s for %s", (code, name) => {
    expect(texts.get(code)?.name).toBe(name);
  });

  test("have intros of 70 to 180 characters", () => {
    expect(
      majors.filter(({ intro }) => intro.length < 70 || intro.length > 180),
    ).toEqual([]);
  });

  test("give each major its own list of careers, without repeats", () => {
    const lists = new Set(majors.map(({ careers }) => careers.join()));
    expect(lists.size).toBe(majors.length);
    expect(
      majors.filter(({ careers }) => new Set(careers).size < careers.length),
    ).toEqual([]);
  });

  test("have no two intros alike once the name is removed", () => {
    const intros = majors.map((major) => ({
      name: major.name,
      bigrams: bigramsOf(major),
    }));
    const alike = intros.flatMap((first, at) =>
      intros
        .slice(at + 1)
        .filter(
          (second) => overlap(first.bigrams, second.bigrams) > MAX_OVERLAP,
        )
        .map((second) => `${first.name} / ${second.name}`),
    );
    expect(alike).toEqual([]);
  });

  test.each([
    ["070102", "属数学类"],
    ["082601", "不能报考医师资格"],
    ["101003", "医学影像学"],
    ["081805K", "招飞"],
    ["030601K", "体能测评"],
  ])("warn about %s with %s", (code, words) => {
    expect(texts.get(code)?.caution).toContain(words);
  });

  test.each([
    ["chemistry", "0703"],
    ["geology", "0709"],
    ["biology", "0710"],
    ["chemical engineering", "0813"],
    ["police technology", "0831"],
    ["medicine", "10"],
  ])("warn about colour vision throughout %s", (_, prefix) => {
    const unwarned = [...texts].filter(
      ([code, { caution }]) =>
        code.startsWith(prefix) && !caution?.includes("色弱"),
    );
    expect(unwarned).toEqual([]);
  });
});

describe("readMajorTexts", () => {
  const entry = "{ name: 哲学, intro: 简介, careers: [甲, 乙, 丙] }";

  function folderWith(files: Record<string, string>) {
    const folder = mkdtempSync(path.join(tmpdir(), "major-texts-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    for (const [file, source] of Object.entries(files)) {
      writeFileSync(path.join(folder, file), source);
    }
    return folder;
  }

  test("refuses a code described in two files", () => {
    const source = `"010101": ${entry}`;
    const folder = folderWith({ "a.yaml": source, "b.yaml": source });
    expect(() => readMajorTexts(folder)).toThrow("b.yaml: 010101 is already");
  });

  test("refuses an unquoted code, which YAML strips of its leading zero", () => {
    const folder = folderWith({ "a.yaml": `010101: ${entry}` });
    expect(() => readMajorTexts(folder)).toThrow(/a\.yaml.*10101/s);
  });
});
