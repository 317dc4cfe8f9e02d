import { expect, test } from "vitest";

import { i18n, LANGUAGES } from "@/lib/i18n";
import { aProfile } from "@/test/support/admissions";

import { findSubjectsFault } from "./electives";
import { describeChoice, PRIORITY_CHOICES } from "./priorities";
import { profileSchema, reviseProfile } from "./profile";
import { findProvince } from "./provinces";

test("a whole profile passes, with any catalogue code as a field", () => {
  const profile = aProfile({
    slipRank: 9000,
    priorities: [
      { key: "field", weight: 3, values: ["law", "0809", "030101K"] },
    ],
  });
  expect(profileSchema.parse(profile)).toEqual(profile);
});

test.each([
  ["score", { score: 751 }],
  ["score", { provinceCode: "31", track: "general", score: 680 }],
  ["provinceCode", { provinceCode: "99" }],
  ["track", { track: "science" }],
  ["slipRank", { slipRank: 0 }],
  ["subjects", { subjects: ["history", "politics", "geography"] }],
  ["priorities", { priorities: [{ key: "tag", weight: 4, values: ["985"] }] }],
  [
    "priorities",
    { priorities: [{ key: "region", weight: 1, values: ["constructor"] }] },
  ],
])("a bad %s is refused: %j", (field, change) => {
  expect(
    profileSchema.safeParse(aProfile(change)).error.issues[0].path[0],
  ).toBe(field);
});

test.each([
  ["浙江", "general", "physics biology technology", null],
  ["山东", "general", "physics biology technology", "notOffered"],
  ["山东", "general", "physics history biology", null],
  ["湖北", "physics", "physics history biology", "firstChoice"],
  ["湖北", "physics", "chemistry biology geography", "firstChoice"],
  ["湖北", "physics", "physics biology", "count"],
  ["湖北", "physics", "physics biology biology", "count"],
])("%s %s with %s: %s", (province, track, subjects, fault) => {
  expect(
    findSubjectsFault(findProvince(province), track, subjects.split(" ")),
  ).toBe(fault);
});

test.each([{ score: 601 }, { provinceCode: "43" }, { track: "history" }])(
  "%j clears the slip rank and the line answer",
  (change) => {
    const revised = reviseProfile(
      aProfile({ slipRank: 9000, aboveLine: true }),
      change,
    );
    expect(revised).toMatchObject({
      ...change,
      slipRank: undefined,
      aboveLine: undefined,
    });
  },
);

test("choosing the same answer again clears nothing", () => {
  const profile = aProfile({ slipRank: 9000, aboveLine: true });
  expect(
    reviseProfile(profile, { provinceCode: "42", score: profile.score }),
  ).toEqual(profile);
});

test("track and subjects are kept only while they fit", () => {
  expect(reviseProfile(aProfile(), { track: "history" }).subjects).toEqual([
    "history",
  ]);
  const inShandong = reviseProfile(aProfile(), { provinceCode: "37" });
  expect(inShandong).toMatchObject({
    track: "general",
    subjects: aProfile().subjects,
  });
  expect(reviseProfile(inShandong, { provinceCode: "41" })).toMatchObject({
    track: undefined,
    subjects: [],
  });
});

test.each(LANGUAGES)("every choice has its own name in %s", (language) => {
  for (const [key, values] of Object.entries(PRIORITY_CHOICES)) {
    const names = values.map((value) =>
      describeChoice(i18n.getFixedT(language), key, value),
    );
    expect(new Set(names).size).toBe(values.length);
    expect(names.join()).not.toMatch(/advice\.|terms\.|{{/);
  }
});
