import { create } from "zustand";

import type { DownloadOptions } from "@/api/contract/papers";
import { RemoteError } from "@/api/remote-error";
import { logFault } from "@/services/log";
import { clearPaperFiles } from "@/services/paper-files";
import { DamagedDownloadError } from "@/services/paper-shelf";

export type DownloadFault =
  "needsNetwork" | "notFound" | "rateLimited" | "damaged" | "storage";

interface DownloadState {
  /** From 0 to 1, while it runs. */
  share?: number;
  fault?: DownloadFault;
}

/** Running and failed downloads by paper id. They outlive the screen that started them. */
export const useDownloads = create<Record<string, DownloadState | undefined>>(
  () => ({}),
);

const running = new Map<
  string,
  { controller: AbortController; ended: Promise<void> }
>();

function faultOf(error: unknown): DownloadFault {
  if (error instanceof DamagedDownloadError) return "damaged";
  if (error instanceof RemoteError)
    return error.code === "notFound" || error.code === "rateLimited"
      ? error.code
      : "needsNetwork";
  logFault("papers", error);
  return "storage";
}

export function startDownload(
  id: string,
  download: (options: DownloadOptions) => Promise<void>,
): void {
  if (useDownloads.getState()[id]?.share !== undefined) return;
  const controller = new AbortController();
  const { signal } = controller;
  function report(state?: DownloadState) {
    if (!signal.aborted) useDownloads.setState({ [id]: state });
  }

  report({ share: 0 });
  const ended = download({
    signal,
    onProgress: (share) => report({ share }),
  }).then(
    () => report(),
    (error: unknown) => report({ fault: faultOf(error) }),
  );
  running.set(id, { controller, ended });
}

export async function cancelDownload(id: string): Promise<void> {
  const download = running.get(id);
  download?.controller.abort();
  useDownloads.setState({ [id]: undefined });
  await download?.ended;
}

/** For "delete all local data": stops every download and removes every cached file. */
export async function clearDownloads(): Promise<void> {
  await Promise.all(Array.from(running.keys(), cancelDownload));
  await clearPaperFiles();
}
