import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { listColleges } from "@/db/reference/colleges";
import { everyLineOfLevel, mainLinesOfLevel } from "@/db/reference/lookup";
import { findProvince } from "@/lib/admission/provinces";
import { inChinese } from "@/lib/i18n";
import { describeRealData } from "@/test/support/reference";

import { EVERY_LINE, ORDINARY_LINES, readScoreRange } from "./cutoff-filter";
import {
  countBatches,
  isInScoreRange,
  sortCutoffRows,
  toCutoffRows,
} from "./cutoff-table";
import {
  describePlan,
  searchProgrammes,
  sortProgrammes,
} from "./programme-list";

const line = (collegeId, year, minScore, minRank, facts = {}) => ({
  collegeId,
  year,
  minScore,
  minRank,
  batch: "一批",
  admissionType: "ordinary",
  isMain: true,
  ...facts,
});

describe("the cut-off table", () => {
  const colleges = ["a", "b", "c"].map((id) => ({ id }));
  const lines = [
    line("a", 2023, 590, 30_000),
    line("a", 2024, 600, 24_000),
    line("a", 2024, 400, 300_000, { isMain: false, batch: "二批" }),
    line("a", 2024, 560, 60_000, { isMain: false, admissionType: "joint" }),
    line("a", 2024, 550, 70_000, { isMain: false, admissionType: "joint" }),
    line("b", 2024, 620, 12_000, { batch: null }),
    line("c", 2023, 500, 150_000),
  ];
  const rows = toCutoffRows(colleges, lines, ORDINARY_LINES);
  const brief = (listed) =>
    listed.map(
      (row) => `${row.college.id} ${row.lines[2024]?.minScore ?? "-"}`,
    );

  it("shows main lines, and special ones only in rows of their own, in whatever order the lines come", () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray(lines, { minLength: lines.length }),
        (shuffled) => {
          expect(
            brief(toCutoffRows(colleges, shuffled, ORDINARY_LINES)),
          ).toEqual(["a 600", "b 620", "c -"]);
          expect(
            brief(toCutoffRows(colleges, shuffled, EVERY_LINE)).sort(),
          ).toEqual(["a 550", "a 600", "b 620", "c -"]);
        },
      ),
    );
  });

  it("shows a chosen batch's own line, and counts colleges by batch", () => {
    expect(
      brief(
        toCutoffRows(colleges, lines, {
          ...ORDINARY_LINES,
          batches: ["二批", null],
        }),
      ),
    ).toEqual(["a 400", "b 620"]);
    expect(countBatches(lines, ["joint"])).toEqual([
      { batch: "一批", colleges: 1 },
    ]);
  });

  it.each([
    [{ year: 2024, descending: true }, ["b 620", "a 600", "c -"]],
    [{ year: 2024, descending: false }, ["a 600", "b 620", "c -"]],
    [{ year: 2023, descending: false }, ["c -", "a 600", "b 620"]],
    [{ nearRank: 23_000 }, ["a 600", "b 620", "c -"]],
    [{ nearRank: 1 }, ["b 620", "a 600", "c -"]],
  ])("sorts by %j with a missing figure last", (order, expected) => {
    expect(brief(sortCutoffRows(rows, order))).toEqual(expected);
  });

  it("reads a score range as people type it, ends included", () => {
    const { from, to, isBackwards } = readScoreRange(
      { fromText: "５８０分", toText: " 600 " },
      findProvince("河南"),
    );
    expect(
      brief(rows.filter((row) => isInScoreRange(row, from.value, to.value))),
    ).toEqual(["a 600"]);
    expect(isBackwards).toBe(false);
    expect(
      readScoreRange({ fromText: "600", toText: "58" }, findProvince("河南"))
        .isBackwards,
    ).toBe(true);
  });
});

describe("a list of programmes", () => {
  const programme = (name, minScore, facts = {}) => ({
    name,
    note: null,
    fieldCodes: [],
    level: "undergraduate",
    admissionType: "ordinary",
    lines: [{ year: 2024, minScore }],
    ...facts,
  });
  const programmes = [
    programme("护理", 400, { level: "vocational" }),
    programme("金融学", 540, { admissionType: "joint", note: "CFA 班" }),
    programme("哲学", 0, { lines: [{ year: 2023, minScore: 560 }] }),
    programme("法学", 610),
    programme("计算机类", 600, { fieldCodes: ["0809"] }),
  ];
  const names = (listed) => listed.map(({ name }) => name).join(" ");

  it("never puts a special or 专科 line first for being the lowest", () => {
    expect(names(sortProgrammes(programmes, false))).toBe(
      "计算机类 法学 哲学 金融学 护理",
    );
    expect(names(sortProgrammes(programmes, true))).toBe(
      "法学 计算机类 哲学 金融学 护理",
    );
  });

  it("is searched by name, by note and through the catalogue", () => {
    expect(names(searchProgrammes(programmes, "ｃｆａ", []))).toBe("金融学");
    expect(
      names(searchProgrammes(programmes, "计科", [{ code: "080901" }])),
    ).toBe("计算机类");
    expect(searchProgrammes(programmes, "%", [])).toEqual([]);
  });

  it("dates its plan, and says when the subjects are another province's", () => {
    const plan = {
      planYear: 2026,
      requirement: { allOf: ["physics", "chemistry"], anyOf: [] },
      requirementIsInferred: true,
      tuition: 5700,
      studyYears: 4,
    };
    expect(describePlan(inChinese, plan)).toMatch(
      /^2026 计划：物理 \+ 化学（参考外省） · .*5,700.* · 4 年制$/,
    );
  });
});

describeRealData("the real cut-off table", (db) => {
  it.each(["41", "33", "44", "54"])(
    "is the same from main lines as from every line in province %s",
    async (provinceCode) => {
      const pool = { provinceCode, track: "physics" };
      const colleges = await listColleges(db);
      const figures = async (load) =>
        toCutoffRows(
          colleges,
          await load(db, pool, "undergraduate"),
          ORDINARY_LINES,
        ).map(({ college, lines }) =>
          [
            college.name,
            ...Object.values(lines).map(({ minScore }) => minScore),
          ].join(),
        );
      expect(await figures(everyLineOfLevel)).toEqual(
        await figures(mainLinesOfLevel),
      );
    },
  );
});
