import type { RemoteApi } from "@/services/remote-api";

import { type StandInMode, withMode } from "./mode";
import { standInPapers } from "./papers";

/** A backend in memory, for working on the app with no server. */
export function createStandInApi(getMode: () => StandInMode): RemoteApi {
  return {
    papers: withMode(standInPapers, getMode),
  };
}
