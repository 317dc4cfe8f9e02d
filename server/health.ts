import { sql } from "kysely";

import type { Routes } from "./context";
import { Refusal } from "./refusal";

export const healthRoutes: Routes = async (app, { db }) => {
  app.get("/health", { logLevel: "warn" }, async () => {
    try {
      await sql`SELECT 1`.execute(db);
    } catch {
      throw new Refusal("unavailable", "The database does not answer.");
    }
    return { status: "ok" };
  });
};
