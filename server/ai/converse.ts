import {
  APICallError,
  type ModelMessage,
  stepCountIs,
  streamText,
  type ToolSet,
} from "ai";

import { type AiEvent, STEPS } from "@/lib/ai/answer";
import type { Card } from "@/lib/assistant/answer";

import { createGuard, type Evidence } from "./guard/guard";
import type { Scope } from "./guard/scope";
import { type ModelDeps, ModelFailure } from "./model";

/** All that one guarded answer needs. */
export interface Briefing {
  system: string;
  messages: ModelMessage[];
  tools?: ToolSet;
  evidence: Evidence;
  opening: Scope;
  /** Hands over the cards that have not been sent yet. */
  takeCards?: () => Card[];
}

/** Model calls for one answer. The last may call no tool, so it has to write. */
export const MAX_STEPS = 4;
/** While the model works and has no sentence to show, the app hears from us this often. */
const HEARTBEAT_MS = 1500;
const LONGEST_ANSWER_MS = 180_000;
/** How endpoints say that they do not take tools. */
const TOOLS_REFUSED = [400, 404, 422];

async function* attempt(
  { model, settings }: ModelDeps,
  briefing: Briefing,
  signal: AbortSignal,
): AsyncGenerator<AiEvent> {
  const guard = createGuard(briefing.evidence, briefing.opening);
  const call = new AbortController();
  const stall = setTimeout(
    () => call.abort(),
    settings.AI_STALL_SECONDS * 1000,
  );
  const { fullStream } = streamText({
    model,
    system: briefing.system,
    messages: briefing.messages,
    tools: briefing.tools,
    stopWhen: stepCountIs(MAX_STEPS),
    prepareStep: ({ stepNumber }) =>
      briefing.tools && stepNumber === MAX_STEPS - 1
        ? { toolChoice: "none" }
        : undefined,
    maxOutputTokens: settings.AI_MAX_OUTPUT_TOKENS,
    maxRetries: 0,
    abortSignal: AbortSignal.any([signal, call.signal]),
    timeout: LONGEST_ANSWER_MS,
    // The default prints the error, which quotes the question. It arrives in the stream too.
    onError: () => undefined,
  });

  let hasBegun = false;
  let hasWritten = false;
  let lastBeat = Date.now();
  try {
    for await (const part of fullStream) {
      if (part.type === "error") throw part.error;
      if (part.type === "abort") throw new Error("The model call was cut off");
      hasBegun ||= part.type !== "start";
      stall.refresh();

      if (part.type === "text-delta") {
        hasWritten ||= part.text.trim() !== "";
        yield* guard.push(part.text);
      } else if (part.type === "tool-call") {
        yield {
          type: "progress",
          step: STEPS.find((step) => step === part.toolName) ?? "thinking",
        };
      } else if (part.type === "tool-result") {
        yield* cardsOf(briefing);
      } else if (part.type === "finish-step") {
        // A stream that is cut between two chunks ends with no reason.
        if (!part.rawFinishReason || part.finishReason === "content-filter")
          throw new Error("The model did not finish");
        yield* guard.finish({ isCut: part.finishReason !== "stop" });
      }

      if (Date.now() - lastBeat > HEARTBEAT_MS) {
        lastBeat = Date.now();
        yield { type: "progress", step: "thinking" };
      }
    }
    if (!hasWritten) throw new Error("The model wrote nothing");
  } catch (error) {
    throw new ModelFailure(error, hasBegun || !APICallError.isInstance(error));
  } finally {
    clearTimeout(stall);
    call.abort();
  }
}

function cardsOf({ takeCards }: Briefing): AiEvent[] {
  return takeCards?.().map((card) => ({ type: "card", card })) ?? [];
}

function refusesTools(error: unknown): boolean {
  if (!(error instanceof ModelFailure) || error.wasBilled) return false;
  return (
    APICallError.isInstance(error.cause) &&
    TOOLS_REFUSED.includes(error.cause.statusCode ?? 0)
  );
}

/** Calls the model, and gives out only what has passed the guard. */
export async function* converse(
  deps: ModelDeps,
  briefing: Briefing,
  signal: AbortSignal,
): AsyncGenerator<AiEvent> {
  yield { type: "progress", step: "thinking" };
  yield* cardsOf(briefing);
  if (briefing.tools && deps.settings.AI_TOOLS) {
    try {
      return yield* attempt(deps, briefing, signal);
    } catch (error) {
      if (!refusesTools(error)) throw error;
    }
  }
  yield* attempt(deps, { ...briefing, tools: undefined }, signal);
}
