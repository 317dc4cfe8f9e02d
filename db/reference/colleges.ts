import type { Sql } from "@/db/database";
import type { College } from "@/lib/admission/college";

import { selectObjects } from "./json-rows";

/** A college with the other names that it is searched by. */
export interface NamedCollege extends College {
  /** Toneless syllables with spaces between them. */
  pinyin: string;
  /** Newest first. */
  formerNames: string[];
  /** Other spellings in admission lists: 山东大学威海分校. */
  aliases: string[];
}

export interface CollegeDetail extends NamedCollege {
  /** 主管部门. */
  department: string;
  firstClassDisciplines: string[];
}

/** The fields of a `College`. */
export const COLLEGE_FIELDS = `'id', id, 'name', name, 'provinceCode', province_code, 'city', city, 'type', type,
  'tags', json(tags), 'ownership', ownership, 'level', level, 'parentId', parent_id`;

const FIELDS = `${COLLEGE_FIELDS}, 'pinyin', pinyin, 'formerNames', json(former_names), 'aliases', json(aliases)`;

/** Every college in the ministry's order, each branch campus after its parent. */
export function listColleges(db: Sql): Promise<NamedCollege[]> {
  return selectObjects(db, FIELDS, "FROM colleges ORDER BY key");
}

export async function collegeDetail(
  db: Sql,
  id: string,
): Promise<CollegeDetail | null> {
  const [college] = await selectObjects<CollegeDetail>(
    db,
    `${FIELDS}, 'department', department, 'firstClassDisciplines', json(first_class_disciplines)`,
    "FROM colleges WHERE id = ?",
    [id],
  );
  return college ?? null;
}
