import type { ListeningScript, Paper } from "@/api/contract/papers";

import type { Sql } from "../database";
import { singleRecord } from "./single-record";

/** The server's list as it was last seen, for use offline. */
export const paperList = singleRecord<Paper[]>("user_paper_list", "papers");

/** A file that was downloaded whole. The system may have evicted it since. */
export interface Download {
  paper: Paper;
  /** A recording's transcript and questions. */
  script: ListeningScript | null;
}

export async function listDownloadedPapers(db: Sql): Promise<Paper[]> {
  const rows = await db.all<{ paper: string }>(
    "SELECT paper FROM user_download",
  );
  return rows.map((row) => JSON.parse(row.paper) as Paper);
}

export async function readDownload(
  db: Sql,
  id: string,
): Promise<Download | null> {
  const [row] = await db.all<Record<keyof Download, string>>(
    "SELECT paper, script FROM user_download WHERE id = ?",
    [id],
  );
  return row
    ? {
        paper: JSON.parse(row.paper) as Paper,
        script: JSON.parse(row.script) as Download["script"],
      }
    : null;
}

export function saveDownload(db: Sql, { paper, script }: Download) {
  return db.run(
    "INSERT OR REPLACE INTO user_download (id, paper, script) VALUES (?, ?, ?)",
    [paper.id, JSON.stringify(paper), JSON.stringify(script)],
  );
}

export function deleteDownload(db: Sql, id: string) {
  return db.run("DELETE FROM user_download WHERE id = ?", [id]);
}
