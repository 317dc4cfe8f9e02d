import { DATA_YEARS } from "@/lib/admission/years";

import { assemble } from "./assemble";
import { findFaults, resolveRates } from "./checks";
import coverageFloor from "./coverage-floor.json";
import { Ledger } from "./ledger";
import {
  besideFile,
  fingerprintOf,
  readSidecar,
  REFERENCE_FILE,
  saveReference,
  type Sidecar,
} from "./output";
import { DATA_PINS } from "./pins";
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
  const files = await locateSources(DATA_PINS, places, log);
  const ledger = new Ledger();
  const data = await assemble({ files, years, ledger, log });

  log("Checking and writing");
  const report = {
    faults: findFaults(data, ledger, coverageFloor),
    resolved: resolveRates(data, ledger),
    ...ledger,
  };
  await replaceFile(
    besideFile(file, ".report.json"),
    JSON.stringify(report, null, 2),
  );
  if (report.faults.length > 0) throw new Error(report.faults.join("\n"));

  const sidecar = await saveReference(
    file,
    compileReference(data),
    fingerprint,
  );
  log(`Wrote ${file} (version ${sidecar.version})`);
  return sidecar;
}
