import sortBy from "lodash/sortBy";
import MiniSearch from "minisearch";

import { findProvince, PROVINCES } from "@/lib/admission/provinces";
import { tidy } from "@/lib/input/tidy";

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
export const CONFIDENT = 0.58;
const WORTH_SUGGESTING = 0.48;

const SHORTLIST = 20;
const LONGEST_QUESTION = 500;

const NAMED_PROVINCE = new RegExp(
  `(${PROVINCES.map(({ name }) => name).join("|")})(?!大学)`,
);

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
  const index = new MiniSearch({
    fields: ["asks"],
    tokenize: (text) =>
      text.split(" ").flatMap((clause) => [...phraseOf(clause).terms]),
  });
  index.addAll(documents.map(({ asks }, id) => ({ id, asks })));

  function shortlist(wording: string, provinceCode: string | undefined) {
    const hits = index.search(wording).flatMap(({ id, score }) => {
      const document = documents[id as number];
      const only = document?.entry.provinceCode;
      return document && (!only || only === provinceCode)
        ? [{ document, score }]
        : [];
    });
    return hits.slice(0, SHORTLIST).map(({ document, score }) => ({
      document,
      relevance: score / (hits[0]?.score ?? score),
    }));
  }

  return (question, { provinceCode, limit = 5 } = {}) => {
    const typed = respell(tidy(question).slice(0, LONGEST_QUESTION));
    const named = findProvince(NAMED_PROVINCE.exec(typed)?.[0] ?? "")?.code;
    const wording = plainWording(typed);
    if (wording === "") {
      const own = entries.filter((entry) => entry.provinceCode === named);
      return own
        .slice(0, limit)
        .map((entry) => ({ entry, confidence: WORTH_SUGGESTING }));
    }

    const fit = judge(wording);
    const fits = shortlist(wording, named ?? provinceCode)
      .map(({ document, relevance }) => ({
        ...document,
        score: fit(document, relevance),
      }))
      .filter(({ score }) => score >= WORTH_SUGGESTING);
    return sortBy(fits, ({ score }) => -score)
      .slice(0, limit)
      .map(({ entry, score }) => ({ entry, confidence: Math.min(score, 1) }));
  };
}
