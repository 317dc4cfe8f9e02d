import type { Sql, SqlValue } from "@/db/database";
import { LEVELS, type Level } from "@/lib/admission/college";
import {
  ADMISSION_TYPES,
  type CollegeLine,
  type Pool,
} from "@/lib/admission/lines";
import { DATA_YEARS } from "@/lib/admission/years";

import {
  EITHER_LEVEL,
  lineFields,
  nameAt,
  selectObjects,
  truth,
} from "./json-rows";
import { levelKey, poolKey } from "./schema";

function selectLines(
  db: Sql,
  pool: Pool,
  year: number,
  filter = "",
  params: SqlValue[] = [],
) {
  return selectObjects<CollegeLine>(
    db,
    `${lineFields(pool, year, { score: "score", rank: "rank", kind: "line_kinds" })},
     'collegeId', colleges.id, 'level', ${nameAt("line.level", LEVELS)},
     'admissionType', ${nameAt("admission_type", ADMISSION_TYPES)}, 'isMain', ${truth("is_main")}, 'note', notes.text`,
    `FROM college_lines AS line
     JOIN colleges ON colleges.key = line.college
     JOIN line_kinds ON line_kinds.key = line.kind
     LEFT JOIN notes ON notes.key = line.note
     WHERE province = ? AND track = ? AND year = ? ${filter}
     ORDER BY line.level, line.college, line.seq`,
    [...poolKey(pool), year, ...params],
  );
}

/** Every college line of one year, of both levels and every admission type. */
export function collegeLines(
  db: Sql,
  pool: Pool,
  year: number,
): Promise<CollegeLine[]> {
  return selectLines(db, pool, year);
}

/** Each college's own line, for one year and level. */
export function mainLines(
  db: Sql,
  pool: Pool,
  year: number,
  level: Level,
): Promise<CollegeLine[]> {
  return selectLines(db, pool, year, "AND line.level = ? AND is_main", [
    levelKey(level),
  ]);
}

/** One college's lines: oldest year first, then 本科 before 专科, then the main line first. */
export async function linesOfCollege(
  db: Sql,
  pool: Pool,
  collegeId: string,
): Promise<CollegeLine[]> {
  const filter = `AND line.level ${EITHER_LEVEL} AND line.college = (SELECT key FROM colleges WHERE id = ?)`;
  const years = await Promise.all(
    DATA_YEARS.map((year) => selectLines(db, pool, year, filter, [collegeId])),
  );
  return years.flat();
}
