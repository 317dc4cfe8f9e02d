import { PROVINCES } from "@/lib/admission/provinces";

import { assembleColleges } from "./colleges/assemble-colleges";
import { createDirectory } from "./colleges/directory";
import { importCollegeList } from "./importers/college-list";
import { importCollegeTags } from "./importers/college-tags";
import { importControlLines } from "./importers/control-lines";
import { importDictionary } from "./importers/dictionary";
import { importFirstClassDisciplines } from "./importers/first-class-disciplines";
import { importFormerNames } from "./importers/former-names";
import { importMajorCatalogue } from "./importers/major-catalogue";
import type { Side } from "./importers/raw";
import type { DraftPool } from "./lines/draft";
import { finishPools } from "./lines/finish";
import { createIdentifier, type Identifier } from "./lines/identify";
import { pairYears, withPlan } from "./lines/pair-years";
import { rankLines } from "./lines/ranks";
import type { ReferenceData } from "./model";
import { SOURCES } from "./pins";
import {
  readCollegeLines,
  readMajorSheets,
  readPacks,
  readSingle,
  type Job,
} from "./read-sources";
import { repairPools } from "./repairs/repair";

async function draftPools(
  job: Job,
  identify: Identifier,
): Promise<DraftPool[]> {
  // Sheets are parsed on another thread while this one takes the packs.
  const [controlLines, collegeLines, sheets, packs] = await Promise.all([
    readSingle(job, "control-lines", (path, tally) =>
      importControlLines(path, job.years, tally),
    ),
    readCollegeLines(job),
    readMajorSheets(job, identify),
    readPacks(job, identify),
  ]);

  return PROVINCES.flatMap((province) => {
    const { rankTables = [], plan = [] } = packs.get(province.code) ?? {};
    const sheet = sheets.get(province.code);
    const sides: Side[] =
      province.reformMode === "new3+3" ? ["general"] : ["physics", "history"];
    return sides.map((side): DraftPool => {
      const onSide = (row: { side: Side }) => row.side === side;
      const inPool = (row: { side: Side; provinceCode: string }) =>
        row.provinceCode === province.code && onSide(row);
      return {
        province,
        side,
        rankTables: new Map(
          rankTables.filter(onSide).map(({ year, table }) => [year, table]),
        ),
        controlLines: controlLines.filter(inPool),
        collegeLines: collegeLines.filter(inPool).flatMap(identify.collegeLine),
        programmes: sheet
          ? withPlan(pairYears(sheet.filter(onSide)), plan.filter(onSide))
          : plan.filter(onSide),
        mainLines: new Set(),
      };
    });
  });
}

/** Reads every source, joins them and repairs what would mislead. */
export async function assemble(job: Job): Promise<ReferenceData> {
  const { years, ledger, log } = job;

  log("Reading colleges, majors and words");
  const colleges = assembleColleges({
    listed: await readSingle(job, "college-list", importCollegeList),
    pastListings: await readSingle(job, "former-names", importFormerNames),
    tags: await readSingle(job, "college-tags", importCollegeTags),
    disciplines: await readSingle(
      job,
      "first-class-disciplines",
      importFirstClassDisciplines,
    ),
  });
  const majors = await readSingle(job, "major-catalogue", importMajorCatalogue);
  const words = await readSingle(job, "dictionary", importDictionary);
  const pools = await draftPools(
    job,
    createIdentifier(createDirectory(colleges), majors),
  );

  log("Ranking and repairing lines");
  pools.forEach(rankLines);
  repairPools(pools, years, ledger);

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
