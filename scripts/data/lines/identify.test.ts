import { describe, expect, it } from "vitest";

import { knownCollege, newTally } from "@/test/support/data-fixtures";

import { createIdentifier } from "./identify";
import { pairYears, withPlan } from "./pair-years";
import { createDirectory } from "../colleges/directory";

const identify = createIdentifier(
  createDirectory([
    knownCollege("梧桐大学"),
    knownCollege("梧桐大学（海滨校区）"),
    knownCollege("杜仲医科大学", { type: "medical" }),
    knownCollege("红枫大学", { ownership: "jointVenture" }),
    knownCollege("白杨职业大学", {
      pastLevels: new Map([[2024, "vocational"]]),
    }),
  ]),
  [
    { code: "030101K", name: "法学", category: "法学类" },
    { code: "080901", name: "计算机科学与技术", category: "计算机类" },
    { code: "101101K", name: "护理学", category: "护理学类" },
    { code: "130405T", name: "书法学", category: "美术学类" },
  ],
);

const line = (facts = {}) => ({
  tally: newTally(),
  year: 2024,
  batch: null,
  score: 600,
  ...facts,
});
const RAW = {
  side: "physics",
  collegeName: "梧桐大学",
  name: "法学",
  level: "undergraduate",
  planYear: 2026,
};
const BLANKS = {
  note: "",
  category: "",
  labels: "本科批",
  requirement: "不限",
  tuition: "5000",
};
const programme = (facts) =>
  identify.programme({ ...RAW, ...BLANKS, lines: [line()], ...facts });

describe("admission type", () => {
  it.each([
    [{ labels: "零志愿批" }, "ordinary"],
    [{ labels: "本科二批及预科" }, "ordinary"],
    [{ note: "(不含中外合作办学专业)" }, "ordinary"],
    [
      { note: "(设专项奖学金；含人工智能国际班，可与名校联合培养)" },
      "ordinary",
    ],
    [{ note: "(面向智能芯片领域，实行导师制)(非公费师范)" }, "ordinary"],
    [{ note: "(只招收深圳市外户籍的考生)" }, "ordinary"],
    [{ note: "(中外合作办学)", collegeName: "红枫大学" }, "ordinary"],
    [{ note: "(只招收深圳市户籍的考生)" }, "specialPlan"],
    [{ labels: "本科提前批 国家专项计划" }, "specialPlan"],
    [{ collegeName: "梧桐大学(面向厦门)" }, "specialPlan"],
    [{ note: "（中英合作）" }, "joint"],
    [{ note: "(办学地点在马来西亚雪邦)" }, "joint"],
    [{ lines: [line({ batch: "本科提前批" })] }, "early"],
    [{ labels: "本科一批次 单列类理工" }, "ethnic"],
    [{ name: "少数民族预科班" }, "preparatory"],
    [{ note: "(定向西藏就业)" }, "directed"],
  ])("of %j is %s", (facts, type) => {
    expect(programme(facts).lines[0].admissionType).toBe(type);
  });

  it.each([
    ["", "梧桐大学", "ordinary"],
    ["海滨校区", "梧桐大学（海滨校区）", "ordinary"],
    ["B类考生", "梧桐大学", "ordinary"],
    ["护理类", "梧桐大学", "separate"],
    ["马来西亚分校", "梧桐大学", "joint"],
  ])("of a sheet's label %j is %s's %s line", (label, name, admissionType) => {
    const raw = line({
      collegeName: "梧桐大学",
      batch: "本科批",
      label,
      group: "",
    });
    expect(identify.collegeLine(raw)).toMatchObject({
      college: { name },
      admissionType,
    });
  });
});

it.each([
  [{ name: "书法学" }, "130405T", ["130405T"]],
  [{ name: "计算机类" }, null, ["0809"]],
  [{ name: "法学类", note: "(法学(计算机科学与技术))" }, null, ["030101K"]],
  [
    { name: "文科试验班", note: "(含：法学；可辅修书法学、护理学)" },
    null,
    ["030101K"],
  ],
  [{ name: "一个新专业", category: "法学类" }, null, ["0301"]],
  [
    { name: "社会科学试验班", note: "(含：书法学、计算机类等专业；导师制)" },
    null,
    ["0809", "130405T"],
  ],
  [{ name: "法学", level: "vocational" }, null, []],
])(
  "joins %j to the catalogue by whole names",
  (facts, majorCode, fieldCodes) => {
    expect(programme(facts).link).toEqual({ majorCode, fieldCodes });
  },
);

it("keeps a note's facts and none of its prose", () => {
  const note =
    "(师范类)(卓越班)(国家级一流专业，师资雄厚，就业前景广阔；不招色盲、色弱；办学地点：海滨校区)";
  expect(programme({ note }).note).toBe("师范；卓越班；海滨校区；有色觉要求");
});

it.each([
  ["5000元", 5000],
  ["免费", 0],
  ["0", null],
  ["待定", null],
  ["29000林吉特", null],
])("reads the fee %s as %s", (tuition, yuan) => {
  expect(programme({ tuition }).tuition).toBe(yuan);
});

it("adds the first-choice subject only where there is one", () => {
  expect(programme({ requirement: "化学" }).requirement.allOf).toEqual([
    "physics",
    "chemistry",
  ]);
  expect(
    programme({ requirement: "化学", side: "general" }).requirement.allOf,
  ).toEqual(["chemistry"]);
  expect(programme({ requirement: "" }).requirement).toBeNull();
});

it("sets nursing apart at a general college only", () => {
  expect(programme({ name: "护理学" }).admitsApart).toBe(true);
  expect(
    programme({ name: "护理学", collegeName: "杜仲医科大学" }).admitsApart,
  ).toBe(false);
});

it("gives a line the level that its college had that year", () => {
  expect(programme({ collegeName: "白杨职业大学" }).lines[0].level).toBe(
    "vocational",
  );
});

it("counts the lines of an unknown college", () => {
  const lost = line();
  expect(programme({ collegeName: "无名学院", lines: [lost] })).toEqual([]);
  expect(Object.values(lost.tally.leftOut)).toEqual([1]);
});

it("pairs a sheet's years, keeps namesakes apart and takes fees from the plan", () => {
  const row = (year, note) =>
    programme({ planYear: year, note, tuition: "", lines: [line({ year })] });
  const rows = [
    row(2024, ""),
    row(2023, ""),
    row(2024, "(卓越班)"),
    row(2023, "(中外合作办学)"),
  ];
  const paired = withPlan(pairYears(rows), [programme({ tuition: "6000" })]);
  expect(
    paired.map(({ note, tuition, planYear, lines }) => [
      note,
      tuition,
      planYear,
      lines.map(({ year }) => year),
    ]),
  ).toEqual([
    [null, 6000, 2026, [2023, 2024]],
    ["卓越班", 6000, 2026, [2024]],
    ["中外合作办学", null, 2023, [2023]],
  ]);
});
