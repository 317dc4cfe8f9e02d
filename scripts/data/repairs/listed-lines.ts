import type { Habit } from "./habits";
import {
  isBare,
  isElite,
  isOrdinary,
  isFarUnder,
  isFarUnderOtherYear,
  ordinaryListed,
  ordinaryMajors,
  setsLine,
  SHARP_POINTS,
  SLACK_POINTS,
  type Intake,
} from "./intake";
import type { DraftLine } from "../lines/draft";

/** A gap of a few points is what closed majors leave, so an equal special score that near may be chance. */
const NEAR_POINTS = 5;

/** Zhejiang's second round (二段) fills leftover places, and holds the 专科 places of 本科 colleges. */
export function setAsideSecondRound(intake: Intake): void {
  const lines = ordinaryListed(intake);
  if (
    intake.level !== "undergraduate" ||
    !lines.some((line) => line.batch?.endsWith("一段"))
  )
    return;
  for (const line of lines) {
    if (line.batch?.endsWith("二段"))
      intake.overrule(
        line,
        "separate",
        "a second-round line beside a first-round one",
      );
  }
}

/** Police, military and 综合评价 colleges have a bare score like any other, but most candidates cannot file them. */
export function retypeByHabit(intake: Intake, habit: Habit | undefined): void {
  const { college, majors } = intake;
  const isService = college.isMilitary || /警察|警官|公安/.test(college.name);
  const lowest = ordinaryMajors(intake)[0]?.line;
  for (const line of ordinaryListed(intake)) {
    const isUnexplained = isBare(line)
      ? line.score !== lowest?.score
      : college.isMilitary && !lowest;
    const fitsEarlyMajors =
      !lowest &&
      majors.some(
        (major) =>
          major.line.admissionType === "early" &&
          major.line.score >= line.score,
      );
    const type =
      isService || fitsEarlyMajors ? "early" : (habit?.usualType ?? "ordinary");
    if (isUnexplained && type !== "ordinary") {
      intake.overrule(
        line,
        type,
        "an unexplained line of a college that seldom admits in an ordinary batch",
      );
    }
  }
}

/** A line under every ordinary major, and equal to a special major's or a branch campus's, is that one's line. */
export function retypeByTwin(intake: Intake): void {
  const floor = ordinaryMajors(intake)[0]?.line.score ?? Infinity;
  const suspects = [
    ...intake.majors.filter((major) => !setsLine(major)),
    ...intake.branchMajors,
  ];
  for (const line of ordinaryListed(intake)) {
    const twin = suspects.find(
      (major) => major.line.score === line.score,
    )?.line;
    if (
      !twin ||
      floor - line.score < (isBare(line) ? NEAR_POINTS : SHARP_POINTS)
    )
      continue;
    const type = isOrdinary(twin) ? "separate" : twin.admissionType;
    intake.overrule(
      line,
      type,
      "the score of a special programme or branch campus, listed as ordinary",
    );
  }
}

/**
 * Doubts a line far under the college's own majors. One or two majors prove little, so then the
 * line must also be far under the college's other year.
 */
export function doubtLowLines(
  intake: Intake,
  otherYear: DraftLine | undefined,
): void {
  const majors = ordinaryMajors(intake);
  const lowest = majors[0]?.line;
  for (const line of ordinaryListed(intake)) {
    // A bare score is the less reliable figure, so less is needed to doubt it.
    const times = isBare(line) && lowest ? 1.5 : 2;
    const isUnderMajors = lowest && isFarUnder(line, lowest, times);
    const isUnvouched =
      !lowest ||
      isUnderMajors ||
      (isElite(intake) && lowest.score - line.score > SLACK_POINTS);
    if (isUnderMajors && majors.length >= 3) {
      intake.overrule(
        line,
        "doubtful",
        "far under the college's lowest ordinary major",
      );
    } else if (
      isUnvouched &&
      otherYear &&
      isFarUnderOtherYear(intake, line, otherYear, times)
    ) {
      intake.overrule(
        line,
        "doubtful",
        "far under the college's other year, and no major bears it out",
      );
    }
  }
}
