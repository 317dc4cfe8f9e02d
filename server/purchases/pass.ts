import type { FastifyRequest } from "fastify";
import { jwtVerify, SignJWT } from "jose";

import type { Pass } from "@/api/contract/purchases";
import { keyedHash } from "@/server/keyed-hash";

/** Also how long a refunded purchase may go on working. */
const LIFE_SECONDS = 15 * 60;

const signingKey = (secret: string) => Buffer.from(keyedHash(secret, "pass"));

/**
 * The holder is a keyed hash of the purchase and the day: enough to count one purchase's
 * calls against a daily budget, and not enough to name a buyer or to follow one.
 */
export async function issuePass(
  secret: string,
  purchaseId: string,
): Promise<Pass> {
  const today = new Date().toISOString().slice(0, 10);
  const pass = await new SignJWT()
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(keyedHash(secret, "holder", purchaseId, today))
    .setExpirationTime(`${LIFE_SECONDS}s`)
    .sign(signingKey(secret));
  return { pass, expiresInSeconds: LIFE_SECONDS };
}

/** The holder of the request's pass, unless it is missing, forged or expired. */
export async function passHolderOf(
  secret: string,
  { headers }: Pick<FastifyRequest, "headers">,
): Promise<string | undefined> {
  const pass = headers.authorization?.replace(/^Bearer /i, "");
  if (!pass) return undefined;
  return jwtVerify(pass, signingKey(secret), { algorithms: ["HS256"] }).then(
    ({ payload }) => payload.sub,
    () => undefined,
  );
}
