import type { Receipt } from "@/lib/pro/entitlement";

/**
 * Asks a store about a token. Resolves with an id that stays the same for one purchase of Pro, or
 * with null when the store does not vouch for it. Rejects when the store could not be asked.
 */
export type VerifyPurchase = (token: string) => Promise<string | null>;

/** The stores that this server is set up for. */
export type Stores = Partial<Record<Receipt["store"], VerifyPurchase>>;

export const STORE_TIME_OUT_MS = 10_000;
