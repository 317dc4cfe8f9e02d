import omitBy from "lodash/omitBy";
import { create } from "zustand";

import type { AiStreamOptions } from "@/api/contract/ai";
import { RemoteError, type RemoteErrorCode } from "@/api/remote-error";
import {
  type AiAnswer,
  type AiEvent,
  applyEvent,
  NO_ANSWER,
  type Step,
} from "@/lib/ai/answer";
import type { AiReply } from "@/lib/ai/history";

import { useAiConsent } from "./ai-consent";

export interface LiveAnswer extends AiAnswer {
  step: Step | "writing";
  stop(): void;
}

/** Answers on their way, by the chat turn or report that they are for. They outlive the screen that asked. */
export const useLiveAnswers = create<Record<string, LiveAnswer>>(() => ({}));

// Withdrawing consent, or deleting all data, ends the calls in flight.
useAiConsent.subscribe(({ granted }) => {
  if (!granted)
    Object.values(useLiveAnswers.getState()).forEach((live) => live.stop());
});

const OUTCOMES: Partial<Record<RemoteErrorCode, AiReply["outcome"]>> = {
  cancelled: "stopped",
  budgetSpent: "budgetSpent",
  passRequired: "purchaseRefused",
  purchaseRefused: "purchaseRefused",
};

/** Shows a call's answer under `key` as it arrives. However the call ends, `keep` gets all that had arrived. */
export async function followAnswer(
  key: string,
  call: (options: AiStreamOptions) => Promise<unknown>,
  keep: (reply: AiReply) => unknown,
): Promise<void> {
  if (useLiveAnswers.getState()[key] || !useAiConsent.getState().granted)
    return;

  const controller = new AbortController();
  let reply: AiReply = { ...NO_ANSWER, outcome: "done", wasSent: false };
  const show = (step: LiveAnswer["step"]) =>
    useLiveAnswers.setState({
      [key]: { ...reply, step, stop: () => controller.abort() },
    });

  function onEvent(event: AiEvent) {
    reply = { ...applyEvent(reply, event), wasSent: true };
    const idle = reply.text ? "writing" : "thinking";
    show(
      event.type === "progress" && event.step !== "thinking"
        ? event.step
        : idle,
    );
  }

  show("thinking");
  await call({ signal: controller.signal, onEvent }).catch((error: unknown) => {
    reply = {
      ...reply,
      outcome:
        (error instanceof RemoteError && OUTCOMES[error.code]) ||
        "needsNetwork",
    };
  });
  try {
    await keep(reply);
  } finally {
    useLiveAnswers.setState(
      (live) => omitBy(live, (_answer, other) => other === key),
      true,
    );
  }
}
