import { type PurchasesApi, verifyPurchase } from "@/api/contract/purchases";

import type { Http } from "./http";

export function createPurchasesApi(http: Http): PurchasesApi {
  return { verify: (receipt) => http.call(verifyPurchase, { body: receipt }) };
}
