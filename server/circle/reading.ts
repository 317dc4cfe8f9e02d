import { type InferResult, sql } from "kysely";

import type {
  FeedQuery,
  Post,
  PostPage,
  RatingSummary,
  ReviewCategory,
} from "@/api/contract/circle";
import type { Db } from "@/server/database/connect";
import { Refusal } from "@/server/refusal";

const PAGE_SIZE = 20;

export const noSuchPost = () =>
  new Refusal("notFound", "There is no such post.");

/** What one member may read: nothing by those they block, and no hidden post but their own. */
function selectPostsFor(db: Db, viewerId: string) {
  return (
    db
      .selectFrom("posts")
      .selectAll("posts")
      // Subqueries, since planning the same as joins takes longer than running them.
      .select((eb) =>
        eb
          .selectFrom("accounts")
          .select("nickname")
          .whereRef("accounts.id", "=", "author_id")
          .as("author_name"),
      )
      .$narrowType<{ author_name: string }>()
      .where((eb) => eb("state", "=", "visible").or("author_id", "=", viewerId))
      .where(
        "author_id",
        "not in",
        db
          .selectFrom("blocks")
          .select("blocked_id")
          .where("blocker_id", "=", viewerId),
      )
  );
}
type PostQuery = ReturnType<typeof selectPostsFor>;

function toPost(row: InferResult<PostQuery>[number]): Post {
  return {
    id: row.id,
    parentId: row.parent_id,
    collegeId: row.college_id,
    authorId: row.author_id,
    authorName: row.author_name,
    kind: row.category ? "review" : "post",
    category: row.category,
    rating: row.rating,
    campus: row.campus,
    body: row.body,
    createdAt: row.created_at.toISOString(),
    isEdited: row.is_edited,
    replyCount: row.reply_count,
    state: row.state,
  };
}

/** Pages by position, not by offset: a deep page costs the same as the first, and new posts shift nothing. */
async function readPage(
  query: PostQuery,
  order: "asc" | "desc",
  cursor: string | undefined,
): Promise<PostPage> {
  const rest = cursor
    ? query.where("seq", order === "asc" ? ">" : "<", cursor)
    : query;
  const rows = await rest
    .orderBy("seq", order)
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    posts: rows.slice(0, PAGE_SIZE).map(toPost),
    nextCursor: last?.seq ?? null,
  };
}

export function readFeed(
  db: Db,
  viewerId: string,
  { collegeId, category, cursor }: FeedQuery,
): Promise<PostPage> {
  const posts = selectPostsFor(db, viewerId).where(
    "college_id",
    "=",
    collegeId,
  );
  const feed = category
    ? posts.where("category", "=", category)
    : posts.where("parent_id", "is", null);
  return readPage(feed, "desc", cursor);
}

export async function readPost(
  db: Db,
  viewerId: string,
  id: string,
): Promise<Post> {
  return toPost(
    await selectPostsFor(db, viewerId)
      .where("id", "=", id)
      .executeTakeFirstOrThrow(noSuchPost),
  );
}

/** A post that heads a thread. Replies have no replies of their own. */
export async function readThreadHead(
  db: Db,
  viewerId: string,
  id: string,
): Promise<Post> {
  const post = await readPost(db, viewerId, id);
  if (post.parentId) throw noSuchPost();
  return post;
}

export async function readReplies(
  db: Db,
  viewerId: string,
  id: string,
  cursor?: string,
): Promise<PostPage> {
  const head = await readThreadHead(db, viewerId, id);
  return readPage(
    selectPostsFor(db, viewerId).where("parent_id", "=", head.id),
    "asc",
    cursor,
  );
}

export function readRatings(
  db: Db,
  collegeId: string,
): Promise<RatingSummary[]> {
  const latestOfEach = db
    .selectFrom("posts")
    .distinctOn(["category", "author_id"])
    .select(["category", "rating"])
    .where("college_id", "=", collegeId)
    .where("category", "is not", null)
    .where("state", "=", "visible")
    .orderBy("category")
    .orderBy("author_id")
    .orderBy("seq", "desc")
    .$narrowType<{ category: ReviewCategory }>();
  return db
    .selectFrom(latestOfEach.as("latest"))
    .select([
      "category",
      sql<number>`avg(rating)::float8`.as("average"),
      sql<number>`count(*)::integer`.as("people"),
    ])
    .groupBy("category")
    .execute();
}
