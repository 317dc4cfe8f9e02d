import type { Database, Sql } from "../database";
import { decideTables } from "./migrations/001-decide";
import { checklistTables } from "./migrations/002-checklist";
import { studyTables } from "./migrations/003-study";
import { assistantTables } from "./migrations/004-assistant";

/** Append only: a database's `user_version` is the number of these that it has had. */
const MIGRATIONS: readonly string[] = [
  decideTables,
  checklistTables,
  studyTables,
  assistantTables,
];

/** Tables that hold what the user stored. Every other table is reference data. */
export const USER_TABLE_GLOB = "user_*";

export async function readUserVersion(db: Sql): Promise<number> {
  const [row] = await db.all<{ user_version: number }>("PRAGMA user_version");
  return row?.user_version ?? 0;
}

export async function migrateUserTables(
  db: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  const pending = migrations.slice(await readUserVersion(db));
  if (pending.length === 0) return;
  await db.transaction(async (tx) => {
    for (const migration of pending) await tx.exec(migration);
    await tx.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
