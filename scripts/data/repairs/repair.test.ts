import fc from "fast-check";
import range from "lodash/range";
import { describe, expect, it } from "vitest";

import { provinceOf } from "@/lib/admission/provinces";
import { knownCollege, newTally } from "@/test/support/data-fixtures";

import { Ledger } from "../ledger";
import { repairPools } from "./repair";
import { UNRANKED } from "../lines/draft";
import { rankLines } from "../lines/ranks";

const YEARS = [2023, 2024];
/** From 700 down to 400, with the rank doubling every 25 points. */
const TABLE = range(700, 399, -1).map((score) => ({
  score,
  cumulativeRank: Math.round(100 * 2 ** ((700 - score) / 25)),
}));

/** A line is a score, or a score with the facts in which it differs from an ordinary line of 2024. */
function draftLine(given, figure) {
  const facts = typeof given === "number" ? { score: given } : given;
  const usual = {
    year: 2024,
    batch: null,
    rank: null,
    level: "undergraduate",
    admissionType: "ordinary",
  };
  return { tally: newTally(), ranking: UNRANKED, figure, ...usual, ...facts };
}

function repaired({
  bare = [],
  filed = [],
  majors = [],
  college: facts = {},
  provinceCode = "13",
}) {
  const college = knownCollege("梧桐大学", facts);
  const listed = [
    ...bare.map((line) => draftLine(line, "collegeLowest")),
    ...filed.map((line) => draftLine(line, "filingLine")),
  ];
  const pool = {
    province: provinceOf(provinceCode),
    side: "physics",
    rankTables: new Map(YEARS.map((year) => [year, TABLE])),
    controlLines: YEARS.flatMap((year) =>
      [450, 510].map((score) => ({ year, score, kind: "undergraduate" })),
    ),
    collegeLines: listed.map((line) => ({ ...line, college })),
    programmes: majors.map((major) => ({
      college,
      name: "法学",
      link: { fieldCodes: [] },
      tuition: major.tuition ?? 5000,
      admitsApart: major.admitsApart ?? false,
      lines: [draftLine(major, "majorLowest")],
    })),
    mainLines: new Set(),
  };
  rankLines(pool);
  repairPools([pool], YEARS, new Ledger());
  const majorLines = pool.programmes.flatMap((programme) => programme.lines);
  return {
    main: [...pool.mainLines].find((line) => line.year === 2024),
    majorLines,
    lines: pool.collegeLines,
    typeOf: (score) =>
      [...pool.collegeLines, ...majorLines].find((line) => line.score === score)
        ?.admissionType,
  };
}

const lastYear = (score) => ({ score, year: 2023 });
const joint = (score) => ({ score, admissionType: "joint" });
const inBatch = (batch, score) => ({ batch, score });
const ELITE = { tags: ["985", "211", "dfc"] };

