import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import type { Model } from "./ai/model";
import type { Db } from "./database/connect";
import type { Counters } from "./limits/counters";
import type { Mailer } from "./messages/mail";
import type { SmsSender } from "./messages/sms";
import type { Stores } from "./purchases/store";
import type { Settings } from "./settings";

/** What an entry point hands in. */
export interface ServerDeps {
  settings: Settings;
  db: Db;
  mail: Mailer;
  sms: SmsSender;
  model: Model;
  stores: Stores;
}

export interface ServerContext extends ServerDeps {
  counters: Counters;
}

/** The routes of one subject. */
export type Routes = FastifyPluginAsyncZod<ServerContext>;
