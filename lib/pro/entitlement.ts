export const PRO_PRODUCT_ID = "zemu.pro";

/** The store's proof of a purchase, which the server verifies. */
export interface Receipt {
  store: "app-store" | "google-play";
  productId: string;
  token: string;
}

export interface Entitlement {
  pro: boolean;
  productId: string;
  /** ISO time; null when Pro does not expire. */
  expiresAt: string | null;
  /** ISO time at which the store last answered. */
  lastVerified: string;
  receipt: Receipt | null;
}

/** A cached entitlement holds offline until its own expiry. */
export function isPro(
  entitlement: Entitlement | null | undefined,
  now: Date,
): boolean {
  if (!entitlement?.pro) return false;
  return (
    entitlement.expiresAt === null || new Date(entitlement.expiresAt) > now
  );
}
