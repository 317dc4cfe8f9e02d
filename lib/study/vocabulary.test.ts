import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays } from "./days";
import { afterAnswer, formatPhonetic } from "./vocabulary";

test("a word known at first sight never comes back", () => {
  expect(afterAnswer(undefined, true, "2027-01-08")).toMatchObject({
    status: "known",
    due: null,
  });
});

test("a missed word comes back the next day and three days later", () => {
  const missed = afterAnswer(undefined, false, "2027-01-31");
  expect(missed).toMatchObject({ status: "learning", due: "2027-02-01" });
  const recalled = afterAnswer(missed, true, missed.due);
  expect(recalled).toMatchObject({ status: "learning", due: "2027-02-04" });
  expect(afterAnswer(recalled, true, recalled.due)).toMatchObject({
    status: "known",
    due: null,
  });
});

test("whatever came before, a miss is due tomorrow and a repeated answer changes nothing", () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.boolean(), fc.nat(5)), { minLength: 1 }),
      (answers) => {
        let today = "2027-01-08";
        let progress;
        for (const [isKnown, wait] of answers) {
          today = addDays(today, wait);
          progress = afterAnswer(progress, isKnown, today);
          if (!isKnown) expect(progress.due).toBe(addDays(today, 1));
          expect(afterAnswer(progress, isKnown, today)).toEqual(progress);
        }
      },
    ),
  );
});

test.each([
  ["di:l", "/diːl/"],
  [".ækə'demik", "/ˌækəˈdemik/"],
  ["ə.bri:vi'eiʃən", "/əˌbriːviˈeiʃən/"],
  ["'senti,mi:tə(r)", "/ˈsentiˌmiːtə(r)/"],
  ["ə'bju:s.ə'bju:z", "/əˈbjuːs/"],
  ["kɑ:st. kæst", "/kɑːst/"],
  ["'kɔndʌkt, -dəkt", "/ˈkɔndʌkt/"],
])("%s is printed as %s", (typed, printed) => {
  expect(formatPhonetic(typed)).toBe(printed);
});
