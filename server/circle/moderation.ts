import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { ReportReason } from "@/api/contract/circle";
import type { Db } from "@/server/database/connect";
import { Refusal } from "@/server/refusal";

import { noSuchPost } from "./reading";

const REPORTS_TO_HIDE = 3;

export function fileReport(
  db: Db,
  reporterId: string,
  postId: string,
  reason: ReportReason,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    // The lock makes simultaneous reports take turns, so the last of them counts them all.
    const post = await tx
      .selectFrom("posts")
      .select(["author_id", "body"])
      .where("id", "=", postId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(noSuchPost);
    if (post.author_id === reporterId)
      throw new Refusal("invalid", "You cannot report your own post.");

    // The text is kept so that editing hides nothing from the operator.
    // A report that was dismissed counts again only against a changed text.
    const report = { reason, reported_body: post.body, is_dismissed: false };
    await tx
      .insertInto("reports")
      .values({ post_id: postId, reporter_id: reporterId, ...report })
      .onConflict((conflict) =>
        conflict
          .columns(["post_id", "reporter_id"])
          .doUpdateSet(report)
          .where("reports.is_dismissed", "=", true)
          .where("reports.reported_body", "<>", post.body),
      )
      .execute();

    const openReports = tx
      .selectFrom("reports")
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .where("post_id", "=", postId)
      .where("is_dismissed", "=", false);
    await tx
      .updateTable("posts")
      .set({ state: "hidden" })
      .where("id", "=", postId)
      .where(openReports, ">=", REPORTS_TO_HIDE)
      .execute();
  });
}

/** The review queue, oldest first. */
export function listHidden(db: Db) {
  return db
    .selectFrom("posts")
    .select(["id", "parent_id", "college_id", "author_id", "body"])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom("reports")
          .select(["reason", "reported_body"])
          .whereRef("post_id", "=", "posts.id")
          .where("is_dismissed", "=", false),
      ).as("reports"),
    )
    .where("state", "=", "hidden")
    .orderBy("seq")
    .execute();
}

const notInQueue = () => new Error("No hidden post or reply has that id.");

export function restoreHidden(db: Db, id: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await tx
      .updateTable("posts")
      .set({ state: "visible" })
      .where((eb) => eb.and({ id, state: "hidden" }))
      .returning("id")
      .executeTakeFirstOrThrow(notInQueue);
    await tx
      .updateTable("reports")
      .set({ is_dismissed: true })
      .where("post_id", "=", id)
      .execute();
  });
}

export async function removeHidden(db: Db, id: string): Promise<void> {
  await db
    .deleteFrom("posts")
    .where((eb) => eb.and({ id, state: "hidden" }))
    .returning("id")
    .executeTakeFirstOrThrow(notInQueue);
}
