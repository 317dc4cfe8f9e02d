import { z } from "zod";

import { LEVELS } from "@/lib/admission/college";
import { profileSchema } from "@/lib/admission/profile";
import { BAND_CAP, BANDS } from "@/lib/admission/report/bands";
import { type AiAnswer, type AiEvent, STEPS } from "@/lib/ai/answer";
import { HISTORY_TURNS, MAX_HISTORY_ANSWER_LENGTH } from "@/lib/ai/history";
import type { Card } from "@/lib/assistant/answer";
import { MAX_QUESTION_LENGTH } from "@/lib/assistant/limits";
import {
  ESSAY_WORDS,
  EXAM_TYPES,
  findEssayFault,
  MAX_PROMPT_LENGTH,
} from "@/lib/study/essay";

import type { Endpoint } from "./endpoint";
import { errorReplySchema } from "./errors";

/** With this in Accept, /ai/ask and /ai/insight reply with events in place of one JSON answer. */
export const EVENT_STREAM = "text/event-stream";

const question = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

/** Only which colleges are listed: the server takes every figure from its own data. */
const reportItems = z
  .array(z.object({ collegeId: z.string().max(64) }))
  .max(BANDS.length * BAND_CAP);

/** Left out, it is the level of the profile's first report. */
const level = z.enum(LEVELS).optional();

const askRequestSchema = z.object({
  question,
  history: z
    .array(
      z.object({ question, answer: z.string().max(MAX_HISTORY_ANSWER_LENGTH) }),
    )
    .max(HISTORY_TURNS)
    .default([]),
  profile: profileSchema.optional(),
  /** The items of the profile's report, when the chat was opened from it. */
  items: reportItems.optional(),
  level,
});

const insightRequestSchema = z.object({
  profile: profileSchema,
  items: reportItems.min(1),
  level,
});

const essayRequestSchema = z.object({
  examType: z.enum(EXAM_TYPES),
  prompt: z.string().trim().max(MAX_PROMPT_LENGTH),
  text: z
    .string()
    .refine(
      (text) => !findEssayFault(text),
      `An essay has ${ESSAY_WORDS.min} to ${ESSAY_WORDS.max} words`,
    ),
});

const card = z.custom<Card>(
  (value) =>
    z.object({ kind: z.string(), rows: z.array(z.object({})) }).safeParse(value)
      .success,
);

const answerSchema = z.object({
  text: z.string(),
  cards: z.array(card),
  sources: z.array(z.string()),
  withheld: z.number(),
}) satisfies z.ZodType<AiAnswer>;

const eventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("progress"), step: z.enum(STEPS) }),
  z.object({ type: z.literal("text"), text: z.string() }),
  z.object({ type: z.literal("card"), card }),
  z.object({ type: z.literal("withheld") }),
]) satisfies z.ZodType<AiEvent>;

/** A stream that ends with neither "done" nor "error" was cut. */
export const streamEventSchema = z.discriminatedUnion("type", [
  eventSchema,
  z.object({ type: z.literal("done") }),
  errorReplySchema.extend({ type: z.literal("error") }),
]);

const gradeSchema = z.object({
  score: z.number().int(),
  maxScore: z.number().int(),
  comments: z.array(z.string()),
});

export type AskRequest = z.output<typeof askRequestSchema>;
export type InsightRequest = z.output<typeof insightRequestSchema>;
export type EssayRequest = z.output<typeof essayRequestSchema>;
export type EssayGrade = z.output<typeof gradeSchema>;
export type StreamEvent = z.output<typeof streamEventSchema>;

export const askAi = {
  method: "POST",
  url: "/ai/ask",
  schema: { body: askRequestSchema, response: { 200: answerSchema } },
} as const satisfies Endpoint;

export const getInsight = {
  method: "POST",
  url: "/ai/insight",
  schema: { body: insightRequestSchema, response: { 200: answerSchema } },
} as const satisfies Endpoint;

export const gradeEssay = {
  method: "POST",
  url: "/ai/essay",
  schema: { body: essayRequestSchema, response: { 200: gradeSchema } },
} as const satisfies Endpoint;

interface AiCallOptions {
  /** Opens insight, and the share of the daily budget that is kept for Pro. */
  pass?: string;
  /** Aborting also cancels the model call. */
  signal?: AbortSignal;
}

export interface AiStreamOptions extends AiCallOptions {
  onEvent?: (event: AiEvent) => void;
}

export interface AiApi {
  ask(
    request: z.input<typeof askRequestSchema>,
    options?: AiStreamOptions,
  ): Promise<AiAnswer>;
  insight(request: InsightRequest, options: AiStreamOptions): Promise<AiAnswer>;
  gradeEssay(
    request: EssayRequest,
    options?: AiCallOptions,
  ): Promise<EssayGrade>;
}
