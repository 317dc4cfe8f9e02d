import { describe, expect, it } from "vitest";

import {
  gzippedJsonFile,
  newTally,
  sheetFile,
  textFile,
} from "@/test/support/data-fixtures";

import { Ledger } from "../ledger";
import { importBeijingList } from "./beijing-list";
import { importCollegeIndex } from "./college-index";
import { importCollegeSheet } from "./college-sheet";
import { importControlLines } from "./control-lines";
import { importMajorSheet } from "./major-sheet";
import { importProvincePack } from "./province-pack";

const YEARS = [2023, 2024];

describe("province pack", () => {
  async function read({ seg = {}, majors = [] }) {
    const majorCols = [...new Set(majors.flatMap(Object.keys))].sort();
    const localPath = gzippedJsonFile({
      schoolCols: ["所在省", "院校名称"],
      schools: { 1: ["河南", "梧桐大学"] },
      majorCols,
      majors: majors.map((row) =>
        majorCols.map((column) => row[column] ?? null),
      ),
      seg,
    });
    const ledger = new Ledger();
    const pack = await importProvincePack(
      { repo: "a/b", path: "p", localPath, planYear: 2026 },
      YEARS,
      ledger,
    );
    return {
      ...pack,
      rankTally: ledger.tallies[0],
      lineTally: ledger.tallies[1],
    };
  }

  it.each([
    [
      "a second table spliced underneath",
      "680:389 375:64345 374:64452 373:1 372:3",
      [680, 375, 374],
    ],
    [
      "a last row that holds all the rest",
      "690:30 101:9000 0:9900",
      [690, 101],
    ],
    [
      "rows of ten scores",
      "690:30 200:9000 199:9100 189:9150 179:9170 0:9900",
      [690, 200],
    ],
    [
      "nothing for a score that nobody got",
      "690:30 680:31 679:35",
      [690, 680, 679],
    ],
    [
      "nothing for a small fall, which the checks must see",
      "690:30 689:29",
      [690, 689],
    ],
  ])("drops %s", async (_, rows, scores) => {
    const segment = rows.split(" ").map((row) => row.split(":").map(Number));
    const { rankTables, rankTally } = await read({
      seg: { 2022: { 理工: segment }, 2024: { 文史: segment } },
    });
    expect(rankTables).toMatchObject([
      {
        side: "history",
        year: 2024,
        table: scores.map((score) => ({ score })),
      },
    ]);
    expect(rankTally.unaccounted).toBe(0);
  });

  const major = {
    院校代码: "1",
    科类: "物理",
    批次: "本科批",
    专业名称: "法学",
    专业层次: "本科",
  };

  it("reads each year from the columns that count back from the plan", async () => {
    const history = {
      最低分1: 610,
      最低位次1: 1,
      最低分2: 600,
      最低位次2: 2,
      平均分2: 0,
      最低分3: 590,
      最低位次3: 3,
    };
    const { programmes } = await read({
      majors: [
        { ...major, ...history, 平均分3: 593.5, 老批次2: "本科批—组最低分" },
      ],
    });
    expect(programmes).toMatchObject([
      { collegeName: "梧桐大学", planYear: 2026, level: "undergraduate" },
    ]);
    expect(programmes[0].lines).toMatchObject([
      {
        year: 2023,
        score: 590,
        rank: 3,
        average: 593.5,
        batch: null,
        figure: "majorLowest",
      },
      {
        year: 2024,
        score: 600,
        rank: 2,
        average: null,
        batch: "本科批",
        figure: "groupLine",
      },
    ]);
  });

  it("counts placeholders and missing years", async () => {
    const { programmes, lineTally } = await read({
      majors: [{ ...major, 最低分2: 492 }],
    });
    expect(programmes[0].lines).toEqual([]);
    expect(lineTally.leftOut).toEqual({
      "a placeholder: a score with no rank": 1,
      "the major has no line that year": 1,
    });
  });
});

