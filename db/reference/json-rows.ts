import type { Sql, SqlValue } from "@/db/database";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { trackIn } from "@/lib/admission/tracks";

/** Naming both levels lets SQLite seek on the key columns that follow `level`. */
export const EITHER_LEVEL = "IN (0, 1)";

/**
 * Has SQLite shape the rows as JSON. One string crosses the driver far faster than thousands of
 * cells do, and it can hold lists and booleans. `fields` are the arguments of json_object.
 */
export async function selectObjects<Shape>(
  db: Sql,
  fields: string,
  from: string,
  params: readonly SqlValue[] = [],
): Promise<Shape[]> {
  const [result] = await db.all<{ objects: string | null }>(
    `SELECT group_concat(json) AS objects FROM (SELECT json_object(${fields}) AS json ${from}) AS shaped`,
    params,
  );
  return JSON.parse(`[${result?.objects ?? ""}]`) as Shape[];
}

/** SQL for the name that a column holds the index of. */
export function nameAt(column: string, names: readonly string[]): string {
  return `CASE ${column} ${names.map((name, index) => `WHEN ${index} THEN '${name}'`).join(" ")} END`;
}

export const truth = (column: string): string =>
  `json(iif(${column}, 'true', 'false'))`;

/** The fields of a `Line`, given its score and rank columns and the name of its joined `line_kinds` row. */
export function lineFields(
  pool: Pool,
  year: number,
  { score, rank, kind }: Record<"score" | "rank" | "kind", string>,
) {
  return `'year', ${Number(year)}, 'track', '${trackIn(provinceOf(pool.provinceCode), pool.track, year)}',
    'batch', ${kind}.batch, 'minScore', ${score}, 'minRank', ${rank}, 'rankKind', ${kind}.rank_kind,
    'rankBound', ${kind}.rank_bound, 'figure', ${kind}.figure, 'sourceId', ${kind}.source_id`;
}
