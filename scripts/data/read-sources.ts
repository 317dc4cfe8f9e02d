import { importBeijingList } from "./importers/beijing-list";
import { importCollegeIndex } from "./importers/college-index";
import { importCollegeSheet } from "./importers/college-sheet";
import { importMajorSheet } from "./importers/major-sheet";
import {
  importProvincePack,
  type RawRankTable,
} from "./importers/province-pack";
import { NOT_CHOSEN, type RawCollegeLine } from "./importers/raw";
import type { Ledger, Tally } from "./ledger";
import type { DraftProgramme } from "./lines/draft";
import type { Identifier } from "./lines/identify";
import { pinName, type Format } from "./pins";
import type { SourceFile } from "./source-files";

export interface Job {
  files: readonly SourceFile[];
  years: readonly number[];
  ledger: Ledger;
  log: (message: string) => void;
}

const COLLEGE_LINE_IMPORTERS: Partial<
  Record<Format, typeof importCollegeSheet>
> = {
  "college-sheet": importCollegeSheet,
  "college-index": importCollegeIndex,
  "beijing-list": importBeijingList,
};

/** A report without these two would be wrong for every top scorer, so any source may fill their gaps. */
const ALWAYS_LISTED = ["北京大学", "清华大学"];

/** Names the source in any error from reading it. */
function reading<Result>(
  file: SourceFile,
  work: Promise<Result>,
): Promise<Result> {
  return work.catch((cause: Error) => {
    throw new Error(`${pinName(file)} cannot be read: ${cause.message}`, {
      cause,
    });
  });
}

const filesOf = ({ files }: Job, format: Format) =>
  files.filter((file) => file.format === format);

/** Reads the one file of a format. */
export function readSingle<Result>(
  job: Job,
  format: Format,
  read: (path: string, tally: Tally) => Promise<Result>,
) {
  const [file] = filesOf(job, format);
  if (!file) throw new Error(`No source of the format ${format} is pinned`);
  return reading(file, read(file.localPath, job.ledger.open(file)));
}

export async function readCollegeLines({
  files,
  years,
  ledger,
}: Job): Promise<RawCollegeLine[]> {
  const lists = files.map(async (file) => {
    const importer = COLLEGE_LINE_IMPORTERS[file.format];
    const rows = importer
      ? await reading(file, importer(file, years, ledger.open(file)))
      : [];
    return rows.flatMap((row) => {
      if (file.collegeLinesFor[row.provinceCode]?.includes(row.year))
        return row;
      return ALWAYS_LISTED.includes(row.collegeName)
        ? { ...row, role: "reserve" as const }
        : row.tally.leaveOut(NOT_CHOSEN);
    });
  });
  return (await Promise.all(lists)).flat();
}

/** One-year rows by province code. */
export async function readMajorSheets(job: Job, identify: Identifier) {
  const sheets = filesOf(job, "major-sheet").map(async (file) => {
    const rows = await reading(
      file,
      importMajorSheet(file.localPath, job.years, job.ledger.open(file)),
    );
    return [file.province, rows.flatMap(identify.programme)] as const;
  });
  return new Map(await Promise.all(sheets));
}

/** By province code. Packs are taken one at a time, since together they unpack to 500 MB. */
export async function readPacks(job: Job, identify: Identifier) {
  const packs = new Map<
    SourceFile["province"],
    { rankTables: RawRankTable[]; plan: DraftProgramme[] }
  >();
  const files = filesOf(job, "province-pack");
  for (const [index, file] of files.entries()) {
    job.log(
      `Reading major lines, ${index + 1} of ${files.length}: ${file.path}`,
    );
    // Where a sheet gives the major lines, the pack gives only its plan.
    const hasSheet = filesOf(job, "major-sheet").some(
      (sheet) => sheet.province === file.province,
    );
    const { rankTables, programmes } = await reading(
      file,
      importProvincePack(
        file,
        job.years,
        job.ledger,
        hasSheet ? [] : job.years,
      ),
    );
    const wanted = programmes.filter(
      (programme) => hasSheet || programme.lines.length > 0,
    );
    packs.set(file.province, {
      rankTables,
      plan: wanted.flatMap(identify.programme),
    });
  }
  return packs;
}
