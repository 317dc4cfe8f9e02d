import type { Stores, VerifyPurchase } from "@/server/purchases/store";

const acceptDevReceipt: VerifyPurchase = async (token) =>
  token.startsWith("dev-receipt:") ? token : null;

/** Vouches for the dev billing's receipts, and for no others. */
export const devStores: Stores = {
  "app-store": acceptDevReceipt,
  "google-play": acceptDevReceipt,
};
