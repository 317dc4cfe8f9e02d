import { dataInfo } from "@/db/reference/data-info";

import { useLocalQuery } from "./use-database";

export function useDataInfo() {
  return useLocalQuery(["data-info"], dataInfo);
}
