import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { onTestFinished } from "vitest";
import writeXlsxFile from "write-excel-file/node";

import { Tally } from "@/scripts/data/ledger";

/** A folder that lasts as long as the running test. */
export function scratchDir() {
  const dir = mkdtempSync(path.join(tmpdir(), "zemu-data-"));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

export function textFile(content) {
  const file = path.join(scratchDir(), "source");
  writeFileSync(file, content);
  return file;
}

export const gzippedJsonFile = (value) =>
  textFile(gzipSync(JSON.stringify(value)));

/** A workbook from lines of comma-separated cells. */
export async function sheetFile(...lines) {
  const rows = lines.map((line) => line.split(",").map((cell) => cell || null));
  return textFile(await writeXlsxFile(rows).toBuffer());
}

export const newTally = () => new Tally("test/source", "test/source: file");

export function knownCollege(name, facts = {}) {
  return {
    id: name,
    name,
    provinceCode: "41",
    city: "示例市",
    type: "comprehensive",
    tags: [],
    ownership: "public",
    level: "undergraduate",
    parentId: null,
    department: "示例教育厅",
    formerNames: [],
    aliases: [],
    firstClassDisciplines: [],
    pastLevels: new Map(),
    isMilitary: false,
    isJointCampus: false,
    ...facts,
  };
}
