import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { prepareDatabase } from "@/db/device/prepare";
import { openNodeDatabase } from "@/db/node";
import { readSidecar, REFERENCE_FILE } from "@/scripts/data/output";

/** Installs a copy of the reference file, real or made up, the way that a first launch does. */
export async function installDatabase() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "zemu-install-"));
  const pathOf = (name) => path.join(folder, name);
  const db = await prepareDatabase(
    {
      bundledVersion: readSidecar(REFERENCE_FILE).version,
      copyBundled: (name) => fs.promises.copyFile(REFERENCE_FILE, pathOf(name)),
      open: async (name) => openNodeDatabase(pathOf(name)),
      pathOf,
      remove: (name) => fs.promises.rm(pathOf(name)),
    },
    { get: () => false, set() {} },
    () => {},
  );

  return {
    db,
    /** Whether the bytes of the database, or of any journal beside it, spell this text. */
    holds: (text) =>
      fs
        .readdirSync(folder)
        .some((name) => fs.readFileSync(pathOf(name)).includes(text)),
    uninstall() {
      db.close();
      fs.rmSync(folder, { recursive: true });
    },
  };
}

export async function countRows(db) {
  const counts = {};
  for (const { name } of await db.all(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  ))
    [{ count: counts[name] }] = await db.all(
      `SELECT count(*) AS count FROM "${name}"`,
    );
  return counts;
}
