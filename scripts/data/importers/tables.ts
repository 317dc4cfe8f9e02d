import { readFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";

import { parse } from "csv-parse/sync";
import { readSheet } from "read-excel-file/node";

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

export async function readXlsx<Column extends string>(
  file: string,
  columns: readonly Column[],
) {
  return byName(await readSheet(file), columns);
}

export async function readGzippedJson<Shape>(file: string): Promise<Shape> {
  return JSON.parse(gunzipSync(await readFile(file)).toString()) as Shape;
}

export const text = (cell: unknown): string => String(cell ?? "").trim();

/** Sources write a missing figure as nothing, a dash or zero. */
export const positive = (cell: unknown): number | null =>
  Number(cell) > 0 ? Number(cell) : null;
