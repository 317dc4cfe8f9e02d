import type { Sql } from "@/db/database";
import type { College } from "@/lib/admission/college";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { scoreOfRank } from "@/lib/admission/rank-table";
import { comparableYears } from "@/lib/admission/tracks";
import type { CollegeRecord } from "@/lib/library/college-record";

import { linesOfCollege } from "./college-lines";
import { programmesOfCollege } from "./major-lines";
import { rankTable } from "./rank-tables";

export async function collegeRecord(
  db: Sql,
  pool: Pool,
  college: College,
): Promise<CollegeRecord> {
  const [lines, programmes] = await Promise.all([
    linesOfCollege(db, pool, college.id),
    programmesOfCollege(db, pool, college.id),
  ]);
  return { college, lines, programmes };
}

/** The score that a rank had, by year. A year with other tracks, or whose table cannot tell, is left out. */
export async function scoresOfRank(
  db: Sql,
  pool: Pool,
  rank: number,
): Promise<Map<number, number>> {
  const scores = new Map<number, number>();
  for (const year of comparableYears(provinceOf(pool.provinceCode))) {
    const found = scoreOfRank(await rankTable(db, pool, year), rank);
    if (found && !found.inTopRow) scores.set(year, found.score);
  }
  return scores;
}
