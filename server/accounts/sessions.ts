import { createHash, randomBytes } from "node:crypto";

import DataLoader from "dataloader";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Account } from "@/api/contract/accounts";
import type { ServerContext } from "@/server/context";
import type { Db } from "@/server/database/connect";
import { DAY, NOW, secondsFromNow } from "@/server/database/time";
import { Refusal } from "@/server/refusal";
import type { Settings } from "@/server/settings";

const SESSION_SECONDS = 180 * DAY;

interface SignedIn {
  account: Account;
  tokenHash: string;
}

const hashToken = (token: string) =>
  createHash("sha256").update(token).digest("base64url");

export function toAccount(
  row: { id: string; nickname: string; mobile: string | null },
  settings: Settings,
): Account {
  const hasMobile = row.mobile !== null;
  return {
    id: row.id,
    nickname: row.nickname,
    hasMobile,
    mayPost: hasMobile || !settings.REQUIRE_MOBILE,
  };
}

/** Resolves with the token, of which only a hash is kept. */
export async function openSession(db: Db, accountId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({
      token_hash: hashToken(token),
      account_id: accountId,
      expires_at: secondsFromNow(SESSION_SECONDS),
    })
    .execute();
  return token;
}

/** Requests that arrive together share one query. Nothing is cached, so a revoked token fails at once. */
function createSessionLoader(db: Db) {
  async function findAll(tokenHashes: readonly string[]) {
    const rows = await db
      .selectFrom("sessions")
      .innerJoin("accounts", "accounts.id", "sessions.account_id")
      .select(["token_hash", "id", "nickname", "mobile"])
      .where("token_hash", "in", tokenHashes)
      .where("expires_at", ">", NOW)
      .execute();
    return tokenHashes.map((hash) =>
      rows.find((row) => row.token_hash === hash),
    );
  }
  return new DataLoader(findAll, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
}

/** Turns a signed-out caller away from every route of `app`, before the request is read. */
export function requireSignIn(
  app: FastifyInstance,
  { db, settings }: ServerContext,
): void {
  const sessions = createSessionLoader(db);
  app.decorateRequest("signedIn", null);
  app.addHook("onRequest", async (request, reply) => {
    const tokenHash = hashToken(
      request.headers.authorization?.replace(/^Bearer /i, "") ?? "",
    );
    const row = await sessions.load(tokenHash);
    if (!row) throw new Refusal("signedOut", "Sign in first.");
    request.setDecorator<SignedIn>("signedIn", {
      account: toAccount(row, settings),
      tokenHash,
    });
    reply.header("cache-control", "no-store");
  });
}

/** Only for routes behind `requireSignIn`; it throws anywhere else. */
export function signedIn(request: FastifyRequest): SignedIn {
  return request.getDecorator<SignedIn>("signedIn");
}
