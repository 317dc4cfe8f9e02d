import type { Sql } from "@/db/database";
import type { Level } from "@/lib/admission/college";
import type { CollegeLine, Pool } from "@/lib/admission/lines";
import { DATA_YEARS } from "@/lib/admission/years";
import type { YearTable } from "@/lib/lookup/rank-reading";

import { collegeLines, mainLines } from "./college-lines";
import { controlLines } from "./control-lines";
import { rankTable } from "./rank-tables";

const eachYear = <Result>(read: (year: number) => Promise<Result>) =>
  Promise.all(DATA_YEARS.map(read));

export function yearTables(db: Sql, pool: Pool): Promise<YearTable[]> {
  return eachYear(async (year) => {
    const [table, lines] = await Promise.all([
      rankTable(db, pool, year),
      controlLines(db, pool, year),
    ]);
    return { year, table, controlLines: lines };
  });
}

export async function mainLinesOfLevel(
  db: Sql,
  pool: Pool,
  level: Level,
): Promise<CollegeLine[]> {
  return (await eachYear((year) => mainLines(db, pool, year, level))).flat();
}

export async function everyLineOfLevel(
  db: Sql,
  pool: Pool,
  level: Level,
): Promise<CollegeLine[]> {
  return (await eachYear((year) => collegeLines(db, pool, year)))
    .flat()
    .filter((line) => line.level === level);
}
