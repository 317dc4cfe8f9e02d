import { copyFile } from "node:fs/promises";

import { openNodeDatabase } from "@/db/node";
import { migrateUserTables } from "@/db/user/migrate";
import { REFERENCE_FILE } from "@/scripts/data/output";

/** Makes the first start install `file`: the reference data, and whatever `store` writes to the user tables. */
export async function preinstall(context, file, store) {
  await copyFile(REFERENCE_FILE, file);
  const db = openNodeDatabase(file);
  await db.exec("PRAGMA synchronous = OFF");
  await migrateUserTables(db);
  const stored = await store(db);
  db.close();
  await context.route(
    /reference.*\.db/,
    (route) => route.fulfill({ path: file }),
    { times: 1 },
  );
  return stored;
}
