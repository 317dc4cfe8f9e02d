import { createHmac } from "node:crypto";

/** For values that are few enough to guess from a plain hash: codes, mobile numbers and network addresses. */
export function keyedHash(secret: string, ...parts: string[]): string {
  return createHmac("sha256", secret)
    .update(JSON.stringify(parts))
    .digest("base64url");
}
