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

/** The search of the major catalogue. A code or a category lists the majors under it. */
export function createMajorSearch<Item extends SearchableMajor>(
  majors: readonly Item[],
): NameSearch<Item> {
  const entries = majors.map((item) => ({
    item,
    key: nameKey(item.name),
    formerKeys: [],
    labels: [item.category, item.code.toLowerCase()],
  }));

  const names: Dictionary<Item> = new Map();
  addNames(
    names,
    entries.map(({ key, item }) => [key, item]),
  );
  addNames(names, pairShortNames(names, SHORT_NAMES, SHARED_SHORT_NAMES));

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
