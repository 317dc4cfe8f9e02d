import { describe, expect, it } from "vitest";

import { inChinese as t } from "@/lib/i18n";

import { placeOf } from "./college-facts";
import {
  countChosen,
  filterFromLink,
  matchesFilter,
  NO_FILTER,
} from "./college-filter";
import { describeMinRank, describeMinScore } from "./college-record";
import { compareFacts, compareRecords } from "./comparison";
import { introduce } from "./introduction";

const college = (facts = {}) => ({
  id: "1",
  name: "云杉大学",
  provinceCode: "42",
  city: "武汉市",
  type: "engineering",
  tags: [],
  ownership: "public",
  level: "undergraduate",
  parentId: null,
  department: "教育部",
  formerNames: [],
  firstClassDisciplines: [],
  ...facts,
});

const line = (facts = {}) => ({
  year: 2024,
  track: "physics",
  minScore: 600,
  minRank: 12_000,
  rankKind: "table",
  rankBound: null,
  figure: "filingLine",
  level: "undergraduate",
  admissionType: "ordinary",
  isMain: true,
  ...facts,
});

const programme = (name, tuition, minScore, facts = {}) => ({
  name,
  tuition,
  planYear: 2026,
  level: "undergraduate",
  admissionType: "ordinary",
  lines: [line({ minScore, figure: "majorLowest" })],
  ...facts,
});

const record = (lines, programmes = []) => ({
  college: college(),
  lines,
  programmes,
});
const rowOf = (rows, label) => rows.find((row) => row.label === label);

it.each([
  ["42", "武汉市", "湖北武汉"],
  ["11", "北京市", "北京"],
  ["13", "天津市", "天津"],
  ["22", "吉林市", "吉林市"],
  ["22", "延边朝鲜族自治州", "吉林延边"],
  ["52", "黔东南苗族侗族自治州", "贵州黔东南"],
  ["65", "喀什地区", "新疆喀什"],
])("writes province %s and %s as %s", (provinceCode, city, place) => {
  expect(placeOf(college({ provinceCode, city }))).toBe(place);
});

describe("the college filter", () => {
  it("needs any one value of a facet, and every facet", () => {
    const filter = { ...NO_FILTER, tags: ["985"], provinces: ["42", "43"] };
    expect(matchesFilter(college({ tags: ["985", "211"] }), filter)).toBe(true);
    expect(matchesFilter(college({ tags: ["211"] }), filter)).toBe(false);
    expect(
      matchesFilter(college({ tags: ["985"], provinceCode: "11" }), filter),
    ).toBe(false);
    expect(countChosen(filter)).toBe(3);
  });

  it("ignores what it does not know in a link", () => {
    expect(filterFromLink({ tag: "211", province: "99", type: ["x"] })).toEqual(
      { ...NO_FILTER, tags: ["211"] },
    );
  });
});

describe("an introduction", () => {
  it("states each fact that is held", () => {
    const facts = college({
      tags: ["211", "dfc"],
      firstClassDisciplines: ["力学"],
      formerNames: ["云杉学院"],
    });
    const majors = ["理学", "工学", "工学"].map((discipline) => ({
      discipline,
    }));
    expect(introduce(facts, majors)).toBe(
      "云杉大学位于湖北武汉，是一所公办理工类本科院校，由教育部主管。" +
        "学校是「211 工程」「双一流」建设高校，有 1 个一流建设学科。" +
        "招生数据涉及普通本科目录中的 3 个专业，其中工学 2 个、理学 1 个。曾用名云杉学院。",
    );
  });

  it("gives a campus's tags to its parent", () => {
    const campus = college({
      name: "云杉大学（宜昌）",
      city: "宜昌市",
      tags: ["dfc"],
    });
    expect(introduce(campus, [], college())).toBe(
      "云杉大学（宜昌）位于湖北宜昌，属于云杉大学，单独招生，录取线与本部不同。云杉大学是「双一流」建设高校。",
    );
  });
});

describe("a line's figures", () => {
  it.each([
    [{}, "600", "12,000"],
    [{ rankKind: "estimate" }, "600", "约 12,000"],
    [{ rankKind: "within", minRank: null, rankBound: 331 }, "600", "前 331"],
    [{ rankKind: "ceiling" }, "≥600", "前 12,000"],
    [{ rankKind: "none", minRank: null }, "600", "—"],
  ])("of %j read %s and %s", (facts, score, rank) => {
    expect([
      describeMinScore(line(facts)),
      describeMinRank(t, line(facts)),
    ]).toEqual([score, rank]);
  });
});

describe("a comparison", () => {
  it("marks the highest line, and shows a dash for a missing one", () => {
    const rows = compareRecords(t, [
      record([line()]),
      record([line({ minScore: 610, minRank: 9000 })]),
      record([]),
    ]);
    expect(rowOf(rows, "2024 位次").cells).toMatchObject([
      { text: "12,000", leads: false },
      { text: "9,000", leads: true },
      { text: "—", leads: false },
    ]);
    expect(rowOf(rows, "2023 位次").differs).toBe(false);
  });

  it("lets no special or 专科 line stand for an undergraduate college", () => {
    const lines = [
      line({ isMain: false, admissionType: "joint" }),
      line({ level: "vocational" }),
    ];
    expect(
      rowOf(compareRecords(t, [record(lines)]), "2024 分数").cells,
    ).toMatchObject([{ text: "—" }]);
  });

  it("takes fees and the hardest major from ordinary majors' own lines", () => {
    const programmes = [
      programme("力学", 4500, 605),
      programme("法学", 5800, 620),
      programme("哲学", null, 0, {
        lines: [line({ minScore: 630, figure: "groupLine" })],
      }),
      programme("金融学", 80_000, 640, { admissionType: "joint" }),
    ];
    const rows = compareRecords(t, [record([], programmes)]);
    expect(rowOf(rows, "学费/年")).toMatchObject({
      note: "2026 计划",
      cells: [{ text: "4,500", note: "至 5,800" }],
    });
    expect(rowOf(rows, "最难专业").cells).toMatchObject([
      { text: "620", note: "法学" },
    ]);
  });

  it("names no hardest major where the top lines are published only as a floor", () => {
    const capped = programme("法学", 6500, 0, {
      lines: [line({ figure: "majorLowest", rankKind: "ceiling" })],
    });
    expect(
      rowOf(compareRecords(t, [record([], [capped])]), "最难专业").cells,
    ).toMatchObject([{ text: "—" }]);
  });

  it("never says that a 双一流 college has no first-class discipline", () => {
    const rows = compareFacts(t, [college({ tags: ["dfc"] }), college()]);
    expect(rowOf(rows, "一流学科").cells).toMatchObject([
      { text: "未收录" },
      { text: "0" },
    ]);
  });
});
