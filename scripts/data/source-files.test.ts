import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";

import { describe, expect, it, onTestFinished, vi } from "vitest";

import { prepareData } from "@/dev/prepare-data";
import { DATA_YEARS } from "@/lib/admission/years";
import { scratchDir } from "@/test/support/data-fixtures";

import { buildReference } from "./build";
import { fingerprintOf, readSidecar, saveReference } from "./output";
import { DATA_PINS } from "./pins";
import {
  locateSources,
  NoSourcesError,
  sourcePath,
  sourcePlaces,
} from "./source-files";

const CONTENT = "年份,分数\n2024,600\n";
const PIN = {
  repo: "owner/repo",
  commit: "abc",
  path: "各省/分数 #1.csv",
  sha256: createHash("sha256").update(CONTENT).digest("hex"),
};

/** Empty folders, and a server on loopback that answers every request with `respond`. */
async function placesWith(respond) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(decodeURIComponent(request.url));
    respond(response, request);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  const baseUrl = `http://127.0.0.1:${server.address().port}/`;
  return {
    mirrorDir: scratchDir(),
    cacheDir: path.join(scratchDir(), "cache"),
    baseUrl,
    requests,
  };
}

const serve = (response) => response.end(CONTENT);
const hangUp = (response) => response.destroy();

function putIn(dir, pin, content) {
  const file = path.join(dir, pin.repo, pin.commit, pin.path);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
  return file;
}

describe("a pinned file", () => {
  it("comes from the mirror with no request", async () => {
    const places = await placesWith(serve);
    const mirrored = putIn(places.mirrorDir, PIN, CONTENT);
    expect(await sourcePath(PIN, places)).toBe(mirrored);
    expect(places.requests).toEqual([]);
  });

  it("comes from SOURCES_URL when SOURCES_DIR does not exist", async () => {
    const { baseUrl, cacheDir, mirrorDir, requests } = await placesWith(serve);
    vi.stubEnv("SOURCES_URL", baseUrl).stubEnv(
      "SOURCES_DIR",
      path.join(mirrorDir, "absent"),
    );
    onTestFinished(() => void vi.unstubAllEnvs());
    const places = { ...sourcePlaces(), cacheDir };
    expect(places.baseUrl).toBe(baseUrl);
    await sourcePath(PIN, places);
    expect(requests).toHaveLength(1);
  });

  it("is downloaded once, over a damaged copy in the cache", async () => {
    const places = await placesWith(serve);
    putIn(places.cacheDir, PIN, "damaged");
    await sourcePath(PIN, places);
    expect(readFileSync(await sourcePath(PIN, places), "utf8")).toBe(CONTENT);
    expect(places.requests).toEqual(["/owner/repo/abc/各省/分数 #1.csv"]);
  });

  it.each([
    [
      "does not match its pinned sha256",
      (response) => response.end("other bytes"),
    ],
    [
      "cut short",
      (response) =>
        response
          .writeHead(200, { "content-length": 99 })
          .write("年份", () => response.destroy()),
    ],
    ["answers 404", (response) => response.writeHead(404).end()],
    ["does not answer", hangUp],
  ])(
    "is named, and not cached, when the download fails: %s",
    async (cause, respond) => {
      const places = await placesWith(respond);
      await expect(sourcePath(PIN, places)).rejects.toThrow(
        new RegExp(`^owner/repo: 各省/分数 #1.csv.*${cause}`),
      );
      expect(existsSync(places.cacheDir)).toBe(false);
    },
  );
});

it("tells one missing source from no sources at all", async () => {
  const pins = [PIN, { ...PIN, repo: "owner/gone" }];
  const partly = await placesWith((response, { url }) =>
    (url.includes("gone") ? hangUp : serve)(response),
  );
  const error = await locateSources(pins, partly).catch((failure) => failure);
  expect(error).not.toBeInstanceOf(NoSourcesError);
  expect(error.message).toContain("owner/gone");
  await expect(
    locateSources(pins, await placesWith(hangUp)),
  ).rejects.toBeInstanceOf(NoSourcesError);
});

describe("an earlier file", () => {
  async function earlierFile(fingerprint) {
    const file = path.join(scratchDir(), "reference.db");
    await saveReference(
      file,
      {
        bytes: Buffer.from("last good"),
        version: "1",
        madeUp: false,
        years: DATA_YEARS,
      },
      fingerprint,
    );
    return file;
  }

  it("is kept without a look at the sources while it is current, and is stale for other years", async () => {
    const options = {
      file: await earlierFile(fingerprintOf(DATA_YEARS)),
      places: await placesWith(hangUp),
      log: () => {},
    };
    expect(await buildReference(options)).toMatchObject({ version: "1" });
    expect(options.places.requests).toEqual([]);
    await expect(
      buildReference({ ...options, years: [2025] }),
    ).rejects.toBeInstanceOf(NoSourcesError);
  });

  it("survives a damaged source, which is named and never papered over", async () => {
    const file = await earlierFile("stale");
    const places = await placesWith(hangUp);
    putIn(places.mirrorDir, DATA_PINS[0], "damaged");
    await expect(
      buildReference({ file, places, log: () => {} }),
    ).rejects.toThrow(`${DATA_PINS[0].path} is damaged`);
    await expect(prepareData(file, places)).rejects.toThrow("is damaged");
    expect(readFileSync(file, "utf8")).toBe("last good");
  });

  it("is not replaced by the made-up set, which stands in only where there is none", async () => {
    const warn = vi.spyOn(console, "warn").mockImplementation(() => {});
    onTestFinished(() => warn.mockRestore());
    const places = await placesWith(hangUp);
    const [real, absent] = [
      await earlierFile("stale"),
      path.join(scratchDir(), "reference.db"),
    ];

    await prepareData(real, places);
    await prepareData(absent, places);

    expect(readFileSync(real, "utf8")).toBe("last good");
    expect(readSidecar(absent).madeUp).toBe(true);
    expect(warn).toHaveBeenLastCalledWith(
      expect.stringMatching(/MADE UP.*npm run data/),
    );
  });
});
