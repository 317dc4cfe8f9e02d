import { MAX_QUESTION_LENGTH } from "@/lib/assistant/limits";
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
  /** The question as it was put to the AI. */
  question?: string;
  /** Set when the AI answered without some earlier turns, because they were never sent. */
  missesTurns?: boolean;
}

/** The device answers these alone: despair needs the helpline, not a model, and the rest are not our job. */
export function staysOnDevice(intent: Intent): boolean {
  return ["crisis", "distress", "offTopic", "smallTalk"].includes(intent);
}

/** A chat that was opened from a college starts about that college, which the AI has to be told. */
export function questionFor(
  {
    text,
    position,
    ai,
  }: { text: string; position: number; ai: AiReply | null },
  collegeName?: string,
): string {
  if (ai?.question) return ai.question;
  const question =
    collegeName && position === 1 && !text.includes(collegeName)
      ? `${collegeName}：${text}`
      : text;
  return question.length > MAX_QUESTION_LENGTH ? text : question;
}

/** A second try that brings no text does not wipe out the first one's. */
export function afterRetry(earlier: AiReply | null, latest: AiReply): AiReply {
  if (!earlier || latest.text !== "" || latest.outcome === "done")
    return latest;
  return {
    ...earlier,
    outcome: latest.outcome,
    wasSent: earlier.wasSent || latest.wasSent,
  };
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
              question: ai.question ?? text,
              answer: ai.text.slice(0, MAX_HISTORY_ANSWER_LENGTH),
            },
          ]
        : [],
    )
    .slice(-HISTORY_TURNS);
}
