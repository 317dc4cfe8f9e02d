import {
  keepPreviousData,
  type QueryKey,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { createContext, use } from "react";

import type { Database } from "@/db/database";
import { i18n } from "@/lib/i18n";
import { logFault } from "@/services/log";
import { showToast } from "@/services/toast";

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const db = use(DatabaseContext);
  if (!db) throw new Error("The database is not open yet.");
  return db;
}

interface LocalQueryOptions {
  enabled?: boolean;
  /** Show the last result while a new key loads. Never for figures that the key labels. */
  keepPrevious?: boolean;
}

/** Reads from the device database, or waits while `read` is null. A result stays fresh until a write invalidates its key. */
export function useLocalQuery<Result>(
  queryKey: QueryKey,
  read: ((db: Database) => Promise<Result>) | null,
  { enabled, keepPrevious }: LocalQueryOptions = {},
) {
  const db = useDatabase();
  return useQuery({
    queryKey,
    queryFn:
      read === null
        ? skipToken
        : () =>
            read(db).catch((error: unknown) => {
              logFault("database", error);
              throw error;
            }),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** Writes to the device database, refreshes the queries under `invalidates`, and tells the user of a failure. */
export function useLocalMutation<Input = void, Result = unknown>(
  invalidates: QueryKey,
  write: (db: Database, input: Input) => Promise<Result>,
) {
  const db = useDatabase();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(db, input),
    onSuccess: () => queries.invalidateQueries({ queryKey: invalidates }),
    onError: (error) => {
      logFault("database", error);
      showToast(
        "error",
        i18n.t("common.saveFailed"),
        i18n.t("common.saveFailedHint"),
      );
    },
  });
}
