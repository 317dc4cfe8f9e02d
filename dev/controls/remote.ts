import { fetch } from "expo/fetch";

import { createHttpApi } from "@/api/client/http-api";
import type { RemoteApi } from "@/services/remote-api";

import { backendOf, devStorage, SERVER_URL } from "./switches";
import { createStandInApi } from "../remote/stand-in-api";

const backend = () => backendOf(devStorage.getString("backend"));

const server = createHttpApi({ baseUrl: SERVER_URL ?? "", fetch });
const standIn = createStandInApi(() => {
  const chosen = backend();
  return chosen === "server" ? "ok" : chosen;
});

/** The local server or the in-memory stand-in, whichever the dev controls name at the time of the call. */
export const switchableRemote = new Proxy(standIn, {
  get: (_, subject: keyof RemoteApi) =>
    (backend() === "server" ? server : standIn)[subject],
});
