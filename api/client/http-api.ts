import { createHttp, type HttpOptions } from "./http";
import { createPapersApi } from "./papers";

/** The RemoteApi that talks to the backend at `baseUrl`. */
export function createHttpApi(options: HttpOptions) {
  const http = createHttp(options);
  return {
    papers: createPapersApi(http),
  };
}
