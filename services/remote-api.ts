import type { PapersApi } from "@/api/contract/papers";

/** Everything that the app asks of its backend. A failed call rejects with a RemoteError. */
export interface RemoteApi {
  papers: PapersApi;
}
