import { expect, test } from "vitest";

import { daysUntil, nextGaokao } from "./calendar";

test.each([
  ["2027-01-08T00:01", 150],
  ["2027-01-08T23:59", 150],
  ["2027-01-09T00:00", 149],
  ["2027-06-07T15:00", 0],
  ["2027-06-08T00:00", -1],
])("at %s, 7 June is %i days away", (now, days) => {
  expect(daysUntil("2027-06-07", new Date(now))).toBe(days);
});

test("the next exam moves on only when this year's has ended", () => {
  expect(nextGaokao(new Date("2027-06-09T20:00"))).toBe("2027-06-07");
  expect(nextGaokao(new Date("2027-06-10T00:00"))).toBe("2028-06-07");
});
