import type { Sql } from "@/db/database";
import { listMajors } from "@/db/reference/majors";
import type { Major } from "@/lib/admission/major";
import { createMajorSearch } from "@/lib/search/majors";

import { useLocalQuery } from "./use-database";

export interface MajorIndex {
  /** In the catalogue's order. */
  all: Major[];
  byCode: ReadonlyMap<string, Major>;
  /** Best match first; blank text gives all of them. */
  search(text: string): Major[];
}

async function loadMajorIndex(db: Sql): Promise<MajorIndex> {
  const all = await listMajors(db);
  const { search } = createMajorSearch(all);
  return {
    all,
    byCode: new Map(all.map((major) => [major.code, major])),
    search: (text) => (text.trim() === "" ? all : search(text)),
  };
}

/** The undergraduate major catalogue. */
export function useMajors() {
  return useLocalQuery(["majors"], loadMajorIndex);
}
