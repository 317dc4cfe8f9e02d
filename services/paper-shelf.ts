import {
  type DownloadOptions,
  MEDIA_TYPES,
  type Paper,
  type PapersApi,
} from "@/api/contract/papers";
import { RemoteError } from "@/api/remote-error";
import type { Sql } from "@/db/database";
import {
  deleteDownload,
  type Download,
  listDownloadedPapers,
  paperList,
  readDownload,
  saveDownload,
} from "@/db/user/papers";
import { arrangeShelf, type Shelved } from "@/lib/study/shelf";

import {
  listPaperFiles,
  paperFileUri,
  removePaperFile,
  writePaperFile,
} from "./paper-files";
import { sha256Of } from "./sha256";

export type ShelfItem = Shelved<Paper>;
export type CachedPaper = Download & { uri: string };

export class DamagedDownloadError extends Error {}

const fileNameOf = ({ id, sha256, format }: Paper) =>
  `${id}.${sha256}.${format}`;

/** A paper counts as cached only while its file is there, as the system may evict it at any time. */
export async function readShelf(db: Sql): Promise<ShelfItem[]> {
  const [listed, downloaded, files] = await Promise.all([
    paperList.read(db),
    listDownloadedPapers(db),
    listPaperFiles(),
  ]);
  return arrangeShelf(
    listed ?? [],
    downloaded.filter((paper) => files.includes(fileNameOf(paper))),
  );
}

export async function openCachedPaper(
  db: Sql,
  id: string,
): Promise<CachedPaper | null> {
  const download = await readDownload(db, id);
  if (!download) return null;
  const uri = await paperFileUri(fileNameOf(download.paper));
  return uri === null ? null : { ...download, uri };
}

/** Stores nothing unless the whole file arrives with its listed hash. An older copy stays until then. */
export async function cachePaper(
  db: Sql,
  api: PapersApi,
  paper: Paper,
  options: DownloadOptions,
): Promise<void> {
  const script = paper.format === "pdf" ? null : await api.script(paper.id);
  const bytes = await api.download(paper, options);
  if ((await sha256Of(bytes)) !== paper.sha256)
    throw new DamagedDownloadError();
  const older = await readDownload(db, paper.id);
  if (options.signal?.aborted) throw new RemoteError("cancelled");

  await writePaperFile(fileNameOf(paper), bytes, MEDIA_TYPES[paper.format]);
  await saveDownload(db, { paper, script });
  if (older && older.paper.sha256 !== paper.sha256)
    await removePaperFile(fileNameOf(older.paper));
}

export async function uncachePaper(db: Sql, id: string): Promise<void> {
  const download = await readDownload(db, id);
  if (download) await removePaperFile(fileNameOf(download.paper));
  await deleteDownload(db, id);
}
