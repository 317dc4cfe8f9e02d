import {
  blockMember,
  listBlocks,
  unblockMember,
} from "@/api/contract/accounts";
import type { Routes } from "@/server/context";
import { Refusal } from "@/server/refusal";

import { signedIn } from "./sessions";

export const blockRoutes: Routes = async (app, { db }) => {
  app.route({
    ...listBlocks,
    handler: async (request) => ({
      members: await db
        .selectFrom("blocks")
        .innerJoin("accounts", "accounts.id", "blocks.blocked_id")
        .select(["id", "nickname"])
        .where("blocker_id", "=", signedIn(request).account.id)
        .orderBy("nickname")
        .execute(),
    }),
  });

  app.route({
    ...blockMember,
    async handler(request, reply) {
      const blockerId = signedIn(request).account.id;
      const member = await db
        .selectFrom("accounts")
        .select("id")
        .where("id", "=", request.params.id)
        .where("id", "<>", blockerId)
        .executeTakeFirstOrThrow(
          () => new Refusal("notFound", "There is no such other member."),
        );
      await db
        .insertInto("blocks")
        .values({ blocker_id: blockerId, blocked_id: member.id })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      reply.status(204);
    },
  });

  app.route({
    ...unblockMember,
    async handler(request, reply) {
      await db
        .deleteFrom("blocks")
        .where("blocker_id", "=", signedIn(request).account.id)
        .where("blocked_id", "=", request.params.id)
        .execute();
      reply.status(204);
    },
  });
};
