import type Sqlite from "better-sqlite3";

import type { SqlValue } from "@/db/database";

/** Returns a function that adds a row, given in the order of the table's columns. */
export function inserter(
  sqlite: Sqlite.Database,
  table: string,
): (...row: SqlValue[]) => void {
  const places = sqlite
    .prepare(`SELECT * FROM ${table}`)
    .columns()
    .map(() => "?");
  const statement = sqlite.prepare(
    `INSERT INTO ${table} VALUES (${places.join()})`,
  );
  return (...row) => void statement.run(row);
}

/** For a table of values that many lines share. Returns a function that gives a row's key, adding it if it is new. */
export function interner(
  sqlite: Sqlite.Database,
  table: string,
): (...row: SqlValue[]) => number {
  const insert = inserter(sqlite, table);
  const keys = new Map<string, number>();
  return (...row) => {
    const identity = row.join("\0");
    const known = keys.get(identity);
    if (known !== undefined) return known;
    const key = keys.size;
    keys.set(identity, key);
    insert(key, ...row);
    return key;
  };
}
