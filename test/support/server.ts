import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createHttpApi } from "@/api/client/http-api";
import { devStores } from "@/dev/server/stores";
import { createModel } from "@/server/ai/model";
import { createSmtpMailer } from "@/server/messages/mail";
import { createSmsGateway } from "@/server/messages/sms";
import { readSettings } from "@/server/settings";
import { startServer } from "@/server/start";

import { startMailbox, startSmsGateway } from "./messages";
import { startModelServer } from "./model-server";
import { createTestDatabase } from "./postgres";

/**
 * The real server on loopback, with its real mail, SMS and model clients, on a throw-away database.
 * `env` overrides settings and `deps` what an entry hands in. Pass `databaseUrl` to share a database.
 */
export async function startTestServer({
  env = {},
  deps = {},
  databaseUrl = undefined,
} = {}) {
  const [database, mailbox, smsGateway, model, papersFolder] =
    await Promise.all([
      databaseUrl ? { url: databaseUrl } : createTestDatabase(),
      startMailbox(),
      startSmsGateway(),
      startModelServer(),
      mkdtemp(path.join(tmpdir(), "zemu-papers-")),
    ]);

  const settings = readSettings({
    DATABASE_URL: database.url,
    PAPERS_DIR: papersFolder,
    PORT: "0",
    LOG_LEVEL: "silent",
    PRELOAD_PROVINCES: "false",
    SERVER_SECRET: "a-secret-for-tests-and-nothing-else",
    // Lets a test play several callers, with X-Forwarded-For.
    TRUSTED_PROXIES: "127.0.0.1",
    CORS_ORIGINS: "*",
    ...env,
  });
  const server = await startServer({
    settings,
    mail: createSmtpMailer(mailbox.url, "codes@zemu.test"),
    sms: createSmsGateway(smsGateway.url, smsGateway.token),
    model: createModel(model.settings),
    stores: devStores,
    ...deps,
  });

  return {
    ...server,
    settings,
    mailbox,
    smsGateway,
    model,
    api: createHttpApi({ baseUrl: server.url, fetch }),
    async stop() {
      server.app.server.closeAllConnections();
      await server.stop();
      await Promise.all([
        database.stop?.(),
        mailbox.stop(),
        smsGateway.stop(),
        model.stop(),
        rm(papersFolder, { recursive: true }),
      ]);
    },
  };
}
