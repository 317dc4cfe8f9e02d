import fc from "fast-check";
import { expect, test } from "vitest";

import { profileSchema } from "@/lib/admission/profile";
import { PROVINCES } from "@/lib/admission/provinces";
import { SUBJECTS } from "@/lib/admission/subjects";

import {
  answer,
  originOf,
  profileOf,
  setPriority,
  startDraft,
  typeScore,
} from "./draft";

const PROFILE = {
  provinceCode: "41",
  track: "physics",
  year: 2027,
  score: 600,
  slipRank: 45_887,
  aboveLine: true,
  subjects: ["physics", "chemistry", "biology"],
  priorities: [{ key: "tag", weight: 3, values: ["211"] }],
};
const filled = startDraft(PROFILE, 2027);

test("a flow that starts from a profile gives that profile back, also after a restart", () => {
  expect(profileOf(JSON.parse(JSON.stringify(filled)))).toEqual(PROFILE);
});

test.each([
  ["province", answer(filled, { provinceCode: "42" })],
  [
    "track",
    answer(filled, {
      track: "history",
      subjects: ["history", "politics", "geography"],
    }),
  ],
  ["score", typeScore(filled, "601")],
])(
  "a new %s clears the slip rank and the answer about the line",
  (_, draft) => {
    expect(profileOf(draft)).toMatchObject({
      slipRank: undefined,
      aboveLine: undefined,
    });
  },
);

test("another spelling of the same score keeps the slip rank", () => {
  expect(profileOf(typeScore(filled, "６００分"))).toEqual(PROFILE);
});

test("a score is judged by the province that is chosen now", () => {
  const threeSubjects = { subjects: PROFILE.subjects };
  const inHainan = typeScore(
    answer(filled, { provinceCode: "46", ...threeSubjects }),
    "780",
  );
  expect(profileOf(inHainan).score).toBe(780);
  expect(profileOf(answer(inHainan, { provinceCode: "31" }))).toBeNull();
});

test("a faulty rank blocks the profile, where an empty one does not", () => {
  expect(profileOf({ ...filled, rankText: "23.638" })).toBeNull();
  expect(profileOf({ ...filled, rankText: " " })).toMatchObject({
    slipRank: undefined,
  });
});

test("step 1 needs all three subjects, or the choice to go without", () => {
  const partial = answer(filled, { subjects: ["physics", "chemistry"] });
  expect(originOf(partial)).toBeNull();
  expect(originOf({ ...partial, subjectsUnknown: true }).subjects).toEqual([]);
});

test("a priority keeps its weight as its values change, and goes with its last value", () => {
  expect(
    setPriority(filled, "tag", { values: ["985"] }).answers.priorities,
  ).toEqual([{ key: "tag", weight: 3, values: ["985"] }]);
  expect(setPriority(filled, "tag", { values: [] }).answers.priorities).toEqual(
    [],
  );
});

test("no order of answers gives an invalid profile", () => {
  const move = fc.oneof(
    fc.constantFrom(...PROVINCES).map(
      ({ code }) =>
        (draft) =>
          answer(draft, { provinceCode: code }),
    ),
    fc
      .constantFrom("physics", "history", "general")
      .map((track) => (draft) => answer(draft, { track })),
    fc
      .subarray([...SUBJECTS], { maxLength: 4 })
      .map((subjects) => (draft) => answer(draft, { subjects })),
    fc
      .integer({ min: -5, max: 950 })
      .map((score) => (draft) => typeScore(draft, String(score))),
  );
  fc.assert(
    fc.property(fc.array(move, { maxLength: 5 }), (moves) => {
      const profile = profileOf(
        moves.reduce((draft, apply) => apply(draft), filled),
      );
      expect(profileSchema.nullable().safeParse(profile).error).toBeUndefined();
    }),
  );
});
