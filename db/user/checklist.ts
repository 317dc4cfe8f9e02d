import type { Sql } from "../database";

export interface Checklist {
  /** The user's own items, oldest first. */
  custom: { id: string; text: string }[];
  doneIds: ReadonlySet<string>;
}

export async function readChecklist(db: Sql): Promise<Checklist> {
  const rows = await db.all<{ id: string; text: string | null; done: number }>(
    "SELECT id, text, done FROM user_checklist_item ORDER BY rowid",
  );
  return {
    custom: rows.flatMap(({ id, text }) =>
      text === null ? [] : [{ id, text }],
    ),
    doneIds: new Set(rows.filter((row) => row.done).map((row) => row.id)),
  };
}

export function tickItem(db: Sql, { id, done }: { id: string; done: boolean }) {
  return db.run(
    "INSERT INTO user_checklist_item (id, done) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET done = excluded.done",
    [id, Number(done)],
  );
}

export function addItem(db: Sql, text: string) {
  return db.run(
    "INSERT INTO user_checklist_item (id, text, done) VALUES (hex(randomblob(16)), ?, 0)",
    [text.trim()],
  );
}

export function removeItem(db: Sql, id: string) {
  return db.run("DELETE FROM user_checklist_item WHERE id = ?", [id]);
}
