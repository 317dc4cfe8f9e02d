import Sqlite from "better-sqlite3";

import { createDatabase, type Database, type SqlValue } from "./database";

export interface NodeDatabase extends Database {
  close(): void;
}

/** The driver for scripts, tests and the server. */
export function openNodeDatabase(
  file: string,
  options?: Sqlite.Options,
): NodeDatabase {
  const sqlite = new Sqlite(file, options);
  return {
    ...createDatabase({
      all: async <Row>(sql: string, params: readonly SqlValue[] = []) =>
        sqlite.prepare<SqlValue[], Row>(sql).all(...params),
      run: async (sql, params = []) =>
        sqlite.prepare(sql).run(...params).changes,
      exec: async (sql) => void sqlite.exec(sql),
    }),
    close: () => void sqlite.close(),
  };
}
