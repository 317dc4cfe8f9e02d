import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { replaceFile } from "./replace-file";
import type { ReferenceFile } from "./write/reference-file";

export const REFERENCE_FILE = "assets/data/reference.db";

/** The small JSON file beside the database, which the app reads to learn whether it holds this version. */
export interface Sidecar extends Omit<ReferenceFile, "bytes"> {
  size: number;
  fingerprint: string;
}

/** Everything that decides the file's bytes. The pins stand for the sources. */
const INPUTS = [
  "scripts/data",
  "content/articles",
  "content/majors",
  "content/qa",
  "db/reference/schema.ts",
  "lib/format.ts",
  "lib/input/any-of.ts",
  "lib/input/tidy.ts",
  "lib/knowledge",
  "lib/search/name-key.ts",
  ...[
    "college",
    "control-lines",
    "coverage",
    "lines",
    "major",
    "provinces",
    "rank-table",
    "subjects",
    "tracks",
  ].map((name) => `lib/admission/${name}.ts`),
];

function filesUnder(entry: string): string[] {
  if (!statSync(entry).isDirectory())
    return entry.includes(".test.") ? [] : [entry];
  return readdirSync(entry)
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

export function fingerprintOf(
  years: readonly number[],
  moreInputs: readonly string[] = [],
): string {
  const hash = createHash("sha256").update(years.join());
  for (const file of [...INPUTS, ...moreInputs].flatMap(filesUnder))
    hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

export const besideFile = (file: string, ending: string): string =>
  file.replace(/(\.db)?$/, ending);

/** Undefined unless the database is there too, and whole. */
export function readSidecar(file: string): Sidecar | undefined {
  const sidecarFile = besideFile(file, ".json");
  if (!existsSync(file) || !existsSync(sidecarFile)) return undefined;
  const sidecar = JSON.parse(readFileSync(sidecarFile, "utf8")) as Sidecar;
  return sidecar.size === statSync(file).size ? sidecar : undefined;
}

/** The sidecar goes last, so a build that is cut short reads as stale and never as current. */
export async function saveReference(
  file: string,
  { bytes, ...facts }: ReferenceFile,
  fingerprint: string,
): Promise<Sidecar> {
  const sidecar = { ...facts, size: bytes.length, fingerprint };
  await replaceFile(file, bytes);
  await replaceFile(
    besideFile(file, ".json"),
    JSON.stringify(sidecar, null, 2),
  );
  return sidecar;
}
