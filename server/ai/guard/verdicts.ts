import type { Standing } from "@/lib/assistant/answer";

import type { Scope } from "./scope";

const UNDENIED = "(?<![不别非难没未勿][^,;]{0,8})";
const CALLS_SAFE = new RegExp(
  `${UNDENIED}(?:属于|是|算|作为?|当作?|可以|适合|用来|拿来|放在)(?:你的|一所|一个)?["“「]?保(?![证持障留研])`,
);
const CALLS_LIKELY = new RegExp(
  `${UNDENIED}(?:(?:属于|很|非常|比较|相当|十分)["“「]?(?:稳(?!定)|保险|安全)|(?:把握|希望|概率|机会)(?:很|较|非常|比较)[大高]|很有(?:把握|希望))`,
);

/** Whether a clause rates a college safer than the report's own rules do. A family that trusts a false 保 has no fallback. */
export function overrates(
  clause: string,
  { colleges, isGroup }: Scope,
  standings: ReadonlyMap<string, Standing>,
): boolean {
  const held = isGroup
    ? []
    : colleges.flat().flatMap((id) => standings.get(id) ?? []);
  if (CALLS_SAFE.test(clause))
    return held.some((standing) => standing !== "safe");
  return (
    CALLS_LIKELY.test(clause) &&
    held.some((standing) => standing !== "safe" && standing !== "match")
  );
}
