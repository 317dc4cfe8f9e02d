import type { AiApi, AiStreamOptions } from "@/api/contract/ai";
import type { PurchasesApi } from "@/api/contract/purchases";
import { RemoteError } from "@/api/remote-error";
import { AI_SCRIPT } from "@/dev/ai-script";
import { NO_ANSWER } from "@/lib/ai/answer";
import { EXAMS } from "@/lib/study/essay";

const PAUSE_MS = 200;

async function typeOut(
  text: string,
  { signal, onEvent }: AiStreamOptions = {},
) {
  onEvent?.({ type: "progress", step: "thinking" });
  for (const sentence of text.split(/(?<=。)/)) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    if (signal?.aborted) throw new RemoteError("cancelled");
    onEvent?.({ type: "text", text: sentence });
  }
  return { ...NO_ANSWER, text };
}

export const standInAi: AiApi = {
  ask: (_request, options) => typeOut(AI_SCRIPT.answer, options),
  async insight(_request, options) {
    if (!options.pass) throw new RemoteError("passRequired");
    return typeOut(AI_SCRIPT.insight, options);
  },
  gradeEssay: async ({ examType }) => ({
    ...AI_SCRIPT.essay,
    maxScore: EXAMS[examType].maxScore,
  }),
};

export const standInPurchases: PurchasesApi = {
  verify: async () => ({ pass: "stand-in", expiresInSeconds: 900 }),
};
