import { existsSync } from "node:fs";

import { createAssistant } from "@/db/assistant";
import { openNodeDatabase } from "@/db/node";
import { loadAdmissions } from "@/db/reference/admissions";
import { dataInfo } from "@/db/reference/data-info";
import { LEVELS } from "@/lib/admission/college";
import { PROVINCES } from "@/lib/admission/provinces";
import { tracksIn } from "@/lib/admission/tracks";
import { LATEST_YEAR } from "@/lib/admission/years";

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

/** Loads every province's lines now, so that no caller waits for one. */
export async function preloadProvinces({ db }: Reference): Promise<void> {
  for (const province of PROVINCES)
    for (const track of tracksIn(province, LATEST_YEAR))
      for (const level of LEVELS)
        await loadAdmissions(
          db,
          { provinceCode: province.code, track, score: 0 },
          level,
        );
}

export type Reference = Awaited<ReturnType<typeof openReference>>;
