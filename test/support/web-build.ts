import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";

import { EXPO_CLI, EXPO_ENV } from "../../dev/expo-cli";

/** Runs `expo export` on the release project (".") or the dev one, and returns the output folder. */
export function exportApp({ project, platform, flags = [], env = {} }) {
  const folder = path.resolve(
    "dist",
    `${project === "." ? "release" : project}-${platform}`,
  );
  const args = [
    "export",
    "--platform",
    platform,
    ...flags,
    "--output-dir",
    folder,
    project,
  ];
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    env: { ...process.env, ...EXPO_ENV, NODE_ENV: "production", ...env },
    stdio: ["ignore", "ignore", "inherit"],
  });
  return folder;
}

export async function serveFolder(folder) {
  const server = createServer(
    sirv(folder, { single: true, dotfiles: true, maxAge: 3600 }),
  ).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
