import { randomUUID } from "expo-crypto";

import { type Entitlement, PRO_PRODUCT_ID } from "@/lib/pro/entitlement";
import type { Billing } from "@/services/billing";

import { devStorage } from "./controls/switches";

export type Membership = "free" | "pro" | "lapsed";

const token = `dev-receipt:${randomUUID()}`;

async function getEntitlement(): Promise<Entitlement> {
  const membership = devStorage.getString("membership");
  const now = new Date().toISOString();
  return {
    pro: membership === "pro",
    productId: PRO_PRODUCT_ID,
    expiresAt: membership === "lapsed" ? now : null,
    lastVerified: now,
    receipt:
      membership === "pro"
        ? { store: "app-store", productId: PRO_PRODUCT_ID, token }
        : null,
  };
}

/** Sells Pro for nothing. The dev controls grant or lapse it. */
export const standInBilling: Billing = {
  getEntitlement,
  restore: getEntitlement,
  purchasePro() {
    devStorage.set("membership", "pro");
    return getEntitlement();
  },
};
