import type { Sql } from "@/db/database";
import { LEVELS } from "@/lib/admission/college";
import type { Coverage } from "@/lib/admission/coverage";
import { provinceOf } from "@/lib/admission/provinces";
import { trackIn } from "@/lib/admission/tracks";

import { nameAt, selectObjects, truth } from "./json-rows";

export interface DataInfo {
  /** A hash of the content. */
  version: string;
  madeUp: boolean;
  /** The plan that most subject requirements and fees come from. */
  planYear: number;
}

export type DataTopic =
  | "rankTables"
  | "controlLines"
  | "collegeLines"
  | "majorLines"
  | "colleges"
  | "majors"
  | "vocabulary"
  | "papers";

export interface DataSource {
  /** The public repository that the copy is in, as owner/name. Lines name it in `sourceId`. */
  id: string;
  credit: string;
  /** Null where the source states none. */
  licence: string | null;
  provides: DataTopic[];
}

export async function dataInfo(db: Sql): Promise<DataInfo> {
  const [info] = await selectObjects<DataInfo>(
    db,
    `'version', version, 'madeUp', ${truth("made_up")}, 'planYear', plan_year`,
    "FROM data_info",
  );
  if (!info) throw new Error("The reference data has no version");
  return info;
}

export function listSources(db: Sql): Promise<DataSource[]> {
  return selectObjects(
    db,
    "'id', id, 'credit', credit, 'licence', licence, 'provides', json(provides)",
    "FROM sources",
  );
}

export async function listCoverage(db: Sql): Promise<Coverage[]> {
  const rows = await db.all<Coverage>(
    `SELECT CAST(province AS TEXT) AS provinceCode, ${nameAt("track", ["physics", "history"])} AS track, year,
       ${nameAt("level", LEVELS)} AS level, colleges, ranked_colleges AS rankedColleges,
       college_lines AS collegeLines, major_lines AS majorLines, averages, figure
     FROM coverage`,
  );
  return rows.map((row) => ({
    ...row,
    track: trackIn(provinceOf(row.provinceCode), row.track, row.year),
  }));
}
