import type { FastifyInstance } from "fastify";

import type { Db } from "./database/connect";
import { HOUR, NOW } from "./database/time";

/** Expired rows are already ignored; removing them keeps no trace of a caller longer than needed. */
export async function sweep(db: Db): Promise<void> {
  for (const table of ["counters", "codes", "sessions"] as const) {
    await db.deleteFrom(table).where("expires_at", "<=", NOW).execute();
  }
}

export function sweepHourly(app: FastifyInstance, db: Db): void {
  const run = () =>
    sweep(db).catch((err: unknown) => app.log.warn({ err }, "sweep failed"));
  const timer = setInterval(run, HOUR * 1000);
  app.addHook("onClose", async () => clearInterval(timer));
}
