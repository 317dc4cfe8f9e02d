import type { Entitlement } from "@/lib/pro/entitlement";

/** The app store's own billing. Each call rejects when the store cannot be reached. */
export interface Billing {
  /** Resolves with the entitlement unchanged when the buyer cancels. */
  purchasePro(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
