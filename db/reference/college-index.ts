import once from "lodash/once";

import { byProminence, createCollegeSearch } from "@/lib/search/colleges";
import type { NameSearch } from "@/lib/search/name-search";

import { loadOnce } from "./cache";
import { listColleges, type NamedCollege } from "./colleges";

export interface CollegeIndex {
  /** Best known first. */
  all: NamedCollege[];
  byId: ReadonlyMap<string, NamedCollege>;
  /** Built at its first use, as a plain list needs none of it. */
  nameSearch(): NameSearch<NamedCollege>;
  /** Best match first; blank text gives all of them. */
  search(text: string): NamedCollege[];
}

/** Every college, held in memory so that a keystroke needs no query. */
export const loadCollegeIndex = loadOnce(async (db): Promise<CollegeIndex> => {
  const all = byProminence(await listColleges(db));
  const nameSearch = once(() => createCollegeSearch(all));
  return {
    all,
    byId: new Map(all.map((college) => [college.id, college])),
    nameSearch,
    search: (text) => (text.trim() === "" ? all : nameSearch().search(text)),
  };
});
