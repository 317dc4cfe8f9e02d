import { createModel } from "@/server/ai/model";
import { modelSettings } from "@/server/ai/settings";
import { parseSettings, readSettings } from "@/server/settings";
import { type RunningServer, startServer } from "@/server/start";

import { SAMPLE_COLLEGE, TEST_LOGIN } from "./sample-circle";
import { createDatabaseIfMissing } from "./server/create-database";
import { printedMail, printedSms } from "./server/printed-messages";
import { scriptedModel } from "./server/scripted-model";
import { seedCircle } from "./server/seed-circle";
import { seedPapers } from "./server/seed-papers";
import { devStores } from "./server/stores";

const DEV_SETTINGS = {
  PAPERS_DIR: ".cache/papers",
  SERVER_SECRET: "for-development-only-and-no-secret",
  TRUSTED_PROXIES: "none",
  CORS_ORIGINS: "*",
  BLOCKED_WORDS: "代考,内部指标",
  LOG_LEVEL: "warn",
  PRELOAD_PROVINCES: "false",
};

/** The real server on DATABASE_URL, with stand-ins for outside services. Rejects if PostgreSQL does not answer. */
export async function startDevServer(): Promise<RunningServer> {
  const settings = readSettings({ ...DEV_SETTINGS, ...process.env });
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const server = await startServer({
    settings,
    mail: printedMail,
    sms: printedSms,
    model: process.env.AI_BASE_URL
      ? createModel(parseSettings(modelSettings, process.env))
      : scriptedModel,
    stores: devStores,
  });
  await seedCircle(server.db);
  await seedPapers(server.db, settings.PAPERS_DIR);
  console.log(
    `Sign in as ${TEST_LOGIN.email}; codes are printed here. ${SAMPLE_COLLEGE.name} has sample posts.`,
  );
  return server;
}
