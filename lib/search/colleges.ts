import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";

import { type College, ELITE_TAGS } from "@/lib/admission/college";
import { provinceOf, PROVINCES } from "@/lib/admission/provinces";

import { addNames, type Dictionary, pairShortNames } from "./dictionary";
import { nameKey } from "./name-key";
import { createNameSearch, type Entry, type NameSearch } from "./name-search";
import type { Spoken } from "./pinyin";
import ACRONYMS from "./short-names/college-acronyms.json";
import SHARED_SHORT_NAMES from "./short-names/colleges-shared.json";
import SHORT_NAMES from "./short-names/colleges.json";

export interface SearchableCollege extends College, Spoken {
  formerNames: readonly string[];
  /** Other spellings in admission lists. */
  aliases?: readonly string[];
}

const REGIONS = [
  "中国",
  "中央",
  "首都",
  "华北",
  "华东",
  "华中",
  "华南",
  "东北",
  "西北",
  "西南",
  "中南",
];
const WIDE_PLACE = new RegExp(
  `^(${[...REGIONS, ...PROVINCES.map(({ name }) => name)].join("|")})`,
);

/** After the place, nearly every word of a college's name has two characters. */
const WORD = /外国语|中医药|轻工业|轻化工|科学院|.(?=学院|大学)|..?/g;

/** What follows the place in a name, and how people shorten it: 河南师范大学 is 河南师大. */
const CONTRACTIONS = new Map([
  ["师范大学", ["师大"]],
  ["工业大学", ["工大"]],
  ["科技大学", ["科大"]],
  ["交通大学", ["交大"]],
  ["农业大学", ["农大"]],
  ["林业大学", ["林大"]],
  ["财经大学", ["财大"]],
  ["民族大学", ["民大"]],
  ["建筑大学", ["建大"]],
  ["理工大学", ["理工大"]],
  ["医科大学", ["医大", "医科大"]],
  ["电子科技大学", ["电子科大", "电科大"]],
  ["师范学院", ["师院"]],
  ["美术学院", ["美院"]],
  ["体育学院", ["体院"]],
  ["职业技术学院", ["职院"]],
]);

/** 985 first, then 211, 双一流, the other undergraduate colleges and 专科, each with public before private. */
export function byProminence<Item extends College>(
  colleges: readonly Item[],
): Item[] {
  return sortBy(colleges, ({ tags, level, ownership, name, parentId }) => {
    const elite = ELITE_TAGS.findIndex((tag) => tags.includes(tag));
    if (elite >= 0) return elite * 10 + (parentId ? 1 : 0);
    return (
      (level === "vocational" ? 200 : 100) +
      (ownership === "private" ? 10 : 0) +
      (name.endsWith("大学") ? 0 : 1)
    );
  });
}

/** The province, region or city that a name starts with, or "". */
function leadingPlace({ key, item }: Entry<College>): string {
  const city = item.city.replace(/市$/, "");
  return key.startsWith(city) ? city : (WIDE_PLACE.exec(key)?.[0] ?? "");
}

function wordsOf(entry: Entry<College>): string[] {
  const place = leadingPlace(entry);
  return [place, ...(entry.key.slice(place.length).match(WORD) ?? [])].filter(
    Boolean,
  );
}

/** 南京理工 and 南京理工大. Only a name that starts with a place is contracted, as 应急管理 alone is a major. */
function contractionsOf(entry: Entry<College>): string[] {
  const place = leadingPlace(entry);
  if (place === "") return [];
  const rest = entry.key.slice(place.length);
  const field =
    entry.item.level === "undergraduate"
      ? /^(.{2,4})(大学|学院)$/.exec(rest)?.[1]
      : undefined;
  const endings = [
    ...(field && !field.includes("大学") ? [field] : []),
    ...(CONTRACTIONS.get(rest) ?? []),
  ];
  return endings.map((ending) => place + ending);
}

/** Any name of the parent, then the campus: 山大威海, 山东大学威海分校, 山东大学威海校区. */
function campusNames<Item extends College>(
  names: Dictionary<Item>,
  campusesOf: (college: Item) => readonly Item[],
): [string, Item][] {
  const pairs: [string, Item][] = [];
  names.forEach((colleges, name) => {
    for (const parent of colleges) {
      for (const campus of campusesOf(parent)) {
        const place = nameKey(campus.name.replace(parent.name, "")).replace(
          /校区$|分校$/,
          "",
        );
        for (const ending of ["", "校区", "分校"])
          pairs.push([name + place + ending, campus]);
      }
    }
  });
  return pairs;
}

/** The one college search: full, former and short names, abbreviations, pinyin and slips. */
export function createCollegeSearch<Item extends SearchableCollege>(
  colleges: readonly Item[],
): NameSearch<Item> {
  const entries = byProminence(colleges).map((item) => ({
    item,
    key: nameKey(item.name),
    formerKeys: item.formerNames.map(nameKey),
    labels: [
      item.city,
      provinceOf(item.provinceCode).name,
      ...item.tags.map((tag) => (tag === "dfc" ? "双一流" : tag)),
    ],
  }));
  const campuses = groupBy(
    colleges.filter(({ parentId }) => parentId !== null),
    "parentId",
  );
  const campusesOf = (college: Item) => campuses[college.id] ?? [];

  const names: Dictionary<Item> = new Map();
  const addForEach = (keysOf: (entry: Entry<Item>) => readonly string[]) =>
    addNames(
      names,
      entries.flatMap((entry) =>
        keysOf(entry).map((key) => [key, entry.item] as const),
      ),
    );
  addForEach(({ key }) => [key]);
  addForEach(({ formerKeys }) => formerKeys);
  addNames(names, pairShortNames(names, SHORT_NAMES, SHARED_SHORT_NAMES));
  addForEach(({ item }) => item.aliases?.map(nameKey) ?? []);
  addForEach(contractionsOf);
  addNames(names, campusNames(names, campusesOf));

  const acronyms: Dictionary<Item> = new Map();
  addNames(acronyms, pairShortNames(names, ACRONYMS));

  return createNameSearch<Item>({
    entries,
    names,
    acronyms,
    wordsOf,
    relativesOf: campusesOf,
    mendEnding: (key) =>
      key.replace(/(大学|学院)$/, (ending) =>
        ending === "大学" ? "学院" : "大学",
      ),
  });
}
