import { z } from "zod";

import type { Sql } from "@/db/database";

import { ask } from "./ops/ask";
import { line } from "./ops/line";
import { majors } from "./ops/majors";
import { rank } from "./ops/rank";
import { report } from "./ops/report";
import { search } from "./ops/search";

const OPS = {
  rank,
  line,
  majors,
  report,
  ask,
  search,
};

const LONGEST_REQUEST = 20_000;

const requestSchema = z.object({
  op: z.enum(Object.keys(OPS) as (keyof typeof OPS)[]),
});

function explain(error: unknown): string {
  if (error instanceof SyntaxError) return `Not JSON: ${error.message}`;
  const [issue] = error instanceof z.ZodError ? error.issues : [];
  if (issue) return `${issue.path.join(".") || "request"}: ${issue.message}`;
  return error instanceof Error ? error.message : String(error);
}

async function run(text: string, db: Sql): Promise<object> {
  if (text.length > LONGEST_REQUEST)
    throw new Error(`The request is over ${LONGEST_REQUEST} characters`);
  const request: unknown = JSON.parse(text.trim());
  return OPS[requestSchema.parse(request).op](request, db);
}

/** The reply to one line of input, with the time that it took. It never rejects. */
export async function answer(text: string, db: Sql): Promise<object> {
  const start = performance.now();
  const reply = await run(text, db).catch((error: unknown) => ({
    error: explain(error),
  }));
  return { ...reply, ms: Number((performance.now() - start).toFixed(3)) };
}
