import { createOpenAICompatible } from "@ai-sdk/openai-compatible";
import { extractReasoningMiddleware, wrapLanguageModel } from "ai";
import type { z } from "zod";

import { Refusal } from "@/server/refusal";

import type { aiSettings, modelSettings } from "./settings";

export type Model = ReturnType<typeof wrapLanguageModel>;

export interface ModelDeps {
  model: Model;
  settings: z.output<typeof aiSettings>;
}

export function createModel(settings: z.output<typeof modelSettings>): Model {
  const endpoint = createOpenAICompatible({
    name: "endpoint",
    baseURL: settings.AI_BASE_URL,
    apiKey: settings.AI_API_KEY,
  });
  return wrapLanguageModel({
    model: endpoint.chatModel(settings.AI_MODEL),
    // Some models think aloud between tags, which is not for the user.
    middleware: extractReasoningMiddleware({ tagName: "think" }),
  });
}

/** The model refused, stalled, broke off or wrote nothing of use. */
export class ModelFailure extends Refusal {
  constructor(
    override readonly cause: unknown,
    /** False when the endpoint turned the call down before doing any work. */
    readonly wasBilled: boolean,
  ) {
    super("unavailable", "The language model did not answer. Try again.");
  }
}
