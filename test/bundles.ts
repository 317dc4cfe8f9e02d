import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";

import { readSidecar, REFERENCE_FILE } from "@/scripts/data/output";

import { exportApp } from "./support/web-build";

if (readSidecar(REFERENCE_FILE).madeUp && !process.env.CI) {
  console.warn("Skipped: a release needs the real data; see docs/data.md.");
  process.exit();
}

// Exports the release for every platform, and reads in each source map what went into its bundle.
const folder = exportApp({
  project: ".",
  platform: "all",
  // Hermes ships its compiler for x86-64 Linux only.
  flags: [
    "--source-maps",
    ...(process.platform === "linux" && process.arch !== "x64"
      ? ["--no-bytecode"]
      : []),
  ],
});

for (const platform of ["ios", "android", "web"]) {
  const scripts = path.join(folder, "_expo/static/js", platform);
  const sources = fs
    .readdirSync(scripts)
    .filter((name) => name.endsWith(".map"))
    .flatMap(
      (name) =>
        JSON.parse(fs.readFileSync(path.join(scripts, name), "utf8")).sources,
    );

  assert.ok(
    sources.includes("/lib/admission/report/build.ts"),
    `The ${platform} bundle lacks the app.`,
  );
  assert.deepEqual(
    sources.filter((source) =>
      /^\/(dev|test|server|scripts)\/|\.test\.tsx?$/.test(source),
    ),
    [],
  );
  console.log(
    `${platform}: ${sources.length} modules, none from dev/, test/, server/ or scripts/`,
  );
}
