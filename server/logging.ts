import type {
  FastifyReply,
  FastifyRequest,
  FastifyServerOptions,
} from "fastify";

import type { Settings } from "./settings";

/** Database, mail and model errors quote what users typed, so an error is logged without its message. */
export function loggerOptions(
  level: Settings["LOG_LEVEL"],
): FastifyServerOptions["logger"] {
  return {
    level,
    serializers: {
      req: ({ method }) => ({ method }),
      err: ({ name, code, statusCode, message, stack = "" }) => ({
        type: name,
        message: String(code ?? statusCode ?? ""),
        stack: (stack.replace(message, "").match(/^ {4}at .+/gm) ?? []).join(
          "\n",
        ),
      }),
    },
  };
}

/** One line a request, with the route's pattern in place of its address, and nothing about the caller. */
export async function logRequest(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
}
