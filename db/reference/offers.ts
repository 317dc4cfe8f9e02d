import type { Sql, SqlValue } from "@/db/database";
import type { College, Level } from "@/lib/admission/college";
import { campusIn } from "@/lib/admission/describe-programme";
import type { MajorTitle } from "@/lib/admission/fields";
import {
  ADMISSION_TYPES,
  type Figure,
  type Pool,
  type RankKind,
} from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import type { Offer } from "@/lib/admission/report/admissions";
import {
  bySelectivity,
  newestCounted,
  referenceRank,
} from "@/lib/admission/report/past-lines";
import type { PastLine } from "@/lib/admission/report/report";
import { unpackRequirement } from "@/lib/admission/subjects";
import { comparableYears, trackIn } from "@/lib/admission/tracks";
import { DATA_YEARS, LATEST_YEAR } from "@/lib/admission/years";

import { COLLEGE_FIELDS } from "./colleges";
import { levelKey, poolKey } from "./schema";

type Cell = number | null | undefined;

interface LineKind {
  figure: Figure;
  rankKind: RankKind;
  rankBound: number | null;
}

const SCORE_LIMIT = 1000;
const NEWEST_FIRST = [...DATA_YEARS].reverse();
const IN_POOL = "province = ? AND track = ? AND level = ?";
const MAIN_LINES = `FROM college_lines WHERE ${IN_POOL} AND year = ? AND is_main`;
const ORDINARY_MAJORS = `FROM programmes WHERE ${IN_POOL} AND admission_type = ${ADMISSION_TYPES.indexOf("ordinary")}`;

/** A province has up to 20,000 majors, and one JSON string a column crosses the driver far faster than rows do. */
async function selectColumns(
  db: Sql,
  names: string[],
  from: string,
  params: SqlValue[],
): Promise<Cell[][]> {
  const aggregates = names.map(
    (name) => `json_group_array(${name}) AS all_${name}`,
  );
  const [columns] = await db.all<Record<string, string>>(
    `SELECT ${aggregates.join()} ${from}`,
    params,
  );
  return names.map(
    (name) => JSON.parse(columns?.[`all_${name}`] ?? "[]") as Cell[],
  );
}

async function selectByKey<Value>(
  db: Sql,
  table: string,
  fields: string,
  keys?: Cell[],
): Promise<Map<Cell, Value>> {
  const [result] = await db.all<{ keys: string; objects: string }>(
    `SELECT json_group_array(key) AS keys, json_group_array(json_object(${fields})) AS objects FROM ${table}
     ${keys ? "WHERE key IN (SELECT value FROM json_each(?))" : ""}`,
    keys && [JSON.stringify([...new Set(keys)])],
  );
  const found = JSON.parse(result?.keys ?? "[]") as number[];
  const objects = JSON.parse(result?.objects ?? "[]") as Value[];
  return new Map(objects.map((object, index) => [found[index], object]));
}

/** Makes one year's lines from its score, rank and kind columns. Rows with equal cells share one object. */
function toLines(
  pool: Pool,
  year: number,
  kinds: Map<Cell, LineKind>,
  [scores = [], ranks = [], kindKeys = []]: Cell[][],
) {
  const province = provinceOf(pool.provinceCode);
  const track = trackIn(province, pool.track, year);
  const counted = comparableYears(province).includes(year);
  const made = new Map<number, PastLine>();

  return scores.map((score, row) => {
    if (typeof score !== "number") return undefined;
    const key = (kindKeys[row] ?? 0) * SCORE_LIMIT + score;
    const same = made.get(key);
    if (same && (ranks[row] === null || ranks[row] === same.rank)) return same;

    const kind = kinds.get(kindKeys[row]);
    if (!kind) return undefined;
    const { figure, rankKind, rankBound } = kind;
    const bound =
      rankKind === "within" || rankKind === "beyond" || rankKind === "ceiling"
        ? rankKind
        : null;
    const line: PastLine = {
      year,
      track,
      score,
      rank: ranks[row] ?? rankBound,
      bound,
      figure,
      counted,
    };
    made.set(key, line);
    return line;
  });
}

