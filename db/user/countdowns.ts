import partition from "lodash/partition";

import type { Countdown, CountdownChanges } from "@/lib/study/countdowns";

import type { Sql } from "../database";

export async function readCountdownChanges(db: Sql): Promise<CountdownChanges> {
  const rows = await db.all<Countdown | { id: string; date: null }>(
    "SELECT id, label, date FROM user_countdown",
  );
  const [saved, deleted] = partition(rows, (row) => row.date !== null);
  return { saved, deletedIds: deleted.map(({ id }) => id) };
}

export function saveCountdown(db: Sql, { id, label, date }: Countdown) {
  return db.run(
    "INSERT OR REPLACE INTO user_countdown (id, label, date) VALUES (?, ?, ?)",
    [id, label, date],
  );
}

/** The id stays, so that a suggested exam is not suggested again. */
export function deleteCountdown(db: Sql, id: string) {
  return db.run("INSERT OR REPLACE INTO user_countdown (id) VALUES (?)", [id]);
}
