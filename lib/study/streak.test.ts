import fc from "fast-check";
import { expect, test } from "vitest";

import { anyInstant, anyZone, inZone } from "@/test/support/time-zones";

import { addDays, dayOf } from "./days";
import { streakOf } from "./streak";

const runEnding = (last, length) =>
  new Set(Array.from({ length }, (_, back) => addDays(last, -back)));
const anyDay = fc.nat(3000).map((offset) => addDays("2026-01-01", offset));
const anyLength = fc.integer({ min: 1, max: 60 });

test("no check-in is no streak", () => {
  expect(streakOf(new Set(), "2027-01-08")).toBe(0);
});

test("a streak lasts through the next day, grows by one with its check-in, and breaks at its end", () => {
  fc.assert(
    fc.property(anyDay, anyLength, anyZone, (last, length, zone) => {
      const at = (days, time) =>
        inZone(zone, () => dayOf(new Date(`${addDays(last, days)}T${time}`)));
      const days = runEnding(last, length);
      expect(streakOf(days, at(0, "23:59"))).toBe(length);
      expect(streakOf(days, at(1, "00:00"))).toBe(length);
      expect(streakOf(days, at(1, "23:59"))).toBe(length);
      expect(streakOf(days, at(2, "00:00"))).toBe(0);
      expect(streakOf(days.add(at(1, "00:01")), at(1, "12:00"))).toBe(
        length + 1,
      );
    }),
  );
});

test("after a missed day the count starts again", () => {
  fc.assert(
    fc.property(anyDay, anyLength, anyLength, (today, before, since) => {
      const days = new Set([
        ...runEnding(today, since),
        ...runEnding(addDays(today, -since - 1), before),
      ]);
      expect(streakOf(days, today)).toBe(since);
    }),
  );
});

test("a change of time zone after a check-in keeps the streak, unless it skips a whole date", () => {
  fc.assert(
    fc.property(
      anyInstant,
      anyZone,
      anyZone,
      anyLength,
      (now, from, to, length) => {
        const [left, arrived] = [from, to].map((zone) =>
          inZone(zone, () => dayOf(now)),
        );
        const skipped = arrived === addDays(left, 2);
        expect(streakOf(runEnding(left, length), arrived)).toBe(
          skipped ? 0 : length,
        );
      },
    ),
  );
});

test("the day is the local one", () => {
  const now = new Date("2027-01-08T16:30Z");
  expect(inZone("Asia/Shanghai", () => dayOf(now))).toBe("2027-01-09");
  expect(inZone("Europe/London", () => dayOf(now))).toBe("2027-01-08");
});

test("a check-in made with the clock set far ahead does not hide the real streak", () => {
  expect(
    streakOf(runEnding("2027-01-08", 5).add("2030-01-01"), "2027-01-08"),
  ).toBe(5);
});
