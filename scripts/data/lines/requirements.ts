import maxBy from "lodash/maxBy";
import sum from "lodash/sum";

import {
  packRequirement,
  unpackRequirement,
  type SubjectRequirement,
} from "@/lib/admission/subjects";

import type { DraftPool, DraftProgramme } from "./draft";
import type { Side } from "../importers/raw";

/** Counts the requirements seen under each key, to find the most common. */
export class RequirementPoll {
  private readonly votes = new Map<string, Map<number, number>>();

  add(key: string, requirement: SubjectRequirement): void {
    const counts = this.votes.get(key) ?? new Map<number, number>();
    const packed = packRequirement(requirement);
    this.votes.set(key, counts.set(packed, (counts.get(packed) ?? 0) + 1));
  }

  winner(key: string): { packed: number; share: number } | undefined {
    const counts = [...(this.votes.get(key) ?? [])];
    const best = maxBy(counts, ([, count]) => count);
    return (
      best && {
        packed: best[0],
        share: best[1] / sum(counts.map(([, count]) => count)),
      }
    );
  }
}

/** From the most particular to the most general. */
const keysOf = (side: Side, { college, name, link }: DraftProgramme) => [
  `${side}|${college.id}|${name}`,
  `${side}|${college.level}|${name}`,
  ...link.fieldCodes.slice(0, 1).map((code) => `${side}|${code.slice(0, 4)}`),
];

/**
 * Xinjiang's and Tibet's plans name no subjects, yet their next candidates elect them. A college
 * asks the same of every province, so such a major takes the requirement that it has elsewhere.
 */
export function createRequirementGuesser(pools: readonly DraftPool[]) {
  const wanted = new Set(
    pools.flatMap(({ programmes }) =>
      programmes.flatMap(({ requirement, name }) => (requirement ? [] : name)),
    ),
  );
  const poll = new RequirementPoll();
  for (const { side, programmes } of pools) {
    for (const programme of programmes) {
      if (!programme.requirement || !wanted.has(programme.name)) continue;
      for (const key of keysOf(side, programme))
        poll.add(key, programme.requirement);
    }
  }

  return (side: Side, programme: DraftProgramme): SubjectRequirement => {
    const [usual] = keysOf(side, programme).flatMap(
      (key) => poll.winner(key) ?? [],
    );
    return usual
      ? unpackRequirement(usual.packed)
      : { allOf: side === "general" ? [] : [side], anyOf: [] };
  };
}
