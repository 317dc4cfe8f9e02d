import { randomInt } from "node:crypto";

import { createSession, sendSignInCode } from "@/api/contract/accounts";
import type { Routes } from "@/server/context";

import { createCodes } from "./codes";
import { openSession, toAccount } from "./sessions";

export const signInRoutes: Routes = async (app, context) => {
  const { db, settings } = context;
  const codes = createCodes(context, "signIn");

  app.route({
    ...sendSignInCode,
    async handler(request, reply) {
      await codes.send(request, request.body.address);
      reply.status(204);
    },
  });

  app.route({
    ...createSession,
    async handler(request) {
      const { address, code } = request.body;
      await codes.redeem(request, address, code);
      const known = { [address.kind]: address.value };
      const row = await db
        .insertInto("accounts")
        .values({ ...known, nickname: `同学${randomInt(1000, 10_000)}` })
        // An update that changes nothing, so that an existing account is returned too.
        .onConflict((conflict) =>
          conflict.column(address.kind).doUpdateSet(known),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      return {
        token: await openSession(db, row.id),
        account: toAccount(row, settings),
      };
    },
  });
};
