import { describe, expect, test } from "vitest";

import { inChinese } from "@/lib/i18n";
import {
  admissionsOf,
  aMajor,
  anOffer,
  aProfile,
  kinds,
  SCALE,
} from "@/test/support/admissions";

import { bandOfRatio } from "./bands";
import { addItem, listBand, removeItem } from "./browse";
import { buildReport } from "./build";
import { describeMajorVerdict, describeOdds, describeReason } from "./describe";
import { judgeCollege } from "./verdict";

const reportOn = (offers, fields, facts) =>
  buildReport(admissionsOf(offers, facts), aProfile(fields));
const itemOf = (offer, fields) =>
  reportOn([offer], { slipRank: 20_000, ...fields }).items[0];
const wanting = (key, ...values) => ({
  priorities: [{ key, weight: 2, values }],
});
const NO_CHEMISTRY = { subjects: ["physics", "biology", "geography"] };
const CHEMISTRY = { needs: ["physics", "chemistry"] };

describe("bands", () => {
  test("the edges are unrounded", () => {
    expect([0.85, 0.8501, 1.05, 1.0501, 1.25, 1.2501].map(bandOfRatio)).toEqual(
      ["safe", "match", "match", "reach", "reach", null],
    );
  });

  test("rank 20,000 against lines of 32,000 and 18,000 is told that it missed last year", () => {
    const item = itemOf(anOffer("甲", [18_000, 32_000]));
    expect(item).toMatchObject({
      band: "safe",
      refRank: 25_000,
      ratio: 0.8,
      rankGap: 5000,
    });
    expect(describeReason(inChinese, item.reasons[1])).toBe(
      "2024 年只录到第 18,000 名，你的位次那年未达线",
    );
  });

  test("a missing rank is not zero, and one year is flagged", () => {
    const item = itemOf(anOffer("甲", [24_000, { rank: null, score: 640 }]));
    expect(item.refRank).toBe(24_000);
    expect(item.reasons).toContainEqual({ kind: "oneYear", year: 2024 });
  });

  test("a year with other tracks is context only", () => {
    const item = itemOf(
      anOffer("甲", [
        24_000,
        { rank: 15_000, track: "science", counted: false },
      ]),
    );
    expect(item).toMatchObject({
      refRank: 24_000,
      lines: [{ counted: true }, { counted: false }],
    });
    expect(kinds(item.reasons)).toEqual(["ahead", "oneYearNewTracks"]);
  });

  test("a line that doubled across a change of tracks is called a swing", () => {
    const item = itemOf(
      anOffer("甲", [24_000, { rank: 9000, track: "science", counted: false }]),
    );
    expect(item.reasons).toContainEqual({
      kind: "swings",
      best: 9000,
      worst: 24_000,
    });
  });

  test("a college line that lies under all of its majors is not left to flatter", () => {
    const item = itemOf(
      anOffer("甲", [30_000], { majors: [aMajor("哲学", [18_000])] }),
    );
    expect(item.reasons).toContainEqual({
      kind: "majorsRiskier",
      band: "reach",
    });
  });

  test("an empty band is explained, not filled", () => {
    const report = reportOn(
      [anOffer("高", [10_000]), anOffer("中", [20_000])],
      { slipRank: 20_000 },
    );
    expect(report.emptyBands).toEqual({
      reach: { kind: "nextAbove", college: "高", refRank: 10_000 },
      safe: { kind: "noSafe" },
    });
    expect(report.otherLevel).toBe("vocational");
  });
});

describe("top scorers", () => {
  const top = anOffer("顶", [{ rank: 80, score: 708 }]);

  test.each([
    [750, "match"],
    [708, "match"],
    [700, "reach"],
  ])("%i with no slip rank is placed by score: %s", (score, band) => {
    expect(reportOn([top], { score }).items[0]).toMatchObject({
      band,
      ratio: null,
    });
  });

  test("a slip rank gives a ratio, unless the line's own rank is only a bound", () => {
    expect(itemOf(top, { score: 715, slipRank: 40 })).toMatchObject({
      band: "safe",
      ratio: 0.5,
    });
    const bounded = anOffer("顶", [{ rank: 300, score: 708, bound: "within" }]);
    expect(itemOf(bounded, { score: 703, slipRank: 200 })).toMatchObject({
      band: "reach",
      ratio: null,
    });
  });

  test("a margin of a point or two is named, whatever the ratio", () => {
    expect(
      kinds(itemOf(anOffer("甲", [1300, 1300]), { slipRank: 800 }).reasons),
    ).toContain("thinMargin");
  });
});

