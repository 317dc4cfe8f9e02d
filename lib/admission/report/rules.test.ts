import fc from "fast-check";
import { expect, test } from "vitest";

import { i18n, LANGUAGES } from "@/lib/i18n";
import {
  admissionsOf,
  aMajor,
  anOffer,
  aProfile,
  kinds,
} from "@/test/support/admissions";

import { meets } from "../subjects";
import { BAND_CAP, bandOfRatio, BANDS } from "./bands";
import { countMatches, listBand } from "./browse";
import { buildReport } from "./build";
import { describeNotice, describeReason } from "./describe";
import { judgeCollege } from "./verdict";

const years = (around) =>
  fc.array(fc.integer({ min: around, max: Math.round(around * 1.5) }), {
    minLength: 1,
    maxLength: 2,
  });

const anyMajor = (around) =>
  fc.tuple(
    years(around),
    fc.record({
      codes: fc.subarray(["030101K", "080901"]),
      needs: fc.subarray(["chemistry", "biology"]),
      tuition: fc.constantFrom(null, 5000, 26_000),
    }),
  );

const anyCollege = fc.integer({ min: 5000, max: 40_000 }).chain((around) =>
  fc.record({
    lines: years(around),
    majors: fc
      .array(anyMajor(around), { maxLength: 4 })
      .map((majors) =>
        majors.map((facts, index) => aMajor(`专业${index}`, ...facts)),
      ),
    tags: fc.subarray(["985", "211"]),
    provinceCode: fc.constantFrom("11", "42"),
    ownership: fc.constantFrom("public", "private"),
  }),
);

const anyAdmissions = fc
  .array(anyCollege, { minLength: 1, maxLength: 90, size: "max" })
  .map((colleges) =>
    admissionsOf(
      colleges.map(({ lines, ...college }, index) =>
        anOffer(`校${index}`, lines, college),
      ),
    ),
  );

const PRIORITIES = [
  { key: "region", weight: 1, values: ["capital"] },
  { key: "tag", weight: 3, values: ["985"] },
  { key: "type", weight: 1, values: ["normal"] },
  { key: "field", weight: 2, values: ["law"] },
  { key: "cost", weight: 2, values: ["8000"] },
];

const anyProfile = fc
  .record({
    slipRank: fc.integer({ min: 1, max: 60_000 }),
    subjects: fc
      .subarray(["chemistry", "biology", "geography"], {
        minLength: 2,
        maxLength: 2,
      })
      .map((two) => ["physics", ...two]),
    priorities: fc.subarray(PRIORITIES),
  })
  .map(aProfile);

const always = (name, check) =>
  test(name, () =>
    fc.assert(
      fc.property(
        anyAdmissions,
        anyProfile,
        (admissions, profile) =>
          void check(buildReport(admissions, profile), admissions, profile),
      ),
      { numRuns: 40 },
    ),
  );

always(
  "an item's band follows from its own lines",
  ({ items }, _, { slipRank }) => {
    for (const { lines, refRank, ratio, band } of items) {
      const ranks = lines
        .filter((line) => line.counted)
        .map((line) => line.rank);
      expect(refRank).toBe((ranks[0] + ranks.at(-1)) / 2);
      expect([ratio, band]).toEqual([
        slipRank / refRank,
        bandOfRatio(slipRank / refRank),
      ]);
    }
  },
);

always(
  "a band holds ten different colleges, or all that it has, best match first",
  ({ items, counts }, admissions, profile) => {
    expect(new Set(items.map((item) => item.college.id)).size).toBe(
      items.length,
    );
    for (const band of BANDS) {
      const scores = items
        .filter((item) => item.band === band)
        .map((item) => item.matchScore);
      expect(listBand(admissions, profile, band)).toHaveLength(counts[band]);
      expect(scores).toHaveLength(Math.min(BAND_CAP, counts[band]));
      expect(scores).toEqual([...scores].sort((a, b) => b - a));
    }
  },
);

always(
  "no better match is left out of reach or match",
  ({ items }, admissions, profile) => {
    for (const band of ["reach", "match"]) {
      const best = listBand(admissions, profile, band)
        .map((item) => item.matchScore)
        .sort((a, b) => b - a);
      expect(
        items
          .filter((item) => item.band === band)
          .map((item) => item.matchScore),
      ).toEqual(best.slice(0, BAND_CAP));
    }
  },
);

always(
  "every major is open and within reach, wanted ones first",
  ({ items }, _, { subjects }) => {
    for (const { majors } of items) {
      expect(
        majors.filter(
          (major) => !meets(major.requirement, subjects) || major.ratio > 1.25,
        ),
      ).toEqual([]);
      expect(majors).toEqual([...majors].sort((a, b) => b.wanted - a.wanted));
    }
  },
);

always(
  "a verdict agrees with the report, and a better rank never lowers the odds",
  ({ items }, admissions, profile) => {
    for (const item of items) {
      expect(judgeCollege(admissions, profile, item.college)).toMatchObject({
        outcome: item.band,
        item,
      });
      const { odds } = judgeCollege(
        admissions,
        { ...profile, slipRank: Math.ceil(profile.slipRank * 0.9) },
        item.college,
      ).item;
      expect(item.odds > 0 && item.odds <= odds && odds < 1).toBe(true);
    }
  },
);

always(
  "step 3 counts the colleges that a priority would match",
  (_, admissions, profile) => {
    const counts = countMatches(admissions, { ...profile, priorities: [] });
    for (const priority of PRIORITIES) {
      const all = BANDS.flatMap((band) =>
        listBand(admissions, { ...profile, priorities: [priority] }, band),
      );
      expect(counts.of(priority.key, priority.values)).toBe(
        all.filter((item) => item.matchScore === 1).length,
      );
    }
  },
);

always("a report survives JSON, and states the rules of the form", (report) => {
  expect(JSON.parse(JSON.stringify(report))).toEqual(report);
  expect(kinds(report.notices).slice(-4)).toEqual([
    "form",
    "listOrder",
    "withdrawal",
    "lastWord",
  ]);
});

always(
  "every sentence is whole in both languages",
  ({ items, notices, emptyBands }) => {
    for (const t of LANGUAGES.map((language) => i18n.getFixedT(language))) {
      const sentences = [
        ...[...notices, ...Object.values(emptyBands)].map((notice) =>
          describeNotice(t, notice),
        ),
        ...items.flatMap((item) =>
          item.reasons.map((reason) => describeReason(t, reason)),
        ),
      ];
      expect(sentences.join()).not.toMatch(
        /{{|\$t|advice\.|terms\.|undefined|NaN/,
      );
    }
  },
);
