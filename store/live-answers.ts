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

/** Ends the calls in flight, and resolves once each has handed over what had arrived. */
export function stopLiveAnswers(): Promise<void> {
  const running = Object.values(useLiveAnswers.getState());
  if (running.length === 0) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = useLiveAnswers.subscribe((answers) => {
      if (Object.keys(answers).length > 0) return;
      unsubscribe();
      resolve();
    });
    for (const live of running) live.stop();
  });
}

useAiConsent.subscribe(({ granted }) => {
  if (!granted) void stopLiveAnswers();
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
  // Stop works at once, even while the call still waits for its pass.
  const stopped = new Promise((_resolve, reject) =>
    controller.signal.addEventListener("abort", () =>
      reject(new RemoteError("cancelled")),
    ),
  );
  await Promise.race([
    call({ signal: controller.signal, onEvent }),
    stopped,
  ]).catch((error: unknown) => {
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
