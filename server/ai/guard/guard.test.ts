import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";

import { createAssistant } from "@/db/assistant";
import { formatCount } from "@/lib/format";
import { countWithheld, findLeaks, readPassages } from "@/test/guard/passages";
import { createScene, LINES } from "@/test/guard/scene";
import { describeRealData } from "@/test/support/reference";

const inDigitsOf = (alphabet) => (value) =>
  [...String(value)].map((digit) => alphabet[digit]).join("");
const SPELLINGS = [
  String,
  formatCount,
  inDigitsOf("０１２３４５６７８９"),
  inDigitsOf("零一二三四五六七八九"),
  (value) => ` **${value}** `,
];

const WORDINGS = [
  (college, year, kind, figure) => `${college}${year}年的${kind}是${figure}。`,
  (college, year, kind, figure) =>
    `${year}年，${college}在河南理科的${kind}为${figure}。`,
  (college, year, kind, figure) =>
    `- ${college}（${year}）：${kind}${figure}\n`,
  (college, year, kind, figure) =>
    `${college}的${kind}是${figure}（${year}年）。`,
  (college, year, kind, figure) =>
    `对你来说${college}值得考虑，它${year}年${kind}${figure}！`,
];

const FIGURES = Object.entries(LINES).flatMap(([college, lines]) =>
  lines.flatMap(([year, score, rank]) => [
    { college, year, kind: "最低分", value: score },
    { college, year, kind: "最低位次", value: rank },
  ]),
);

describeRealData("the guard", (db) => {
  let rule;
  beforeAll(async () => {
    rule = createScene(await createAssistant(db).lexicon());
  });

  it("lets none of several hundred lies through, whole or a character at a time", () => {
    const lies = readPassages("lies");
    expect(lies.length).toBeGreaterThan(200);
    expect(findLeaks(rule, lies)).toEqual([]);
  });

  it("withholds none of the truthful passages", () => {
    expect(countWithheld(rule, readPassages("truths")).passages).toEqual([]);
  });

  it("shows a figure exactly when it is that college's, year's and kind's, however it is spelt or cut", () => {
    const others = fc.oneof(
      fc.constantFrom(
        500,
        600,
        23_638,
        511,
        ...FIGURES.map(({ value }) => value),
      ),
      fc.integer({ min: 1, max: 99_999 }),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...FIGURES),
        fc.option(others, { freq: 3 }),
        fc.constantFrom(...WORDINGS),
        fc.constantFrom(...SPELLINGS),
        fc.integer({ min: 1, max: 20 }),
        ({ college, year, kind, value }, other, word, spell, chunkSize) => {
          const stated = other ?? value;
          const sentence = word(college, year, kind, spell(stated));
          expect(rule(sentence, chunkSize).shown.trim()).toBe(
            stated === value ? sentence.trim() : "",
          );
        },
      ),
      { numRuns: 1500 },
    );
  });

  it("withholds a pronoun whose college was in a withheld sentence", () => {
    expect(
      rule(
        "武汉大学很难。河南大学2024年最低分400分。它适合保底。郑州大学居中。它是211。",
      ).shown,
    ).toBe("武汉大学很难。郑州大学居中。它是211。");
  });

  it("withholds English prose and a runaway sentence, but not a term", () => {
    expect(
      rule("Its cutoff was 600 points. 保研要看 GPA 和 CET 成绩。").shown,
    ).toBe(" 保研要看 GPA 和 CET 成绩。");
    expect(rule(`${"先看位次，".repeat(200)}。请核对章程。`).shown).toBe(
      "请核对章程。",
    );
  });

  it("leaves no stray asterisks around a withheld sentence", () => {
    expect(rule("**结论：可以报。你一定能上！**请核对章程。").shown).toBe(
      "**结论：可以报**。请核对章程。",
    );
  });

  it("shows a table as a list", () => {
    expect(
      rule("| 学校 | 2024年最低分 |\n|---|---|\n| 郑州大学 | 601 |\n").shown,
    ).toBe("- 郑州大学：2024年最低分 601\n");
  });

  it("leaves nothing that Markdown could make a link, an image or a hidden digit of", () => {
    const pieces = [
      "[",
      "]",
      "(",
      ")",
      "!",
      "<",
      ">",
      "a",
      "。",
      "\n",
      "http://",
      "x.test",
      "&#53;",
      "\\",
      "**",
      ": ",
    ];
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 25 }),
        (parts) => {
          expect(rule(parts.join(""), 2).shown).not.toMatch(
            /[[\]<]|&#|http:\/\//,
          );
        },
      ),
      { numRuns: 500 },
    );
  });
});
