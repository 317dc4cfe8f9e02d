import { rm } from "node:fs/promises";
import path from "node:path";

import type { Paper } from "@/api/contract/papers";
import type { Db } from "@/server/database/connect";

type StoredFile = Pick<Paper, "sha256" | "format">;

/** Files are named by content, so replacing a paper never changes a download in progress. */
export function fileNameOf({ sha256, format }: StoredFile): string {
  return `${sha256}.${format}`;
}

export function selectPapers(db: Db) {
  return db
    .selectFrom("papers")
    .select([
      "id",
      "subject",
      "label",
      "format",
      "title",
      "year",
      "credit",
      "file_size as fileSize",
      "sha256",
    ])
    .orderBy("year", "desc")
    .orderBy("id");
}

export async function removeFileIfUnused(
  db: Db,
  folder: string,
  file: StoredFile,
): Promise<void> {
  const user = await selectPapers(db)
    .where("sha256", "=", file.sha256)
    .executeTakeFirst();
  if (!user) await rm(path.join(folder, fileNameOf(file)), { force: true });
}

export async function removePaper(
  db: Db,
  folder: string,
  id: string,
): Promise<void> {
  const file = await db
    .deleteFrom("papers")
    .where("id", "=", id)
    .returning(["sha256", "format"])
    .executeTakeFirstOrThrow(() => new Error(`No paper has the id ${id}.`));
  await removeFileIfUnused(db, folder, file);
}
