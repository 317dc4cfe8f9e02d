import { spawnSync } from "node:child_process";

import { DATA_YEARS } from "@/lib/admission/years";
import {
  fingerprintOf,
  readSidecar,
  REFERENCE_FILE,
  saveReference,
} from "@/scripts/data/output";
import { DATA_PINS } from "@/scripts/data/pins";
import {
  locateSources,
  NoSourcesError,
  type SourcePlaces,
} from "@/scripts/data/source-files";
import { compileReference } from "@/scripts/data/write/reference-file";

import { madeUpData } from "./made-up/made-up-data";

const HOW_TO_GET_REAL_DATA =
  "For the real data, go online or set SOURCES_DIR or SOURCES_URL, then run `npm run data` (see docs/data.md).";

async function doWithoutSources(file: string): Promise<void> {
  const existing = readSidecar(file);
  if (existing?.madeUp === false) {
    console.warn(
      `No source can be reached, so the out-of-date ${file} stays. ${HOW_TO_GET_REAL_DATA}`,
    );
    return;
  }
  const fingerprint = fingerprintOf(DATA_YEARS, ["dev/made-up"]);
  if (existing?.fingerprint !== fingerprint)
    await saveReference(file, compileReference(madeUpData()), fingerprint);
  console.warn(
    `No source can be reached, so the colleges and figures are MADE UP. ${HOW_TO_GET_REAL_DATA}`,
  );
}

/** Builds the real data if it is missing or stale. Only with no source at all does the made-up set stand in. */
export async function prepareData(
  file = REFERENCE_FILE,
  places?: SourcePlaces,
): Promise<void> {
  if (readSidecar(file)?.fingerprint === fingerprintOf(DATA_YEARS)) return;
  try {
    await locateSources(DATA_PINS, places, console.error);
  } catch (error) {
    if (error instanceof NoSourcesError) return doWithoutSources(file);
    throw error;
  }
  // In a process of its own, so that the build's memory is not held for as long as the dev server runs.
  const { status } = spawnSync(`npm run --silent data -- --file "${file}"`, {
    shell: true,
    stdio: "inherit",
  });
  if (status !== 0) throw new Error("The data build failed");
}
