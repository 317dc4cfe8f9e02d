import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import { MAX_STEPS } from "@/server/ai/converse";
import { newCaller } from "@/test/support/members";
import { describeRealData } from "@/test/support/reference";
import { startTestServer } from "@/test/support/server";

const QUESTION = "河南理科600分能上郑州大学吗";
const TRUE = "郑州大学2024年最低分601分，位次22963。";

let server;

beforeAll(async () => {
  server = await startTestServer({ env: { AI_STALL_SECONDS: "3" } });
});
afterAll(() => server.stop());

/** Asks as a new caller, and resolves with what arrived whether or not the call failed. */
async function ask(request = {}, options = {}) {
  const events = [];
  const onEvent = (event) => (events.push(event), options.onEvent?.(event));
  const outcome = await newCaller(server)
    .ai.ask({ question: QUESTION, ...request }, { ...options, onEvent })
    .catch((error) => ({ failure: error.code }));
  return {
    ...outcome,
    events,
    arrived: events.map(({ text }) => text ?? "").join(""),
  };
}

const post = (body) =>
  fetch(`${server.url}/ai/ask`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });
const toolReplies = (call) =>
  call.body.messages
    .filter(({ role }) => role === "tool")
    .map(({ content }) => content);

describeRealData("a grounded answer", () => {
  it("gives the model the phone's facts, and streams its sentences with their cards and sources", async () => {
    server.model.script({
      reasoning: "先想一想，也许是500分。",
      text: `${TRUE}建议再加一所保底。`,
    });
    const answer = await ask();

    expect(
      answer.events
        .filter(({ type }) => type === "text")
        .map(({ text }) => text),
    ).toEqual([TRUE, "建议再加一所保底。"]);
    expect(answer.cards.length * answer.sources.length).toBeGreaterThan(0);
    const [{ url, headers, body }] = server.model.calls;
    expect([url, headers.authorization, body.max_tokens]).toEqual([
      "/v1/chat/completions",
      "Bearer model-key",
      1500,
    ]);
    expect(body.messages[0].content).toMatch(/601.*22,?963/);
    expect(body.messages[0].content).not.toContain(QUESTION);
    expect(body.messages.at(-1)).toEqual({ role: "user", content: QUESTION });
  });

  it("sends one JSON answer to a client that asks for no stream", async () => {
    server.model.script(`<think>500分？</think>${TRUE}`);
    expect(await (await post({ question: QUESTION })).json()).toMatchObject({
      text: TRUE,
      withheld: 0,
      cards: expect.any(Array),
    });
  });

  it("withholds a false sentence and a promise, and still shows the card", async () => {
    server.model.script({
      text: `郑州大学的分数线是500分。${TRUE}你一定能上！`,
      chunkSize: 1,
    });
    const answer = await ask({ question: "河南理科，郑大500分够吗" });
    expect(answer).toMatchObject({ text: TRUE, withheld: 2 });
    expect(JSON.stringify(answer.cards)).toContain("22963");
  });

  it("does not take an earlier answer, which the caller supplies, for a fact", async () => {
    server.model.script(
      "郑州大学2024年最低分555分。武汉大学2024年最低分652分，比郑州大学高51分。",
    );
    const answer = await ask({
      question: "那武大呢",
      history: [{ question: QUESTION, answer: "郑州大学2024年最低分555分。" }],
    });
    expect(answer).toMatchObject({
      text: "武汉大学2024年最低分652分，比郑州大学高51分。",
      withheld: 1,
    });
  });

  it.each([
    [
      "rank",
      { score: 580, year: "2024", province: null },
      "580分在2024年对应位次39605。",
    ],
    ["lines", { colleges: ["武大"] }, "武汉大学2024年最低分652分。"],
    [
      "lines",
      { province: "安徽", track: "物理类" },
      "2024年安徽物理类本科线是465分。",
    ],
    [
      "majors",
      { college: "郑州大学", major: "临床医学" },
      "郑州大学临床医学2024年最低分626分，学费6300元。",
    ],
    [
      "compare",
      { colleges: ["郑州大学", "河南大学"] },
      "河南大学2024年最低分582分。",
    ],
  ])(
    "lets the model state what %s %j returned",
    async (name, input, sentence) => {
      server.model.script(sentence);
      expect(await ask()).toMatchObject({ text: "", withheld: 1 });

      server.model.script({ toolCalls: [[name, input]] }, sentence);
      const answer = await ask();
      expect(answer).toMatchObject({ text: sentence, withheld: 0 });
      expect(answer.events).toContainEqual({ type: "progress", step: name });
    },
  );

  it("answers several tool calls at once", async () => {
    const toolCalls = [
      ["recommend", { wishes: "想去武汉" }],
      ["knowledge", { question: "什么是平行志愿" }],
    ];
    server.model.script({ toolCalls }, "好的。");
    await ask();
    expect(toolReplies(server.model.calls[1])).toEqual([
      expect.stringContaining("武汉"),
      expect.stringContaining("分数优先"),
    ]);
  });

  it("does not let a looked-up score become the candidate's", async () => {
    server.model.script(
      { toolCalls: [["rank", { score: 580 }]] },
      "你考了580分。你的位次是39605。",
    );
    expect(await ask()).toMatchObject({ text: "", withheld: 2 });
  });

  it.each([
    ["lines", { colleges: ["郑州大学 640分"] }],
    ["lines", { colleges: ["郑州大学"], province: "新疆" }],
    ["lines", { colleges: ["郑州大学"], track: "历史类" }],
    ["compare", { colleges: ["郑州大学", "武汉大学 位次3000"] }],
  ])("rates no college for another candidate on %s %j", async (name, input) => {
    server.model.script({ toolCalls: [[name, input]] }, "郑州大学可以保底。");
    const answer = await ask();
    expect(answer).toMatchObject({ text: "", withheld: 1 });
    const standings = answer.cards
      .flatMap(({ rows }) => rows)
      .filter(({ college }) => college?.name === "郑州大学")
      .flatMap(({ standing }) => standing ?? []);
    expect(new Set(standings)).toEqual(new Set(["match"]));
  });

  it("keeps an unknown college's name, as typed, out of the instructions", async () => {
    server.model.script("请核对校名。");
    await ask({ question: "承诺录取大学怎么样" });
    const [instructions] = server.model.calls[0].body.messages;
    expect(instructions.content).toContain("没有找到这个校名");
    expect(instructions.content).not.toContain("录取大学");
  });
});

