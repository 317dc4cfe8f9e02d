import { execFile, execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { Client } from "pg";

const output = (command, ...args) =>
  execFileSync(command, args, { encoding: "utf8" }).trim();

/** A cluster of its own from the installed binaries. It listens on a socket in its folder and on no port. */
export async function startCluster() {
  const bin = output("pg_config", "--bindir");
  const folder = await mkdtemp(path.join(tmpdir(), "zemu-pg-"));
  const options = { cwd: folder };
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) {
    options.uid = Number(output("id", "-u", "postgres"));
    options.gid = Number(output("id", "-g", "postgres"));
    await chown(folder, options.uid, options.gid);
  }
  const initArguments = [
    "-D",
    "data",
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--no-locale",
    "--no-sync",
  ];
  await promisify(execFile)(path.join(bin, "initdb"), initArguments, options);

  let postgres;
  const quit = () => postgres.kill("SIGQUIT");

  function start() {
    postgres = spawn(
      path.join(bin, "postgres"),
      ["-D", "data", "-k", folder, "-p", "5432", "-h", ""],
      options,
    );
    process.once("exit", quit);
    return new Promise((resolve, reject) => {
      let log = "";
      postgres.stderr.on("data", (text) => {
        log += text;
        if (log.includes("ready to accept connections")) resolve();
      });
      postgres.once("exit", () =>
        reject(new Error(`PostgreSQL did not start:\n${log}`)),
      );
    });
  }

  /** Stops with no checkpoint, so that the next start has to recover from the log. */
  async function crash() {
    process.off("exit", quit);
    if (quit()) await once(postgres, "exit");
  }

  await start();
  return {
    url: `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`,
    start,
    crash,
    async stop() {
      await crash();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

async function runOn(url, statement) {
  const client = new Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the server at TEST_DATABASE_URL, or else in a cluster of its own. */
export async function createTestDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return startCluster();

  const name = `zemu_test_${randomUUID().replaceAll("-", "")}`;
  await runOn(
    serverUrl,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    stop: () => runOn(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
