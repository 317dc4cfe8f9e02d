import { verifyPurchase } from "@/api/contract/purchases";
import { PRO_PRODUCT_ID } from "@/lib/pro/entitlement";
import type { Routes } from "@/server/context";
import { HOUR } from "@/server/database/time";
import { callerOf } from "@/server/limits/caller";
import type { Limit } from "@/server/limits/counters";
import { Refusal } from "@/server/refusal";

import { issuePass } from "./pass";

/** Each check spends some of the store's own quota. */
const CHECKS: Limit = {
  name: "purchase-checks",
  max: 120,
  windowSeconds: HOUR,
};

export const purchaseRoutes: Routes = async (
  app,
  { settings, counters, stores },
) => {
  app.route({
    ...verifyPurchase,
    async handler(request) {
      const { store, productId, token } = request.body;
      const verify = stores[store];
      if (!verify || productId !== PRO_PRODUCT_ID)
        throw new Refusal(
          "purchaseRefused",
          "This server sells no such product through that store.",
        );

      await counters.enforce(CHECKS, callerOf(request));
      const purchaseId = await verify(token);
      if (!purchaseId)
        throw new Refusal(
          "purchaseRefused",
          "The store does not vouch for this purchase.",
        );
      return issuePass(settings.SERVER_SECRET, `${store}:${purchaseId}`);
    },
  });
};
