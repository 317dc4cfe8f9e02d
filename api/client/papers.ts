import {
  getListeningScript,
  getPaperFile,
  listPapers,
  MEDIA_TYPES,
  type PapersApi,
} from "@/api/contract/papers";
import { RemoteError } from "@/api/remote-error";

import type { Http } from "./http";

export function createPapersApi(http: Http): PapersApi {
  return {
    list: async () => (await http.call(listPapers, {})).papers,

    script: (id) => http.call(getListeningScript, { params: { id } }),

    async download({ id, format, fileSize }, { signal, onProgress } = {}) {
      const file = new Uint8Array(fileSize);
      let received = 0;
      await http.stream(
        getPaperFile,
        { params: { id }, accept: MEDIA_TYPES[format], signal },
        (bytes) => {
          // Throws on a file that is longer than listed.
          file.set(bytes, received);
          received += bytes.length;
          onProgress?.(received / fileSize);
        },
      );
      if (received < fileSize) throw new RemoteError("needsNetwork");
      return file;
    },
  };
}
