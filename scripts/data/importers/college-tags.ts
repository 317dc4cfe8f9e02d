import {
  ELITE_TAGS,
  type CollegeType,
  type EliteTag,
} from "@/lib/admission/college";

import type { Tally } from "../ledger";
import { readCsv } from "./tables";

export interface CollegeTags {
  tally: Tally;
  collegeName: string;
  /** Null where the source gives none. */
  type: CollegeType | null;
  tags: EliteTag[];
}

const TYPES: Record<string, CollegeType> = {
  综合: "comprehensive",
  理工: "engineering",
  师范: "normal",
  医药: "medical",
  中医药: "medical",
  财经: "finance",
  艺术: "arts",
  文艺: "arts",
};

const TAG_COLUMNS = {
  "985": "is_985",
  "211": "is_211",
  dfc: "is_double_first_class",
} as const;

/** Type and elite tags only: the file's ownership is often wrong, and its ranking is its publisher's own work. */
export async function importCollegeTags(
  file: string,
  tally: Tally,
): Promise<CollegeTags[]> {
  const rows = await readCsv(file, [
    "name_cn",
    "category",
    ...Object.values(TAG_COLUMNS),
  ]);
  return tally.sift(rows, (row) => ({
    tally,
    collegeName: row.name_cn,
    type: row.category ? (TYPES[row.category] ?? "other") : null,
    tags: ELITE_TAGS.filter((tag) => row[TAG_COLUMNS[tag]] === "true"),
  }));
}
