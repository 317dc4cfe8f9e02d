import { describe } from "vitest";

import { openNodeDatabase, type NodeDatabase } from "@/db/node";
import { readSidecar, REFERENCE_FILE } from "@/scripts/data/output";

let shared: NodeDatabase | undefined;

/** The built reference file, real or made up, opened once and read-only. */
export function openReference(): NodeDatabase {
  return (shared ??= openNodeDatabase(REFERENCE_FILE, { readonly: true }));
}

/** A suite that needs the real figures. On the made-up set it is skipped with a message, but in CI it fails. */
export function describeRealData(
  name: string,
  suite: (db: NodeDatabase) => void,
): void {
  if (readSidecar(REFERENCE_FILE)?.madeUp === false) {
    describe(name, () => suite(openReference()));
    return;
  }
  const message = `"${name}" needs the real data; see docs/data.md.`;
  if (process.env.CI) throw new Error(message);
  console.warn(`Skipped: ${message}`);
  describe.skip(name, () => suite(openReference()));
}
