import { Readable } from "node:stream";

import type { FastifyReply, FastifyRequest } from "fastify";

import {
  askAi,
  EVENT_STREAM,
  getInsight,
  gradeEssay,
  type StreamEvent,
} from "@/api/contract/ai";
import { type AiEvent, applyEvent, NO_ANSWER } from "@/lib/ai/answer";
import { redactChat, redactEssay } from "@/lib/ai/redact";
import type { Routes } from "@/server/context";
import { MINUTE } from "@/server/database/time";
import { callerOf } from "@/server/limits/caller";
import type { Limit } from "@/server/limits/counters";
import { passHolderOf } from "@/server/purchases/pass";
import { Refusal } from "@/server/refusal";

import { briefOnQuestion } from "./ask";
import { createBudget } from "./budget";
import { converse } from "./converse";
import { gradeWithModel } from "./essay";
import { briefOnReport } from "./insight";
import { ModelFailure } from "./model";
import { openReference, preloadProvinces } from "./reference";

/** Calls that are given back cost no budget, so they need a limit of their own. */
const BURST: Limit = { name: "ai-burst", max: 30, windowSeconds: MINUTE };

/** Six turns of Chinese, or a long essay, from a client that escapes every character. */
const BODY_LIMIT = 96 * 1024;

/** One admitted call. */
interface Call {
  /** Aborted when the caller goes away. */
  signal: AbortSignal;
  giveBack(): Promise<unknown>;
  /** Logs a model's failure, gives back a call that cost nothing, and throws the error on. */
  fail(error: unknown): Promise<never>;
}

async function* frames(
  request: FastifyRequest,
  call: Call,
  events: AsyncIterable<AiEvent> | AiEvent[],
) {
  const frame = (event: StreamEvent) => `data: ${JSON.stringify(event)}\n\n`;
  try {
    for await (const event of events) yield frame(event);
    yield frame({ type: "done" });
  } catch (error) {
    await call
      .fail(error)
      .catch(
        (err: unknown) =>
          err instanceof Refusal || request.log.error({ err }, "stream failed"),
      );
    yield frame({
      type: "error",
      error: {
        code: "unavailable",
        message: "The answer broke off. Try again.",
      },
    });
  }
}

/** Streams to a client that asks for it, and otherwise sends one JSON answer. */
async function respond(
  request: FastifyRequest,
  reply: FastifyReply,
  call: Call,
  events: AsyncIterable<AiEvent> | AiEvent[],
) {
  if (request.headers.accept?.includes(EVENT_STREAM)) {
    return reply
      .headers({
        "content-type": `${EVENT_STREAM}; charset=utf-8`,
        "cache-control": "no-store, no-transform",
        "x-accel-buffering": "no",
      })
      .send(Readable.from(frames(request, call, events)));
  }
  let answer = NO_ANSWER;
  try {
    for await (const event of events) answer = applyEvent(answer, event);
  } catch (error) {
    await call.fail(error);
  }
  return reply.send(answer);
}

export const aiRoutes: Routes = async (app, context) => {
  const { settings, counters } = context;
  const reference = await openReference(settings.REFERENCE_DB);
  app.addHook("onClose", async () => reference.db.close());
  if (settings.PRELOAD_PROVINCES)
    app.addHook("onReady", () => preloadProvinces(reference));
  const spend = createBudget(context);

  async function admit(
    request: FastifyRequest,
    reply: FastifyReply,
    { needsPass = false } = {},
  ): Promise<Call> {
    const gone = new AbortController();
    reply.raw.once("close", () => gone.abort());

    const passHolder = await passHolderOf(settings.SERVER_SECRET, request);
    if (needsPass && !passHolder)
      throw new Refusal("passRequired", "This needs a current Pro pass.");
    const caller = callerOf(request);
    await counters.enforce(BURST, passHolder ?? caller);
    const giveBack = await spend({ caller, passHolder });

    async function fail(error: unknown): Promise<never> {
      const isModels = error instanceof ModelFailure;
      if (isModels && !gone.signal.aborted)
        request.log.warn({ err: error.cause }, "model failed");
      if (!isModels || !error.wasBilled) await giveBack();
      throw error;
    }
    return { signal: gone.signal, giveBack, fail };
  }

  app.route({
    ...askAi,
    bodyLimit: BODY_LIMIT,
    async handler(request, reply) {
      const call = await admit(request, reply);
      const briefing = await briefOnQuestion(
        reference,
        redactChat(request.body),
      ).catch(call.fail);
      if ("system" in briefing)
        return respond(
          request,
          reply,
          call,
          converse(context, briefing, call.signal),
        );
      await call.giveBack();
      return respond(request, reply, call, [
        { type: "text", text: briefing.text },
      ]);
    },
  });

  app.route({
    ...getInsight,
    async handler(request, reply) {
      const call = await admit(request, reply, { needsPass: true });
      const briefing = await briefOnReport(reference, request.body).catch(
        call.fail,
      );
      return respond(
        request,
        reply,
        call,
        converse(context, briefing, call.signal),
      );
    },
  });

  app.route({
    ...gradeEssay,
    bodyLimit: BODY_LIMIT,
    async handler(request, reply) {
      const call = await admit(request, reply);
      return gradeWithModel(
        context,
        redactEssay(request.body),
        call.signal,
      ).catch(call.fail);
    },
  });
};