const isLine = (line: PastLine | undefined) => line !== undefined;

async function readCollegeLines(
  db: Sql,
  pool: Pool,
  level: Level,
  kinds: Map<Cell, LineKind>,
): Promise<Map<Cell, PastLine[]>> {
  const byCollege = new Map<Cell, PastLine[]>();
  for (const year of NEWEST_FIRST) {
    const params = [...poolKey(pool), levelKey(level), year];
    const [colleges = [], ...cells] = await selectColumns(
      db,
      ["college", "score", "rank", "kind"],
      MAIN_LINES,
      params,
    );
    toLines(pool, year, kinds, cells).forEach((line, row) => {
      if (line)
        byCollege.set(
          colleges[row],
          (byCollege.get(colleges[row]) ?? []).concat(line),
        );
    });
  }
  return byCollege;
}

/** Each college's ordinary lines and majors at one level. */
export async function readOffers(
  db: Sql,
  pool: Pool,
  level: Level,
): Promise<{ offers: Offer[]; titles: MajorTitle[] }> {
  const kinds = await selectByKey<LineKind>(
    db,
    "line_kinds",
    "'figure', figure, 'rankKind', rank_kind, 'rankBound', rank_bound",
  );
  const collegeLines = await readCollegeLines(db, pool, level, kinds);
  const colleges = await selectByKey<College>(db, "colleges", COLLEGE_FIELDS, [
    ...collegeLines.keys(),
  ]);
  const offers = new Map<Cell, Offer>();
  colleges.forEach((college, key) =>
    offers.set(key, {
      college,
      lines: collegeLines.get(key) ?? [],
      majors: [],
    }),
  );

  const yearColumns = NEWEST_FIRST.flatMap((year) => [
    `score_${year}`,
    `rank_${year}`,
    `kind_${year}`,
  ]);
  const [
    collegeKeys = [],
    titleKeys = [],
    requirements = [],
    tuitions = [],
    admitsApart = [],
    notes = [],
    ...cells
  ] = await selectColumns(
    db,
    [
      "college",
      "title",
      "requirement",
      "tuition",
      "admits_apart",
      "note",
      ...yearColumns,
    ],
    ORDINARY_MAJORS,
    [...poolKey(pool), levelKey(level)],
  );
  const titles = await selectByKey<MajorTitle>(
    db,
    "programme_titles",
    "'name', name, 'fieldCodes', json(field_codes)",
    titleKeys,
  );
  const noteTexts = await selectByKey<{ text: string }>(
    db,
    "notes",
    "'text', iif(instr(text, '校区'), text, '')",
    notes,
  );
  const campuses = new Map(
    [...noteTexts].map(([key, { text }]) => [key, campusIn(text)]),
  );
  const linesByYear = NEWEST_FIRST.map((year) =>
    toLines(pool, year, kinds, cells.splice(0, 3)),
  );

  collegeKeys.forEach((college, row) => {
    const title = titles.get(titleKeys[row]);
    if (!title) return;
    const years = linesByYear.map((ofYear) => ofYear[row]);
    const lines = years.every(isLine) ? years : years.filter(isLine);
    offers.get(college)?.majors.push({
      title,
      campus: campuses.get(notes[row]) ?? null,
      requirement: unpackRequirement(requirements[row] ?? 0),
      tuition: tuitions[row] ?? null,
      admitsApart: admitsApart[row] === 1,
      lines,
      newest: newestCounted(lines),
      refRank: referenceRank(lines),
    });
  });
  offers.forEach(({ majors }) => majors.sort(bySelectivity));
  return { offers: [...offers.values()], titles: [...titles.values()] };
}

export async function hasLines(
  db: Sql,
  pool: Pool,
  level: Level,
): Promise<boolean> {
  const rows = await db.all(`SELECT 1 ${MAIN_LINES} LIMIT 1`, [
    ...poolKey(pool),
    levelKey(level),
    LATEST_YEAR,
  ]);
  return rows.length > 0;
}
