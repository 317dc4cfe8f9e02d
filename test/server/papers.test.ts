import { createHash, randomBytes } from "node:crypto";
import { mkdtemp, readdir, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { MAX_FILE_BYTES } from "@/api/contract/papers";
import { addPaper } from "@/server/papers/add-paper";
import { fileNameOf, removePaper } from "@/server/papers/shelf";
import { startTestServer } from "@/test/support/server";

const pdf = (size = 1000) =>
  Buffer.concat([Buffer.from("%PDF-1.7\n"), randomBytes(size)]);
const mp3 = Buffer.concat([
  Buffer.from([0xff, 0xfb, 0x90, 0x00]),
  Buffer.alloc(413),
]);
const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");
const script = {
  transcript: [
    { start: 0, end: 2.5, speaker: "W", text: "Where is the library?" },
  ],
  questions: [
    {
      prompt: "What is she looking for?",
      options: ["A library", "A bank"],
      answer: 0,
    },
  ],
};
let server, folder;

beforeAll(async () => {
  server = await startTestServer();
  folder = await mkdtemp(path.join(tmpdir(), "zemu-upload-"));
});
afterAll(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

async function add(id, bytes, details = {}) {
  const file = path.join(folder, id);
  if (bytes) await writeFile(file, bytes);
  const paper = {
    id,
    file,
    subject: "cet",
    label: "mock",
    title: "模拟卷",
    year: 2026,
    credit: "择木",
    ...details,
  };
  return addPaper(server.db, server.settings.PAPERS_DIR, paper);
}

test("a paper is listed with its size, hash and credit, and downloads whole with progress", async () => {
  const bytes = pdf(2_000_000);
  await add("whole", bytes);
  const paper = (await server.api.papers.list()).find(
    ({ id }) => id === "whole",
  );
  expect(paper).toMatchObject({
    format: "pdf",
    fileSize: bytes.length,
    sha256: sha256(bytes),
    credit: "择木",
  });

  const shares = [];
  const file = await server.api.papers.download(paper, {
    onProgress: (share) => shares.push(share),
  });
  expect(sha256(file)).toBe(paper.sha256);
  expect(shares[0]).toBeLessThan(1);
  expect(shares.at(-1)).toBe(1);
});

test("a recording answers Range requests and comes with its script", async () => {
  await add("talk", mp3, { script });
  const ask = (range) =>
    fetch(`${server.url}/papers/talk/file`, { headers: { range } });

  const part = await ask("bytes=1-2");
  expect(part.status).toBe(206);
  expect(part.headers.get("content-type")).toBe("audio/mpeg");
  expect(part.headers.get("content-range")).toBe("bytes 1-2/417");
  expect(Buffer.from(await part.arrayBuffer())).toEqual(mp3.subarray(1, 3));
  expect((await ask("bytes=417-")).status).toBe(416);
  expect(await server.api.papers.script("talk")).toEqual(script);
});

test("a download that is cancelled, shorter or longer than listed yields no file", async () => {
  const paper = await add("cut", pdf(2_000_000));
  const { download } = server.api.papers;
  const cancel = new AbortController();
  await expect(
    download(paper, {
      signal: cancel.signal,
      onProgress: () => cancel.abort(),
    }),
  ).rejects.toMatchObject({
    code: "cancelled",
  });
  for (const fileSize of [paper.fileSize - 1, paper.fileSize + 1]) {
    await expect(download({ ...paper, fileSize })).rejects.toMatchObject({
      code: "needsNetwork",
    });
  }
});

test("adding under the same id replaces a paper, and a file stays while any paper uses it", async () => {
  const stored = () => readdir(server.settings.PAPERS_DIR);
  const shared = pdf();
  const old = await add("first", shared);
  await add("second", shared);
  await add("first", pdf());
  expect(await stored()).toContain(fileNameOf(old));

  await removePaper(server.db, server.settings.PAPERS_DIR, "second");
  expect(await stored()).not.toContain(fileNameOf(old));
  await expect(
    server.api.papers.download({ ...old, id: "second" }),
  ).rejects.toMatchObject({ code: "notFound" });
});

test("a file that has gone from the disk is not found", async () => {
  const paper = await add("gone", pdf());
  await rm(path.join(server.settings.PAPERS_DIR, fileNameOf(paper)));
  await expect(server.api.papers.download(paper)).rejects.toMatchObject({
    code: "notFound",
  });
});

test("a wrong file or script is turned down with its cause", async () => {
  await expect(add("page", Buffer.from("<html>404</html>"))).rejects.toThrow(
    "not a PDF, MP3 or M4A",
  );
  await expect(add("mute", mp3)).rejects.toThrow("needs its script");
  await expect(add("uncredited", pdf(), { credit: " " })).rejects.toThrow(
    "credit",
  );
  const questions = [{ ...script.questions[0], answer: 2 }];
  await expect(
    add("quiz", mp3, { script: { ...script, questions } }),
  ).rejects.toThrow("index of an option");
  await truncate(path.join(folder, "page"), MAX_FILE_BYTES + 1);
  await expect(add("page")).rejects.toThrow("over 64 MB");
});
