import type { Sql } from "@/db/database";
import {
  collegeDetail,
  listColleges,
  type NamedCollege,
} from "@/db/reference/colleges";
import { byProminence, createCollegeSearch } from "@/lib/search/colleges";

import { useLocalQuery } from "./use-database";

export interface CollegeIndex {
  /** Best known first. */
  all: NamedCollege[];
  byId: ReadonlyMap<string, NamedCollege>;
  /** Best match first; blank text gives all of them. */
  search(text: string): NamedCollege[];
}

async function loadCollegeIndex(db: Sql): Promise<CollegeIndex> {
  const all = byProminence(await listColleges(db));
  const { search } = createCollegeSearch(all);
  return {
    all,
    byId: new Map(all.map((college) => [college.id, college])),
    search: (text) => (text.trim() === "" ? all : search(text)),
  };
}

/** Every college, held in memory so that a keystroke needs no query. */
export function useColleges() {
  return useLocalQuery(["colleges"], loadCollegeIndex);
}

/** Its data is null when no college has the id. */
export function useCollege(id: string | null | undefined) {
  return useLocalQuery(["college", id], async (db) =>
    id ? collegeDetail(db, id) : null,
  );
}
