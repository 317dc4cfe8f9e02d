import type { Sql, SqlValue } from "@/db/database";
import { LEVELS } from "@/lib/admission/college";
import {
  ADMISSION_TYPES,
  type MajorLine,
  type Pool,
  type Programme,
} from "@/lib/admission/lines";
import { categoryCodeOf, leadsTo } from "@/lib/admission/major";
import { unpackRequirement } from "@/lib/admission/subjects";
import { DATA_YEARS } from "@/lib/admission/years";

import {
  EITHER_LEVEL,
  lineFields,
  nameAt,
  selectObjects,
  truth,
} from "./json-rows";
import { levelKey, poolKey } from "./schema";

interface ProgrammeRow extends Omit<Programme, "requirement" | "lines"> {
  requirement: number;
  lines: (MajorLine | null)[];
}

async function selectProgrammes(
  db: Sql,
  pool: Pool,
  filter: string,
  params: SqlValue[],
): Promise<Programme[]> {
  const lines = DATA_YEARS.map((year) => {
    const fields = lineFields(pool, year, {
      score: `score_${year}`,
      rank: `rank_${year}`,
      kind: "line_kinds",
    });
    return `json((SELECT json_object(${fields}, 'avgScore', average_${year}) FROM line_kinds WHERE key = kind_${year}))`;
  });
  const rows = await selectObjects<ProgrammeRow>(
    db,
    `'id', colleges.id || '/' || programme.level || '/' || seq, 'collegeId', colleges.id,
     'level', ${nameAt("programme.level", LEVELS)}, 'name', title.name, 'majorCode', title.major_code,
     'fieldCodes', json(title.field_codes), 'note', notes.text,
     'admissionType', ${nameAt("admission_type", ADMISSION_TYPES)}, 'admitsApart', ${truth("admits_apart")},
     'planYear', plan_year, 'requirement', requirement, 'requirementIsInferred', ${truth("requirement_is_inferred")},
     'tuition', tuition, 'studyYears', study_years, 'lines', json_array(${lines.join(", ")})`,
    `FROM programmes AS programme
     CROSS JOIN programme_titles AS title ON title.key = programme.title
     CROSS JOIN colleges ON colleges.key = programme.college
     LEFT JOIN notes ON notes.key = programme.note
     WHERE province = ? AND track = ? AND ${filter}
     ORDER BY programme.level, programme.college, seq`,
    [...poolKey(pool), ...params],
  );
  return rows.map((row) => ({
    ...row,
    requirement: unpackRequirement(row.requirement),
    lines: row.lines.filter((line) => line !== null),
  }));
}

/** One college's programmes: 本科 before 专科, ordinary ones first, then the highest line first. */
export function programmesOfCollege(
  db: Sql,
  pool: Pool,
  collegeId: string,
): Promise<Programme[]> {
  return selectProgrammes(
    db,
    pool,
    `programme.level ${EITHER_LEVEL} AND programme.college = (SELECT key FROM colleges WHERE id = ?)`,
    [collegeId],
  );
}

/**
 * The programmes of every college that lead to a catalogue major or category. A class that does not
 * name its members counts for a major only at a college that is known to teach that major.
 */
export async function programmesOfField(
  db: Sql,
  pool: Pool,
  code: string,
): Promise<Programme[]> {
  const isMajor = !/^\d{2,4}$/.test(code);
  const programmes = await selectProgrammes(
    db,
    pool,
    `programme.level = ? AND programme.title IN (SELECT key FROM programme_titles WHERE instr(field_codes, ?) OR instr(field_codes, ?))
     ${isMajor ? "AND programme.college IN (SELECT college FROM major_colleges WHERE major_code = ?)" : ""}`,
    [
      levelKey("undergraduate"),
      `"${code}`,
      `"${categoryCodeOf(code)}"`,
      ...(isMajor ? [code] : []),
    ],
  );
  return programmes.filter((programme) => leadsTo(programme, code));
}
