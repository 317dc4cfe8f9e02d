import { z } from "zod";

const count = z.coerce.number().int().positive();

/** What the AI routes need, whichever model answers. */
export const aiSettings = z.object({
  REFERENCE_DB: z.string().default("assets/data/reference.db"),
  PRELOAD_PROVINCES: z.stringbool().default(true),
  AI_TOOLS: z.stringbool().default(true),
  AI_MAX_OUTPUT_TOKENS: count.default(1500),
  // Under the app's 20 s, so that the app is told of a stall.
  AI_STALL_SECONDS: z.coerce.number().positive().default(18),
  AI_CALLS_PER_DAY: count.min(100).default(10_000),
  AI_PRO_SHARE: z.coerce.number().min(0).max(0.8).default(0.3),
  AI_CALLS_PER_CALLER: count.default(60),
  AI_CALLS_PER_PRO: count.default(200),
});

export const modelSettings = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/ }),
  AI_MODEL: z.string(),
  AI_API_KEY: z.string().optional(),
});
