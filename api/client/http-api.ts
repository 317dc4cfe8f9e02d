import { createAccountApi, createSignInApi } from "./accounts";
import { createAiApi } from "./ai";
import { createCircleApi } from "./circle";
import { createHttp, type HttpOptions } from "./http";
import { createPapersApi } from "./papers";
import { createPurchasesApi } from "./purchases";

/** The RemoteApi that talks to the backend at `baseUrl`. */
export function createHttpApi(options: HttpOptions) {
  const http = createHttp(options);
  return {
    ai: createAiApi(http),
    purchases: createPurchasesApi(http),
    papers: createPapersApi(http),
    signIn: createSignInApi(http),
    account: (token: string) => createAccountApi(http, token),
    circle: (token: string) => createCircleApi(http, token),
  };
}
