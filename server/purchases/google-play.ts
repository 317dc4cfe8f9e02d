import type { AuthClient } from "google-auth-library";
import { z } from "zod";

import { PRO_PRODUCT_ID } from "@/lib/pro/entitlement";

import { STORE_TIME_OUT_MS, type VerifyPurchase } from "./store";

interface GooglePlayOptions {
  auth: AuthClient;
  apiUrl: string;
  packageName: string;
  acceptsTestPurchases: boolean;
}

const PURCHASED = 0;
const TEST_PURCHASE = 0;
/** What Google answers to a token that is malformed, unknown or no longer kept. */
const DENIALS = [400, 404, 410];

/** The parts that matter of the Play Developer API's ProductPurchase. */
const purchaseSchema = z.object({
  purchaseState: z.number(),
  purchaseType: z.number().optional(),
  refundableQuantity: z.number().optional(),
});

/** Verifies a purchase token through `purchases.products.get`. */
export function createGooglePlay({
  auth,
  apiUrl,
  packageName,
  acceptsTestPurchases,
}: GooglePlayOptions): VerifyPurchase {
  const tokens = `/androidpublisher/v3/applications/${packageName}/purchases/products/${PRO_PRODUCT_ID}/tokens/`;

  return async (token) => {
    const { status, data } = await auth.request({
      url: new URL(tokens + encodeURIComponent(token), apiUrl).href,
      timeout: STORE_TIME_OUT_MS,
      retry: false,
      validateStatus: (code) => code === 200 || DENIALS.includes(code),
    });
    if (status !== 200) return null;

    const { purchaseState, purchaseType, refundableQuantity } =
      purchaseSchema.parse(data);
    const isHeld = purchaseState === PURCHASED && refundableQuantity !== 0;
    return isHeld && (acceptsTestPurchases || purchaseType !== TEST_PURCHASE)
      ? token
      : null;
  };
}
