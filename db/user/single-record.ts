import type { Sql } from "../database";

/** Access to a table of one row that holds a JSON value. */
export function singleRecord<Value>(table: string, column: string) {
  return {
    async read(db: Sql): Promise<Value | null> {
      const [row] = await db.all<{ json: string }>(
        `SELECT ${column} AS json FROM ${table}`,
      );
      return row ? (JSON.parse(row.json) as Value) : null;
    },
    async write(db: Sql, value: Value): Promise<void> {
      await db.run(
        `INSERT OR REPLACE INTO ${table} (id, ${column}) VALUES (1, ?)`,
        [JSON.stringify(value)],
      );
    },
  };
}
