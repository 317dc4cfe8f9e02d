import type { Database, Sql } from "../database";
import { replaceReferenceTables } from "./replace-reference";
import { migrateUserTables, readUserVersion } from "../user/migrate";

export interface Progress {
  stage: "installing" | "updating" | "waiting";
  /** From 0 to 1. */
  done: number;
}

export type OnProgress = (progress: Progress) => void;

export type Connection = Database & { close(): Promise<void> | void };

/** The device's folder of databases, and the reference data that the app was built with. */
export interface DatabaseFolder {
  bundledVersion: string;
  /** Copies the bundled file under `name`, over any file there. */
  copyBundled(name: string): Promise<void>;
  open(name: string): Promise<Connection>;
  pathOf(name: string): string;
  remove(name: string): Promise<void>;
}

/** Kept outside the database, to tell a first copy that was cut short from a damaged file with user rows. */
export interface InstallFlag {
  get(): boolean;
  set(installing: boolean): void;
}

const MAIN = "zemu.db";
const INCOMING = "incoming.db";

/** User tables are created only in a whole copy, so until they exist the file may be overwritten. */
async function isInstalled(db: Sql, installing: InstallFlag): Promise<boolean> {
  try {
    return (await readUserVersion(db)) > 0;
  } catch (error) {
    if (installing.get()) return false;
    throw error;
  }
}

/** Reads one column only, as the other tables may still be in an earlier release's shape. */
async function readDataVersion(db: Sql): Promise<string | undefined> {
  const [row] = await db.all<{ version: string }>(
    "SELECT version FROM data_info",
  );
  return row?.version;
}

async function update(
  db: Database,
  folder: DatabaseFolder,
  onProgress: OnProgress,
): Promise<void> {
  const report = (done: number) => onProgress({ stage: "updating", done });
  report(0.1);
  try {
    await folder.copyBundled(INCOMING);
    await replaceReferenceTables(db, folder.pathOf(INCOMING), (share) =>
      report(0.3 + 0.7 * share),
    );
  } finally {
    await folder.remove(INCOMING);
  }
}

/** Opens the one database, with current reference data and user tables. Safe to interrupt at any point. */
export async function prepareDatabase(
  folder: DatabaseFolder,
  installing: InstallFlag,
  onProgress: OnProgress,
): Promise<Connection> {
  let db: Connection | undefined = await folder.open(MAIN);
  try {
    if (!(await isInstalled(db, installing))) {
      onProgress({ stage: "installing", done: 0.2 });
      installing.set(true);
      await db.close();
      db = undefined;
      await folder.copyBundled(MAIN);
      onProgress({ stage: "installing", done: 0.9 });
      db = await folder.open(MAIN);
    }
    if ((await readDataVersion(db)) !== folder.bundledVersion)
      await update(db, folder, onProgress);
    // Deleted rows are overwritten, so that what the user or a migration removes cannot be read from the file.
    await db.exec("PRAGMA secure_delete = ON");
    await migrateUserTables(db);
    installing.set(false);
    return db;
  } catch (error) {
    await db?.close();
    throw error;
  }
}
