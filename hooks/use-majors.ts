import type { Sql } from "@/db/database";
import { listMajors } from "@/db/reference/majors";
import type { Major } from "@/lib/admission/major";
import { createMajorSearch } from "@/lib/search/majors";
import { nameKey } from "@/lib/search/name-key";

import { useLocalQuery } from "./use-database";

export interface MajorIndex {
  /** In the catalogue's order. */
  all: Major[];
  byCode: ReadonlyMap<string, Major>;
  /** Best match first; blank text gives all of them. */
  search(text: string): Major[];
  /** Whether the text is a major's full or short name. */
  isName(text: string): boolean;
}

async function loadMajorIndex(db: Sql): Promise<MajorIndex> {
  const all = await listMajors(db);
  const { search, names } = createMajorSearch(all);
  return {
    all,
    byCode: new Map(all.map((major) => [major.code, major])),
    search: (text) => (text.trim() === "" ? all : search(text)),
    isName: (text) => names.has(nameKey(text)),
  };
}

/** The undergraduate major catalogue. */
export function useMajors() {
  return useLocalQuery(["majors"], loadMajorIndex);
}
