import { createHash } from "node:crypto";

import { File } from "expo-file-system";

import { openNodeDatabase } from "@/db/node";
import { migrateUserTables } from "@/db/user/migrate";
import { paperList } from "@/db/user/papers";
import { clearDownloads, startDownload } from "@/store/downloads";

import { listPaperFiles } from "./paper-files";
import {
  cachePaper,
  DamagedDownloadError,
  openCachedPaper,
  readShelf,
  uncachePaper,
} from "./paper-shelf";

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digest: async (algorithm, bytes) =>
    jest
      .requireActual("node:crypto")
      .createHash(algorithm)
      .update(bytes)
      .digest(),
}));

const BYTES = new Uint8Array([1, 2, 3]);
const paper = {
  id: "notes",
  format: "pdf",
  sha256: createHash("sha256").update(BYTES).digest("hex"),
};
const serving = (bytes) => ({ download: async () => bytes });

let db;
const cacheState = async () => (await readShelf(db))[0].cache;

beforeEach(async () => {
  db = openNodeDatabase(":memory:");
  await migrateUserTables(db);
  await paperList.write(db, [paper]);
  await clearDownloads();
});
afterEach(() => jest.restoreAllMocks());

test("a download opens from the phone's cache folder until it is removed", async () => {
  await cachePaper(db, serving(BYTES), paper, {});
  expect(await cacheState()).toBe("current");
  const { uri } = await openCachedPaper(db, paper.id);
  expect(await new File(uri).bytes()).toEqual(BYTES);

  await uncachePaper(db, paper.id);
  expect(await listPaperFiles()).toEqual([]);
});

test("an evicted file is offered again", async () => {
  await cachePaper(db, serving(BYTES), paper, {});
  new File((await openCachedPaper(db, paper.id)).uri).delete();
  expect(await cacheState()).toBe("absent");
  expect(await openCachedPaper(db, paper.id)).toBeNull();
});

test("a wrong hash or a full disk leaves no file", async () => {
  await expect(
    cachePaper(db, serving(new Uint8Array(3)), paper, {}),
  ).rejects.toBeInstanceOf(DamagedDownloadError);
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("No space left");
  });
  await expect(cachePaper(db, serving(BYTES), paper, {})).rejects.toThrow(
    "No space left",
  );
  expect(await listPaperFiles()).toEqual([]);
  expect(await cacheState()).toBe("absent");
});

test("clearing removes every file, and a download that was running adds none", async () => {
  await cachePaper(db, serving(BYTES), paper, {});
  startDownload("other", (options) =>
    cachePaper(db, serving(BYTES), { ...paper, id: "other" }, options),
  );
  await clearDownloads();
  expect(await listPaperFiles()).toEqual([]);
  expect(
    await db.all("SELECT id FROM user_download WHERE id = 'other'"),
  ).toEqual([]);
});
