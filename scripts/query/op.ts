import type { z } from "zod";

import type { Sql } from "@/db/database";

export type Op = (request: unknown, db: Sql) => Promise<object>;

/** An op reads its request with `schema`. Whatever it throws becomes the reply's `error`. */
export function defineOp<Schema extends z.ZodType>(
  schema: Schema,
  answer: (request: z.output<Schema>, db: Sql) => Promise<object>,
): Op {
  return (request, db) => answer(schema.parse(request), db);
}
