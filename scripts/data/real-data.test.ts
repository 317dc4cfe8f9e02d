import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";

import sumBy from "lodash/sumBy";
import { expect, it } from "vitest";

import { linesOfCollege } from "@/db/reference/college-lines";
import { listColleges } from "@/db/reference/colleges";
import { controlLines } from "@/db/reference/control-lines";
import { listCoverage } from "@/db/reference/data-info";
import { programmesOfCollege } from "@/db/reference/major-lines";
import { listMajors, majorDetail } from "@/db/reference/majors";
import { rankTable } from "@/db/reference/rank-tables";
import { entryLine } from "@/lib/admission/control-lines";
import { knownGaps } from "@/lib/admission/coverage";
import { findProvince, PROVINCES } from "@/lib/admission/provinces";
import { rankOfScore } from "@/lib/admission/rank-table";
import { tracksIn } from "@/lib/admission/tracks";
import { DATA_YEARS, LATEST_YEAR } from "@/lib/admission/years";
import { describeRealData } from "@/test/support/reference";

import { readMajorTexts } from "./content/major-texts";
import { REFERENCE_FILE } from "./output";

const poolOf = (province) => ({
  provinceCode: findProvince(province).code,
  track: "physics",
});

const RANKED_POOLS = PROVINCES.filter(
  (province) => province.rankTable !== "none",
).flatMap((province) =>
  tracksIn(province, LATEST_YEAR).map((track) => ({
    provinceCode: province.code,
    track,
  })),
);

