import { createParser } from "eventsource-parser";

import {
  type AiApi,
  type AiStreamOptions,
  askAi,
  EVENT_STREAM,
  getInsight,
  gradeEssay,
  streamEventSchema,
} from "@/api/contract/ai";
import type { InputOf } from "@/api/contract/endpoint";
import { RemoteError } from "@/api/remote-error";
import { applyEvent, NO_ANSWER } from "@/lib/ai/answer";
import { redactChat, redactEssay } from "@/lib/ai/redact";

import type { Http } from "./http";

type Streamed = typeof askAi | typeof getInsight;

export function createAiApi(http: Http): AiApi {
  async function streamAnswer(
    endpoint: Streamed,
    input: InputOf<Streamed>,
    { pass, signal, onEvent }: AiStreamOptions,
  ) {
    let answer = NO_ANSWER;
    let isDone = false;
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent({ data }) {
        const event = streamEventSchema.parse(JSON.parse(data));
        if (event.type === "error") throw RemoteError.from(event.error);
        if (event.type === "done") {
          isDone = true;
          return;
        }
        answer = applyEvent(answer, event);
        onEvent?.(event);
      },
    });

    await http.stream(
      endpoint,
      { ...input, accept: EVENT_STREAM, token: pass, signal },
      (bytes) => parser.feed(decoder.decode(bytes, { stream: true })),
    );
    if (!isDone) throw new RemoteError("needsNetwork");
    return answer;
  }

  return {
    ask: (request, options = {}) =>
      streamAnswer(askAi, { body: redactChat(request) }, options),
    insight: (request, options) =>
      streamAnswer(getInsight, { body: request }, options),
    gradeEssay: (request, { pass, signal } = {}) =>
      http.call(gradeEssay, {
        body: redactEssay(request),
        token: pass,
        signal,
      }),
  };
}
