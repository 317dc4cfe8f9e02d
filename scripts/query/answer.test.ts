import { execFileSync } from "node:child_process";

import { expect, test } from "vitest";

import { describeRealData, openReference } from "@/test/support/reference";

import { answer } from "./answer";

const HENAN = { province: "河南", track: "理科", year: 2024, score: 600 };

async function ask(op, fields) {
  const { ms, ...reply } = await answer(
    JSON.stringify({ op, ...HENAN, ...fields }),
    openReference(),
  );
  expect(ms).toBeGreaterThanOrEqual(0);
  return reply;
}

test.each([
  ["toString", {}, /^op:/],
  ["rank", { province: "江南" }, /^province:.*江南/],
  ["rank", { track: "综合" }, /^track:.*理科/],
  ["rank", { year: 2019 }, /^year:.*2023/],
  ["rank", { province: "上海", score: 680 }, /^score:.*660/],
  ["rank", { score: "六百来分" }, /^score:/],
  ["rank", { score: 600.5 }, /^score:/],
  ["rank", { score: null }, /^score:/],
  ["line", { college: "霍格沃茨" }, /^college:/],
  ["report", { rank: "23,63" }, /^rank:/],
  ["report", { subjects: ["物理", "化学", "体育"] }, /^subjects:.*体育/],
  ["report", { subjects: "史政地" }, /^subjects:.*首选/],
  [
    "report",
    { priorities: [{ key: "985", weight: 9 }] },
    /^priorities.0.weight/,
  ],
  ["report", { priorities: [{ key: "region:火星" }] }, /^priorities:.*火星/],
  ["report", { priorities: [{ key: "field:99" }] }, /^priorities:.*99/],
  ["report", { priorities: [{ key: "constructor" }] }, /^priorities:/],
  ["report", { province: "河".repeat(30_000) }, /over 20000/],
])("a bad %s request names its cause (%#)", async (op, fields, cause) => {
  expect(await ask(op, fields)).toEqual({
    error: expect.stringMatching(cause),
  });
});

test("the script prints one JSON line a request, and goes on after a bad one", () => {
  const input = `not json\r\n\n${JSON.stringify({ op: "rank", ...HENAN })}`;
  const lines = execFileSync("npm", ["run", "-s", "query"], {
    input,
    encoding: "utf8",
  })
    .trim()
    .split("\n");
  expect(lines.map((line) => Object.keys(JSON.parse(line)))).toEqual([
    ["error", "ms"],
    ["rank", "band", "ms"],
  ]);
});

describeRealData("queries on the real data", () => {
  test.each([
    [{ score: 600 }, 23_638],
    [{ score: 511 }, 130_195],
    [{ score: 396 }, 329_573],
    [
      {
        province: " 河南省",
        track: "物理类",
        year: "２４年",
        score: "６００ 分",
      },
      23_638,
    ],
    [{ province: "海南", track: "综合", score: 780 }, 196],
    [{ province: "浙江", track: undefined, score: 720 }, 1],
    [{ province: "天津", track: "综合", score: 373 }, null],
    [{ province: "西藏" }, null],
  ])("the rank of %j is %s", async (fields, rank) => {
    expect((await ask("rank", fields)).rank).toBe(rank);
  });

  test("a college is found by its former name, and an ambiguous name lists each", async () => {
    const line = await ask("line", { college: "湖南理工大学" });
    expect(line.minRank).toBeGreaterThan(0);
    expect(await ask("line", { college: "湖南理工学院" })).toEqual(line);
    expect((await ask("line", { college: "中国地质大学" })).error).toMatch(
      /北京.*武汉|武汉.*北京/,
    );
  });

  test("a 专科 college has no undergraduate line", async () => {
    expect(await ask("line", { college: "郑州铁路职业技术学院" })).toEqual({
      minScore: null,
      minRank: null,
    });
  });

  test("majors come with their own lines", async () => {
    expect(
      (await ask("majors", { college: "郑州大学" })).majors[0],
    ).toMatchObject({ name: "临床医学", minRank: 9133 });
  });

  test("a report reads typed and short forms as it does clean ones", async () => {
    const clean = await ask("report", {
      rank: 23_638,
      subjects: ["物理", "化学", "生物"],
      priorities: [
        { key: "tag", weight: 3, values: ["985"] },
        { key: "field", weight: 2, values: ["law"] },
        { key: "region", weight: 2, values: ["11"] },
      ],
    });
    expect(clean.items).toHaveLength(30);
    expect(Object.keys(clean.items[0])).toEqual([
      "college",
      "level",
      "band",
      "refRank",
      "ratio",
      "matchScore",
      "odds",
      "majors",
    ]);

    const priorities = [
      { key: "985", weight: 3 },
      { key: "field：法学" },
      { key: "region", values: ["北京市"] },
    ];
    for (const subjects of ["物化生", ["化学", "生物学"], "生物+物理+化学"]) {
      expect(
        await ask("report", {
          score: "600分",
          rank: "２３，６３８",
          subjects,
          priorities,
        }),
      ).toEqual(clean);
    }
  });
});
