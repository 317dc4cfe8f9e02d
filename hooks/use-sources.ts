import { listSources } from "@/db/reference/data-info";

import { useLocalQuery } from "./use-database";

/** The public copies that the reference data was built from. */
export function useSources() {
  return useLocalQuery(["sources"], listSources);
}
