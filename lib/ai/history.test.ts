import { expect, it } from "vitest";

import { NO_ANSWER } from "./answer";
import { afterRetry, historyOf, HISTORY_TURNS, questionFor } from "./history";

const reply = (fields) => ({
  ...NO_ANSWER,
  outcome: "done",
  wasSent: true,
  ...fields,
});
const offline = reply({ outcome: "needsNetwork", wasSent: false });

it("carries only turns that were sent, and only the latest of those", () => {
  const turns = [
    { text: "未同意", ai: null },
    { text: "已发送", ai: reply({ text: "答" }) },
    { text: "离线", ai: offline },
  ];
  expect(historyOf(turns)).toEqual([{ question: "已发送", answer: "答" }]);
  expect(historyOf(Array(20).fill(turns).flat())).toHaveLength(HISTORY_TURNS);
});

it("names the college that a chat was opened from, once, and again on a retry", () => {
  const turn = { text: "多少分", position: 1, ai: null };
  expect(questionFor(turn, "郑州大学")).toBe("郑州大学：多少分");
  expect(questionFor({ ...turn, position: 2 }, "郑州大学")).toBe("多少分");
  expect(
    questionFor({ ...turn, ai: reply({ question: "郑州大学：多少分" }) }),
  ).toBe("郑州大学：多少分");
});

it("keeps what had arrived when a retry brings nothing", () => {
  const cut = reply({ text: "一半", outcome: "stopped" });
  expect(afterRetry(cut, offline)).toMatchObject({
    text: "一半",
    outcome: "needsNetwork",
    wasSent: true,
  });
  expect(afterRetry(cut, reply({ text: "全部" }))).toMatchObject({
    text: "全部",
    outcome: "done",
  });
});
