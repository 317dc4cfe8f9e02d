import type { z } from "zod";

import type { Paper } from "@/api/contract/papers";
import { readAddress } from "@/lib/circle/address";
import {
  listHidden,
  removeHidden,
  restoreHidden,
} from "@/server/circle/moderation";
import type { Db } from "@/server/database/connect";
import { addListedPapers } from "@/server/papers/paper-list";
import { removePaper, selectPapers } from "@/server/papers/shelf";
import type { storageSettings } from "@/server/settings";

interface Command {
  argument?: string;
  summary: string;
  /** Resolves with the lines to print, if it has more to say than that it worked. */
  run(
    db: Db,
    argument: string,
    settings: z.output<typeof storageSettings>,
  ): Promise<string[] | void>;
}

const describePaper = ({ id, subject, label, title }: Paper) =>
  [id, subject, label, title].join("\t");

async function describeQueue(db: Db): Promise<string[]> {
  return (await listHidden(db)).flatMap((post) => [
    `${post.id} ${post.parent_id ? "reply" : "post"} by ${post.author_id} in ${JSON.stringify(post.college_id)}`,
    // Quoted, so that a post cannot pass for a line of this list.
    `  now: ${JSON.stringify(post.body)}`,
    ...post.reports.map(
      ({ reason, reported_body: body }) =>
        `  ${reason}${body === post.body ? "" : `, then: ${JSON.stringify(body)}`}`,
    ),
  ]);
}

async function signOutEverywhere(db: Db, text: string): Promise<void> {
  const address = readAddress(text);
  if (!address) throw new Error("Give an e-mail address or a mobile number.");
  const { id } = await db
    .selectFrom("accounts")
    .select("id")
    .where(address.kind, "=", address.value)
    .executeTakeFirstOrThrow(() => new Error("No account has that address."));
  await db.deleteFrom("sessions").where("account_id", "=", id).execute();
}

export const COMMANDS = new Map(
  Object.entries<Command>({
    hidden: {
      summary: "List the posts and replies that await review",
      run: describeQueue,
    },
    restore: {
      argument: "<id>",
      summary: "Show a hidden item again and dismiss its reports",
      run: restoreHidden,
    },
    remove: {
      argument: "<id>",
      summary: "Delete a hidden item with its replies",
      run: removeHidden,
    },
    "sign-out": {
      argument: "<address>",
      summary: "Revoke every token of an account",
      run: signOutEverywhere,
    },
    papers: {
      summary: "List the papers and recordings",
      run: async (db) => (await selectPapers(db).execute()).map(describePaper),
    },
    "add-papers": {
      argument: "<list.json>",
      summary: "Add or replace the listed PDFs and recordings",
      run: async (db, list, { PAPERS_DIR }) =>
        (await addListedPapers(db, PAPERS_DIR, list)).map(describePaper),
    },
    "remove-paper": {
      argument: "<id>",
      summary: "Take a paper or recording off the shelf",
      run: (db, id, { PAPERS_DIR }) => removePaper(db, PAPERS_DIR, id),
    },
  }),
);