describe("college sheet", () => {
  const header =
    "年份,院校名称,科类,批次,招生类型,专业组,选科要求,最低分数,最低分位,学校所在";

  it("keeps labels, takes the province from the pin and leaves out art by track or batch", async () => {
    const tally = newTally();
    const localPath = await sheetFile(
      header,
      "2024,梧桐大学,物理类,本科批,普通类,（02）,首选物理，再选化学,600,9000,福建",
      "2023,梧桐大学,文科,本科一批,中外合作办学,,,560,,福建",
      "2024,梧桐大学,艺术类（物理）,本科批,普通类,,,400,,福建",
      "2024,梧桐大学,物理类,艺术本科提前批,普通类,,,400,,福建",
      "2025,梧桐大学,物理类,本科批,普通类,,,600,,福建",
      "2024,银杏学院,物理类,本科批,普通类,,,-,,福建",
    );
    expect(
      await importCollegeSheet({ localPath, province: "52" }, YEARS, tally),
    ).toMatchObject([
      {
        provinceCode: "52",
        side: "physics",
        label: "",
        group: "02组 · 首选物理，再选化学",
        score: 600,
        rank: 9000,
      },
      {
        side: "history",
        label: "中外合作办学",
        rank: null,
        figure: "filingLine",
      },
    ]);
    expect(tally.leftOut).toEqual({
      "art or sport": 2,
      "of another year": 1,
      "no score": 1,
    });
  });

  it("names a missing column", async () => {
    const localPath = await sheetFile(header.replace("最低分数", "分数"));
    await expect(
      importCollegeSheet({ localPath, province: "52" }, YEARS, newTally()),
    ).rejects.toThrow("最低分数");
  });
});

it("reads a major sheet, without the subject requirements from before 2024", async () => {
  const file = await sheetFile(
    "年份,院校名称,科类,批次,专业,专业备注,选科要求,最低分数,最低位次",
    "2023,梧桐大学,物理类,本科批,自动化,,首选物理，再选不限,590,12000",
    "2024,梧桐大学,物理类,本科批,自动化,（卓越班）,首选物理，再选化学,600,",
  );
  expect(await importMajorSheet(file, YEARS, newTally())).toMatchObject([
    {
      name: "自动化",
      requirement: "",
      lines: [{ year: 2023, score: 590, rank: 12000 }],
    },
    {
      note: "（卓越班）",
      requirement: "首选物理，再选化学",
      planYear: 2024,
      lines: [{ rank: null }],
    },
  ]);
});

it("invents no rank or batch for the college index", async () => {
  const pro_type_min = {
    41: [{ year: 2024, type: { 1: "601", 2074: "570", 25: "400" } }],
  };
  const localPath = gzippedJsonFile({
    rows: [{ name: "梧桐大学", pro_type_min }],
  });
  expect(
    await importCollegeIndex({ localPath }, YEARS, newTally()),
  ).toMatchObject([
    {
      provinceCode: "41",
      side: "physics",
      score: 601,
      rank: null,
      batch: null,
      figure: "collegeLowest",
    },
    { side: "history", score: 570 },
  ]);
});

it("marks Beijing's joint groups", async () => {
  const entry = {
    year: 2024,
    schoolName: "梧桐大学",
    minScore: 600,
    batch: "本科批",
    groupName: "（01）",
  };
  const localPath = textFile(
    JSON.stringify([entry, { ...entry, groupInfo: "物理(中外合办)" }]),
  );
  expect(
    await importBeijingList({ localPath }, YEARS, newTally()),
  ).toMatchObject([
    { provinceCode: "11", label: "", group: "01组" },
    { label: "中外合作办学" },
  ]);
});

it("keeps only the ordinary control lines", async () => {
  const tally = newTally();
  const file = await sheetFile(
    "省份,年份,批次/段,科目,分数线",
    "山西,2024,本科二批C段,理科,380",
    "山东,2024,普通类二段,综合,150",
    "安徽,2024,特殊类型招生控制线,首选历史,512",
    "西藏,2023,本科二批（B类考生）-汉族及区外少数民族考生,理科,300",
    "新疆,2024,本科二批-单列类,理科,250",
    "山西,2024,体育类（本科二批）,理科,334",
    "内蒙古,2024,本科一批,蒙授理科,380",
  );
  expect(await importControlLines(file, YEARS, tally)).toMatchObject([
    { provinceCode: "14", kind: "undergraduate", score: 380 },
    { provinceCode: "37", kind: "vocational", side: "general" },
    { kind: "special", side: "history" },
    { batch: "本科二批（B类考生）", kind: "undergraduate" },
  ]);
  expect(tally.unaccounted).toBe(0);
});
