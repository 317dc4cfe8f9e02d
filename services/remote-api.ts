import type { AccountApi, SignInApi } from "@/api/contract/accounts";
import type { CircleApi } from "@/api/contract/circle";
import type { PapersApi } from "@/api/contract/papers";

/** Everything that the app asks of its backend. A failed call rejects with a RemoteError. */
export interface RemoteApi {
  papers: PapersApi;
  signIn: SignInApi;
  /** Only these two take the account's token, so no other call can carry it. */
  account(token: string): AccountApi;
  circle(token: string): CircleApi;
}
