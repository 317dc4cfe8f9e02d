import { once } from "node:events";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { Worker } from "node:worker_threads";
import { gunzipSync } from "node:zlib";

import { parse } from "csv-parse/sync";

export type Row<Column extends string> = Record<Column, string>;

/** Rows as text by column name. A missing column fails here, and not as thousands of empty cells later. */
function byName<Column extends string>(
  [header = [], ...rows]: unknown[][],
  columns: readonly Column[],
): Row<Column>[] {
  const places = columns.map((column) => {
    if (!header.includes(column))
      throw new Error(`The column ${column} is missing`);
    return [column, header.indexOf(column)] as const;
  });
  return rows.map(
    (row) =>
      Object.fromEntries(
        places.map(([column, at]) => [column, text(row[at])]),
      ) as Row<Column>,
  );
}

export async function readCsv<Column extends string>(
  file: string,
  columns: readonly Column[],
) {
  return byName(parse(await readFile(file), { bom: true }), columns);
}

let lastSheet: Promise<unknown> = Promise.resolve();

/** Parsing a workbook is slow and takes much memory, so it is done on another thread, one at a time. */
export async function readXlsx<Column extends string>(
  file: string,
  columns: readonly Column[],
) {
  const sheet = lastSheet.then(() =>
    once(
      new Worker(path.join(__dirname, "sheet-worker.js"), { workerData: file }),
      "message",
    ),
  );
  lastSheet = sheet.catch(() => undefined);
  const [json] = await sheet;
  return byName(JSON.parse(json), columns);
}

export async function readGzippedJson<Shape>(file: string): Promise<Shape> {
  return JSON.parse(gunzipSync(await readFile(file)).toString()) as Shape;
}

export const text = (cell: unknown): string => String(cell ?? "").trim();

/** Sources write a missing figure as nothing, a dash or zero. */
export const positive = (cell: unknown): number | null =>
  Number(cell) > 0 ? Number(cell) : null;
