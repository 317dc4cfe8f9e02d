import type { Paper } from "@/api/contract/papers";
import { connect } from "@/server/database/connect";
import { migrate } from "@/server/database/migrate";
import { exitWith } from "@/server/exit";
import { parseSettings, storageSettings } from "@/server/settings";

import { addGaokaoPapers, addOwnMaterial, findGaokaoPapers } from "./shelves";

function print(papers: Paper[]) {
  for (const { id, title } of papers) console.log(`${id}\t${title}`);
}

async function main() {
  const { DATABASE_URL, PAPERS_DIR } = parseSettings(
    storageSettings,
    process.env,
  );
  const db = connect(DATABASE_URL);
  try {
    await migrate(db);
    print(await addOwnMaterial(db, PAPERS_DIR));
    print(await addGaokaoPapers(db, PAPERS_DIR, await findGaokaoPapers()));
  } finally {
    await db.destroy();
  }
}

main().catch(exitWith);
