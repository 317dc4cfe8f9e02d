import { simulateReadableStream } from "ai";
import { MockLanguageModelV3 } from "ai/test";

import { AI_SCRIPT } from "@/dev/ai-script";
import { INSIGHT_REQUEST } from "@/server/ai/prompts";

const ENDING = {
  finishReason: { unified: "stop", raw: "stop" },
  usage: {
    inputTokens: { total: 0, noCache: 0, cacheRead: 0, cacheWrite: 0 },
    outputTokens: { total: 0, text: 0, reasoning: 0 },
  },
} as const;

/** Types out the script at about a model's pace. */
export const scriptedModel = new MockLanguageModelV3({
  doGenerate: {
    ...ENDING,
    content: [{ type: "text", text: JSON.stringify(AI_SCRIPT.essay) }],
    warnings: [],
  },

  async doStream({ prompt }) {
    const wantsInsight = JSON.stringify(prompt).includes(
      JSON.stringify(INSIGHT_REQUEST),
    );
    const pieces =
      (wantsInsight ? AI_SCRIPT.insight : AI_SCRIPT.answer).match(/.{1,4}/gs) ??
      [];
    const chunks = [
      { type: "text-start", id: "text" } as const,
      ...pieces.map(
        (delta) => ({ type: "text-delta", id: "text", delta }) as const,
      ),
      { type: "text-end", id: "text" } as const,
      { type: "finish", ...ENDING } as const,
    ];
    return {
      stream: simulateReadableStream({
        chunks,
        initialDelayInMs: 500,
        chunkDelayInMs: 60,
      }),
    };
  },
});
