import type { FastifyInstance } from "fastify";

import { buildServer } from "./app";
import type { ServerDeps } from "./context";
import { connect, type Db } from "./database/connect";
import { migrate } from "./database/migrate";

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  db: Db;
  /** Finishes the requests in flight, then lets go of the database. */
  stop(): Promise<void>;
}

/** Connects, migrates and listens. If any step fails, nothing is left open. */
export async function startServer(
  deps: Omit<ServerDeps, "db">,
): Promise<RunningServer> {
  const { DATABASE_URL, HOST, PORT } = deps.settings;
  const db = connect(DATABASE_URL);
  let app: FastifyInstance | undefined;

  async function stop() {
    // A connection that was busy when closing began would otherwise be kept alive after its reply.
    const timer = setInterval(() => app?.server.closeIdleConnections(), 100);
    await app?.close();
    clearInterval(timer);
    await db.destroy();
  }

  try {
    await migrate(db);
    app = await buildServer({ ...deps, db });
    return { url: await app.listen({ host: HOST, port: PORT }), app, db, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
