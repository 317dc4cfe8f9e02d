import { afterEach, beforeEach, expect, test } from "vitest";

import { countRows, installDatabase } from "@/test/support/device";

import { openNodeDatabase } from "../node";
import { eraseUserTables } from "./erase";
import { migrateUserTables } from "./migrate";

const SECRET = "只有我知道的事";

let installed;
beforeEach(async () => {
  installed = await installDatabase();
});
afterEach(() => installed.uninstall());

/** Whatever their names: a table that the deletion would not find must fail these tests. */
async function migratedTables() {
  const empty = openNodeDatabase(":memory:");
  await migrateUserTables(empty);
  return Object.keys(await countRows(empty)).filter(
    (name) => !name.startsWith("sqlite_"),
  );
}

/** Short rows and rows of several pages, some of them since deleted. */
async function fillEveryTable(db) {
  for (const table of await migratedTables()) {
    const columns = await db.all(`PRAGMA table_info(${table})`);
    await db.transaction(async (tx) => {
      for (let row = 1; row <= 40; row++)
        await tx.run(
          `INSERT OR IGNORE INTO ${table} VALUES (${columns.map(() => "?")})`,
          columns.map(({ type }) =>
            type === "INTEGER" ? row : SECRET.repeat(row * row),
          ),
        );
      await tx.run(`DELETE FROM ${table} WHERE rowid % 3 = 0`);
    });
    expect(await db.all(`SELECT 1 FROM ${table} LIMIT 1`), table).toHaveLength(
      1,
    );
  }
}

test("every table that a migration makes is emptied, no text stays in the file, and the reference data is kept", async () => {
  const { db, holds } = installed;
  const asInstalled = await countRows(db);
  await fillEveryTable(db);
  expect(holds(SECRET)).toBe(true);

  await eraseUserTables(db);

  expect(await countRows(db)).toEqual(asInstalled);
  expect(asInstalled.colleges).toBeGreaterThan(0);
  expect(holds(SECRET)).toBe(false);
});

test("a deletion that fails half way deletes nothing", async () => {
  const { db } = installed;
  await fillEveryTable(db);
  const filled = await countRows(db);
  await db.exec(
    "CREATE TEMP TRIGGER refuse BEFORE DELETE ON user_turn BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(eraseUserTables(db)).rejects.toThrow("disk full");
  expect(await countRows(db)).toEqual(filled);
});
