import clamp from "lodash/clamp";

import type { College, Level } from "../college";
import { entryLine } from "../control-lines";
import type { Scale } from "../standing";

/** Where a college's next line is expected, in natural logs of its reference rank. See docs/method.md. */
export interface Outlook {
  /** Above zero, the line is expected to ease. */
  shift: number;
  /** How far from that it may land. */
  spread: number;
}

/** What the past says about one college. */
export interface History {
  college: College;
  refRank: number;
  /** The counted ranks of its line, newest first. */
  ranks: readonly number[];
  /** The reference ranks of the majors that could set its line, best first. */
  majorRanks: readonly number[];
  /** The rank of its lowest major in the newest year. */
  lowestMajorRank: number | null;
}

/** Capped, so that one odd figure cannot carry the model outside what it was fitted on. */
const logRatio = (rank: number, to: number) =>
  clamp(Math.log(rank / to), -0.6, 0.6);

/** The last rank that a level admits. */
export function lastRankOf(
  scale: Pick<Scale, "controlLines" | "table">,
  level: Level,
): number | undefined {
  return (
    entryLine(scale.controlLines, level)?.rank ??
    scale.table.at(-1)?.cumulativeRank
  );
}

export function termReader(scale: Scale, level: Level) {
  const lastRank = lastRankOf(scale, level) ?? Infinity;
  const historyTrack = Number(
    scale.track === "history" || scale.track === "arts",
  );
  const newTracks = Number(scale.province.reformYear > scale.year);

  return ({
    college,
    refRank,
    ranks,
    majorRanks,
    lowestMajorRank,
  }: History) => {
    const newest = ranks[0] ?? refRank;
    const trend = logRatio(newest, ranks.at(-1) ?? newest);
    const depth = Math.min(refRank / lastRank, 1);
    const middleMajor = logRatio(
      majorRanks[majorRanks.length >> 1] ?? refRank,
      refRank,
    );
    const notPublic = Number(college.ownership !== "public");
    return {
      shift: {
        base: 1,
        historyTrack,
        newTracks,
        trend,
        swing: Math.abs(trend),
        oneYear: Number(ranks.length === 1),
        lowestMajor: logRatio(lowestMajorRank ?? newest, newest),
        secondMajor: logRatio(
          majorRanks.at(-2) ?? majorRanks[0] ?? refRank,
          refRank,
        ),
        middleMajor,
        depth,
        depthSquared: depth ** 2,
        inProvince: Number(college.provinceCode === scale.province.code),
        notPublic,
      },
      spread: {
        base: 1,
        historyTrack,
        newTracks,
        logRank: Math.log(refRank / 10_000),
        nearControlLine: depth ** 4,
        fewMajors: 1 / (1 + majorRanks.length),
        middleMajor,
        notPublic,
      },
    };
  };
}

export type Terms = ReturnType<ReturnType<typeof termReader>>;

function weigh<Name extends string>(
  terms: Record<Name, number>,
  weights: Record<Name, number>,
): number {
  let sum = 0;
  for (const name in terms) sum += terms[name] * weights[name];
  return sum;
}

export function outlookOf(terms: Terms, weights: Terms): Outlook {
  return {
    shift: weigh(terms.shift, weights.shift),
    spread: Math.exp(weigh(terms.spread, weights.spread)),
  };
}

export const logistic = (logOdds: number): number =>
  1 / (1 + Math.exp(-logOdds));

/** Big jumps are commoner than a plain logistic curve allows; this is the power at which their chance falls. */
export const TAIL_POWER = 3;

/** The chance that the next line admits a rank at this ratio to the reference rank. */
export function chanceAt({ shift, spread }: Outlook, ratio: number): number {
  return logistic(TAIL_POWER * Math.asinh((shift - Math.log(ratio)) / spread));
}
