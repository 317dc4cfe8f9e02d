import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import { sendJson, serveOnLoopback } from "./loopback";

const cutUp = (text, size) =>
  text.match(new RegExp(`.{1,${size}}`, "gs")) ?? [];

function deltasOf(
  { text = "", reasoning = "", toolCalls = [], chunkSize = 3 },
  callNumber,
) {
  return [
    { role: "assistant", content: "" },
    ...cutUp(reasoning, chunkSize).map((piece) => ({
      reasoning_content: piece,
    })),
    ...cutUp(text, chunkSize).map((content) => ({ content })),
    ...toolCalls.flatMap(([name, input], index) => [
      {
        tool_calls: [
          {
            index,
            id: `call_${callNumber}_${index}`,
            type: "function",
            function: { name, arguments: "" },
          },
        ],
      },
      ...cutUp(
        typeof input === "string" ? input : JSON.stringify(input),
        5,
      ).map((piece) => ({
        tool_calls: [{ index, function: { arguments: piece } }],
      })),
    ]),
  ];
}

async function streamReply(response, reply, callNumber) {
  const send = (delta, finish_reason = null) =>
    response.write(
      `data: ${JSON.stringify({ id: "chat", object: "chat.completion.chunk", model: "loopback", choices: [{ index: 0, delta, finish_reason }] })}\n\n`,
    );

  response.writeHead(200, { "content-type": "text/event-stream" });
  for (const delta of deltasOf(reply, callNumber)) {
    if (response.destroyed) return;
    send(delta);
    if (reply.pauseMs) await sleep(reply.pauseMs);
  }
  if (reply.ending === "stall") return;
  if (reply.ending === "reset") return void response.socket.end();
  if (reply.ending !== "cut") {
    send({}, reply.ending ?? (reply.toolCalls ? "tool_calls" : "stop"));
    response.write("data: [DONE]\n\n");
  }
  response.end();
}

/**
 * Speaks the OpenAI chat-completions protocol on loopback, and keeps each call in `calls`.
 * `script(...replies)` sets the next replies; the last one repeats. A reply is a string, a function of
 * the request, or { text, reasoning, toolCalls: [[name, input]], status, chunkSize, pauseMs, ending },
 * where ending is a finish reason, "cut", "reset", "stall" or "silence".
 */
export async function startModelServer() {
  const calls = [];
  let replies = ["先看位次，再看专业。"];

  const server = await serveOnLoopback(async (request, response) => {
    const call = {
      url: request.url,
      headers: request.headers,
      at: performance.now(),
      body: await json(request),
      wasCancelled: false,
    };
    calls.push(call);
    response.once(
      "close",
      () => (call.wasCancelled = !response.writableFinished),
    );

    const next = replies.length > 1 ? replies.shift() : replies[0];
    const given = typeof next === "function" ? await next(call.body) : next;
    const reply = typeof given === "string" ? { text: given } : given;

    if (reply.ending === "silence") return;
    if (reply.status)
      return sendJson(response, reply.status, {
        error: {
          message: `Refused: ${JSON.stringify(call.body.messages.at(-1))}`,
        },
      });
    if (call.body.stream) return streamReply(response, reply, calls.length);
    sendJson(response, 200, {
      choices: [
        {
          index: 0,
          message: { role: "assistant", content: reply.text },
          finish_reason: "stop",
        },
      ],
    });
  });

  return {
    ...server,
    settings: {
      AI_BASE_URL: `${server.url}/v1`,
      AI_MODEL: "loopback",
      AI_API_KEY: "model-key",
    },
    calls,
    script(...next) {
      replies = next;
      calls.length = 0;
    },
  };
}
