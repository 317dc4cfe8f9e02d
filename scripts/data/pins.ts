import { z } from "zod";

import type { DataSource, DataTopic } from "@/db/reference/data-info";

import pinned from "./pins.json";

/** What each format supplies. Every format has one importer, but for papers, which are served as they are. */
const TOPICS = {
  "province-pack": ["rankTables", "collegeLines", "majorLines"],
  "major-sheet": ["majorLines"],
  "college-sheet": ["collegeLines"],
  "college-index": ["collegeLines"],
  "beijing-list": ["collegeLines"],
  "control-lines": ["controlLines"],
  "college-list": ["colleges"],
  "college-tags": ["colleges"],
  "former-names": ["colleges"],
  "first-class-disciplines": ["colleges"],
  "major-catalogue": ["majors"],
  dictionary: ["vocabulary"],
  paper: ["papers"],
} satisfies Record<string, DataTopic[]>;

export type Format = keyof typeof TOPICS;

const fileSchema = z.strictObject({
  path: z.string(),
  format: z.enum(Object.keys(TOPICS) as Format[]),
  sha256: z.hash("sha256"),
  /** The candidates' province, for a file that covers one. */
  province: z.string().optional(),
  /** The years, by province code, whose college lines come from this file. */
  collegeLinesFor: z.record(z.string(), z.array(z.int())).default({}),
});

const sourceSchema = z.strictObject({
  repo: z.string(),
  commit: z.hash("sha1"),
  credit: z.string(),
  licence: z.string().nullable(),
  /** For a source that lists one year's plan with past lines attached. */
  planYear: z.int().optional(),
  files: z.array(fileSchema),
});

/** One file of one commit of a public repository. */
export type Pin = Omit<z.infer<typeof sourceSchema>, "files"> &
  z.infer<typeof fileSchema>;

const sources = z.array(sourceSchema).parse(pinned);

const PINS: Pin[] = sources.flatMap(({ files, ...source }) =>
  files.map((file) => ({ ...source, ...file })),
);

/** The files that the reference data is built from. */
export const DATA_PINS = PINS.filter((pin) => pin.format !== "paper");

export const SOURCES: DataSource[] = sources.map(
  ({ repo, credit, licence, files }) => ({
    id: repo,
    credit,
    licence,
    provides: [
      ...new Set(files.flatMap((file): DataTopic[] => TOPICS[file.format])),
    ],
  }),
);

export const pinsOf = (format: Format): Pin[] =>
  PINS.filter((pin) => pin.format === format);

export const pinName = (pin: Pick<Pin, "repo" | "path">): string =>
  `${pin.repo}: ${pin.path}`;
