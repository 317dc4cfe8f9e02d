import { lineFromMajor } from "./from-majors";
import type { Habit } from "./habits";
import {
  isBare,
  isOrdinary,
  isTimesDeeper,
  ordinaryListed,
  ordinaryMajors,
  SHARP_POINTS,
  type Intake,
} from "./intake";
import type { DraftLine } from "../lines/draft";

/** Both are over what public colleges ask for software engineering and art. */
const HIGH_FEE = 18_000;
const HIGH_FEE_TIMES = 4;

/** Bonus points and later rounds put a major a little under its college's line. */
const SLACK_POINTS = 10;

/** At a public college, several times the usual fee means a joint programme, whatever the note omits. */
export function retypeByFee(intake: Intake, habit: Habit | undefined): void {
  if (intake.college.ownership !== "public" || !habit?.usualTuition) return;
  const highFee = Math.max(HIGH_FEE, HIGH_FEE_TIMES * habit.usualTuition);
  for (const { programme, line } of intake.majors) {
    if (!isOrdinary(line) || (programme.tuition ?? 0) < highFee) continue;
    intake.overrule(
      line,
      "joint",
      "an unlabelled major at several times its public college's usual fee",
    );
  }
}

/** No major can be far under its college's line, so either the college had a second line or the major's is wrong. */
export function reconcileWithListed(intake: Intake): void {
  const [listed] = ordinaryListed(intake);
  if (!listed) return;
  const [entryScore = 0] = intake.controlScores;
  // Scores under the control line come from 征集志愿, which rightly goes under the college's line too.
  const under = ordinaryMajors(intake).filter(
    ({ line }) =>
      line.score >= entryScore && listed.score - line.score > SLACK_POINTS,
  );
  const [lowest] = under;
  if (!lowest) return;

  const hasOwnBatch = !intake.majors.some(
    ({ line }) =>
      line.batch === lowest.line.batch && line.score >= listed.score,
  );
  const firstBatchScore = intake.controlScores.at(-1) ?? 0;
  const isSecondBatch =
    /二/.test(lowest.line.batch ?? "") && listed.score >= firstBatchScore;
  // A 专科 college's listed line is often that of one sought-after programme, so there the majors are believed.
  const isVocational = intake.level === "vocational";
  if (
    isBare(listed) &&
    (isVocational || under.length >= 3 || hasOwnBatch || isSecondBatch)
  ) {
    const added = lineFromMajor(lowest);
    intake.listed.push(added);
    intake.overrule(
      added,
      "ordinary",
      "the bare score is of a higher batch or code than the college's lowest",
    );
    return;
  }

  if (isVocational) return;

  const special = intake.listed.filter((line) => !isOrdinary(line));
  for (const { programme, line } of under) {
    const twin = special.find((other) => other.score === line.score);
    if (
      special.some(
        (other) =>
          other.admissionType === "separate" && other.score <= line.score,
      )
    ) {
      programme.admitsApart = true;
    } else
      intake.overrule(
        line,
        twin?.admissionType ?? "doubtful",
        "a major far under its college's line",
      );
  }
}

/** With no listed line to vouch for it, one major far under the rest and under the other year cannot set the line. */
export function doubtLoneMajor(
  intake: Intake,
  otherYear: DraftLine | undefined,
): void {
  const [lowest, next, third] = ordinaryMajors(intake).map(
    (major) => major.line,
  );
  if (!lowest || !next || !third || ordinaryListed(intake).length > 0) return;
  const isAlone =
    next.score - lowest.score >= SHARP_POINTS && isTimesDeeper(lowest, next, 2);
  if (isAlone && (!otherYear || isTimesDeeper(lowest, otherYear, 2))) {
    intake.overrule(
      lowest,
      "doubtful",
      "one major far under the college's others, with nothing to bear it out",
    );
  }
}
