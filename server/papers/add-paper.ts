import { createHash, randomUUID } from "node:crypto";
import { mkdir, readFile, rename, stat, writeFile } from "node:fs/promises";
import path from "node:path";

import { fileTypeFromBuffer } from "file-type";
import { z } from "zod";

import {
  listeningScriptSchema,
  MAX_FILE_BYTES,
  type Paper,
  paperSchema,
} from "@/api/contract/papers";
import type { Db } from "@/server/database/connect";

import { fileNameOf, removeFileIfUnused, selectPapers } from "./shelf";

export const newPaperSchema = paperSchema
  .omit({ format: true, fileSize: true, sha256: true })
  .extend({ file: z.string(), script: listeningScriptSchema.optional() });
export type NewPaper = z.infer<typeof newPaperSchema>;

async function readPaperFile(file: string) {
  if ((await stat(file)).size > MAX_FILE_BYTES)
    throw new Error(`${file} is over ${MAX_FILE_BYTES / 2 ** 20} MB.`);
  const bytes = await readFile(file);
  const format = paperSchema.shape.format.safeParse(
    (await fileTypeFromBuffer(bytes))?.ext,
  ).data;
  if (!format) throw new Error(`${file} is not a PDF, MP3 or M4A file.`);
  return {
    bytes,
    format,
    fileSize: bytes.length,
    sha256: createHash("sha256").update(bytes).digest("hex"),
  };
}

/** Puts a PDF or a recording on the shelf, in place of any paper with the same id. */
export async function addPaper(
  db: Db,
  folder: string,
  input: NewPaper,
): Promise<Paper> {
  const { file, script, ...details } = newPaperSchema.parse(input);
  const { bytes, fileSize, ...stored } = await readPaperFile(file);
  if (stored.format === "pdf" && script)
    throw new Error(`${file} is a PDF, which takes no script.`);
  if (stored.format !== "pdf" && !script)
    throw new Error(`${file} is a recording, which needs its script.`);

  // The file is whole under its name before any row points to it.
  await mkdir(folder, { recursive: true });
  const partial = path.join(folder, `${randomUUID()}.partial`);
  await writeFile(partial, bytes, { flush: true });
  await rename(partial, path.join(folder, fileNameOf(stored)));

  const replaced = await selectPapers(db)
    .where("id", "=", details.id)
    .executeTakeFirst();
  const row = {
    ...details,
    ...stored,
    file_size: fileSize,
    script: script ? JSON.stringify(script) : null,
  };
  await db
    .insertInto("papers")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
  if (replaced) await removeFileIfUnused(db, folder, replaced);
  return { ...details, ...stored, fileSize };
}
