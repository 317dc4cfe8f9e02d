import Sqlite from "better-sqlite3";
import { expect, it } from "vitest";

import { madeUpData } from "@/dev/made-up/made-up-data";
import { PROVINCES } from "@/lib/admission/provinces";
import { compileReference } from "@/scripts/data/write/reference-file";

import { collegeLines, linesOfCollege, mainLines } from "./college-lines";
import { collegeDetail, listColleges } from "./colleges";
import { controlLines } from "./control-lines";
import { dataInfo, listCoverage } from "./data-info";
import { programmesOfCollege, programmesOfField } from "./major-lines";
import { collegesOffering, majorDetail, majorsOffered } from "./majors";
import { rankTable } from "./rank-tables";

const data = madeUpData();
const file = compileReference(data);
const sqlite = new Sqlite(file.bytes);
const db = {
  all: async (sql, params = []) => sqlite.prepare(sql).all(...params),
};

const HENAN = { provinceCode: "41", track: "physics" };
const { id } = data.colleges[40];

it("makes the same bytes from the same data, and another version from other data", () => {
  const [first, second] = [1, 2].map(() =>
    compileReference({
      ...data,
      pools: structuredClone(data.pools.slice(0, 2)),
    }),
  );
  expect(first.bytes.equals(second.bytes)).toBe(true);
  expect(first.version).not.toBe(file.version);
});

it("marks the made-up set, which covers every province and names no real college", async () => {
  expect(await dataInfo(db)).toMatchObject({
    madeUp: true,
    version: file.version,
  });
  expect(
    new Set((await listCoverage(db)).map((row) => row.provinceCode)).size,
  ).toBe(PROVINCES.length);
  expect(
    (await listColleges(db)).filter(
      (college) => !college.name.startsWith("示例"),
    ),
  ).toEqual([]);
});

it("reads back what was written, under each year's own track", async () => {
  const pool = data.pools.find(
    ({ provinceCode, track }) => provinceCode === "41" && track === "physics",
  );
  const ofCollege = (rows) => rows.filter((row) => row.collegeId === id);
  const inScience = (line) => ({ ...line, track: "science" });

  expect(await collegeDetail(db, id)).toMatchObject(data.colleges[40]);
  expect(await rankTable(db, { ...HENAN, track: "science" }, 2023)).toEqual(
    pool.rankTables.get(2023),
  );
  expect(await linesOfCollege(db, HENAN, id)).toEqual(
    ofCollege(pool.collegeLines).map(inScience),
  );
  expect(await programmesOfCollege(db, HENAN, id)).toEqual(
    ofCollege(pool.programmes)
      .map((programme) => ({
        ...programme,
        id: expect.any(String),
        lines: programme.lines.map(inScience),
      }))
      .reverse(),
  );
});

it("finds nothing for unknown or hostile keys", async () => {
  for (const key of ["' OR 1=1 --", "%", "none", ""]) {
    expect(await collegeDetail(db, key)).toBeNull();
    expect(await majorDetail(db, key)).toBeNull();
    expect(await linesOfCollege(db, HENAN, key)).toEqual([]);
    expect(await programmesOfField(db, HENAN, key)).toEqual([]);
  }
});

it.each([
  [
    "rankTable",
    (sql) => rankTable(sql, HENAN, 2024),
    "province=? AND track=? AND year=?",
  ],
  [
    "controlLines",
    (sql) => controlLines(sql, HENAN, 2024),
    "province=? AND track=? AND year=?",
  ],
  [
    "collegeLines",
    (sql) => collegeLines(sql, HENAN, 2024),
    "province=? AND track=? AND year=?",
  ],
  [
    "mainLines",
    (sql) => mainLines(sql, HENAN, 2024, "vocational"),
    "year=? AND level=?",
  ],
  [
    "linesOfCollege",
    (sql) => linesOfCollege(sql, HENAN, id),
    "year=? AND level=? AND college=?",
  ],
  [
    "programmesOfCollege",
    (sql) => programmesOfCollege(sql, HENAN, id),
    "track=? AND level=? AND college=?",
  ],
  [
    "programmesOfField, a major",
    (sql) => programmesOfField(sql, HENAN, "080901"),
    "level=? AND college=?",
  ],
  [
    "programmesOfField, a category",
    (sql) => programmesOfField(sql, HENAN, "0809"),
    "track=? AND level=?",
  ],
  [
    "collegesOffering",
    (sql) => collegesOffering(sql, "080901"),
    "major_code=?",
  ],
  ["majorsOffered", (sql) => majorsOffered(sql, id), "college=?"],
  ["majorDetail", (sql) => majorDetail(sql, "080901"), "code=?"],
  ["collegeDetail", (sql) => collegeDetail(sql, id), "id=?"],
])("%s seeks by its key and scans no line table", async (_, query, key) => {
  const steps = [];
  await query({
    async all(sql, params) {
      steps.push(
        ...(await db.all(`EXPLAIN QUERY PLAN ${sql}`, params)).map(
          (step) => step.detail,
        ),
      );
      return [];
    },
  });
  expect(steps.join("\n")).toContain(key);
  // "shaped" is the query's own result, and the titles are a small table of names.
  expect(
    steps.filter((step) =>
      /^SCAN (?!shaped$|programme_titles$)|AUTOMATIC/.test(step),
    ),
  ).toEqual([]);
});
