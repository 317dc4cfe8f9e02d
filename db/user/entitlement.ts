import type { Entitlement } from "@/lib/pro/entitlement";

import { singleRecord } from "./single-record";

export const cachedEntitlement = singleRecord<Entitlement>(
  "user_entitlement",
  "entitlement",
);
