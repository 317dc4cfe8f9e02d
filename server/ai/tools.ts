import { tool, type ToolSet, zodSchema } from "ai";
import { z } from "zod";

import type { Step } from "@/lib/ai/answer";
import type { Question } from "@/lib/assistant/question";

/** Puts some words to the on-device assistant as a question of a given kind, and resolves with its answer as text. */
export type LookUp = (
  words: (string | false | undefined)[],
  pose: (understood: Question) => Pick<Question, "intent" | "aspect">,
) => Promise<string>;

const name = z.string().max(40);
/** Models send null for an argument that they mean to leave out. */
const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => value ?? undefined, schema.optional()).optional();

const where = {
  province: optional(name).describe("考生所在省份；不填则沿用考生的"),
  track: optional(name).describe("物理类、历史类或综合"),
  year: optional(z.coerce.number().int().min(2000).max(2100)),
};

const wordsOf = ({
  province,
  track,
  year,
}: z.output<z.ZodObject<typeof where>>) => [
  province && `我是${province}考生`,
  track,
  year !== undefined && `${year}年`,
];

/** Made once, because turning them into JSON Schema takes milliseconds. */
const INPUTS = {
  rank: zodSchema(
    z.object({
      ...where,
      score: optional(z.coerce.number().int().min(0).max(900)),
      rank: optional(z.coerce.number().int().min(1).max(2_000_000)),
    }),
  ),
  lines: zodSchema(
    z.object({
      ...where,
      colleges: z.array(name).max(4).default([]),
    }),
  ),
  majors: zodSchema(
    z.object({
      ...where,
      college: optional(name),
      major: optional(name),
    }),
  ),
  recommend: zodSchema(
    z.object({
      wishes: optional(z.string().max(200)).describe(
        "偏好，如：不出省，只要公办，想学计算机",
      ),
    }),
  ),
  compare: zodSchema(z.object({ colleges: z.array(name).min(2).max(4) })),
  knowledge: zodSchema(z.object({ question: z.string().max(200) })),
};

/** Each tool is a question to the assistant, so the model sees nothing that the app could not show. */
export function createTools(lookUp: LookUp) {
  return {
    rank: tool({
      description: "查一分一段表：分数对应的位次，或位次对应的分数。",
      inputSchema: INPUTS.rank,
      execute: (input) =>
        lookUp(
          [
            ...wordsOf(input),
            input.rank
              ? `位次${input.rank}`
              : input.score !== undefined && `${input.score}分`,
          ],
          () => ({ intent: "rank" }),
        ),
    }),

    lines: tool({
      description:
        "查院校往年的最低分和位次，以及对这位考生是冲、稳还是保。不填院校则查本省批次线。",
      inputSchema: INPUTS.lines,
      execute: (input) =>
        lookUp([...wordsOf(input), ...input.colleges], ({ candidate }) => {
          if (input.colleges.length === 0) return { intent: "controlLine" };
          return {
            intent:
              (candidate.score ?? candidate.rank) === undefined
                ? "cutoff"
                : "chance",
          };
        }),
    }),

    majors: tool({
      description:
        "给出院校时，查它各专业（或某个专业）的最低分、位次和学费；只给专业时，查它学什么、做什么。",
      inputSchema: INPUTS.majors,
      execute: (input) =>
        lookUp(
          [
            ...wordsOf(input),
            input.college,
            input.major && `${input.major}专业`,
          ],
          () =>
            input.college
              ? {
                  intent: "cutoff",
                  aspect: input.major ? undefined : "everyMajor",
                }
              : { intent: "major" },
        ),
    }),

    recommend: tool({
      description: "按考生的分数和位次推荐冲、稳、保院校。",
      inputSchema: INPUTS.recommend,
      execute: ({ wishes }) =>
        lookUp(["推荐学校", wishes], () => ({ intent: "recommend" })),
    }),

    compare: tool({
      description: "对比 2 到 4 所院校的层次、城市和分数线。",
      inputSchema: INPUTS.compare,
      execute: ({ colleges }) =>
        lookUp(colleges, () => ({ intent: "compare" })),
    }),

    knowledge: tool({
      description: "查高考政策、录取规则和填报方法的知识库。",
      inputSchema: INPUTS.knowledge,
      execute: ({ question }) =>
        lookUp([question], () => ({ intent: "policy" })),
    }),
  } satisfies Record<Exclude<Step, "thinking">, ToolSet[string]>;
}
