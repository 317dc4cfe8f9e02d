import groupBy from "lodash/groupBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import { LEVELS, type Level } from "@/lib/admission/college";
import { TRACK_NAMES, trackIn } from "@/lib/admission/tracks";

import { groupInto } from "../collections";
import { NOT_CHOSEN } from "../importers/raw";
import type { Ledger } from "../ledger";
import { completeLines, mainLine } from "./from-majors";
import { habitsOf, type Habit } from "./habits";
import { isBare, type Admitted, type Intake } from "./intake";
import {
  doubtLowLines,
  retypeByHabit,
  retypeByTwin,
  setAsideSecondRound,
} from "./listed-lines";
import {
  doubtStragglers,
  reconcileWithListed,
  retypeByFee,
} from "./major-lines";
import type { KnownCollege } from "../colleges/directory";
import type {
  DraftCollegeLine,
  DraftPool,
  DraftProgramme,
} from "../lines/draft";

/** Repairs one college's intakes at one level, a year each. */
function repairIntakes(intakes: Intake[], habit: Habit | undefined): void {
  for (const intake of intakes) {
    retypeByFee(intake, habit);
    setAsideSecondRound(intake);
    retypeByHabit(intake, habit);
  }
  // Tibet's lines mix two classes of candidate up to 100 points apart, so none can contradict another.
  const comparable = intakes.filter(
    (intake) => intake.pool.province.rankTable !== "none",
  );
  for (const intake of comparable) retypeByTwin(intake);

  // Taken before any doubt, so that the order of the years changes nothing.
  const mains = comparable.flatMap(
    (intake) => mainLine(completeLines(intake)) ?? [],
  );
  for (const intake of comparable) {
    const [otherYear] = sortBy(
      mains.filter(({ year }) => year !== intake.year),
      ({ year }) => Math.abs(year - intake.year),
    );
    doubtLowLines(intake, otherYear);
    doubtStragglers(intake, otherYear);
    reconcileWithListed(intake);
  }
}

function admittedTo(
  programmes: DraftProgramme[] | undefined,
  level: Level,
  year: number,
): Admitted[] {
  const admitted: Admitted[] = [];
  for (const programme of programmes ?? []) {
    const line = programme.lines.find(
      (candidate) => candidate.year === year && candidate.level === level,
    );
    if (line) admitted.push({ programme, line });
  }
  return admitted;
}

function repairPool(
  pool: DraftPool,
  years: readonly number[],
  habits: Map<KnownCollege, Habit>,
  ledger: Ledger,
): void {
  const { province, side } = pool;
  const linesByCollege = groupInto(pool.collegeLines, (line) => line.college);
  const programmesByCollege = groupInto(
    pool.programmes,
    (programme) => programme.college,
  );
  const programmesByParent = groupInto(
    pool.programmes,
    (programme) => programme.college.parentId,
  );
  const controlLines = groupBy(
    sortBy(pool.controlLines, "score"),
    ({ kind, year }) => kind + year,
  );

  function intakeOf(
    college: KnownCollege,
    level: Level,
    year: number,
    lines: DraftCollegeLine[],
  ): Intake {
    const controlScores = (controlLines[level + year] ?? []).map(
      (line) => line.score,
    );
    const isUnderLevel = (line: DraftCollegeLine) =>
      level === "undergraduate" &&
      isBare(line) &&
      line.score < (controlScores[0] ?? 0);
    return {
      pool,
      college,
      level,
      year,
      controlScores,
      listed: lines
        .filter((line) => line.year === year)
        .flatMap((line) =>
          isUnderLevel(line)
            ? line.tally.leaveOut("under the 本科 line: a 专科 or art score")
            : line,
        ),
      majors: admittedTo(programmesByCollege.get(college), level, year),
      branchMajors: admittedTo(programmesByParent.get(college.id), level, year),
      overrule(line, type, reason) {
        const track = TRACK_NAMES[trackIn(province, side, year)];
        ledger.repair(
          reason,
          `${province.name} ${year} ${track} ${college.name} ${line.score}: ${type}`,
        );
        line.admissionType = type;
      },
    };
  }

  const colleges = new Set([
    ...linesByCollege.keys(),
    ...programmesByCollege.keys(),
  ]);
  pool.collegeLines = [...colleges].flatMap((college) =>
    LEVELS.flatMap((level) => {
      const ofLevel = (linesByCollege.get(college) ?? []).filter(
        (line) => line.level === level,
      );
      const [reserves, chosen] = partition(
        ofLevel,
        (line) => line.role === "reserve",
      );
      const intakes = years.map((year) =>
        intakeOf(college, level, year, chosen),
      );
      repairIntakes(
        intakes.filter(
          ({ listed, majors }) => listed.length + majors.length > 0,
        ),
        habits.get(college),
      );

      return intakes.flatMap((intake) => {
        const lines = completeLines(intake);
        for (const reserve of reserves.filter(
          ({ year }) => year === intake.year,
        )) {
          if (mainLine(lines)) reserve.tally.leaveOut(NOT_CHOSEN);
          else lines.push(reserve);
        }
        const main = mainLine(lines);
        if (main) pool.mainLines.add(main);
        return lines;
      });
    }),
  );
}

/** Sets each college's figures against each other, overrules those that would mislead, and picks its line. */
export function repairPools(
  pools: readonly DraftPool[],
  years: readonly number[],
  ledger: Ledger,
): void {
  const habits = habitsOf(pools);
  for (const pool of pools) repairPool(pool, years, habits, ledger);
}
