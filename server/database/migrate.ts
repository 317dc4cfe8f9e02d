import { type Migration, Migrator, sql } from "kysely";
import mapValues from "lodash/mapValues";

import type { Db } from "./connect";
import { counters } from "./migrations/001-counters";
import { papers } from "./migrations/002-papers";
import { accounts } from "./migrations/003-accounts";
import { circle } from "./migrations/004-circle";

/** Applied in order of name. Never edit one that has been released; add another. */
const MIGRATIONS = {
  "001-counters": counters,
  "002-papers": papers,
  "003-accounts": accounts,
  "004-circle": circle,
};

function toMigration(statements: string): Migration {
  return { up: async (db) => void (await sql.raw(statements).execute(db)) };
}

/** Safe to run from several instances at once: the migrator holds a lock. */
export async function migrate(db: Db): Promise<void> {
  const provider = {
    getMigrations: async () => mapValues(MIGRATIONS, toMigration),
  };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
