import type { FastifyRequest } from "fastify";

import * as circle from "@/api/contract/circle";
import { requireSignIn, signedIn } from "@/server/accounts/sessions";
import type { Routes } from "@/server/context";
import { DAY, HOUR } from "@/server/database/time";
import type { Limit } from "@/server/limits/counters";
import { Refusal } from "@/server/refusal";
import { createWordGuard } from "@/server/word-guard";

import { fileReport } from "./moderation";
import { readFeed, readRatings, readReplies, readThreadHead } from "./reading";
import { addPost, addReply, changePost, removeOwnPost } from "./writing";

const WRITES: Limit = { name: "writes", max: 60, windowSeconds: HOUR };
const REPORTS: Limit = { name: "reports", max: 30, windowSeconds: DAY };

const viewerOf = (request: FastifyRequest) => signedIn(request).account.id;

export const circleRoutes: Routes = async (app, context) => {
  const { db, counters, settings } = context;
  const guardWords = createWordGuard(settings.BLOCKED_WORDS);
  requireSignIn(app, context);

  /** Resolves with the id of a member who may post and is within the limit. */
  async function admit(request: FastifyRequest, limit: Limit): Promise<string> {
    const { account } = signedIn(request);
    if (!account.mayPost)
      throw new Refusal("mobileRequired", "Verify a mobile number first.");
    await counters.enforce(limit, account.id);
    return account.id;
  }

  app.route({
    ...circle.listPosts,
    handler: (request) => readFeed(db, viewerOf(request), request.query),
  });

  app.route({
    ...circle.getPost,
    handler: (request) =>
      readThreadHead(db, viewerOf(request), request.params.id),
  });

  app.route({
    ...circle.listReplies,
    handler: (request) =>
      readReplies(
        db,
        viewerOf(request),
        request.params.id,
        request.query.cursor,
      ),
  });

  app.route({
    ...circle.listRatings,
    handler: async ({ query }) => ({
      ratings: await readRatings(db, query.collegeId),
    }),
  });

  app.route({
    ...circle.createPost,
    async handler(request) {
      const post = request.body;
      guardWords(post.body, post.kind === "review" ? post.campus : null);
      return addPost(db, await admit(request, WRITES), post);
    },
  });

  app.route({
    ...circle.createReply,
    async handler(request) {
      guardWords(request.body.body);
      return addReply(
        db,
        await admit(request, WRITES),
        request.params.id,
        request.body,
      );
    },
  });

  app.route({
    ...circle.editPost,
    async handler(request) {
      guardWords(request.body.body, request.body.campus);
      return changePost(
        db,
        await admit(request, WRITES),
        request.params.id,
        request.body,
      );
    },
  });

  app.route({
    ...circle.deletePost,
    async handler(request, reply) {
      await removeOwnPost(db, viewerOf(request), request.params.id);
      reply.status(204);
    },
  });

  app.route({
    ...circle.reportPost,
    async handler(request, reply) {
      await fileReport(
        db,
        await admit(request, REPORTS),
        request.params.id,
        request.body?.reason ?? "other",
      );
      reply.status(204);
    },
  });
};
