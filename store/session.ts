import noop from "lodash/noop";
import { create } from "zustand";

import { logFault } from "@/services/log";
import type { RemoteApi } from "@/services/remote-api";
import { tokenStorage } from "@/services/token-storage";

function readToken(): string | null {
  try {
    return tokenStorage.read();
  } catch (error) {
    // An unreadable keychain costs a sign-in. It must not stop the app.
    logFault("session", error);
    return null;
  }
}

export const useSession = create(() => ({ token: readToken() }));

export async function keepSession(token: string): Promise<void> {
  await tokenStorage
    .write(token)
    .catch((error: unknown) => logFault("session", error));
  useSession.setState({ token });
}

/** Signs out on this device, with or without a network. The server revokes the token if it can be reached. */
export async function forgetSession(remote: RemoteApi): Promise<void> {
  const { token } = useSession.getState();
  if (token) remote.account(token).signOut().catch(noop);
  useSession.setState({ token: null });
  await tokenStorage.erase();
}
