import { spawn } from "node:child_process";
import { once } from "node:events";
import { userInfo } from "node:os";

import { EXPO_CLI, EXPO_ENV } from "./expo-cli";
import { prepareData } from "./prepare-data";
import { startDevServer } from "./server";

/** The main job needs no server, so the app starts without one. */
async function startServerIfPossible() {
  // As psql does; the driver looks only at $USER, which containers often lack.
  process.env.PGUSER ??= userInfo().username;
  try {
    const server = await startDevServer();
    console.log(`Server: ${server.url}`);
    return server;
  } catch (error) {
    console.log(
      `No server (${error instanceof Error ? error.message : error}). Using the in-memory stand-in; for the real one, start PostgreSQL or set DATABASE_URL.`,
    );
    return undefined;
  }
}

async function main() {
  await prepareData();
  const server = await startServerIfPossible();
  const expo = spawn(
    process.execPath,
    [EXPO_CLI, "start", __dirname, ...process.argv.slice(2)],
    {
      stdio: "inherit",
      env: { EXPO_PUBLIC_API_URL: server?.url, ...EXPO_ENV, ...process.env },
    },
  );
  for (const signal of ["SIGINT", "SIGTERM"] as const)
    process.on(signal, () => expo.kill(signal));

  const [code] = await once(expo, "exit");
  await server?.stop();
  process.exitCode = code ?? 0;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
