import type { z } from "zod";

/** One call of the backend, in the shape of a Fastify route, so that server and client read the same object. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  schema: {
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    /** Left out where the reply has no JSON body. */
    response?: { 200: z.ZodType };
  };
}

export type ReplyOf<E extends Endpoint> = E["schema"] extends {
  response: { 200: infer Schema };
}
  ? z.output<Schema>
  : void;

export type InputOf<E extends Endpoint> = (E["schema"] extends {
  params: infer Schema;
}
  ? { params: z.input<Schema> }
  : unknown) &
  (E["schema"] extends { querystring: infer Schema }
    ? { query: z.input<Schema> }
    : unknown) &
  (E["schema"] extends { body: infer Schema }
    ? { body: z.input<Schema> }
    : unknown);
