import { PROVINCES, type Province } from "@/lib/admission/provinces";

import { assembleColleges } from "./colleges/assemble-colleges";
import { createDirectory } from "./colleges/directory";
import { importBeijingList } from "./importers/beijing-list";
import { importCollegeIndex } from "./importers/college-index";
import { importCollegeList } from "./importers/college-list";
import { importCollegeSheet } from "./importers/college-sheet";
import { importCollegeTags } from "./importers/college-tags";
import {
  importControlLines,
  type RawControlLine,
} from "./importers/control-lines";
import { importDictionary } from "./importers/dictionary";
import { importFirstClassDisciplines } from "./importers/first-class-disciplines";
import { importFormerNames } from "./importers/former-names";
import { importMajorCatalogue } from "./importers/major-catalogue";
import { importMajorSheet } from "./importers/major-sheet";
import { importProvincePack } from "./importers/province-pack";
import { NOT_CHOSEN, type RawCollegeLine, type Side } from "./importers/raw";
import type { Ledger, Tally } from "./ledger";
import type { DraftPool } from "./lines/draft";
import { finishPools } from "./lines/finish";
import { createIdentifier, type Identifier } from "./lines/identify";
import { pairYears, withPlan } from "./lines/pair-years";
import { rankLines } from "./lines/ranks";
import type { ReferenceData } from "./model";
import { pinName, SOURCES, type Format } from "./pins";
import { repairPools } from "./repairs/repair";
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

/** These two have one line a track, so the index is right about them even where it is not the chosen source. */
const ALWAYS_LISTED = ["北京大学", "清华大学"];

/** Names the source in any error from reading it. */
async function reading<Result>(
  file: SourceFile,
  work: Promise<Result>,
): Promise<Result> {
  return work.catch((cause: Error) => {
    throw new Error(`${pinName(file)} cannot be read: ${cause.message}`, {
      cause,
    });
  });
}

function readOnly<Result>(
  { files, ledger }: Job,
  format: Format,
  read: (path: string, tally: Tally) => Promise<Result>,
) {
  const file = files.find((candidate) => candidate.format === format);
  if (!file) throw new Error(`No source of the format ${format} is pinned`);
  return reading(file, read(file.localPath, ledger.open(file)));
}

async function readCollegeLines({
  files,
  years,
  ledger,
}: Job): Promise<RawCollegeLine[]> {
  const lines: RawCollegeLine[][] = [];
  for (const file of files) {
    const importer = COLLEGE_LINE_IMPORTERS[file.format];
    if (!importer) continue;
    const rows = await reading(file, importer(file, years, ledger.open(file)));
    lines.push(
      rows.flatMap((row) => {
        if (file.collegeLinesFor[row.provinceCode]?.includes(row.year))
          return row;
        if (ALWAYS_LISTED.includes(row.collegeName))
          return { ...row, role: "reserve" as const };
        return row.tally.leaveOut(NOT_CHOSEN);
      }),
    );
  }
  return lines.flat();
}

interface Nationwide {
  identify: Identifier;
  controlLines: RawControlLine[];
  collegeLines: RawCollegeLine[];
}

async function draftProvince(
  province: Province,
  { files, years, ledger }: Job,
  nationwide: Nationwide,
) {
  const fileOf = (format: Format) =>
    files.find(
      (file) => file.format === format && file.province === province.code,
    );
  const sheetFile = fileOf("major-sheet");
  const packFile = fileOf("province-pack");
  const sheet =
    sheetFile &&
    (await reading(
      sheetFile,
      importMajorSheet(sheetFile.localPath, years, ledger.open(sheetFile)),
    ));
  const pack =
    packFile &&
    (await reading(
      packFile,
      importProvincePack(packFile, years, ledger, sheet ? [] : years),
    ));

  const { identify } = nationwide;
  const sides: Side[] =
    province.reformMode === "new3+3" ? ["general"] : ["physics", "history"];
  return sides.map((side) => {
    const mine = <Row extends { side: Side; provinceCode?: string }>(
      rows: Row[] = [],
    ) =>
      rows.filter(
        (row) =>
          row.side === side &&
          (row.provinceCode ?? province.code) === province.code,
      );
    const plan = mine(pack?.programmes).flatMap(identify.programme);
    const pool: DraftPool = {
      province,
      side,
      rankTables: new Map(
        mine(pack?.rankTables).map(({ year, table }) => [year, table]),
      ),
      controlLines: mine(nationwide.controlLines),
      collegeLines: mine(nationwide.collegeLines).flatMap(identify.collegeLine),
      programmes: sheet
        ? withPlan(pairYears(mine(sheet).flatMap(identify.programme)), plan)
        : plan.filter((programme) => programme.lines.length > 0),
      mainLines: new Set(),
    };
    rankLines(pool);
    return pool;
  });
}

/** Reads every source and joins them. Packs are taken one at a time, since together they unpack to 500 MB. */
export async function assemble(job: Job): Promise<ReferenceData> {
  const { years, log } = job;

  log("Reading colleges, majors and words");
  const colleges = assembleColleges({
    listed: await readOnly(job, "college-list", importCollegeList),
    pastListings: await readOnly(job, "former-names", importFormerNames),
    tags: await readOnly(job, "college-tags", importCollegeTags),
    disciplines: await readOnly(
      job,
      "first-class-disciplines",
      importFirstClassDisciplines,
    ),
  });
  const majors = await readOnly(job, "major-catalogue", importMajorCatalogue);
  const words = await readOnly(job, "dictionary", importDictionary);

  log("Reading control lines and college lines");
  const nationwide = {
    identify: createIdentifier(createDirectory(colleges), majors),
    controlLines: await readOnly(job, "control-lines", (path, tally) =>
      importControlLines(path, years, tally),
    ),
    collegeLines: await readCollegeLines(job),
  };

  const pools: DraftPool[] = [];
  for (const [index, province] of PROVINCES.entries()) {
    log(
      `Reading province ${index + 1} of ${PROVINCES.length}: ${province.name}`,
    );
    pools.push(...(await draftProvince(province, job, nationwide)));
  }

  log("Setting each college's lines against each other");
  repairPools(pools, years, job.ledger);

  const planYear = Math.max(...job.files.map((file) => file.planYear ?? 0));
  return {
    madeUp: false,
    years,
    planYear,
    sources: SOURCES,
    colleges,
    majors,
    words,
    pools: finishPools(pools),
  };
}
