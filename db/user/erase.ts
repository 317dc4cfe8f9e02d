import type { Database } from "../database";
import { USER_TABLE_GLOB } from "./migrate";

/** Empties every user table. The connection's `secure_delete` overwrites what they held. */
export function eraseUserTables(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    const tables = await tx.all<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name GLOB ?",
      [USER_TABLE_GLOB],
    );
    for (const { name } of tables) await tx.exec(`DELETE FROM "${name}"`);
    // Its counters would tell how many reports and essays there had been.
    await tx.exec("DELETE FROM sqlite_sequence");
  });
}
