import { Kysely, PostgresDialect } from "kysely";
import noop from "lodash/noop";
import { Pool } from "pg";

import type { Tables } from "./tables";

export type Db = Kysely<Tables>;

export function connect(url: string): Db {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 3000,
    query_timeout: 15_000,
    keepAlive: true,
  });
  // A lost connection fails the query that was using it, and the pool opens another.
  // With no listener, the same event would end the process.
  pool.on("error", noop);
  pool.on("connect", (client) => client.on("error", noop));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