describe("a college's line", () => {
  it.each([
    [
      "is the listed one, where closed majors leave a small gap",
      { bare: [595], majors: [605, 610, 620] },
      595,
    ],
    ["is the lowest ordinary group", { filed: [620, 600, joint(560)] }, 600],
    [
      "is the lowest major, where none is listed",
      { majors: [610, 605, joint(560)] },
      605,
    ],
    [
      "is not set by nursing",
      { majors: [655, { score: 581, admitsApart: true }] },
      655,
    ],
    [
      "is not set by a second round",
      { filed: [inBatch("平行录取一段", 591), inBatch("平行录取二段", 460)] },
      591,
    ],
    [
      "is in 二批, if it has one",
      {
        bare: [560],
        majors: [inBatch("本科一批", 560), inBatch("本科二批", 500)],
      },
      500,
    ],
    [
      "is not an art score under the control line",
      { bare: [410], majors: [520] },
      520,
    ],
    [
      "stays low when both years are",
      { filed: [520, lastYear(525)], majors: [600] },
      520,
    ],
    [
      "stays low when a major bears it out",
      { bare: [520, lastYear(600)], majors: [520, 600, 605] },
      520,
    ],
    [
      "is a reserve only if nothing else is held",
      { bare: [{ score: 690, role: "reserve" }], majors: [695] },
      695,
    ],
    [
      "is the reserve if nothing else is held",
      { bare: [{ score: 690, role: "reserve" }] },
      690,
    ],
  ])("%s", (_, facts, score) => {
    expect(repaired(facts).main.score).toBe(score);
  });

  it.each([
    [
      "equals a joint programme's",
      { filed: [577], majors: [634, joint(577)] },
      634,
      "joint",
    ],
    [
      "is far under three majors",
      { bare: [577], majors: [634, 640, 645] },
      634,
      "doubtful",
    ],
    [
      "is far under its other year, with no majors",
      { bare: [577, lastYear(634)] },
      undefined,
      "doubtful",
    ],
    [
      "is a police college's",
      { bare: [577], college: { name: "梧桐警察学院" } },
      undefined,
      "early",
    ],
    [
      "is of a college that admits early",
      { bare: [577], majors: [{ score: 590, admissionType: "early" }] },
      undefined,
      "early",
    ],
    [
      "costs twelve times the usual fee",
      { majors: [590, 595, { score: 577, tuition: 60_000 }] },
      590,
      "joint",
    ],
    [
      "is one major far under the rest",
      { majors: [577, 634, 640] },
      634,
      "doubtful",
    ],
    [
      "is a major far under the filing line",
      { filed: [600], majors: [577, 600] },
      600,
      "doubtful",
    ],
    [
      "no major of a 985 comes near",
      { filed: [577, lastYear(634)], majors: [591, 595, 600], college: ELITE },
      591,
      "doubtful",
    ],
    [
      "is a one-off at a 985",
      { bare: [577, lastYear(634)], majors: [577, 634, 640], college: ELITE },
      634,
      "doubtful",
    ],
  ])("is not an unlabelled score that %s", (_, facts, score, type) => {
    const { main, typeOf } = repaired(facts);
    expect([main?.score, typeOf(577)]).toEqual([score, type]);
  });

  it("is always a score that some source gave, and the lowest one left ordinary", () => {
    const line = fc.record({
      score: fc.integer({ min: 450, max: 700 }),
      year: fc.constantFrom(...YEARS),
      admissionType: fc.constantFrom("ordinary", "ordinary", "joint", "early"),
    });
    fc.assert(
      fc.property(fc.array(line), fc.array(line), (filed, majors) => {
        const { main, lines } = repaired({ filed, majors });
        const ordinaryScores = (all) =>
          all
            .filter(
              ({ year, admissionType }) =>
                year === 2024 && admissionType === "ordinary",
            )
            .map(({ score }) => score);
        expect(main?.score ?? Infinity).toBe(
          Math.min(...ordinaryScores(lines)),
        );
        if (main)
          expect(ordinaryScores([...filed, ...majors])).toContain(main.score);
        expect(lines.filter(({ role }) => role !== "derived")).toHaveLength(
          filed.length,
        );
      }),
    );
  });
});

describe("a line's rank", () => {
  const ON_SCALE = [650, 625, 600].map((score) => ({
    score,
    rank: TABLE[700 - score].cumulativeRank,
  }));

  it.each([
    [
      "comes from the table, whatever the source says",
      { score: 675, rank: 999 },
      "13",
      [200, "table", null],
    ],
    [
      "is the source's inside the top row",
      { score: 710, rank: 12 },
      "13",
      [12, "source", null],
    ],
    [
      "is a bound if the source only repeats the top row",
      { score: 710, rank: 100 },
      "13",
      [null, "within", 100],
    ],
    [
      "is the source's under the table",
      { score: 390, rank: 420_000 },
      "13",
      [420_000, "source", null],
    ],
    [
      "is a bound if the source counts on another scale",
      { score: 390, rank: 21_603 },
      "13",
      [null, "beyond", 409_600],
    ],
    [
      "is an estimate in Xinjiang",
      { score: 675 },
      "65",
      [200, "estimate", null],
    ],
    [
      "is only a ceiling at Shanghai's 580",
      { score: 580 },
      "31",
      [2786, "ceiling", null],
    ],
    [
      "is unknown for Tianjin's 专科",
      { score: 400, level: "vocational" },
      "12",
      [null, "none", null],
    ],
  ])("%s", (_, line, provinceCode, [minRank, rankKind, rankBound]) => {
    const { majorLines } = repaired({
      majors: [line, ...ON_SCALE],
      provinceCode,
    });
    expect(majorLines[0].ranking).toEqual({ minRank, rankKind, rankBound });
  });
});
