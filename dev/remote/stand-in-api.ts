import type { RemoteApi } from "@/services/remote-api";

import { createStandInAccounts } from "./accounts";
import { standInAi, standInPurchases } from "./ai";
import { createStandInCircle } from "./circle";
import { type StandInMode, withMode } from "./mode";
import { standInPapers } from "./papers";

/** A backend in memory, for working on the app with no server. */
export function createStandInApi(getMode: () => StandInMode): RemoteApi {
  const members = createStandInAccounts();
  const circle = createStandInCircle(members);
  return {
    ai: withMode(standInAi, getMode),
    purchases: withMode(standInPurchases, getMode),
    papers: withMode(standInPapers, getMode),
    signIn: withMode(members.signIn, getMode),
    account: (token) => withMode(members.account(token), getMode),
    circle: (token) => withMode(circle(token), getMode),
  };
}
