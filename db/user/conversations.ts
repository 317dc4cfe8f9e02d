import type { AiReply } from "@/lib/ai/history";
import type { Answer } from "@/lib/assistant/answer";

import type { Database, Sql } from "../database";

export interface Conversation {
  id: string;
  /** Its first question. */
  title: string;
  /** The report that it was opened from, which may since have been deleted. */
  reportId: string | null;
  updatedAt: string;
}

/** A question and its answers. */
export interface Turn {
  conversationId: string;
  /** Counts from 1. */
  position: number;
  text: string;
  answer: Answer;
  /** Null when the question was never offered to the AI. */
  ai: AiReply | null;
}

/** Newest first. */
export function listConversations(db: Sql): Promise<Conversation[]> {
  return db.all(
    "SELECT id, title, report_id AS reportId, updated_at AS updatedAt FROM user_conversation ORDER BY updated_at DESC",
  );
}

const PAST_THE_END = 2 ** 31 - 1;

/** The last `count` turns before a position, oldest first. The cost does not grow with the conversation. */
export async function readTurns(
  db: Sql,
  conversationId: string,
  count: number,
  before = PAST_THE_END,
): Promise<Turn[]> {
  const rows = await db.all<{
    position: number;
    text: string;
    answer: string;
    ai: string | null;
  }>(
    "SELECT position, text, answer, ai FROM user_turn WHERE conversation_id = ? AND position < ? ORDER BY position DESC LIMIT ?",
    [conversationId, before, count],
  );
  return rows.reverse().map(({ answer, ai, ...turn }) => ({
    ...turn,
    conversationId,
    answer: JSON.parse(answer) as Answer,
    ai: JSON.parse(ai ?? "null") as AiReply | null,
  }));
}

type NewTurn = Pick<Turn, "conversationId" | "text" | "answer"> &
  Pick<Conversation, "reportId">;

/** The first turn creates its conversation. */
export function addTurn(
  db: Database,
  { conversationId, reportId, text, answer }: NewTurn,
  now: Date,
): Promise<Turn> {
  return db.transaction(async (tx) => {
    await tx.run(
      `INSERT INTO user_conversation (id, title, report_id, updated_at) VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at`,
      [conversationId, text, reportId, now.toISOString()],
    );
    const [last] = await readTurns(tx, conversationId, 1);
    const position = (last?.position ?? 0) + 1;
    await tx.run(
      "INSERT INTO user_turn (conversation_id, position, text, answer) VALUES (?, ?, ?, ?)",
      [conversationId, position, text, JSON.stringify(answer)],
    );
    return { conversationId, position, text, answer, ai: null };
  });
}

export function saveTurnAi(
  db: Sql,
  { conversationId, position, ai }: Turn,
): Promise<number> {
  return db.run(
    "UPDATE user_turn SET ai = ? WHERE conversation_id = ? AND position = ?",
    [ai && JSON.stringify(ai), conversationId, position],
  );
}

export function deleteConversation(db: Database, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.run("DELETE FROM user_turn WHERE conversation_id = ?", [id]);
    await tx.run("DELETE FROM user_conversation WHERE id = ?", [id]);
  });
}
