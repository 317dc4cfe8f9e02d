import { readFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

import { listeningScriptSchema, type Paper } from "@/api/contract/papers";
import type { Db } from "@/server/database/connect";

import { addPaper, newPaperSchema } from "./add-paper";

const listSchema = z.array(
  newPaperSchema.extend({ script: z.string().optional() }),
);

async function readJson<Schema extends z.ZodType>(
  file: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const text = new TextDecoder().decode(await readFile(file));
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new Error(
      `${file}\n${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`,
    );
  }
}

/** Adds each paper of a JSON list, whose `file` and `script` paths start from the list's folder. */
export async function addListedPapers(
  db: Db,
  folder: string,
  listFile: string,
): Promise<Paper[]> {
  const beside = (file: string) => path.resolve(path.dirname(listFile), file);
  const added: Paper[] = [];
  for (const entry of await readJson(listFile, listSchema)) {
    const script = entry.script
      ? await readJson(beside(entry.script), listeningScriptSchema)
      : undefined;
    added.push(
      await addPaper(db, folder, {
        ...entry,
        file: beside(entry.file),
        script,
      }),
    );
  }
  return added;
}
