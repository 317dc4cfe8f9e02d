import fc from "fast-check";
import { expect, test } from "vitest";

import { createAssistant } from "@/db/assistant";
import { PROVINCES } from "@/lib/admission/provinces";
import { contextOf, converse, loadCases } from "@/scripts/eval-assistant/cases";
import { scoreAnswer } from "@/scripts/eval-assistant/score";
import { describeRealData } from "@/test/support/reference";

import { answerToText } from "./plain-text";
import { startersFor } from "./starters";

const today = new Date(2027, 0, 8);
const SLOW = 120_000;

describeRealData("the assistant", (db) => {
  const assistant = createAssistant(db);
  const say = async (text) =>
    answerToText(await assistant.ask(text, { today }));

  test(
    "answers the tuned questions, in JSON that can be stored and with no promise",
    { timeout: SLOW },
    async () => {
      const misses = [];
      for (const testCase of loadCases("tuned")) {
        const answer = await converse(
          assistant,
          testCase.turns,
          await contextOf(db, testCase),
        );
        const { faults } = scoreAnswer(answer, testCase);
        if (faults.length > 0) misses.push([testCase.turns, faults]);
        expect(JSON.parse(JSON.stringify(answer))).toEqual(answer);
        if (answer.cards.some(({ rows }) => rows.some((row) => row.standing)))
          expect(answer.notes.join("")).toContain("不是录取承诺");
      }
      expect(misses).toEqual([]);
    },
  );

  test("gives every college of a report the report's own band and odds", async () => {
    const context = await contextOf(db, {
      profile: "henan",
      isReportOpen: true,
    });
    expect(context.report.items).toHaveLength(30);
    for (const { college, band, odds } of context.report.items) {
      const { cards } = await assistant.ask(`我能上${college.name}吗`, context);
      expect(cards[0].rows).toMatchObject([
        { college: { id: college.id }, standing: band, odds },
      ]);
    }
  });

  test(
    "knows every college by its full name inside a question",
    { timeout: SLOW },
    async () => {
      const misread = [];
      for (const { id, name } of (await assistant.lexicon()).colleges) {
        const { intent, colleges, candidate } = await assistant.understand(
          `湖北物理600能上${name}吗`,
          { today },
        );
        if (
          intent !== "chance" ||
          candidate.score !== 600 ||
          colleges.map((college) => college.id).join() !== id
        )
          misread.push(name);
      }
      expect(misread).toEqual([]);
    },
  );

  test("can answer whatever it suggests", { timeout: SLOW }, async () => {
    const deadEnds = new Set();
    async function follow(text, context, depth) {
      const answer = await assistant.ask(text, context);
      if (answer.stance === "unsure" || answer.text.includes("不太确定"))
        deadEnds.add(text);
      for (const next of depth > 0 ? answer.followUps : [])
        await follow(
          next,
          { ...context, previous: answer.question },
          depth - 1,
        );
    }
    for (const setting of [
      {},
      { profile: "henan" },
      { profile: "zhejiang", isReportOpen: true },
    ]) {
      const context = await contextOf(db, setting);
      for (const text of [
        ...startersFor(context),
        ...startersFor(context, "郑州大学"),
        "山东600位次",
      ])
        await follow(text, context, 2);
    }
    expect([...deadEnds]).toEqual([]);
  });

  test("says that a year is not held, and never calls 2024 last year", async () => {
    const text = await say("郑大去年在河南理科多少分");
    expect(text).toMatch(/^我这里没有 2026 年的数据/);
    expect(text).not.toContain("去年");
  });

  test("gives no figure for a college that it had to guess, or for a pool that the tables leave out", async () => {
    expect(await say("北京财经大学在河南理科多少分")).not.toMatch(/\d{3} 分/);
    expect(await say("新疆单列类450能报哪些")).not.toMatch(/\d{3} 分/);
  });

  test("leads with the advice when a major's description is not what was asked", async () => {
    expect(await say("数学不好能学计算机吗")).toMatch(/^数学或物理不好/);
    expect(await say("人工智能专业都学些啥")).toMatch(/^人工智能属于/);
  });

  test("puts the helpline before everything else in the message", async () => {
    const answer = await assistant.ask("河南理科300分能上郑大吗 不想活了", {
      today,
    });
    expect(answer.text).toContain("12356");
    expect(answer.cards).toEqual([]);
  });

  test.each([..."哈嗯谢1", "武大", "某某大学,", "600分"])(
    "reads %s repeated up to the limit without hanging",
    async (part) => {
      expect(await say(`${part.repeat(500).slice(0, 499)}x`)).not.toBe("");
    },
  );

  test(
    "any jumble of turns gets a whole answer",
    { timeout: SLOW },
    async () => {
      const words =
        "理科 历史 物化 600 0分 950分 2万3 第1名 24年 去年 山大 清北 武大 某某大学 计算机 学医 985 不出省 专科 能上吗 多少分 位次 哪个好 能报啥 学费 最稳 那 呢 和 换一批 第二个 超一本线30分 本科线 ** [x](y) 😀 %".split(
          " ",
        );
      const places = PROVINCES.filter(({ name }) =>
        /北京|西藏|河南|山西/.test(name),
      ).map(({ name }) => name);
      const turn = fc
        .array(fc.constantFrom(...words, ...places, " "), { maxLength: 6 })
        .map((parts) => parts.join(""));
      await fc.assert(
        fc.asyncProperty(
          fc.array(turn, { minLength: 1, maxLength: 4 }),
          async (turns) => {
            const answer = await converse(assistant, turns, { today });
            expect(answer.text).not.toBe("");
            expect(answerToText(answer)).not.toMatch(
              /undefined|null|NaN|Infinity|false|\[|\{\{|「」/,
            );
          },
        ),
        { numRuns: 200 },
      );
    },
  );
});
