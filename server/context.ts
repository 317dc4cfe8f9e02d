import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import type { Db } from "./database/connect";
import type { Counters } from "./limits/counters";
import type { Mailer } from "./messages/mail";
import type { SmsSender } from "./messages/sms";
import type { Settings } from "./settings";

/** What an entry point hands in. */
export interface ServerDeps {
  settings: Settings;
  db: Db;
  mail: Mailer;
  sms: SmsSender;
}

export interface ServerContext extends ServerDeps {
  counters: Counters;
}

/** The routes of one subject. */
export type Routes = FastifyPluginAsyncZod<ServerContext>;
