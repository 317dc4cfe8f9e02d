import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import groupBy from "lodash/groupBy";

import { pinName, type Pin } from "./pins";
import { replaceFile } from "./replace-file";

export interface SourcePlaces {
  /** A read-only copy, laid out as owner/repository/commit/path. */
  mirrorDir?: string;
  cacheDir: string;
  baseUrl: string;
}

/** No pinned file is on this machine and none could be downloaded. */
export class NoSourcesError extends Error {}

class UnreachableError extends Error {}

const ANSWER_TIMEOUT_MS = 20_000;

export function sourcePlaces(): SourcePlaces {
  return {
    mirrorDir: process.env.SOURCES_DIR,
    cacheDir: ".cache/sources",
    baseUrl: process.env.SOURCES_URL || "https://raw.githubusercontent.com",
  };
}

const isIntact = (pin: Pin, bytes: Uint8Array) =>
  createHash("sha256").update(bytes).digest("hex") === pin.sha256;

async function download(pin: Pin, url: string): Promise<Uint8Array> {
  // Only the wait for an answer is limited: a large file on a slow line may take minutes.
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), ANSWER_TIMEOUT_MS);
  const response = await fetch(url, { signal: patience.signal })
    .catch((cause: unknown) => {
      throw new UnreachableError(
        `${pinName(pin)} is missing, and ${url} does not answer`,
        { cause },
      );
    })
    .finally(() => clearTimeout(timer));
  if (!response.ok)
    throw new UnreachableError(
      `${pinName(pin)} is missing, and ${url} answers ${response.status}`,
    );

  const body = await response.arrayBuffer().catch((cause: unknown) => {
    throw new Error(`${pinName(pin)}: the download was cut short`, { cause });
  });
  const bytes = new Uint8Array(body);
  if (!isIntact(pin, bytes))
    throw new Error(
      `${pinName(pin)}: the download does not match its pinned sha256`,
    );
  return bytes;
}

/** The path of a pinned file, checked against its sha256: in the mirror, else in the cache, else downloaded. */
export async function sourcePath(
  pin: Pin,
  { mirrorDir, cacheDir, baseUrl } = sourcePlaces(),
  log: (message: string) => void = () => {},
): Promise<string> {
  const parts = [...pin.repo.split("/"), pin.commit, ...pin.path.split("/")];

  const mirrored = mirrorDir && path.resolve(mirrorDir, ...parts);
  if (mirrored && existsSync(mirrored)) {
    if (isIntact(pin, await readFile(mirrored))) return mirrored;
    throw new Error(
      `${pinName(pin)} is damaged: ${mirrored} does not match its pinned sha256`,
    );
  }

  const cached = path.resolve(cacheDir, ...parts);
  if (existsSync(cached) && isIntact(pin, await readFile(cached)))
    return cached;

  const url = [
    baseUrl.replace(/\/$/, ""),
    ...parts.map(encodeURIComponent),
  ].join("/");
  await replaceFile(cached, await download(pin, url));
  log(`Downloaded ${pinName(pin)}`);
  return cached;
}

export interface SourceFile extends Pin {
  localPath: string;
}

/** Finds every pinned file. Repositories are tried side by side, so a dead network costs one timeout. */
export async function locateSources(
  pins: readonly Pin[],
  places?: SourcePlaces,
  log?: (message: string) => void,
): Promise<SourceFile[]> {
  let found = 0;
  const results = await Promise.allSettled(
    Object.values(groupBy(pins, (pin) => pin.repo)).map(async (repoPins) => {
      const files: SourceFile[] = [];
      for (const pin of repoPins) {
        files.push({ ...pin, localPath: await sourcePath(pin, places, log) });
        found += 1;
      }
      return files;
    }),
  );

  const errors = results.flatMap((result) =>
    result.status === "rejected" ? [result.reason as Error] : [],
  );
  if (errors.length === 0)
    return results.flatMap((result) =>
      result.status === "fulfilled" ? result.value : [],
    );
  if (
    found === 0 &&
    errors.every((error) => error instanceof UnreachableError)
  ) {
    throw new NoSourcesError(`No source can be reached. ${errors[0]?.message}`);
  }
  throw new AggregateError(
    errors,
    errors.map((error) => error.message).join("\n"),
  );
}