describeRealData("the real reference data", (db) => {
  const collegeNamed = async (name) =>
    (await db.all("SELECT * FROM colleges WHERE name = ?", [name]))[0];
  const mainLines = async (pool, id) =>
    (await linesOfCollege(db, pool, id)).filter(
      (line) => line.isMain && line.level === "undergraduate",
    );

  it("holds a million major lines in 55 MB, or 20 MB gzipped", async () => {
    const bytes = readFileSync(REFERENCE_FILE);
    expect(sumBy(await listCoverage(db), "majorLines")).toBeGreaterThanOrEqual(
      1_000_000,
    );
    expect(bytes.length).toBeLessThanOrEqual(55e6);
    expect(gzipSync(bytes, { level: 1 }).length).toBeLessThanOrEqual(20e6);
  });

  it.each([
    ["河南", 600, { rank: 23_638 }],
    ["河南", 511, { rank: 130_195 }],
    ["河南", 396, { rank: 329_573 }],
    ["海南", 780, { rank: 196 }],
    ["浙江", 720, { band: [1, 331] }],
    ["天津", 373, { kind: "belowTable" }],
  ])("ranks %s 2024 %i", async (province, score, expected) => {
    expect(
      rankOfScore(await rankTable(db, poolOf(province), 2024), score),
    ).toMatchObject(expected);
  });

  it.each([
    ["安徽", { score: 465 }],
    ["河南", { score: 396, rank: 329_573 }],
    ["山西", { batch: "本科二批C段", score: 380, rank: 124_018 }],
  ])("knows where 本科 starts in %s", async (province, expected) => {
    expect(
      entryLine(
        await controlLines(db, poolOf(province), 2024),
        "undergraduate",
      ),
    ).toMatchObject(expected);
  });

  it.each([
    ["贵州", 2024, "厦门大学", 634],
    ["宁夏", 2023, "湖南大学", 531],
    ["山东", 2023, "大连理工大学", 618],
    ["北京", 2023, "湖南大学", 618],
    ["吉林", 2024, "武汉大学", 655],
    ["浙江", 2024, "中国民航大学", 591],
    ["河南", 2024, "郑州大学", 601],
    ["河南", 2024, "新乡学院", 478],
    ["河南", 2024, "中国刑事警察学院", undefined],
    ["河南", 2023, "深圳职业技术大学", undefined],
  ])(
    "gives %s %i %s the ordinary line %s",
    async (province, year, name, score) => {
      const lines = await mainLines(
        poolOf(province),
        (await collegeNamed(name)).id,
      );
      expect(lines.find((line) => line.year === year)?.minScore).toBe(score);
    },
  );

  it.each(["北京大学", "清华大学"])(
    "has a line of %s, near the top, in every year and track but Tibet's",
    async (name) => {
      const { id } = await collegeNamed(name);
      for (const pool of RANKED_POOLS) {
        const lines = await mainLines(pool, id);
        const years = lines
          .filter((line) => (line.minRank ?? line.rankBound) < 800)
          .map((line) => line.year);
        expect(years, JSON.stringify(pool)).toEqual(DATA_YEARS);
      }
    },
  );

  it("has no 985 line far under the college's own ordinary majors", async () => {
    const easy = [];
    for (const college of (await listColleges(db)).filter(({ tags }) =>
      tags.includes("985"),
    )) {
      for (const pool of RANKED_POOLS) {
        const majors = (await programmesOfCollege(db, pool, college.id))
          .filter(
            (major) => major.admissionType === "ordinary" && !major.admitsApart,
          )
          .flatMap((major) => major.lines);
        for (const line of await mainLines(pool, college.id)) {
          const sameYear = majors.filter(({ year }) => year === line.year);
          const isFarAbove = (major) =>
            major.minScore - line.minScore >= 20 &&
            line.minRank > 2 * major.minRank;
          if (sameYear.length >= 3 && sameYear.every(isFarAbove))
            easy.push([college.name, pool, line.year]);
        }
      }
    }
    expect(easy).toEqual([]);
  });

  it("counts the elite colleges as the ministry does, military ones included", async () => {
    const colleges = (await listColleges(db)).filter(
      (college) => !college.parentId,
    );
    const count = (tag) =>
      colleges.filter((college) => college.tags.includes(tag)).length;
    expect(["985", "211", "dfc"].map(count)).toEqual([39, 115, 147]);
  });

  it.each([
    ["北京大学", "4111010001", "bei jing da xue"],
    [
      "哈尔滨工业大学（深圳）",
      "4123010213-shenzhen",
      "ha er bin gong ye da xue shen zhen",
    ],
    ["国防科技大学", "military-defense-technology", "guo fang ke ji da xue"],
    ["重庆大学", "4150010611", "chong qing da xue"],
    ["长安大学", "4161010710", "chang an da xue"],
    ["蚌埠医科大学", "4134010367", "beng bu yi ke da xue"],
    ["西藏藏医药大学", "4154010696", "xi zang zang yi yao da xue"],
  ])("keeps the id and the reading of %s", async (name, id, pinyin) => {
    expect(await collegeNamed(name)).toMatchObject({ id, pinyin });
  });

  it("has the whole catalogue, with our text for each major under the same name", async () => {
    const majors = await listMajors(db);
    const texts = readMajorTexts();
    expect([
      majors.length,
      new Set(majors.map((major) => major.category)).size,
    ]).toEqual([816, 93]);
    expect(
      majors.filter(({ code, name }) => texts.get(code)?.name !== name),
    ).toEqual([]);
    expect(
      (await majorDetail(db, "100201K")).usualRequirement.requirement.allOf,
    ).toEqual(["physics", "chemistry"]);
  });

  it("infers subjects for Xinjiang, whose plan names none", async () => {
    const majors = await programmesOfCollege(
      db,
      poolOf("新疆"),
      (await collegeNamed("新疆医科大学")).id,
    );
    expect(majors.find(({ name }) => name === "临床医学")).toMatchObject({
      requirementIsInferred: true,
      requirement: { allOf: expect.arrayContaining(["physics", "chemistry"]) },
    });
  });

  it.each([
    ["西藏", ["noRankTable", "fewColleges"]],
    ["新疆", ["estimatedRanks"]],
    ["北京", ["noVocationalLines"]],
    ["山西", ["noVocationalRanks"]],
    ["山东", ["noVocationalMajors"]],
    ["安徽", ["tracksChanged", "linesFromMajors"]],
  ])("owns up to the gaps of %s", async (province, gaps) => {
    expect(knownGaps(findProvince(province), await listCoverage(db))).toEqual(
      expect.arrayContaining(gaps),
    );
  });
});
