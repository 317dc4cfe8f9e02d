import fc from "fast-check";
import { expect, it } from "vitest";

import {
  findSubject,
  meets,
  packRequirement,
  parseRequirement,
  SUBJECTS,
  unpackRequirement,
} from "./subjects";

it.each([
  ["不限", [], []],
  ["化学和物理", ["physics", "chemistry"], []],
  ["生物学和思想政治", ["biology", "politics"], []],
  ["物理或化学或生物", [], ["physics", "chemistry", "biology"]],
  ["首选历史，再选不限", ["history"], []],
  [
    "首选物理，再选化学、生物(2科必选)",
    ["physics", "chemistry", "biology"],
    [],
  ],
  ["首选物理，再选化学/地理（2选1）", ["physics"], ["chemistry", "geography"]],
])("reads the requirement %s", (text, allOf, anyOf) => {
  expect(parseRequirement(text)).toEqual({ allOf, anyOf });
});

it.each(["", "历中政治", "物理和体育"])(
  "never takes %j for no requirement",
  (text) => {
    expect(parseRequirement(text)).toBeNull();
  },
);

it("needs every 和 subject and one 或 subject", () => {
  const elected = ["physics", "biology", "geography"];
  const texts = ["不限", "物理和化学", "化学或生物", "化学或政治"];
  expect(texts.map((text) => meets(parseRequirement(text), elected))).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

it("finds a subject by either of its names", () => {
  expect([" 思想政治", "政治", "体育"].map(findSubject)).toEqual([
    "politics",
    "politics",
    undefined,
  ]);
});

it("stores any requirement without loss", () => {
  const subjects = fc.subarray([...SUBJECTS]);
  fc.assert(
    fc.property(subjects, subjects, (allOf, anyOf) => {
      expect(unpackRequirement(packRequirement({ allOf, anyOf }))).toEqual({
        allOf,
        anyOf,
      });
    }),
  );
});
