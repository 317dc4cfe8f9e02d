import { sql } from "kysely";
import { DatabaseError } from "pg";

import { connect } from "@/server/database/connect";

const NO_SUCH_DATABASE = "3D000";

async function runOn(
  url: URL,
  statement: ReturnType<typeof sql>,
): Promise<void> {
  const db = connect(url.href);
  await statement.execute(db).finally(() => db.destroy());
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const url = new URL(databaseUrl);
  try {
    await runOn(url, sql`SELECT 1`);
  } catch (cause) {
    if (!(cause instanceof DatabaseError))
      throw new Error(`cannot connect to PostgreSQL at ${url.host}`, { cause });
    if (cause.code !== NO_SUCH_DATABASE) throw cause;
    const name = decodeURIComponent(url.pathname.slice(1));
    url.pathname = "/postgres";
    await runOn(
      url,
      sql`CREATE DATABASE ${sql.id(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}
