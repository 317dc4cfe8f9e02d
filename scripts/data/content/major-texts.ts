import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "yaml";
import { z } from "zod";

const MAJORS_FOLDER = "content/majors";

const text = z.string().trim().min(1);

const majorTextSchema = z.strictObject({
  name: text,
  intro: text,
  careers: z.array(text).min(3).max(5),
  caution: text.optional(),
});

const catalogueCode = z.string().regex(/^\d{6,7}T?K?$/);
const fileSchema = z.record(catalogueCode, majorTextSchema);

export type MajorText = z.infer<typeof majorTextSchema>;

/** Our description of each major, by its code as the catalogue prints it. */
export function readMajorTexts(folder = MAJORS_FOLDER): Map<string, MajorText> {
  const texts = new Map<string, MajorText>();
  const files = readdirSync(folder).filter((file) => file.endsWith(".yaml"));

  for (const file of files.sort()) {
    const source = readFileSync(path.join(folder, file), "utf8");
    const parsed = fileSchema.safeParse(parse(source));
    if (!parsed.success) {
      throw new Error(`${file}: ${z.prettifyError(parsed.error)}`);
    }
    for (const [code, majorText] of Object.entries(parsed.data)) {
      if (texts.has(code)) {
        throw new Error(
          `${file}: ${code} is already described in another file`,
        );
      }
      texts.set(code, majorText);
    }
  }
  return texts;
}
