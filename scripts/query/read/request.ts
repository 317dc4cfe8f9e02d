import { z } from "zod";

import type { Pool } from "@/lib/admission/lines";
import { findProvince, type Province } from "@/lib/admission/provinces";
import {
  TRACK_NAMES,
  trackIn,
  tracksIn,
  type Track,
} from "@/lib/admission/tracks";
import { DATA_YEARS, LATEST_YEAR } from "@/lib/admission/years";
import { inChinese } from "@/lib/i18n";
import { describeRankFault, describeScoreFault } from "@/lib/input/faults";
import { tidy } from "@/lib/input/tidy";
import { readRank, readScore } from "@/lib/input/whole-number";

export const word = z.string().max(100);

/** A number, or the text that someone typed for it. */
export const typed = z
  .union([word, z.number()], { error: "Expected a number or a short text" })
  .transform(String);

export const poolFields = { province: typed, track: word.nullish() };

/** The fields of a look-up in one year's data. */
export const lookupSchema = z.object({ ...poolFields, year: typed.nullish() });

const TRACK_WORDS: [Track, RegExp][] = [
  ["physics", /^((首选)?物理?[类组]?|理[科工]?类?|physics|science)$/i],
  ["history", /^((首选)?历史?[类组]?|文[科史]?类?|history|arts)$/i],
  ["general", /^(综合(类|改革)?|普通类|不分文理|3\+3|general|)$/i],
];

export function readPool(
  request: { province: string; track?: string | null },
  year: number,
): Pool & { province: Province } {
  const province = findProvince(request.province);
  if (!province)
    throw new Error(`province: no province is called "${request.province}"`);

  const name = tidy(request.track ?? "");
  const track = TRACK_WORDS.find(([, words]) => words.test(name))?.[0];
  const tracks = tracksIn(province, year);
  if (!track || (track === "general" && !tracks.includes(track))) {
    throw new Error(
      `track: ${province.name} has ${tracks.map((own) => TRACK_NAMES[own]).join(" and ")}, not "${name}"`,
    );
  }
  return {
    province,
    provinceCode: province.code,
    track: trackIn(province, track, year),
  };
}

export function readLookup(request: z.output<typeof lookupSchema>) {
  const digits = tidy(request.year ?? String(LATEST_YEAR)).replace(/年$/, "");
  const year = DATA_YEARS.find(
    (held) => digits === String(held) || digits === String(held % 100),
  );
  if (year === undefined)
    throw new Error(
      `year: the data covers ${DATA_YEARS.join(" and ")}, not "${request.year}"`,
    );
  return { year, pool: readPool(request, year) };
}

export function requireScore(text: string, province: Province): number {
  const { value, fault } = readScore(text, province.maxScore);
  if (fault)
    throw new Error(
      `score: ${describeScoreFault(inChinese, fault, province) ?? "empty"}`,
    );
  return value;
}

export function optionalRank(text?: string | null): number | undefined {
  const { value, fault } = readRank(text ?? "");
  if (fault && fault !== "empty")
    throw new Error(`rank: ${describeRankFault(inChinese, fault)}`);
  return value;
}
