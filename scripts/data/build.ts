import { DATA_YEARS } from "@/lib/admission/years";

import { assemble } from "./assemble";
import { Ledger } from "./ledger";
import {
  besideFile,
  fingerprintOf,
  readSidecar,
  REFERENCE_FILE,
  saveReference,
  type Sidecar,
} from "./output";
import { PINS } from "./pins";
import { replaceFile } from "./replace-file";
import { locateSources, type SourcePlaces } from "./source-files";
import { compileReference } from "./write/reference-file";

export interface BuildOptions {
  years?: readonly number[];
  file?: string;
  places?: SourcePlaces;
  /** Build even if the file is current. */
  force?: boolean;
  log?: (message: string) => void;
}

/** Builds the reference file from the pinned sources, unless it is current. On any failure the last file stays. */
export async function buildReference({
  years = DATA_YEARS,
  file = REFERENCE_FILE,
  places,
  force = false,
  log = console.error,
}: BuildOptions = {}): Promise<Sidecar> {
  const fingerprint = fingerprintOf(years);
  const existing = readSidecar(file);
  if (!force && existing?.fingerprint === fingerprint) {
    log(`${file} is current (version ${existing.version})`);
    return existing;
  }

  log("Checking the sources");
  const pins = PINS.filter((pin) => pin.format !== "paper");
  const files = await locateSources(pins, places, log);
  const ledger = new Ledger();
  const data = await assemble({ files, years, ledger, log });

  log("Checking and writing");
  const compiled = compileReference(data);
  await replaceFile(
    besideFile(file, ".report.json"),
    JSON.stringify(ledger, null, 2),
  );
  const sidecar = await saveReference(file, compiled, fingerprint);
  log(`Wrote ${file} (version ${sidecar.version})`);
  return sidecar;
}
