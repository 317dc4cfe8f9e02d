import { readFile } from "node:fs/promises";

import { DISCIPLINES } from "@/lib/admission/major";

import type { Tally } from "../ledger";
import type { CatalogueMajor } from "../model";

const CODE = /^\d{6,7}T?K?$/;
const DURATION = /^[二三四五六七八]年/;
const DEGREES = new RegExp(
  `^(,?(${DISCIPLINES.map(({ name }) => name).join("|")}))+$`,
);

/** Reads the cells after a code. The name and the degrees may each wrap, so the degrees mark where the name ends. */
function readEntry(
  category: string,
  [code = "", ...cells]: string[],
): CatalogueMajor {
  const end = cells.findIndex((cell) => DURATION.test(cell));
  const start = cells.findIndex(
    (_, at) => at > 0 && DEGREES.test(cells.slice(at, end).join("")),
  );
  if (end < 0 || start < 0) throw new Error(`Major ${code} cannot be read`);
  return {
    code,
    category,
    name: cells.slice(0, start).join(""),
    degree: cells.slice(start, end).join("").replaceAll(",", "或"),
    duration: cells
      .slice(end, end + 1)
      .join("")
      .replaceAll(",", "或"),
  };
}

/** The text of the ministry's PDF, a table cell to a line. */
export async function importMajorCatalogue(
  file: string,
  tally: Tally,
): Promise<CatalogueMajor[]> {
  const cells = (await readFile(file, "utf8"))
    .split("\n")
    .map((cell) => cell.trim());
  const starts = cells.flatMap((cell, at) => (CODE.test(cell) ? [at] : []));
  const entries = starts.map((start, index) =>
    cells.slice(start - 1, starts[index + 1]),
  );
  return tally.keep(
    tally.sift(entries, ([category = "", ...entry]) =>
      readEntry(category, entry),
    ),
  );
}
