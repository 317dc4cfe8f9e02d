import type { JSONColumnType } from "kysely";

import type { ListeningScript, Paper } from "@/api/contract/papers";

export interface Tables {
  counters: { key: string; count: number; expires_at: Date };
  papers: Omit<Paper, "fileSize"> & {
    file_size: number;
    script: JSONColumnType<
      ListeningScript | null,
      string | null,
      string | null
    >;
  };
}
