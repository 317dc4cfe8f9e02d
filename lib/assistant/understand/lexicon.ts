import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import uniq from "lodash/uniq";

import type { College } from "@/lib/admission/college";
import type { Major } from "@/lib/admission/major";
import { findProvince, PROVINCES } from "@/lib/admission/provinces";
import type { NameSearch } from "@/lib/search/name-search";

import { cityOf } from "../wishes";
import {
  BARE_NAMES,
  BROAD_FIELDS,
  CITY_GROUPS,
  COLLEGE_GROUPS,
  ORDINARY_WORDS,
  REGIONS,
  SUBJECT_INITIALS,
  SUBJECT_SETS,
  TRACK_WORDS,
} from "./vocabulary";
import type { Term } from "./words";

export interface Catalogue {
  colleges: readonly College[];
  majors: readonly Major[];
  collegeSearch: NameSearch<College>;
  majorSearch: NameSearch<Major>;
}

export interface Lexicon extends Catalogue {
  /** What a word means: null for an ordinary word, undefined for text that is no word. */
  lookUp(text: string): Term | null | undefined;
}

const split = (words: string) => words.trim().split(/\s+/);

function entriesOf<Meaning>(
  table: Readonly<Record<string, Meaning>>,
  toTerm: (meaning: Meaning, word: string) => Term,
): [string, Term][] {
  return Object.entries(table).flatMap(([words, meaning]) =>
    split(words).map((word): [string, Term] => [word, toTerm(meaning, word)]),
  );
}

function placeEntries(colleges: readonly College[]): [string, Term][] {
  // 河北工业大学 is in 天津, so a city belongs to the province of most of its colleges.
  const provinceOfCity = new Map(
    Object.entries(groupBy(colleges, cityOf)).flatMap(([city, local]) => {
      const [code] =
        maxBy(
          Object.entries(countBy(local, "provinceCode")),
          ([, count]) => count,
        ) ?? [];
      return code && city.length > 1 ? [[city, code] as const] : [];
    }),
  );
  const cities = (name: string, names: string[]): Term => ({
    kind: "place",
    place: {
      name,
      provinceCodes: uniq(
        names.flatMap((city) => provinceOfCity.get(city) ?? []),
      ),
      cities: names,
    },
  });
  const provinces = (name: string, names: string[]): Term => ({
    kind: "place",
    place: {
      name,
      provinceCodes: names.flatMap(
        (province) => findProvince(province)?.code ?? [],
      ),
    },
  });
  return [
    ...[...provinceOfCity.keys()].flatMap((city) =>
      entriesOf({ [`${city} ${city}市`]: city }, () => cities(city, [city])),
    ),
    ...entriesOf(CITY_GROUPS, (names, word) => cities(word, split(names))),
    ...entriesOf(REGIONS, (names, word) => provinces(word, split(names))),
    ...PROVINCES.flatMap(({ name }) =>
      entriesOf({ [`${name} ${name}省 ${name}市`]: name }, () =>
        provinces(name, [name]),
      ),
    ),
    ["内蒙", provinces("内蒙古", ["内蒙古"])],
  ];
}

function categoryEntries(majors: readonly Major[]): [string, Term][] {
  return majors.flatMap(({ category, categoryCode }) =>
    entriesOf(
      { [`${category} ${category.replace(/(..)学类$/, "$1类")}`]: category },
      (name) => ({
        kind: "field",
        field: { name, codes: [categoryCode] },
      }),
    ),
  );
}

/** 物化生 and the like. The first-choice subject gives the track, unless both are there, as 3+3 allows. */
function subjectsTerm(initials: string): Term {
  const subjects = uniq(
    [...initials].flatMap((initial) => SUBJECT_INITIALS[initial] ?? []),
  );
  const tracks = subjects.filter(
    (subject) => subject === "physics" || subject === "history",
  );
  return {
    kind: "track",
    subjects,
    track: tracks.length === 1 ? tracks[0] : undefined,
  };
}

function isThreeSubjects(text: string): boolean {
  return (
    /^[物化生政史历地技]{3}$/.test(text) &&
    uniq([...text].map((initial) => SUBJECT_INITIALS[initial])).length === 3
  );
}

export function fieldTerm(typed: string, majors: readonly Major[]): Term {
  const name = majors.length === 1 && majors[0] ? majors[0].name : typed;
  return {
    kind: "field",
    field: { name, codes: majors.map(({ code }) => code) },
  };
}

export function createLexicon(catalogue: Catalogue): Lexicon {
  const { colleges, majors, collegeSearch, majorSearch } = catalogue;
  const own = new Map<string, Term | null>([
    ...split(ORDINARY_WORDS).map((word): [string, null] => [word, null]),
    ...placeEntries(colleges),
    ...categoryEntries(majors),
    ...entriesOf(BROAD_FIELDS, (meaning) => {
      const [name = "", ...codes] = split(meaning);
      return { kind: "field", field: { name, codes } };
    }),
    ...entriesOf(COLLEGE_GROUPS, (names) => ({
      kind: "group",
      members: split(names).flatMap(
        (name) => collegeSearch.names.get(name) ?? [],
      ),
    })),
    ...entriesOf(BARE_NAMES, (name) => ({
      kind: "college",
      options: collegeSearch.names.get(name) ?? [],
    })),
    ...entriesOf(TRACK_WORDS, (track) => ({ kind: "track", track })),
    ...entriesOf(SUBJECT_SETS, subjectsTerm),
    ["双一流", { kind: "tag", tag: "dfc" }],
  ]);

  return {
    ...catalogue,
    lookUp(text) {
      if (own.has(text)) return own.get(text);
      const options = collegeSearch.names.get(text);
      if (options) return { kind: "college", options };
      const named = majorSearch.names.get(text);
      if (named) return fieldTerm(text, named);
      return isThreeSubjects(text) ? subjectsTerm(text) : undefined;
    },
  };
}