describe("subjects", () => {
  const offer = anOffer("甲", [30_000, 30_000], {
    majors: [
      aMajor("化学", [30_000, 30_000], CHEMISTRY),
      aMajor("法学", [18_000, 18_000]),
    ],
  });

  test("a line that closed majors set gives way to the lowest open one", () => {
    expect(itemOf(offer).band).toBe("safe");
    const item = itemOf(offer, NO_CHEMISTRY);
    expect(item).toMatchObject({
      band: "reach",
      refRank: 18_000,
      majors: [{ name: "法学" }],
    });
    expect(item.reasons).toContainEqual({ kind: "standIn", major: "法学" });
  });

  test("nursing does not stand in while another major is open", () => {
    const majors = [
      ...offer.majors,
      aMajor("护理学", [60_000, 60_000], { admitsApart: true }),
    ];
    expect(
      itemOf(anOffer("甲", [30_000, 30_000], { majors }), NO_CHEMISTRY).refRank,
    ).toBe(18_000);
  });

  test("a year with only closed majors on record is not averaged", () => {
    const majors = [
      aMajor("化学", [30_000, 30_000], CHEMISTRY),
      aMajor("法学", [18_000]),
    ];
    expect(
      itemOf(anOffer("甲", [30_000, 30_000], { majors }), NO_CHEMISTRY).refRank,
    ).toBe(18_000);
  });
});

describe("priorities", () => {
  const withMajor = (major) =>
    anOffer("甲", [30_000], { majors: [major, aMajor("哲学", [30_000])] });
  const law = (rank, more) =>
    aMajor("法学", [rank], { codes: ["030101K"], ...more });

  test("the match score is the weighted share that is met, and an unmet priority is named", () => {
    const priorities = [
      { key: "tag", weight: 3, values: ["985"] },
      { key: "region", weight: 1, values: ["home"] },
    ];
    const item = itemOf(anOffer("甲", [30_000]), { priorities });
    expect(item.matchScore).toBe(0.25);
    expect(
      item.reasons.map((reason) => describeReason(inChinese, reason)),
    ).toContain("不是「985」院校");
  });

  test.each([
    ["fieldMet", 1, law(28_000)],
    ["fieldRiskier", 1, law(17_000)],
    ["fieldTooHigh", 0, law(9000)],
    ["fieldClosed", 0, law(28_000, { needs: ["politics"] })],
    ["fieldAbsent", 0, aMajor("书法学", [28_000], { codes: ["130405T"] })],
  ])(
    "a field needs an open major within reach: %s",
    (kind, matchScore, major) => {
      const item = itemOf(withMajor(major), wanting("field", "law"));
      expect(item.matchScore).toBe(matchScore);
      expect(kinds(item.reasons)).toContain(kind);
      expect(item.majors[0].wanted).toBe(matchScore === 1);
    },
  );

  test("cost is that of the wanted major", () => {
    const priorities = [
      ...wanting("field", "law").priorities,
      ...wanting("cost", "8000").priorities,
    ];
    expect(
      itemOf(withMajor(law(28_000, { tuition: 16_000 })), { priorities })
        .reasons,
    ).toContainEqual({ kind: "costUnmet", tuition: 16_000 });
  });

  test.each([
    ["public", "costMetByOwnership"],
    ["private", "costUnmetByOwnership"],
  ])("with no fee, %s ownership stands in", (ownership, kind) => {
    const offer = anOffer("甲", [30_000], {
      ownership,
      majors: [aMajor("哲学", [30_000], { tuition: null })],
    });
    expect(kinds(itemOf(offer, wanting("cost", "8000")).reasons)).toContain(
      kind,
    );
  });
});