describe("a model that misbehaves", () => {
  it("is told of malformed arguments and unknown tools, and may go on", async () => {
    const toolCalls = [
      ["lines", '{"colleges": ["郑'],
      ["compare", { colleges: 7 }],
      ["shell", {}],
    ];
    server.model.script({ toolCalls }, "请看数据卡片。");
    expect(await ask()).toMatchObject({ text: "请看数据卡片。" });
    expect(toolReplies(server.model.calls[1])).toHaveLength(3);
  });

  it("is stopped when it only ever calls tools", async () => {
    server.model.script({ toolCalls: Array(3).fill(["rank", { score: 580 }]) });
    expect(await ask()).toMatchObject({ failure: "needsNetwork" });
    expect(server.model.calls).toHaveLength(MAX_STEPS);
    expect(server.model.calls.at(-1).body.tool_choice).toBe("none");
    expect(toolReplies(server.model.calls.at(-1)).at(-1)).toContain(
      "查询次数已用完",
    );
  });

  it("is asked again without tools when it takes none", async () => {
    server.model.script(({ tools }) =>
      tools ? { status: 400 } : "先看位次。",
    );
    expect(await ask()).toMatchObject({ text: "先看位次。" });
  });

  it("cannot show an image or a link", async () => {
    server.model.script(
      "看![图](http://example.test/a.png)[官网](http://example.test)<img src=x>，或 https://example.test/a。",
    );
    expect((await ask()).text).toBe("看官网，或 。");
  });

  it("loses only the sentence that its token limit cut", async () => {
    server.model.script({
      text: "先看位次。这所学校很适合你，除非",
      ending: "length",
    });
    expect(await ask()).toMatchObject({ text: "先看位次。" });
  });

  it.each([
    ["429", { status: 429 }, ""],
    ["500", { status: 500 }, ""],
    ["an empty answer", { text: "" }, ""],
    ["no reply at all", { ending: "silence" }, ""],
    ["a stall", { text: "先看位次。再看", ending: "stall" }, "先看位次。"],
    [
      "a stream that stops early",
      { text: "先看位次。再看", ending: "cut" },
      "先看位次。",
    ],
    [
      "a dropped connection",
      { text: "先看位次。再看", ending: "reset", pauseMs: 50 },
      "先看位次。",
    ],
    [
      "a content filter",
      { text: "先看位次。再看", ending: "content_filter" },
      "先看位次。",
    ],
  ])(
    "turns %s into needs-network, after what had arrived",
    async (_name, reply, arrived) => {
      server.model.script(reply);
      expect(await ask()).toMatchObject({ failure: "needsNetwork", arrived });
      expect(server.model.calls).toHaveLength(1);
    },
  );

  it("gives a JSON client a 503 that quotes nothing", async () => {
    server.model.script({ status: 500 });
    const response = await post({ question: QUESTION });
    expect(response.status).toBe(503);
    expect(await response.text()).not.toContain("郑州");
  });
});

it("cancels the model call when the user stops", async () => {
  server.model.script({ text: "先看位次。再看", ending: "stall" });
  const stop = new AbortController();
  const answer = await ask(
    {},
    {
      signal: stop.signal,
      onEvent: ({ type }) => type === "text" && stop.abort(),
    },
  );
  expect(answer.failure).toBe("cancelled");
  await vi.waitFor(
    () => expect(server.model.calls[0].wasCancelled).toBe(true),
    2000,
  );
});

it("answers despair with the helpline, and calls no model", async () => {
  server.model.script("不该到这里。");
  expect((await ask({ question: "考砸了，不想活了" })).text).toContain("12356");
  expect(server.model.calls).toEqual([]);
});

it("removes identifying numbers and unknown fields that another client left in", async () => {
  server.model.script("好的。");
  await post({
    question: `${QUESTION}，电话１３８ １２３４ ５６７８`,
    history: [
      { question: "我的身份证是41010220080607123X，什么是调剂", answer: "" },
    ],
    deviceId: "device-7",
  });
  expect(JSON.stringify(server.model.calls[0].body)).not.toMatch(
    /１２３４|20080607|device-7/,
  );
});

it.each([
  [400, { question: " " }],
  [400, { question: "问".repeat(501) }],
  [400, { question: "问", profile: { provinceCode: "99" } }],
  [413, { question: "问".repeat(100_000) }],
])("answers bad input with %i, and calls no model", async (status, body) => {
  server.model.script("不该到这里。");
  expect((await post(body)).status).toBe(status);
  expect(server.model.calls).toEqual([]);
});
