import type { Generated, GeneratedAlways, JSONColumnType } from "kysely";

import type { Post, ReportReason } from "@/api/contract/circle";
import type { ListeningScript, Paper } from "@/api/contract/papers";

export interface Tables {
  counters: { key: string; count: number; expires_at: Date };
  accounts: {
    id: Generated<string>;
    email: string | null;
    mobile: string | null;
    nickname: string;
    created_at: Generated<Date>;
  };
  sessions: { token_hash: string; account_id: string; expires_at: Date };
  codes: {
    key: string;
    code_hash: string;
    guesses_left: number;
    expires_at: Date;
  };
  blocks: { blocker_id: string; blocked_id: string };
  posts: Pick<Post, "category" | "rating" | "campus" | "body"> & {
    id: Generated<string>;
    seq: GeneratedAlways<string>;
    parent_id: string | null;
    college_id: string;
    author_id: string;
    created_at: Generated<Date>;
    is_edited: Generated<boolean>;
    reply_count: Generated<number>;
    state: Generated<Post["state"]>;
  };
  reports: {
    post_id: string;
    reporter_id: string;
    reason: ReportReason;
    reported_body: string;
    is_dismissed: boolean;
  };
  papers: Omit<Paper, "fileSize"> & {
    file_size: number;
    script: JSONColumnType<
      ListeningScript | null,
      string | null,
      string | null
    >;
  };
}
