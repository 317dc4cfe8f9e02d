import {
  addGaokaoPapers,
  addOwnMaterial,
  findGaokaoPapers,
} from "@/scripts/study/shelves";
import type { Db } from "@/server/database/connect";

export async function seedPapers(db: Db, folder: string): Promise<void> {
  await addOwnMaterial(db, folder);
  const sources = await findGaokaoPapers().catch(() => {
    console.log(
      "Skipped the gaokao maths papers, whose sources are missing or damaged.",
    );
    return [];
  });
  await addGaokaoPapers(db, folder, sources);
}
