import { loadCollegeIndex } from "@/db/reference/college-index";
import { collegeDetail } from "@/db/reference/colleges";

import { useLocalQuery } from "./use-database";

export const COLLEGES_KEY = ["colleges"];

export function useColleges() {
  return useLocalQuery(COLLEGES_KEY, loadCollegeIndex);
}

/** Its data is null when no college has the id. */
export function useCollege(id: string | null | undefined) {
  return useLocalQuery(["college", id], async (db) =>
    id ? collegeDetail(db, id) : null,
  );
}
