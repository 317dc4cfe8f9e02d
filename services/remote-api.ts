import type { AccountApi, SignInApi } from "@/api/contract/accounts";
import type { AiApi } from "@/api/contract/ai";
import type { CircleApi } from "@/api/contract/circle";
import type { PapersApi } from "@/api/contract/papers";
import type { PurchasesApi } from "@/api/contract/purchases";

/** Everything that the app asks of its backend. A failed call rejects with a RemoteError. */
export interface RemoteApi {
  ai: AiApi;
  purchases: PurchasesApi;
  papers: PapersApi;
  signIn: SignInApi;
  /** Only these two take the account's token, so no other call can carry it. */
  account(token: string): AccountApi;
  circle(token: string): CircleApi;
}
