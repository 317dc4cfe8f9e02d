import memoize from "lodash/memoize";

import type { College, Level } from "../college";
import {
  undergraduateFieldTest,
  vocationalFieldTest,
  type MajorTitle,
} from "../fields";
import type { Scale } from "../standing";
import {
  packRequirement,
  type Subject,
  type SubjectRequirement,
} from "../subjects";
import oddsModel from "./odds-model.json";
import { prepareOptions, type Option } from "./options";
import { outlookOf, termReader, type Terms } from "./outlook";
import { isRanked } from "./past-lines";
import type { PastLine } from "./report";

/** An ordinary major of the current plan. */
export interface OfferedMajor {
  title: MajorTitle;
  requirement: SubjectRequirement;
  tuition: number | null;
  /** Nursing and art degrees often admit apart and far lower, so they do not stand for the college. */
  admitsApart: boolean;
  /** Newest first. */
  lines: PastLine[];
  refRank: number | null;
}

/** What one college offers the candidates of a province and track. */
export interface Offer {
  college: College;
  /** Its ordinary line in each year, newest first. */
  lines: PastLine[];
  majors: OfferedMajor[];
}

export interface AdmissionFacts {
  scale: Scale;
  level: Level;
  planYear: number;
  hasVocationalLines: boolean;
  offers: Offer[];
  /** Every title that the offers use. */
  titles: MajorTitle[];
}

/** One province, track and level, with the lookups that reports share. */
export interface Admissions extends AdmissionFacts {
  /** Most lines have a rank of their own, rather than none or only "beyond the table". */
  hasRanks: boolean;
  /** The colleges that these subjects can enter, most selective first. */
  optionsFor(subjects: readonly Subject[]): Option[];
  titlesIn(field: string): MajorTitle[];
}

/** The back-test passes `weights` that were fitted without this province. */
export function createAdmissions(
  facts: AdmissionFacts,
  weights: Terms = oddsModel[facts.level],
): Admissions {
  const termsOf = termReader(facts.scale, facts.level);
  const fieldTest =
    facts.level === "vocational" ? vocationalFieldTest : undergraduateFieldTest;
  const ranked = facts.offers.filter(({ lines }) =>
    lines.some((line) => isRanked(line) && line.bound !== "beyond"),
  );
  return {
    ...facts,
    hasRanks: ranked.length > facts.offers.length / 2,
    optionsFor: memoize(
      prepareOptions(facts.offers, (history) =>
        outlookOf(termsOf(history), weights),
      ),
      (allOf) => packRequirement({ allOf, anyOf: [] }),
    ),
    titlesIn: memoize((field: string) => facts.titles.filter(fieldTest(field))),
  };
}
