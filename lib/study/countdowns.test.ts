import fc from "fast-check";
import { expect, test } from "vitest";

import { inChinese } from "@/lib/i18n";
import { anyInstant, anyZone, inZone } from "@/test/support/time-zones";

import { arrangeCountdowns, shareElapsed } from "./countdowns";
import { addDays, dayOf } from "./days";

const listAt = (time, changes = {}) =>
  arrangeCountdowns(
    inChinese,
    { saved: [], deletedIds: [], ...changes },
    new Date(time),
  );
const daysTo = (date, time) =>
  listAt(time, { saved: [{ id: "own", label: "期末", date }] }).find(
    ({ id }) => id === "own",
  ).days;

test.each(["2027-01-08T00:01", "2027-01-08T23:59"])(
  "the coming exams at %s",
  (time) => {
    expect(
      listAt(time).map(({ date, days, isEstimate }) => [
        date,
        days,
        isEstimate,
      ]),
    ).toEqual([
      ["2027-06-07", 150, false],
      ["2027-06-12", 155, true],
      ["2027-12-18", 344, true],
      ["2027-12-25", 351, true],
    ]);
  },
);

test("an exam is today, then done for a month beside next year's", () => {
  expect(listAt("2027-06-07T23:59")[0]).toMatchObject({
    id: "gaokao-2027",
    days: 0,
  });
  const after = listAt("2027-06-08T00:00");
  expect(after.slice(-2)).toMatchObject([
    { id: "gaokao-2028", days: 365 },
    { id: "gaokao-2027", days: -1 },
  ]);
  expect(listAt("2027-08-01T00:00").map(({ id }) => id)).not.toContain(
    "gaokao-2027",
  );
});

test("an edit replaces a suggested exam, and a deletion removes that sitting only", () => {
  const changes = {
    saved: [{ id: "cetJune-2027", label: "六级", date: "2027-06-19" }],
    deletedIds: ["gaokao-2027"],
  };
  expect(listAt("2027-01-08T12:00", changes)).toMatchObject([
    { label: "六级", days: 162, isEstimate: false },
    { id: "cetDecember-2027" },
    { id: "postgrad-2027" },
  ]);
  expect(listAt("2028-01-08T12:00", changes)[0].id).toBe("gaokao-2028");
});

test("each exam always has exactly one sitting to come, and estimates fall on Saturdays", () => {
  fc.assert(
    fc.property(anyInstant, anyZone, (now, zone) => {
      const coming = inZone(zone, () => listAt(now)).filter(
        ({ days }) => days >= 0,
      );
      expect(coming.map(({ id }) => id.split("-")[0]).sort()).toEqual([
        "cetDecember",
        "cetJune",
        "gaokao",
        "postgrad",
      ]);
      for (const { date } of coming.filter(({ isEstimate }) => isEstimate))
        expect(new Date(date).getUTCDay()).toBe(6);
    }),
  );
});

test("days are calendar days from the local date, at any hour in any zone", () => {
  fc.assert(
    fc.property(
      anyInstant,
      anyZone,
      fc.integer({ min: -400, max: 800 }),
      (now, zone, days) => {
        expect(inZone(zone, () => daysTo(addDays(dayOf(now), days), now))).toBe(
          days,
        );
      },
    ),
    // Chile's clocks skip midnight on that day.
    { examples: [[new Date("2027-09-05T15:00Z"), "America/Santiago", 10]] },
  );
});

test("the ring fills over the last year", () => {
  expect([700, 365, 73, 0, -5].map(shareElapsed)).toEqual([0, 0, 0.8, 1, 1]);
});
