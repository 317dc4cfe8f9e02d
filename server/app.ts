import cors from "@fastify/cors";
import Fastify, { type FastifyInstance, LogController } from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";

import { accountRoutes } from "./accounts/account-routes";
import { signInRoutes } from "./accounts/sign-in-routes";
import { aiRoutes } from "./ai/routes";
import { circleRoutes } from "./circle/routes";
import type { ServerContext, ServerDeps } from "./context";
import { replyWithError } from "./error-handler";
import { healthRoutes } from "./health";
import { createCounters } from "./limits/counters";
import { loggerOptions, logRequest } from "./logging";
import { paperRoutes } from "./papers/routes";
import { purchaseRoutes } from "./purchases/routes";
import { Refusal } from "./refusal";
import { sweepHourly } from "./sweep";

export async function buildServer(deps: ServerDeps): Promise<FastifyInstance> {
  const { settings, db } = deps;
  const context: ServerContext = {
    ...deps,
    counters: createCounters(db, settings.SERVER_SECRET),
  };

  const app = Fastify({
    logger: loggerOptions(settings.LOG_LEVEL),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: 32 * 1024,
    requestTimeout: 30_000,
    frameworkErrors: replyWithError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new Refusal("notFound", "There is no such route.");
  });
  app.addHook("onResponse", logRequest);
  app.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    maxAge: 7200,
  });
  sweepHourly(app, db);

  app.register(healthRoutes, context);
  app.register(aiRoutes, context);
  app.register(purchaseRoutes, context);
  app.register(paperRoutes, context);
  app.register(signInRoutes, context);
  app.register(accountRoutes, context);
  app.register(circleRoutes, context);

  await app.ready();
  return app;
}
