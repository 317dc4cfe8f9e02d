import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { ERROR_STATUS, type ErrorReply } from "@/api/contract/errors";

import { Refusal } from "./refusal";

function describe(error: FastifyError | Refusal): ErrorReply["error"] {
  if (error instanceof Refusal)
    return { code: error.code, message: error.message, ...error.extras };
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return { code: "tooLarge", message };
  if (statusCode < 500) return { code: "invalid", message };
  return { code: "internal", message: "The server failed. Try again." };
}

/** Gives every failure the contract's one shape. */
export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const described = describe(error);
  if (described.code === "internal")
    request.log.error({ err: error }, "request failed");
  if (described.retryAfterSeconds)
    reply.header("retry-after", described.retryAfterSeconds);
  // Fastify's own statuses, such as 415 and 416, say more than 400.
  const status =
    described.code === "invalid" && "statusCode" in error
      ? error.statusCode
      : undefined;
  reply
    .status(status ?? ERROR_STATUS[described.code])
    .type("application/json")
    .send({ error: described } satisfies ErrorReply);
}
