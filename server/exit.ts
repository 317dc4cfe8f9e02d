import { inspect } from "node:util";

/** Ends a command with its cause and no stack trace. */
export function exitWith(error: unknown): never {
  // A connection that is refused on several addresses has no message of its own.
  console.error(
    error instanceof Error && error.message ? error.message : inspect(error),
  );
  process.exit(1);
}
