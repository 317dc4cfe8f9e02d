import mapValues from "lodash/mapValues";

import { TIME_OUT_MS } from "@/api/client/http";
import { RemoteError } from "@/api/remote-error";

export type StandInMode = "ok" | "timeout" | "refuse";

type AsyncMethod = (...args: never[]) => Promise<unknown>;

/** Makes every method of `api` fail as the real client would while the mode is not "ok". */
export function withMode<Api extends Record<keyof Api, AsyncMethod>>(
  api: Api,
  getMode: () => StandInMode,
): Api {
  return mapValues(api, (method: AsyncMethod) => async (...args: never[]) => {
    const mode = getMode();
    if (mode === "ok") return method(...args);
    if (mode === "timeout")
      await new Promise((resolve) => setTimeout(resolve, TIME_OUT_MS));
    throw new RemoteError("needsNetwork");
  }) as Api;
}
