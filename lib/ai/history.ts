import type { Intent } from "@/lib/assistant/question";

import type { AiAnswer } from "./answer";

export const HISTORY_TURNS = 6;
export const MAX_HISTORY_ANSWER_LENGTH = 800;

/** The AI's side of a chat turn, as it is stored. A turn that was never offered to the AI has none. */
export interface AiReply extends AiAnswer {
  outcome:
    "done" | "stopped" | "needsNetwork" | "budgetSpent" | "purchaseRefused";
  /** Whether the question is known to have reached the server. */
  wasSent: boolean;
}

/** The device answers these alone: despair needs the helpline, not a model, and the rest are not our job. */
export function staysOnDevice(intent: Intent): boolean {
  return ["crisis", "distress", "offTopic", "smallTalk"].includes(intent);
}

/** The earlier turns that a request may carry: only those that the AI has already been sent. */
export function historyOf(
  earlier: readonly { text: string; ai: AiReply | null }[],
) {
  return earlier
    .flatMap(({ text, ai }) =>
      ai?.wasSent
        ? [
            {
              question: text,
              answer: ai.text.slice(0, MAX_HISTORY_ANSWER_LENGTH),
            },
          ]
        : [],
    )
    .slice(-HISTORY_TURNS);
}
