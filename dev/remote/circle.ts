import meanBy from "lodash/meanBy";
import uniqBy from "lodash/uniqBy";
import uniqueId from "lodash/uniqueId";

import {
  type CircleApi,
  type NewPost,
  type Post,
  REVIEW_CATEGORIES,
} from "@/api/contract/circle";
import { RemoteError } from "@/api/remote-error";
import { SAMPLE_THREADS } from "@/dev/sample-circle";

import type { createStandInAccounts } from "./accounts";

/** A feed in memory, on one page. */
export function createStandInCircle(
  members: ReturnType<typeof createStandInAccounts>,
): (token: string) => CircleApi {
  const posts = new Map<
    string,
    Omit<Post, "authorName" | "replyCount" | "state"> & {
      reporterIds: Set<string>;
    }
  >();

  function add(
    authorId: string,
    { id = uniqueId("post-"), ...post }: NewPost,
    parentId: string | null = null,
  ) {
    const defaults = {
      category: null,
      rating: null,
      campus: null,
      isEdited: false,
      reporterIds: new Set<string>(),
    };
    posts.set(id, {
      ...defaults,
      ...post,
      id,
      parentId,
      authorId,
      createdAt: new Date().toISOString(),
    });
    return id;
  }

  function seenBy(token: string): Post[] {
    const viewer = members.find(token);
    const seen = Array.from(posts.values()).flatMap(
      ({ reporterIds, ...post }) => {
        const author = members.all().find(({ id }) => id === post.authorId);
        const state: Post["state"] =
          reporterIds.size < 3 ? "visible" : "hidden";
        const isShown =
          author === viewer ||
          (state === "visible" && !viewer.blockedIds.has(post.authorId));
        return author && isShown
          ? [{ ...post, state, authorName: author.nickname }]
          : [];
      },
    );
    return seen.map((post) => ({
      ...post,
      replyCount: seen.filter(({ parentId }) => parentId === post.id).length,
    }));
  }

  for (const { author, post, replies = [] } of SAMPLE_THREADS) {
    const idOf = (name: string) => members.join(name, name, true).id;
    const headId = add(idOf(author), post);
    for (const reply of replies)
      add(
        idOf(reply.author),
        { collegeId: post.collegeId, kind: "post", body: reply.body },
        headId,
      );
  }

  return (token) => {
    function get(id: string): Post {
      const post = seenBy(token).find((candidate) => candidate.id === id);
      if (!post) throw new RemoteError("notFound");
      return post;
    }

    const feedOf = (collegeId: string, category?: string) =>
      seenBy(token)
        .filter(
          (post) =>
            !post.parentId &&
            post.collegeId === collegeId &&
            (!category || post.category === category),
        )
        .reverse();

    return {
      feed: async ({ collegeId, category }) => ({
        posts: feedOf(collegeId, category),
        nextCursor: null,
      }),
      ratings: async (collegeId) =>
        REVIEW_CATEGORIES.flatMap((category) => {
          const latest = uniqBy(feedOf(collegeId, category), "authorId");
          return latest.length > 0
            ? [
                {
                  category,
                  average: meanBy(latest, "rating"),
                  people: latest.length,
                },
              ]
            : [];
        }),
      get: async (id) => get(id),
      replies: async (id) => ({
        posts: seenBy(token).filter(({ parentId }) => parentId === id),
        nextCursor: null,
      }),
      post: async (post) => get(add(token, post)),
      reply: async (id, reply) =>
        get(
          add(
            token,
            { ...reply, collegeId: get(id).collegeId, kind: "post" },
            id,
          ),
        ),
      async edit(id, changes) {
        Object.assign(posts.get(id) ?? {}, changes, { isEdited: true });
        return get(id);
      },
      remove: async (id) => void posts.delete(id),
      report: async (id) => void posts.get(id)?.reporterIds.add(token),
    };
  };
}
