import { loadMajorIndex } from "@/db/reference/major-index";

import { useLocalQuery } from "./use-database";

/** The undergraduate major catalogue. */
export function useMajors() {
  return useLocalQuery(["majors"], loadMajorIndex);
}
