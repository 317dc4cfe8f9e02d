import type { Database, Sql } from "../database";
import { USER_TABLE_GLOB } from "../user/migrate";

interface SchemaEntry {
  type: "table" | "index" | "view";
  name: string;
  sql: string;
}

/** Tables first, as indexes and views are built on them. */
function referenceSchema(
  db: Sql,
  schema: "main" | "incoming",
): Promise<SchemaEntry[]> {
  return db.all<SchemaEntry>(
    `SELECT type, name, sql FROM ${schema}.sqlite_master
     WHERE tbl_name NOT GLOB ? AND name NOT GLOB 'sqlite_*'
     ORDER BY type <> 'table', rowid`,
    [USER_TABLE_GLOB],
  );
}

/** Swaps in another file's reference tables in one transaction. User tables are never touched. */
export async function replaceReferenceTables(
  db: Database,
  incomingPath: string,
  onProgress: (share: number) => void,
): Promise<void> {
  await db.run("ATTACH ? AS incoming", [incomingPath]);
  try {
    await db.transaction(async (tx) => {
      for (const { type, name } of await referenceSchema(tx, "main")) {
        await tx.exec(`DROP ${type} IF EXISTS main."${name}"`);
      }
      const entries = await referenceSchema(tx, "incoming");
      if (entries.length === 0)
        throw new Error("The bundled data did not copy.");
      for (const [index, { type, name, sql }] of entries.entries()) {
        await tx.exec(sql);
        if (type === "table")
          await tx.exec(
            `INSERT INTO main."${name}" SELECT * FROM incoming."${name}"`,
          );
        onProgress((index + 1) / entries.length);
      }
    });
  } finally {
    await db.exec("DETACH incoming");
  }
}
