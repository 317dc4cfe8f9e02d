import { useQueryClient } from "@tanstack/react-query";
import { useId } from "react";

import { assistantOn } from "@/db/assistant";
import {
  addTurn,
  deleteConversation,
  listConversations,
  readTurns,
  saveTurnAi,
  type Turn,
} from "@/db/user/conversations";
import type { ReportRecord } from "@/db/user/reports";

import { useAfterPaint } from "./use-after-paint";
import { useLocalMutation, useLocalQuery } from "./use-database";
import { useProfile } from "./use-profile";

const LIST_KEY = ["conversations"];

/** An answer fills a screen, so a conversation opens on very few turns and reads more on request. */
const TURNS = { atFirst: 2, earlier: 10 };

export function useConversations() {
  return useLocalQuery(LIST_KEY, listConversations);
}

export function useDeleteConversation() {
  return useLocalMutation(LIST_KEY, deleteConversation);
}

/** What the chat was opened from. */
export interface Origin {
  record?: ReportRecord;
  collegeName?: string;
}

export function useConversation(id: string, { record, collegeName }: Origin) {
  const queries = useQueryClient();
  const savedProfile = useProfile();
  const setting = {
    report: record?.report,
    profile: record?.report.profile ?? savedProfile ?? undefined,
  };

  // Each visit has its own key, so that it starts again from the newest turns.
  const key = ["turns", id, useId()];
  const turns = useLocalQuery(key, (db) => readTurns(db, id, TURNS.atFirst));
  const shown = () => queries.getQueryData<Turn[]>(key) ?? [];
  const show = (next: Turn[]) => queries.setQueryData(key, next);

  // The dictionaries load while the user reads or types.
  useLocalQuery(["lexicon"], (db) => assistantOn(db).lexicon(), {
    enabled: useAfterPaint(turns.isSuccess, false),
  });

  const ask = useLocalMutation(LIST_KEY, async (db, text: string) => {
    const assistant = assistantOn(db);
    const context = { ...setting, today: new Date() };
    // Opened from a college, the chat starts as if that college had just been named.
    const previous =
      shown().at(-1)?.answer.question ??
      (collegeName
        ? await assistant.understand(collegeName, context)
        : undefined);
    const answer = await assistant.ask(text, { ...context, previous });
    const turn = await addTurn(
      db,
      { conversationId: id, reportId: record?.id ?? null, text, answer },
      context.today,
    );
    show([...shown().slice(-TURNS.earlier), turn]);
    return turn;
  });

  const loadEarlier = useLocalMutation(LIST_KEY, async (db) => {
    const earlier = await readTurns(
      db,
      id,
      TURNS.earlier,
      shown()[0]?.position,
    );
    show([...earlier, ...shown()]);
  });

  const saveAi = useLocalMutation(LIST_KEY, (db, changed: Turn) => {
    // An answer may end after the user has left the chat and come back, so every visit is told.
    queries.setQueriesData<Turn[]>({ queryKey: ["turns", id] }, (held) =>
      held?.map((turn) =>
        turn.position === changed.position ? changed : turn,
      ),
    );
    return saveTurnAi(db, changed);
  });

  return { setting, turns, ask, loadEarlier, saveAi };
}
