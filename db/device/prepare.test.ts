import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { afterEach, beforeEach, expect, test } from "vitest";

import { createDatabase } from "../database";
import { openNodeDatabase } from "../node";
import { prepareDatabase } from "./prepare";
import { migrateUserTables, readUserVersion } from "../user/migrate";
import { savedProfile } from "../user/profile";

const RELEASES = {
  v1: "CREATE TABLE lines (score); INSERT INTO lines VALUES (600); CREATE TABLE retired (x);",
  v2: `CREATE TABLE lines (year, score, note, PRIMARY KEY (year)) WITHOUT ROWID;
       INSERT INTO lines VALUES (2025, 610, zeroblob(400000)); CREATE INDEX by_score ON lines (score);`,
};
const PROFILE = { provinceCode: "41", score: 600 };

let dir, installing;
const file = (name) => path.join(dir, name);

beforeEach(async () => {
  dir = fs.mkdtempSync(path.join(os.tmpdir(), "zemu-device-"));
  installing = false;
  for (const [version, tables] of Object.entries(RELEASES)) {
    const asset = openNodeDatabase(file(version));
    await asset.exec(
      `CREATE TABLE data_info (version); INSERT INTO data_info VALUES ('${version}'); ${tables}`,
    );
    asset.close();
  }
});

afterEach(() => fs.rmSync(dir, { recursive: true }));

function launch(version, overrides = {}, onProgress = () => {}) {
  const folder = {
    bundledVersion: version,
    copyBundled: async (name) => fs.copyFileSync(file(version), file(name)),
    open: async (name) => openNodeDatabase(file(name)),
    pathOf: file,
    remove: async (name) => fs.rmSync(file(name), { force: true }),
    ...overrides,
  };
  return prepareDatabase(
    folder,
    { get: () => installing, set: (value) => (installing = value) },
    onProgress,
  );
}

async function installWithProfile() {
  const db = await launch("v1");
  await savedProfile.write(db, PROFILE);
  db.close();
}

async function expectWhole(db, score) {
  expect(await db.all("SELECT score FROM lines")).toEqual([{ score }]);
  expect(await savedProfile.read(db)).toEqual(PROFILE);
  expect(await db.all("PRAGMA integrity_check")).toEqual([
    { integrity_check: "ok" },
  ]);
  db.close();
}

const copyCutAt = (version, bytes) => async (name) => {
  fs.writeFileSync(
    file(name),
    fs.readFileSync(file(version)).subarray(0, bytes),
  );
  throw new Error("cut short");
};

test("a first launch installs with progress, and a second copies nothing", async () => {
  const stages = [];
  const record = ({ stage }) => stages.push(stage);
  (await launch("v1", {}, record)).close();
  expect(new Set(stages.splice(0))).toEqual(new Set(["installing"]));
  (await launch("v1", { copyBundled: copyCutAt("v1", 0) }, record)).close();
  expect(stages).toEqual([]);
});

test.each([0, 50, 5000])(
  "a first copy cut at %i bytes is made again",
  async (bytes) => {
    await expect(
      launch("v1", { copyBundled: copyCutAt("v1", bytes) }),
    ).rejects.toThrow("cut short");
    await installWithProfile();
    await expectWhole(await launch("v1"), 600);
  },
);

test("a stale install flag never overwrites user rows", async () => {
  await installWithProfile();
  installing = true;
  await expectWhole(await launch("v1"), 600);
});

test("a damaged file that may hold user rows is left alone", async () => {
  await installWithProfile();
  fs.truncateSync(file("zemu.db"), 5000);
  await expect(launch("v1")).rejects.toThrow();
  expect(fs.statSync(file("zemu.db")).size).toBe(5000);
});

test("new data replaces tables and indexes, and keeps user rows", async () => {
  await installWithProfile();
  const db = await launch("v2");
  const names = (await db.all("SELECT name FROM sqlite_master")).map(
    ({ name }) => name,
  );
  expect(names).toContain("by_score");
  expect(names).not.toContain("retired");
  expect(fs.existsSync(file("incoming.db"))).toBe(false);
  await expectWhole(db, 610);
});

test("an update that dies at any statement leaves a whole database, and the next launch finishes it", async () => {
  for (let survives = 0, died = true; died; survives++) {
    fs.rmSync(file("zemu.db"), { force: true });
    await installWithProfile();
    let left = survives;
    async function open(name) {
      const real = openNodeDatabase(file(name));
      const exec = (sql) => {
        if (left-- === 0) real.close();
        return real.exec(sql);
      };
      return { ...createDatabase({ ...real, exec }), close: real.close };
    }
    died = await launch("v2", { open }).then(
      (db) => Boolean(db.close()),
      () => true,
    );
    await expectWhole(await launch("v2"), 610);
  }
});

test("an update that runs out of space keeps the old data and every user row", async () => {
  await installWithProfile();
  await expect(
    launch("v2", { copyBundled: copyCutAt("v2", 9000) }),
  ).rejects.toThrow("cut short");
  async function open(name) {
    const db = openNodeDatabase(file(name));
    await db.exec("PRAGMA max_page_count = 1");
    return db;
  }
  await expect(launch("v2", { open })).rejects.toThrow("disk is full");
  expect(fs.existsSync(file("incoming.db"))).toBe(false);
  await expectWhole(openNodeDatabase(file("zemu.db")), 600);
  await expectWhole(await launch("v2"), 610);
});

test("migrations run once, in order, and all or nothing", async () => {
  const db = openNodeDatabase(":memory:");
  const first =
    "CREATE TABLE user_note (text); INSERT INTO user_note VALUES ('kept')";
  const second = "ALTER TABLE user_note ADD pinned DEFAULT 0";
  await migrateUserTables(db, [first]);
  await expect(
    migrateUserTables(db, [first, second, "nonsense"]),
  ).rejects.toThrow();
  expect(await readUserVersion(db)).toBe(1);
  await migrateUserTables(db, [first, second]);
  expect(await db.all("SELECT * FROM user_note")).toEqual([
    { text: "kept", pinned: 0 },
  ]);
});
