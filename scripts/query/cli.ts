import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";

import { openNodeDatabase } from "@/db/node";
import { readSidecar, REFERENCE_FILE } from "@/scripts/data/output";

import { answer } from "./answer";

async function* replies() {
  const sidecar =
    readSidecar(REFERENCE_FILE) ??
    (await (await import("@/scripts/data/build")).buildReference());
  if (sidecar.madeUp)
    console.error("These answers come from made-up data; see docs/data.md.");

  const db = openNodeDatabase(REFERENCE_FILE, { readonly: true });
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== "") yield `${JSON.stringify(await answer(line, db))}\n`;
  }
}

pipeline(replies, process.stdout).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
