import {
  type ListeningScript,
  paperSchema,
  type PapersApi,
} from "@/api/contract/papers";
import { RemoteError } from "@/api/remote-error";
import firstScript from "@/content/study/built/cet4-listening-1.json";
import secondScript from "@/content/study/built/cet4-listening-2.json";
import listed from "@/content/study/papers.json";

import { readPaperAsset } from "./paper-assets";

const SCRIPTS: Record<string, ListeningScript> = {
  "cet4-listening-1": firstScript,
  "cet4-listening-2": secondScript,
};

async function readFileOf(id: string) {
  const entry = listed.find((paper) => paper.id === id);
  if (!entry) throw new RemoteError("notFound");
  return readPaperAsset(entry.file).catch((cause: unknown) => {
    throw new RemoteError("needsNetwork", { cause });
  });
}

/** Our own study material, without the gaokao papers. */
export const standInPapers: PapersApi = {
  list: () =>
    Promise.all(
      listed.map(async (entry) => {
        const { bytes, sha256 } = await readFileOf(entry.id);
        return paperSchema.parse({
          ...entry,
          format: entry.script ? "mp3" : "pdf",
          fileSize: bytes.length,
          sha256,
        });
      }),
    ),

  async script(id) {
    const script = SCRIPTS[id];
    if (!script) throw new RemoteError("notFound");
    return script;
  },

  async download({ id }, { onProgress } = {}) {
    const { bytes } = await readFileOf(id);
    onProgress?.(1);
    return bytes;
  },
};
