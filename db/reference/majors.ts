import type { Sql } from "@/db/database";
import type { Major, MajorDetail } from "@/lib/admission/major";
import { unpackRequirement } from "@/lib/admission/subjects";

const COLUMNS = `code, name, pinyin, substr(code, 1, 2) AS disciplineCode, discipline,
  substr(code, 1, 4) AS categoryCode, category`;

interface DetailRow extends Omit<MajorDetail, "careers" | "usualRequirement"> {
  careers: string;
  requirement: number | null;
  share: number;
}

/** The whole catalogue, in its own order. */
export function listMajors(db: Sql): Promise<Major[]> {
  return db.all(`SELECT ${COLUMNS} FROM majors ORDER BY rowid`);
}

export async function majorDetail(
  db: Sql,
  code: string,
): Promise<MajorDetail | null> {
  const [row] = await db.all<DetailRow>(
    `SELECT ${COLUMNS}, degree, duration, intro, careers, caution, requirement, requirement_share AS share
     FROM majors WHERE code = ?`,
    [code],
  );
  if (!row) return null;
  const { careers, requirement, share, ...major } = row;
  return {
    ...major,
    careers: JSON.parse(careers) as string[],
    usualRequirement:
      requirement === null
        ? null
        : { requirement: unpackRequirement(requirement), share },
  };
}

/** Ids of the colleges that admit to a major in any province, on its own or as a named member of a class. */
export async function collegesOffering(
  db: Sql,
  majorCode: string,
): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    "SELECT id FROM major_colleges JOIN colleges ON key = college WHERE major_code = ? ORDER BY college",
    [majorCode],
  );
  return rows.map((row) => row.id);
}

/** The catalogue majors that a college admits to in any province. */
export function majorsOffered(db: Sql, collegeId: string): Promise<Major[]> {
  return db.all(
    `SELECT ${COLUMNS} FROM college_majors JOIN majors ON code = major_code
     WHERE college = (SELECT key FROM colleges WHERE id = ?) ORDER BY major_code`,
    [collegeId],
  );
}