describe("the safe ten", () => {
  const offers = Array.from({ length: 120 }, (_, step) => {
    const rank = 23_600 + step * 200;
    return anOffer(`校${step}`, [rank, rank], {
      provinceCode: step === 100 ? "11" : "42",
    });
  });
  const report = reportOn(offers, { slipRank: 20_000 });

  test("form a ladder from 0.8 down to 0.5, while the count is of the whole band", () => {
    const ratios = report.items.map((item) => item.ratio);
    expect(
      ratios.filter((ratio) => ratio >= 0.68 && ratio <= 0.8),
    ).toHaveLength(6);
    expect(ratios.filter((ratio) => ratio >= 0.5 && ratio < 0.68)).toHaveLength(
      4,
    );
    expect(report.counts.safe).toBe(120);
  });

  test("take in a better match from under the ladder", () => {
    expect(
      reportOn(offers, { slipRank: 20_000, ...wanting("region", "11") })
        .items[0].college.id,
    ).toBe("校100");
  });

  test("are the nearest for a top scorer", () => {
    expect(
      reportOn(offers, { slipRank: 900 }).items.map((item) => item.college),
    ).toEqual(offers.slice(0, 10).map((offer) => offer.college));
  });

  test("can be swapped, but never past the cap", () => {
    const outsider = listBand(admissionsOf(offers), report.profile, "safe")
      .at(-1)
      .item();
    const leaving = report.items[0].college.id;
    expect(addItem(report, outsider)).toBeNull();
    expect(addItem(report, outsider, leaving).items).toEqual([
      ...report.items.slice(1),
      outsider,
    ]);
    expect(
      addItem(removeItem(report, leaving), { ...outsider, band: null }),
    ).toBeNull();
  });
});

describe("control lines", () => {
  const offers = [anOffer("甲", [130_000])];

  test("far under the line there is no undergraduate report", () => {
    const report = reportOn(offers, { score: 380 });
    expect(report).toMatchObject({
      mode: "none",
      items: [],
      otherLevel: "vocational",
    });
    expect(report.notices[0].kind).toBe("underLine");
  });

  test("just under it, that report opens with its condition", () => {
    expect(kinds(reportOn(offers, { score: 438 }).notices).slice(0, 2)).toEqual(
      ["nearLineUnder", "undergraduateIfAbove"],
    );
  });

  test("under the vocational line, what can still be done is said", () => {
    const { notices } = reportOn(
      [anOffer("甲", [245_000])],
      { score: 205 },
      { level: "vocational" },
    );
    expect(notices[0].kind).toBe("underVocationalLine");
    expect(kinds(notices)).toContain("otherPaths");
  });

  test("with no table, even a slip rank gives only a list by score", () => {
    const unranked = [480, 505, 530].map((score) =>
      anOffer(`校${score}`, [{ rank: null, score }]),
    );
    const report = reportOn(
      unranked,
      { score: 500, slipRank: 900 },
      { scale: { ...SCALE, table: [] } },
    );
    expect(report.mode).toBe("byScore");
    expect(report.items).toMatchObject(
      [-5, 20].map((scoreGap) => ({
        scoreGap,
        band: null,
        ratio: null,
        odds: null,
      })),
    );
  });
});

describe("a verdict", () => {
  const offer = anOffer("甲", [30_000], {
    majors: [
      aMajor("化学", [30_000], CHEMISTRY),
      aMajor("软件工程", [9000], { ...CHEMISTRY, codes: ["080902"] }),
    ],
  });
  const judge = (fields, college = offer.college) =>
    judgeCollege(admissionsOf([offer]), aProfile(fields), college, [
      "computing",
    ]);

  test("says why a college is out", () => {
    expect(judge({ slipRank: 60_000 })).toMatchObject({
      outcome: "tooHigh",
      item: { ratio: 2, odds: null },
    });
    expect(judge(NO_CHEMISTRY).outcome).toBe("subjectsClosed");
    expect(judge({ score: 438 }).outcome).toBe("underLine");
    expect(judge({}, anOffer("乙", []).college).outcome).toBe("noLine");
  });

  test("tells a major from its college", () => {
    expect(judge({ slipRank: 20_000 })).toMatchObject({
      outcome: "safe",
      majors: [{ name: "软件工程", outcome: "tooHigh" }],
    });
    expect(
      describeMajorVerdict(inChinese, judge(NO_CHEMISTRY).majors[0]),
    ).toContain("化学");
  });
});

test("odds are told in tenths, never as certain", () => {
  expect(
    [0.01, 0.78, 0.99].map((odds) => describeOdds(inChinese, odds)),
  ).toEqual(["往年不足 1 成", "往年约 8 成", "往年 9 成以上"]);
});
