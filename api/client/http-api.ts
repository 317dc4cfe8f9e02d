import { createAccountApi, createSignInApi } from "./accounts";
import { createCircleApi } from "./circle";
import { createHttp, type HttpOptions } from "./http";
import { createPapersApi } from "./papers";

/** The RemoteApi that talks to the backend at `baseUrl`. */
export function createHttpApi(options: HttpOptions) {
  const http = createHttp(options);
  return {
    papers: createPapersApi(http),
    signIn: createSignInApi(http),
    account: (token: string) => createAccountApi(http, token),
    circle: (token: string) => createCircleApi(http, token),
  };
}
