import { test } from "@playwright/test";

import { readSidecar, REFERENCE_FILE } from "@/scripts/data/output";

/** Skips the calling test on the made-up set. In CI nothing skips, so it fails there. */
export function needsRealData() {
  test.skip(
    readSidecar(REFERENCE_FILE).madeUp && !process.env.CI,
    "Needs the real data; see docs/data.md.",
  );
}
