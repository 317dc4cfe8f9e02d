import type { Sql, SqlValue } from "@/db/database";
import type { College, Level } from "@/lib/admission/college";
import type { MajorTitle } from "@/lib/admission/fields";
import {
  ADMISSION_TYPES,
  type Figure,
  type Pool,
  type RankKind,
} from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import type { Offer } from "@/lib/admission/report/admissions";
import { referenceRank } from "@/lib/admission/report/past-lines";
import type { PastLine } from "@/lib/admission/report/report";
import { unpackRequirement } from "@/lib/admission/subjects";
import { comparableYears, trackIn } from "@/lib/admission/tracks";
import { DATA_YEARS } from "@/lib/admission/years";

import { levelKey, poolKey } from "./schema";

type Cell = number | null;
type KindRow = [
  key: number,
  figure: Figure,
  rankKind: RankKind,
  rankBound: Cell,
];
type LineRow = [
  college: number,
  year: number,
  score: number,
  rank: Cell,
  kind: number,
];
/** Ends with a score, rank and kind for each year. */
type MajorRow = [
  college: number,
  title: number,
  requirement: number,
  tuition: Cell,
  admitsApart: number,
  ...Cell[],
];

const FIRST_LINE_CELL = 5;
const CELLS_PER_LINE = 3;

const NEWEST_FIRST = [...DATA_YEARS].reverse();
const IN_POOL = "province = ? AND track = ? AND level = ?";
const MAIN_LINES = `FROM college_lines WHERE ${IN_POOL} AND year IN (${DATA_YEARS.join()}) AND is_main`;
const ORDINARY_MAJORS = `FROM programmes WHERE ${IN_POOL} AND admission_type = ${ADMISSION_TYPES.indexOf("ordinary")}`;
const WITH_KEYS = "WHERE key IN (SELECT value FROM json_each(?))";

/** A province has some 20,000 majors, and one JSON string crosses the driver far faster than their rows. */
async function selectAtOnce<Row>(
  db: Sql,
  row: string,
  from: string,
  params: SqlValue[] = [],
): Promise<Row[]> {
  const [result] = await db.all<{ json: string }>(
    `SELECT json_group_array(${row}) AS json ${from}`,
    params,
  );
  return JSON.parse(result?.json ?? "[]") as Row[];
}

async function selectByKey<Value>(
  db: Sql,
  table: string,
  fields: string,
  keys: number[],
): Promise<Map<number, Value>> {
  const row = `json_array(key, json_object(${fields}))`;
  return new Map(
    await selectAtOnce<[number, Value]>(db, row, `FROM ${table} ${WITH_KEYS}`, [
      JSON.stringify([...new Set(keys)]),
    ]),
  );
}

/** Makes one year's lines from their cells. */
function lineReader(
  pool: Pool,
  year: number,
  kinds: ReadonlyMap<Cell | undefined, KindRow>,
) {
  const province = provinceOf(pool.provinceCode);
  const track = trackIn(province, pool.track, year);
  const counted = comparableYears(province).includes(year);

  return (score?: Cell, rank?: Cell, kindKey?: Cell): PastLine | null => {
    const kind = kinds.get(kindKey);
    if (!kind || typeof score !== "number") return null;
    const { 1: figure, 2: rankKind, 3: rankBound } = kind;
    const bound =
      rankKind === "within" || rankKind === "beyond" || rankKind === "ceiling"
        ? rankKind
        : null;
    return {
      year,
      track,
      score,
      rank: rank ?? rankBound,
      bound,
      figure,
      counted,
    };
  };
}

/** Each college's ordinary lines and majors at one level. */
export async function readOffers(
  db: Sql,
  pool: Pool,
  level: Level,
): Promise<{ offers: Offer[]; titles: MajorTitle[] }> {
  const params = [...poolKey(pool), levelKey(level)];
  const yearCells = NEWEST_FIRST.map(
    (year) => `score_${year}, rank_${year}, kind_${year}`,
  ).join();
  const [kindRows, lineRows, majorRows] = await Promise.all([
    selectAtOnce<KindRow>(
      db,
      "json_array(key, figure, rank_kind, rank_bound)",
      "FROM line_kinds",
    ),
    selectAtOnce<LineRow>(
      db,
      "json_array(college, year, score, rank, kind)",
      MAIN_LINES,
      params,
    ),
    selectAtOnce<MajorRow>(
      db,
      `json_array(college, title, requirement, tuition, admits_apart, ${yearCells})`,
      ORDINARY_MAJORS,
      params,
    ),
  ]);
  const [colleges, titles] = await Promise.all([
    selectByKey<College>(
      db,
      "colleges",
      `'id', id, 'name', name, 'provinceCode', province_code, 'city', city, 'type', type, 'tags', json(tags),
       'ownership', ownership, 'level', level, 'parentId', parent_id`,
      lineRows.map((row) => row[0]),
    ),
    selectByKey<MajorTitle>(
      db,
      "programme_titles",
      "'name', name, 'fieldCodes', json(field_codes)",
      majorRows.map((row) => row[1]),
    ),
  ]);

  const kinds = new Map(kindRows.map((row) => [row[0], row]));
  const readers = NEWEST_FIRST.map((year) => lineReader(pool, year, kinds));
  const offers = new Map<number, Offer>();
  colleges.forEach((college, key) =>
    offers.set(key, { college, lines: [], majors: [] }),
  );

  for (const [college, year, score, rank, kind] of lineRows.sort(
    (a, b) => b[1] - a[1],
  )) {
    const line = readers[NEWEST_FIRST.indexOf(year)]?.(score, rank, kind);
    if (line) offers.get(college)?.lines.push(line);
  }

  majorRows.forEach((row) => {
    const {
      0: college,
      1: titleKey,
      2: requirement,
      3: tuition,
      4: admitsApart,
    } = row;
    const title = titles.get(titleKey);
    if (!title) return;
    const lines: PastLine[] = [];
    readers.forEach((read, index) => {
      const at = FIRST_LINE_CELL + index * CELLS_PER_LINE;
      const line = read(row[at], row[at + 1], row[at + 2]);
      if (line) lines.push(line);
    });
    offers.get(college)?.majors.push({
      title,
      requirement: unpackRequirement(requirement),
      tuition,
      admitsApart: admitsApart === 1,
      lines,
      refRank: referenceRank(lines),
    });
  });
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
  ]);
  return rows.length > 0;
}
