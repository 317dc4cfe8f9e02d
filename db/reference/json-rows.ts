import type { Sql, SqlValue } from "@/db/database";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { trackIn } from "@/lib/admission/tracks";

/** Naming both levels lets SQLite seek on the key columns that follow `level`. */
export const EITHER_LEVEL = "IN (0, 1)";

/**
 * Has SQLite shape each row as JSON. One string a row crosses the driver faster than a dozen
 * cells do, and it can hold lists and booleans. `fields` are the arguments of json_object.
 */
export async function selectObjects<Shape>(
  db: Sql,
  fields: string,
  from: string,
  params: readonly SqlValue[] = [],
): Promise<Shape[]> {
  const rows = await db.all<{ json: string }>(
    `SELECT json_object(${fields}) AS json ${from}`,
    params,
  );
  return rows.map((row) => JSON.parse(row.json) as Shape);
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
