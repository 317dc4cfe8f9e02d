import { sql } from "kysely";

import type { Db } from "@/server/database/connect";
import { secondsFromNow } from "@/server/database/time";
import { keyedHash } from "@/server/keyed-hash";
import { Refusal } from "@/server/refusal";

/** At most `max` in a window that opens with the first use. */
export interface Limit {
  name: string;
  max: number;
  windowSeconds: number;
}

/** The subject of a limit that all callers share. */
export const EVERYBODY = "all";

/** Counts in PostgreSQL, so that a limit holds across instances and restarts. */
export interface Counters {
  /** Counts one more use, unless the limit is reached. */
  take(
    limit: Limit,
    subject: string,
  ): Promise<{ granted: boolean; retryAfterSeconds: number }>;
  /** Takes one, or turns the call down. */
  enforce(limit: Limit, subject: string): Promise<void>;
  /** Returns one that was taken and not used. */
  giveBack(limit: Limit, subject: string): Promise<void>;
}

export function createCounters(db: Db, secret: string): Counters {
  const keyOf = (limit: Limit, subject: string) =>
    `${limit.name}:${keyedHash(secret, limit.name, subject)}`;

  async function add(limit: Limit, key: string): Promise<boolean> {
    const { rows } = await sql`
      INSERT INTO counters AS held (key, count, expires_at)
      VALUES (${key}, 1, ${secondsFromNow(limit.windowSeconds)})
      ON CONFLICT (key) DO UPDATE SET
        count = 1 + CASE WHEN held.expires_at > now() THEN held.count ELSE 0 END,
        expires_at = CASE WHEN held.expires_at > now() THEN held.expires_at ELSE excluded.expires_at END
      WHERE held.expires_at <= now() OR held.count < ${limit.max}
      RETURNING key`.execute(db);
    return rows.length > 0;
  }

  async function secondsLeft(limit: Limit, key: string): Promise<number> {
    const row = await db
      .selectFrom("counters")
      .select(
        sql<number>`greatest(1, ceil(extract(epoch FROM expires_at - now())))::integer`.as(
          "seconds",
        ),
      )
      .where("key", "=", key)
      .executeTakeFirst();
    return row?.seconds ?? limit.windowSeconds;
  }

  const take: Counters["take"] = async (limit, subject) => {
    const key = keyOf(limit, subject);
    const granted = limit.max > 0 && (await add(limit, key));
    return {
      granted,
      retryAfterSeconds: granted ? 0 : await secondsLeft(limit, key),
    };
  };

  return {
    take,

    async enforce(limit, subject) {
      const { granted, retryAfterSeconds } = await take(limit, subject);
      if (!granted)
        throw new Refusal("rateLimited", "Too many requests.", {
          retryAfterSeconds,
        });
    },

    async giveBack(limit, subject) {
      await db
        .updateTable("counters")
        .set({ count: sql`greatest(0, count - 1)` })
        .where("key", "=", keyOf(limit, subject))
        .execute();
    },
  };
}
