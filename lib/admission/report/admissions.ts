import meanBy from "lodash/meanBy";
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
import { isRanked, type Target } from "./past-lines";
import type { PastLine } from "./report";

/** An ordinary major of the current plan. */
export interface OfferedMajor extends Target {
  title: MajorTitle;
  campus: string | null;
  requirement: SubjectRequirement;
  tuition: number | null;
  /** Nursing and art degrees often admit apart and far lower, so they do not stand for the college. */
  admitsApart: boolean;
  /** Newest first. */
  lines: PastLine[];
}

/** What one college offers the candidates of a province and track. */
export interface Offer {
  college: College;
  /** Its ordinary line in each year, newest first. */
  lines: PastLine[];
  /** Most selective first. */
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
  /** The part of the outlooks that all colleges share: mostly the growth or shrinking of the track. */
  sharedShift: number;
  /** The colleges that these subjects can enter, most selective first. */
  optionsFor(subjects: readonly Subject[]): Option[];
  /** Each college's majors in any of these fields, most selective first. */
  majorsIn(fields: readonly string[]): ReadonlyMap<College, OfferedMajor[]>;
}

/** Fields combine without limit, so a long-lived server must not keep every search. */
const KEPT_SEARCHES = 100;

function fieldFinder({
  level,
  titles,
  offers,
}: AdmissionFacts): Admissions["majorsIn"] {
  const fieldTest =
    level === "vocational" ? vocationalFieldTest : undergraduateFieldTest;
  const searches = new Map<string, Map<College, OfferedMajor[]>>();

  return (fields) => {
    const kept = searches.get(fields.join());
    if (kept) return kept;

    const wanted = new Set(
      fields.flatMap((field) => titles.filter(fieldTest(field))),
    );
    const byCollege = new Map<College, OfferedMajor[]>();
    for (const { college, majors } of wanted.size > 0 ? offers : []) {
      const inField = majors.filter((major) => wanted.has(major.title));
      if (inField.length > 0) byCollege.set(college, inField);
    }
    if (searches.size === KEPT_SEARCHES) searches.clear();
    searches.set(fields.join(), byCollege);
    return byCollege;
  };
}

/** The back-test passes `weights` that were fitted without this province. */
export function createAdmissions(
  facts: AdmissionFacts,
  weights: Terms = oddsModel[facts.level],
): Admissions {
  const termsOf = termReader(facts.scale, facts.level);

  const ranked = facts.offers.filter(({ lines }) =>
    lines.some((line) => isRanked(line) && line.bound !== "beyond"),
  );
  const optionsFor = prepareOptions(facts.offers, (history) =>
    outlookOf(termsOf(history), weights),
  );
  const outlooks = optionsFor([]).flatMap((option) => option.outlook ?? []);

  return {
    ...facts,
    hasRanks: ranked.length > facts.offers.length / 2,
    sharedShift: meanBy(outlooks, (outlook) => outlook.shift),
    optionsFor: memoize(optionsFor, (allOf) =>
      packRequirement({ allOf, anyOf: [] }),
    ),
    majorsIn: fieldFinder(facts),
  };
}
