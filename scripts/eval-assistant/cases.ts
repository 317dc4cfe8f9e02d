import { readFileSync } from "node:fs";

import { z } from "zod";

import type { Sql } from "@/db/database";
import { loadAdmissions } from "@/db/reference/admissions";
import type { Profile } from "@/lib/admission/profile";
import { buildReport } from "@/lib/admission/report/build";
import type { Answer } from "@/lib/assistant/answer";
import type { Assistant } from "@/lib/assistant/assistant";
import type { Context } from "@/lib/assistant/context";

/** The cases say 今年 and 去年, so they are always asked on this day. */
const TODAY = new Date(2027, 0, 8);

const PROFILES = {
  henan: {
    provinceCode: "41",
    track: "physics",
    year: 2027,
    score: 600,
    subjects: ["physics", "chemistry", "biology"],
    priorities: [],
  },
  zhejiang: {
    provinceCode: "33",
    track: "general",
    year: 2027,
    score: 620,
    slipRank: 36_000,
    subjects: ["history", "politics", "geography"],
    priorities: [],
  },
} satisfies Record<string, Profile>;

const caseSchema = z.strictObject({
  kind: z.enum([
    "rank",
    "controlLine",
    "cutoff",
    "chance",
    "recommend",
    "compare",
    "college",
    "major",
    "policy",
    "report",
    "care",
    "offTopic",
  ]),
  /** Only the answer to the last turn is scored. */
  turns: z.tuple([z.string()], z.string()),
  /** Terms that a right answer holds; "a|b" takes either. */
  has: z.array(z.string()),
  lacks: z.array(z.string()).default([]),
  /** For a policy question, the knowledge entries that are about it. */
  entries: z.array(z.string()).optional(),
  profile: z.enum(["henan", "zhejiang"]).optional(),
  isReportOpen: z.boolean().default(false),
});

export type Case = z.infer<typeof caseSchema>;

export const PARTS = ["tuned", "held-out"] as const;

/** Both parts are model-written and model-labelled. Never tune to the held-out one. */
export function loadCases(part: (typeof PARTS)[number]): Case[] {
  const lines = readFileSync(`scripts/eval-assistant/${part}.jsonl`, "utf8")
    .trim()
    .split("\n");
  return lines.map((line) => caseSchema.parse(JSON.parse(line)));
}

export async function contextOf(
  db: Sql,
  testCase: Pick<Case, "profile" | "isReportOpen">,
): Promise<Context> {
  const profile = testCase.profile && PROFILES[testCase.profile];
  const report =
    profile && testCase.isReportOpen
      ? buildReport(await loadAdmissions(db, profile), profile)
      : undefined;
  return { today: TODAY, profile, report };
}

/** Holds a conversation and gives its last answer. */
export async function converse(
  assistant: Assistant,
  [first, ...rest]: Case["turns"],
  context: Context,
): Promise<Answer> {
  let answer = await assistant.ask(first, context);
  for (const text of rest)
    answer = await assistant.ask(text, {
      ...context,
      previous: answer.question,
    });
  return answer;
}
