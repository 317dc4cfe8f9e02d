import { parseArgs } from "node:util";

import { buildReference } from "./build";

const { values } = parseArgs({
  options: { force: { type: "boolean" }, file: { type: "string" } },
});

buildReference(values).catch((error: Error) => {
  console.error(
    `The data was not built, and any earlier file is untouched.\n${error.message}`,
  );
  process.exitCode = 1;
});
