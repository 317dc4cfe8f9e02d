import sortBy from "lodash/sortBy";

import { addNames, type Dictionary, pairShortNames } from "./dictionary";
import { nameKey } from "./name-key";
import { createNameSearch, type NameSearch } from "./name-search";
import type { Spoken } from "./pinyin";
import SHARED_SHORT_NAMES from "./short-names/majors-shared.json";
import SHORT_NAMES from "./short-names/majors.json";

export interface SearchableMajor extends Spoken {
  code: string;
  name: string;
  /** Such as 计算机类. */
  category: string;
  discipline: string;
}

const ACRONYMS = {
  计算机科学与技术: "cs it",
  人工智能: "ai",
  电子信息工程: "ee",
  物联网工程: "iot",
  地理信息科学: "gis",
  虚拟现实技术: "vr",
  人力资源管理: "hr",
  集成电路设计与集成系统: "ic",
};

/** Nearly every word of a major's name has two characters; these are the common exceptions. */
const WORD =
  /计算机|自动化|大数据|互联网|物联网|飞行器|高分子|新能源|新媒体|微电子|汉语言|及其|[与及]|..?/g;

/** No major is named 师范, but it is what people type for these. */
const TEACHING = /教育学?$/;

/** A T in the code marks a special major, which far fewer colleges teach. */
export function commonFirst<Item extends { code: string }>(
  majors: readonly Item[],
): Item[] {
  return sortBy(majors, ({ code }) => code.includes("T"));
}

/** The search of the major catalogue. A code, category or discipline lists the majors under it. */
export function createMajorSearch<Item extends SearchableMajor>(
  majors: readonly Item[],
): NameSearch<Item> {
  const entries = commonFirst(majors).map((item) => ({
    item,
    key: nameKey(item.name),
    formerKeys: [],
    labels: [
      item.category,
      item.discipline,
      item.code.toLowerCase(),
      ...(TEACHING.test(item.name) ? ["师范"] : []),
    ],
  }));

  const fullNames = entries.map(({ key, item }) => [key, item] as const);
  const byFullName = new Map(fullNames.map(([key, item]) => [key, [item]]));
  const names: Dictionary<Item> = new Map();
  // Short names go first: 汉语言 is a major of its own, yet nearly everyone who types it means 汉语言文学.
  addNames(names, [
    ...pairShortNames(byFullName, SHORT_NAMES, SHARED_SHORT_NAMES),
    ...fullNames,
  ]);

  const acronyms: Dictionary<Item> = new Map();
  addNames(acronyms, pairShortNames(names, ACRONYMS));

  return createNameSearch({
    entries,
    names,
    acronyms,
    wordsOf: ({ key }) => key.match(WORD) ?? [],
    mendEnding: (key) => key.replace(/(专业|系)$/, ""),
  });
}
