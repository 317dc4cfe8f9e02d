import type { Major } from "@/lib/admission/major";
import { createMajorSearch } from "@/lib/search/majors";
import { nameKey } from "@/lib/search/name-key";
import type { NameSearch } from "@/lib/search/name-search";

import { loadOnce } from "./cache";
import { listMajors } from "./majors";

export interface MajorIndex {
  /** In the catalogue's order. */
  all: Major[];
  byCode: ReadonlyMap<string, Major>;
  nameSearch: NameSearch<Major>;
  /** Best match first; blank text gives all of them. */
  search(text: string): Major[];
  /** Whether the text is a major's full or short name. */
  isName(text: string): boolean;
}

export const loadMajorIndex = loadOnce(async (db): Promise<MajorIndex> => {
  const all = await listMajors(db);
  const nameSearch = createMajorSearch(all);
  return {
    all,
    byCode: new Map(all.map((major) => [major.code, major])),
    nameSearch,
    search: (text) => (text.trim() === "" ? all : nameSearch.search(text)),
    isName: (text) => nameSearch.names.has(nameKey(text)),
  };
});
