import { connect } from "@/server/database/connect";
import { sql } from "kysely";

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const url = new URL(databaseUrl);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = "/postgres";
  const admin = connect(url.href);
  try {
    const { rows } =
      await sql`SELECT 1 FROM pg_database WHERE datname = ${name}`.execute(
        admin,
      );
    if (rows.length === 0)
      await sql`CREATE DATABASE ${sql.id(name)} TEMPLATE template0 ENCODING 'UTF8'`.execute(
        admin,
      );
  } finally {
    await admin.destroy();
  }
}
