import { leadsTo } from "@/lib/admission/major";

import { lineFromMajor } from "./from-majors";
import type { Habit } from "./habits";
import {
  isBare,
  isElite,
  isOrdinary,
  isFarUnder,
  isFarUnderOtherYear,
  ordinaryListed,
  ordinaryMajors,
  SLACK_POINTS,
  type Intake,
} from "./intake";
import { NURSING } from "../lines/catalogue-links";
import type { DraftLine } from "../lines/draft";

/** Both are over what public colleges ask for software engineering and art. */
const HIGH_FEE = 18_000;
const HIGH_FEE_TIMES = 4;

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
    const isListedApart = special.some(
      (other) =>
        other.admissionType === "separate" && other.score <= line.score,
    );
    // Nursing stays open to those who want it, even at a medical college that lists it apart.
    if (isListedApart && leadsTo(programme.link, NURSING))
      programme.admitsApart = true;
    else {
      const type =
        twin?.admissionType ?? (isListedApart ? "separate" : "doubtful");
      intake.overrule(line, type, "a major far under its college's line");
    }
  }
}

/**
 * Doubts one or two majors far under both the college's others and its other year: an unlabelled plan,
 * or a year in which too few applied. A listed line vouches for them, but at an elite college
 * only up to three times the other year's rank.
 */
export function doubtStragglers(
  intake: Intake,
  otherYear: DraftLine | undefined,
): void {
  const majors = ordinaryMajors(intake).map((major) => major.line);
  const count = [2, 1].find((size) => {
    const [last, next, further] = majors.slice(size - 1);
    return last && next && further && isFarUnder(last, next, 2);
  });
  const stragglers = majors.slice(0, count ?? 0);
  const highest = stragglers.at(-1);
  if (!highest) return;

  const vouchers = ordinaryListed(intake).filter(
    (line) => line.score <= highest.score + SLACK_POINTS,
  );
  const isOneOff = (times: number) =>
    otherYear && isFarUnderOtherYear(intake, highest, otherYear, times);
  const isDoubtful =
    vouchers.length > 0
      ? isElite(intake) && isOneOff(3)
      : !otherYear || isOneOff(2);
  if (!isDoubtful) return;
  for (const line of [...stragglers, ...vouchers]) {
    intake.overrule(
      line,
      "doubtful",
      "far under both the college's other majors and its other year",
    );
  }
}
