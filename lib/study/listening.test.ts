import { expect, test } from "vitest";

import { formatClock, lineAt } from "./listening";

test("the current line holds through a pause, and a seek that lands just short still finds its line", () => {
  const lines = [{ start: 1 }, { start: 5 }, { start: 20 }];
  expect(
    [0, 1, 4.5, 4.97, 19, 500].map((seconds) => lineAt(lines, seconds)),
  ).toEqual([-1, 0, 0, 1, 1, 2]);
});

test("the clock shows minutes and seconds", () => {
  expect([0, 59.9, 60, 3725].map(formatClock)).toEqual([
    "0:00",
    "0:59",
    "1:00",
    "62:05",
  ]);
});
