import type { PastLine } from "./report";

export const isRanked = (line: PastLine): line is PastLine & { rank: number } =>
  line.counted && line.rank !== null;

export const newestCounted = (
  lines: readonly PastLine[],
): PastLine | undefined => lines.find((line) => line.counted);

/** The mean rank of the counted years. A year with no rank is left out, never taken as zero. */
export function referenceRank(lines: readonly PastLine[]): number | null {
  let sum = 0;
  let years = 0;
  for (const line of lines) {
    if (!isRanked(line)) continue;
    sum += line.rank;
    years += 1;
  }
  return years === 0 ? null : sum / years;
}

/** A college or a major. */
export interface Target {
  refRank: number | null;
  /** The newest counted line. */
  newest: PastLine | undefined;
}

/** Hardest first. Scores order the lines that have no rank, or that share one bound for it. */
export function bySelectivity(a: Target, b: Target): number {
  if (a.refRank === b.refRank)
    return (b.newest?.score ?? 0) - (a.newest?.score ?? 0);
  return (a.refRank ?? Infinity) < (b.refRank ?? Infinity) ? -1 : 1;
}
