import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { PROVINCES } from "@/lib/admission/provinces";
import { homophones } from "@/scripts/data/content/homophones";
import {
  readArticles,
  readQaEntries,
} from "@/scripts/data/content/knowledge-files";
import {
  QUESTION_SETS,
  readQuestions,
  scoreQuestions,
} from "@/scripts/eval-knowledge/score";

import { searchArticles } from "./article-search";
import { CONFIDENT, createQaSearch } from "./qa-search";

const entries = readQaEntries();
const search = createQaSearch(entries, homophones());
const firstId = (question, options) => search(question, options)[0]?.entry.id;

describe("the Q&A search", () => {
  test("answers each entry's own question with that entry, confidently", () => {
    const lost = entries.filter((entry) => {
      const [first] = search(entry.question);
      return first?.entry !== entry || first.confidence < CONFIDENT;
    });
    expect(lost.map(({ id }) => id)).toEqual([]);
  });

  test.each([
    ["平行自愿是啥", "parallel-choice"],
    ["要不要服从调济", "adjustment"],
    ["划档了咋整", "slipping"],
    ["什么专业考公有优势", "civil-service"],
    ["平行", "parallel-choice"],
    ["９８５　和 ２１１", "project-985-211"],
  ])("reads %s as %s", (question, id) => {
    expect(firstId(question)).toBe(id);
  });

  test.each([
    "",
    " ？",
    "还有吗",
    "红烧肉怎么做",
    "信用卡逾期有什么后果",
    "中考什么时候出分",
  ])("has no answer to %j", (question) => {
    expect(search(question)).toEqual([]);
  });

  test("takes the province from the question, else from the profile, else none", () => {
    for (const { code, name } of PROVINCES) {
      expect(firstId(`${name}能填几个志愿`, { provinceCode: "41" })).toBe(
        `form-${code}`,
      );
      expect(firstId("能填几个志愿", { provinceCode: code })).toBe(
        `form-${code}`,
      );
      expect(firstId(`${name}高考满分多少`)).toBe(`exam-${code}`);
    }
    expect(firstId("能填几个志愿")).toBe("how-many-choices");
  });

  test("does not advise accepting 调剂 where there is none", () => {
    expect(firstId("辽宁要不要服从调剂")).toBe("adjustment-21");
    expect(firstId("河南要不要服从调剂")).toBe("adjustment");
  });

  test("gives any text distinct matches, best first", () => {
    const piece = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom(...entries.map(({ question }) => question)),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 3 }), (pieces) => {
        const matches = search(pieces.join(""));
        const confidences = matches.map(({ confidence }) => confidence);
        expect(confidences).toEqual(
          confidences
            .filter((value) => value > 0 && value <= 1)
            .sort((a, b) => b - a),
        );
        expect(new Set(matches.map(({ entry }) => entry)).size).toBe(
          matches.length,
        );
      }),
    );
  });

  test("reads only the start of a huge paste", () => {
    expect(
      firstId("什么是平行志愿".repeat(100) + "助学贷款".repeat(100_000)),
    ).toBe("parallel-choice");
  });

  test("keeps its accuracy on the tuning questions", () => {
    const results = scoreQuestions(search, "tuning");
    expect(
      results.filter(({ isRight }) => isRight).length / results.length,
    ).toBeGreaterThan(0.95);
    expect(
      results.filter(
        ({ isOffTopic, isConfident }) => isOffTopic && isConfident,
      ),
    ).toEqual([]);
  });

  test("is scored against entries that exist", () => {
    const labels = QUESTION_SETS.flatMap(readQuestions).flatMap(
      ({ answers }) => answers,
    );
    expect(
      labels.filter((label) => !entries.some(({ id }) => id === label)),
    ).toEqual([]);
  });
});

describe("the article search", () => {
  const articles = readArticles();
  const found = (text) =>
    searchArticles(articles, text, search).map(({ id }) => id);

  test("lists everything for blank text, and nothing for a stranger", () => {
    expect(found(" ")).toHaveLength(articles.length);
    expect(found("红烧肉")).toEqual([]);
  });

  test("puts a title before a mention, and needs every word", () => {
    expect(found("赋分")[0]).toBe("scaled-scores");
    expect(found("赋分")).toContain("choose-subjects");
    expect(found("厦门　贵州")).toEqual(["campuses"]);
  });

  test("finds an article from a whole question with a typo", () => {
    expect(found("色若能学医吗")[0]).toBe("medical-limits");
  });
});
