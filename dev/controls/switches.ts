import { createMMKV } from "react-native-mmkv";

import type { StandInMode } from "../remote/mode";

/** Apart from the app's own store, as a real store account and server outlive "delete all local data". */
export const devStorage = createMMKV({ id: "zemu-dev" });

/** The local server, when `npm run dev` or a browser test has started one. */
export const SERVER_URL =
  devStorage.getString("serverUrl") ?? process.env.EXPO_PUBLIC_API_URL;

export type Backend = StandInMode | "server";

export function backendOf(stored: string | undefined): Backend {
  const chosen = (stored ?? "server") as Backend;
  return chosen === "server" && !SERVER_URL ? "ok" : chosen;
}
