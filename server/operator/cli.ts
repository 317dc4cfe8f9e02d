import { connect } from "@/server/database/connect";
import { migrate } from "@/server/database/migrate";
import { exitWith } from "@/server/exit";
import { parseSettings, storageSettings } from "@/server/settings";

import { COMMANDS } from "./commands";

const USAGE = [
  "Usage: npm run operator -- <command>",
  ...Array.from(
    COMMANDS,
    ([name, { argument = "", summary }]) =>
      `  ${`${name} ${argument}`.padEnd(24)}${summary}`,
  ),
].join("\n");

async function main() {
  const [name = "", ...rest] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command || rest.length !== (command.argument ? 1 : 0))
    throw new Error(USAGE);

  const settings = parseSettings(storageSettings, process.env);
  const db = connect(settings.DATABASE_URL);
  try {
    await migrate(db);
    const lines = (await command.run(db, rest[0] ?? "", settings)) ?? ["Done."];
    console.log(lines.join("\n") || "None.");
  } finally {
    await db.destroy();
  }
}

main().catch(exitWith);
