import { sql } from "kysely";

import type {
  NewPost,
  NewReply,
  Post,
  PostChanges,
} from "@/api/contract/circle";
import type { Db } from "@/server/database/connect";
import { Refusal } from "@/server/refusal";

import { noSuchPost, readPost, readThreadHead } from "./reading";

type Content = Pick<Post, "body" | "category" | "rating" | "campus">;
type Place = Pick<Post, "collegeId" | "parentId">;

const NOT_A_REVIEW = { category: null, rating: null, campus: null };

const notYours = () =>
  new Refusal("notYours", "This post belongs to someone else.");

/** Leaves `state` alone, so no change by its author brings a hidden post back. */
async function rewrite(
  db: Db,
  id: string,
  { body, category, rating, campus }: Content,
): Promise<void> {
  await db
    .updateTable("posts")
    .set({ body, category, rating, campus, is_edited: true })
    .where("id", "=", id)
    .where(
      sql<boolean>`(body, category, rating, campus) IS DISTINCT FROM (${body}, ${category}, ${rating}, ${campus})`,
    )
    .execute();
}

/** A draft that arrives again, because the reply was lost, lands on the same post with its latest text. */
async function publish(
  db: Db,
  authorId: string,
  id: string,
  place: Place,
  content: Content,
): Promise<Post> {
  const { numInsertedOrUpdatedRows: added } = await db
    .insertInto("posts")
    .values({
      id,
      author_id: authorId,
      college_id: place.collegeId,
      parent_id: place.parentId,
      ...content,
    })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .executeTakeFirstOrThrow();

  if (!added) {
    const earlier = await readOwnPost(db, authorId, id);
    if (
      earlier.collegeId !== place.collegeId ||
      earlier.parentId !== place.parentId
    ) {
      throw new Refusal("invalid", "This id was used for another post.");
    }
    await rewrite(db, id, content);
  }
  return readPost(db, authorId, id);
}

async function readOwnPost(
  db: Db,
  authorId: string,
  id: string,
): Promise<Post> {
  const post = await readPost(db, authorId, id);
  if (post.authorId !== authorId) throw notYours();
  return post;
}

export function addPost(
  db: Db,
  authorId: string,
  post: NewPost,
): Promise<Post> {
  const { id = crypto.randomUUID(), collegeId, body } = post;
  const review =
    post.kind === "review"
      ? {
          category: post.category,
          rating: post.rating,
          campus: post.campus ?? null,
        }
      : NOT_A_REVIEW;
  return publish(
    db,
    authorId,
    id,
    { collegeId, parentId: null },
    { body, ...review },
  );
}

export async function addReply(
  db: Db,
  authorId: string,
  headId: string,
  reply: NewReply,
): Promise<Post> {
  const { id = crypto.randomUUID(), body } = reply;
  const head = await readThreadHead(db, authorId, headId);
  if (head.state === "hidden") throw noSuchPost();
  return publish(
    db,
    authorId,
    id,
    { collegeId: head.collegeId, parentId: head.id },
    { body, ...NOT_A_REVIEW },
  );
}

export async function changePost(
  db: Db,
  authorId: string,
  id: string,
  changes: PostChanges,
): Promise<Post> {
  const post = await readOwnPost(db, authorId, id);
  await rewrite(db, id, {
    ...post,
    ...changes,
    ...(post.kind === "post" && NOT_A_REVIEW),
  });
  return readPost(db, authorId, id);
}

/** Deleting what is already gone succeeds, as a retry should. */
export async function removeOwnPost(
  db: Db,
  authorId: string,
  id: string,
): Promise<void> {
  const post = await db
    .selectFrom("posts")
    .select("author_id")
    .where("id", "=", id)
    .executeTakeFirst();
  if (post && post.author_id !== authorId) throw notYours();
  await db
    .deleteFrom("posts")
    .where("id", "=", id)
    .where("author_id", "=", authorId)
    .execute();
}
