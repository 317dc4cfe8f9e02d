import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import { findProvince, PROVINCES } from "@/lib/admission/provinces";
import { tidy } from "@/lib/input/tidy";

import { createBm25 } from "./bm25";
import { analyse, createJudge } from "./confidence";
import { phraseOf } from "./overlap";
import type { Homophones, QaEntry } from "./qa";
import { createRespeller } from "./respell";
import { plainWording } from "./wording";

export interface QaMatch {
  entry: QaEntry;
  /** From 0 to 1: how well the question and the entry account for each other. */
  confidence: number;
}

export interface QaSearchOptions {
  /** The asker's province, for a question that names none ("能填几个志愿"). */
  provinceCode?: string;
  limit?: number;
}

/** Best first, and empty when no entry answers the question. */
export type QaSearch = (
  question: string,
  options?: QaSearchOptions,
) => QaMatch[];

/** From here up a match can be given as the answer; below, it is only a suggestion. */
export const CONFIDENT = 0.51;
const WORTH_SUGGESTING = 0.44;

/** A province's entry beats the general one on the same question, the more so if it was named. */
const PROVINCE_EDGE = { named: 1.2, assumed: 1.03 };

const SHORTLIST = 20;
const LONGEST_QUESTION = 500;

const NAMED_PROVINCE = new RegExp(
  `(${PROVINCES.map(({ name }) => name).join("|")})(?!大学)`,
);

const HEADING_WEIGHT = 0.6;

const termsOf = (wording: string) =>
  wording.split(" ").flatMap((clause) => [...phraseOf(clause).terms]);

/**
 * BM25 draws up a shortlist. Its scores do not tell whether the best entry is any good, so each
 * entry on it is then measured against the question, both ways round.
 */
export function createQaSearch(
  entries: readonly QaEntry[],
  homophones: Homophones,
): QaSearch {
  const documents = entries.map(analyse);
  const judge = createJudge(documents);
  const respell = createRespeller(entries, homophones);
  const scoreHeadings = createBm25(
    documents.map(({ heading }) => termsOf(heading)),
  );
  const scoreAsks = createBm25(documents.map(({ asks }) => termsOf(asks)));

  function shortlist(wording: string, provinceCode: string | undefined) {
    const terms = termsOf(wording);
    const inHeadings = scoreHeadings(terms);
    const inAsks = scoreAsks(terms);
    const hits = documents.flatMap((document, at) => {
      const only = document.entry.provinceCode;
      const bm25 = HEADING_WEIGHT * (inHeadings[at] ?? 0) + (inAsks[at] ?? 0);
      return bm25 > 0 && (!only || only === provinceCode)
        ? [{ document, bm25 }]
        : [];
    });
    const best = sortBy(hits, ({ bm25 }) => -bm25).slice(0, SHORTLIST);
    return best.map(({ document, bm25 }) => ({
      document,
      relevance: bm25 / (best[0]?.bm25 ?? bm25),
    }));
  }

  function match(
    wording: string,
    provinceCode: string | undefined,
    edge: number,
  ): QaMatch[] {
    const fit = judge(wording);
    return shortlist(wording, provinceCode)
      .map(({ document, relevance }) => ({
        entry: document.entry,
        confidence:
          fit(document, relevance) * (document.entry.provinceCode ? edge : 1),
      }))
      .filter(({ confidence }) => confidence >= WORTH_SUGGESTING);
  }

  return (question, { provinceCode, limit = 5 } = {}) => {
    const typed = tidy(question).slice(0, LONGEST_QUESTION);
    const named = findProvince(NAMED_PROVINCE.exec(typed)?.[0] ?? "")?.code;
    const asTyped = plainWording(typed);
    if (asTyped === "") {
      const own = entries.filter((entry) => entry.provinceCode === named);
      return own
        .slice(0, limit)
        .map((entry) => ({ entry, confidence: WORTH_SUGGESTING }));
    }

    // What sounds like a slip may be meant (优势, not 优师), so both readings compete.
    const readings = new Set([asTyped, plainWording(respell(typed))]);
    const edge = named ? PROVINCE_EDGE.named : PROVINCE_EDGE.assumed;
    const matches = [...readings].flatMap((wording) =>
      match(wording, named ?? provinceCode, edge),
    );
    return uniqBy(
      sortBy(matches, ({ confidence }) => -confidence),
      "entry",
    )
      .slice(0, limit)
      .map(({ entry, confidence }) => ({
        entry,
        confidence: Math.min(confidence, 1),
      }));
  };
}
