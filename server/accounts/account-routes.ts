import { DatabaseError } from "pg";

import * as accounts from "@/api/contract/accounts";
import type { Routes } from "@/server/context";
import { Refusal } from "@/server/refusal";
import { createWordGuard } from "@/server/word-guard";

import { blockRoutes } from "./block-routes";
import { createCodes } from "./codes";
import { requireSignIn, signedIn, toAccount } from "./sessions";

const UNIQUE_VIOLATION = "23505";

export const accountRoutes: Routes = async (app, context) => {
  const { db, settings } = context;
  const codes = createCodes(context, "verifyMobile");
  const guardWords = createWordGuard(settings.BLOCKED_WORDS);
  requireSignIn(app, context);
  app.register(blockRoutes, context);

  async function update(
    { id }: accounts.Account,
    changes: { nickname?: string; mobile?: string },
  ) {
    const query = db
      .updateTable("accounts")
      .set(changes)
      .where("id", "=", id)
      .returningAll();
    return toAccount(await query.executeTakeFirstOrThrow(), settings);
  }

  app.route({
    ...accounts.getAccount,
    handler: async (request) => signedIn(request).account,
  });

  app.route({
    ...accounts.renameAccount,
    async handler(request) {
      guardWords(request.body.nickname);
      return update(signedIn(request).account, request.body);
    },
  });

  app.route({
    ...accounts.sendMobileCode,
    async handler(request, reply) {
      // A number cannot be swapped: a borrowed phone would be enough to take the account.
      if (signedIn(request).account.hasMobile)
        throw new Refusal(
          "invalid",
          "This account already has a mobile number.",
        );
      await codes.send(request, { kind: "mobile", value: request.body.mobile });
      reply.status(204);
    },
  });

  app.route({
    ...accounts.verifyMobile,
    async handler(request) {
      const { account } = signedIn(request);
      const { mobile, code } = request.body;
      // A retry after a lost reply finds the work done.
      if (account.hasMobile) return account;
      await codes.redeem(request, { kind: "mobile", value: mobile }, code);
      // Only the number's holder gets far enough to learn that it has an account.
      return update(account, { mobile }).catch((error: unknown) => {
        const isTaken =
          error instanceof DatabaseError && error.code === UNIQUE_VIOLATION;
        throw isTaken
          ? new Refusal(
              "mobileTaken",
              "This number belongs to another account.",
            )
          : error;
      });
    },
  });

  app.route({
    ...accounts.deleteSession,
    async handler(request, reply) {
      await db
        .deleteFrom("sessions")
        .where("token_hash", "=", signedIn(request).tokenHash)
        .execute();
      reply.status(204);
    },
  });

  app.route({
    ...accounts.deleteAccount,
    async handler(request, reply) {
      await db
        .deleteFrom("accounts")
        .where("id", "=", signedIn(request).account.id)
        .execute();
      reply.status(204);
    },
  });
};
