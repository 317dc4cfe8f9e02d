import path from "node:path";

import omitBy from "lodash/omitBy";
import { z } from "zod";

import { aiSettings, modelSettings } from "./ai/settings";

const list = z.string().transform((text) =>
  text
    .split(/[,，\n]/)
    .map((item) => item.trim())
    .filter(Boolean),
);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** What the operator's commands need. */
export const storageSettings = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PAPERS_DIR: z.string().transform((folder) => path.resolve(folder)),
});

const serverSettings = storageSettings.extend({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
  SERVER_SECRET: z.string().min(32),
  // No default is right: trusting nobody puts a proxy's users under one limit, and trusting anybody lets callers dodge it.
  TRUSTED_PROXIES: z.union(
    [
      z.literal("none").transform((): string[] => []),
      list.pipe(z.array(proxy)),
    ],
    {
      error: 'Give the addresses or CIDR ranges of your proxies, or "none"',
    },
  ),
  CORS_ORIGINS: list.default([]),
  REQUIRE_MOBILE: z.stringbool().default(true),
  BLOCKED_WORDS: list.default([]),
  ...aiSettings.shape,
  SMS_PER_DAY: z.coerce.number().int().positive().default(5000),
});

const providerSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  SMS_GATEWAY_TOKEN: z.string(),
  ...modelSettings.shape,
});

export type Settings = z.output<typeof serverSettings>;
export type Environment = Record<string, string | undefined>;

/** Throws one error that names every setting that is missing or wrong, and none of their values. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const given = omitBy(env, (value) => !value?.trim());
  const result = schema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? "Not set" : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    (issue) => `  ${String(issue.path[0])}: ${issue.message}`,
  );
  throw new Error(
    ["Check these settings (see docs/server.md):", ...faults].join("\n"),
  );
}

/** What every server needs, whoever delivers its messages. */
export function readSettings(env: Environment): Settings {
  return parseSettings(serverSettings, env);
}

/** Those, and the outside services that a release talks to. */
export function readReleaseSettings(env: Environment) {
  return parseSettings(serverSettings.extend(providerSettings.shape), env);
}
