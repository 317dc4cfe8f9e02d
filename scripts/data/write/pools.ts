import type Sqlite from "better-sqlite3";
import sortBy from "lodash/sortBy";

import { levelKey, poolKey } from "@/db/reference/schema";
import { ADMISSION_TYPES, type AdmissionType } from "@/lib/admission/lines";
import { packRequirement } from "@/lib/admission/subjects";

import { groupInto } from "../collections";
import { coverageOf } from "../coverage";
import type {
  CollegeLineRecord,
  MajorLineRecord,
  PoolData,
  ReferenceData,
} from "../model";
import { inserter, interner } from "./tables";

const typeKey = (row: { admissionType: AdmissionType }) =>
  ADMISSION_TYPES.indexOf(row.admissionType);

const NO_LINE = [null, null, null, null];

/** Writes every table that is keyed by province and track. */
export function writePools(
  sqlite: Sqlite.Database,
  data: ReferenceData,
  collegeKey: (id: string) => number,
): void {
  const addRankRow = inserter(sqlite, "rank_rows");
  const addControlLine = inserter(sqlite, "control_lines");
  const addCoverage = inserter(sqlite, "coverage");
  const addCollegeLine = inserter(sqlite, "college_lines");
  const addProgramme = inserter(sqlite, "programmes");
  const titles = interner(sqlite, "programme_titles");
  const kinds = interner(sqlite, "line_kinds");
  const notes = interner(sqlite, "notes");

  const noteKey = (note: string | null) => (note === null ? null : notes(note));
  const kindKey = (line: MajorLineRecord | CollegeLineRecord) =>
    kinds(
      line.batch,
      line.figure,
      line.sourceId,
      line.rankKind,
      line.rankBound,
    );

  function writeCollegeLines(pool: PoolData) {
    const slots = groupInto(
      pool.collegeLines,
      (line) => `${line.year}|${line.level}|${line.collegeId}`,
    );
    for (const lines of slots.values()) {
      sortBy(lines, [
        (line) => !line.isMain,
        typeKey,
        (line) => -line.minScore,
      ]).forEach((line, seq) =>
        addCollegeLine(
          ...poolKey(pool),
          line.year,
          levelKey(line.level),
          collegeKey(line.collegeId),
          seq,
          Number(line.isMain),
          typeKey(line),
          line.minScore,
          line.minRank,
          kindKey(line),
          noteKey(line.note),
        ),
      );
    }
  }

  function lineColumns(lines: MajorLineRecord[]) {
    return data.years.flatMap((year) => {
      const line = lines.find((candidate) => candidate.year === year);
      return line
        ? [line.minScore, line.minRank, line.avgScore, kindKey(line)]
        : NO_LINE;
    });
  }

  function writeProgrammes(pool: PoolData) {
    const slots = groupInto(
      pool.programmes,
      ({ level, collegeId }) => level + collegeId,
    );
    for (const programmes of slots.values()) {
      sortBy(programmes, [
        typeKey,
        ({ lines }) => -(lines.at(-1)?.minScore ?? 0),
      ]).forEach((programme, seq) =>
        addProgramme(
          ...poolKey(pool),
          levelKey(programme.level),
          collegeKey(programme.collegeId),
          seq,
          typeKey(programme),
          Number(programme.admitsApart),
          titles(
            programme.name,
            programme.majorCode,
            JSON.stringify(programme.fieldCodes),
          ),
          packRequirement(programme.requirement),
          programme.tuition,
          ...lineColumns(programme.lines),
          noteKey(programme.note),
          programme.studyYears,
          Number(programme.requirementIsInferred),
          programme.planYear,
        ),
      );
    }
  }

  for (const pool of data.pools) {
    const key = poolKey(pool);
    for (const [year, table] of pool.rankTables) {
      for (const row of table)
        addRankRow(...key, year, row.score, row.cumulativeRank);
    }
    for (const line of pool.controlLines)
      addControlLine(
        ...key,
        line.year,
        line.batch,
        line.kind,
        line.score,
        line.rank,
      );
    for (const row of coverageOf(pool, data.years)) {
      const counts = [
        row.colleges,
        row.rankedColleges,
        row.collegeLines,
        row.majorLines,
        row.averages,
      ];
      addCoverage(...key, row.year, levelKey(row.level), ...counts, row.figure);
    }
    writeCollegeLines(pool);
    writeProgrammes(pool);
  }
}
