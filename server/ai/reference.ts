import { existsSync } from "node:fs";

import { createAssistant } from "@/db/assistant";
import { openNodeDatabase } from "@/db/node";
import { dataInfo } from "@/db/reference/data-info";

/** The app's own SQLite file and assistant, so that server and phone answer from the same data by the same rules. */
export async function openReference(file: string) {
  if (!existsSync(file))
    throw new Error(
      "REFERENCE_DB names no file. Build it with `npm run data`.",
    );
  const db = openNodeDatabase(file, { readonly: true });
  const assistant = createAssistant(db);
  const { planYear } = await dataInfo(db);
  return { db, assistant, lexicon: await assistant.lexicon(), planYear };
}

export type Reference = Awaited<ReturnType<typeof openReference>>;
