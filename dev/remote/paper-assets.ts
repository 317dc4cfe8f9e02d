import { Asset } from "expo-asset";

import { sha256Of } from "@/services/sha256";

const ASSETS: Record<string, number> = {
  "built/calculus-notes.pdf": require("@/content/study/built/calculus-notes.pdf"),
  "built/cet4-exam-1.pdf": require("@/content/study/built/cet4-exam-1.pdf"),
  "built/cet4-listening-1.mp3": require("@/content/study/built/cet4-listening-1.mp3"),
  "built/cet4-listening-2.mp3": require("@/content/study/built/cet4-listening-2.mp3"),
  "built/linear-algebra-notes.pdf": require("@/content/study/built/linear-algebra-notes.pdf"),
};

/** A file of content/study/, which the dev bundle carries as an asset. */
export async function readPaperAsset(file: string) {
  const asset = ASSETS[file];
  if (asset === undefined) throw new Error(`Add ${file} to paper-assets.ts.`);
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`${file} answered ${response.status}.`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { bytes, sha256: await sha256Of(bytes) };
}
