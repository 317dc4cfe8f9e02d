import {
  electivesFor,
  ELECTED_COUNT,
  findSubjectsFault,
} from "@/lib/admission/electives";
import type { Province } from "@/lib/admission/provinces";
import { SUBJECTS, type Subject } from "@/lib/admission/subjects";
import type { Track } from "@/lib/admission/tracks";
import { inChinese } from "@/lib/i18n";
import { tidy } from "@/lib/input/tidy";

const SPELLINGS: Record<Subject, string> = {
  physics: "物理?",
  history: "历史?|史",
  chemistry: "化学?",
  biology: "生物学?|生",
  politics: "思想政治|思政|政治?",
  geography: "地理?",
  technology: "技术?",
};

const ANY_SUBJECT = new RegExp(
  SUBJECTS.map((subject) => `(${SPELLINGS[subject]}|${subject})`).join("|"),
  "gi",
);

/** Reads ["物理", "化学", "生物学"], "物化生" and "物理+化学+生物". The track's own subject may be left out. */
export function readSubjects(
  names: string | string[],
  province: Province,
  track: Track,
): Subject[] {
  const text = tidy([names].flat().join());
  const unread = text.replace(ANY_SUBJECT, "").replace(/[,、/+;和]/g, "");
  if (unread !== "")
    throw new Error(`subjects: "${unread}" is not an elective subject`);

  const named = [...text.matchAll(ANY_SUBJECT)].flatMap((match) =>
    SUBJECTS.filter((_, index) => match[index + 1]),
  );
  if (named.length === 0) return [];
  const implied = electivesFor(province, track).fixed.filter(
    (subject) => !named.includes(subject),
  );
  const subjects =
    named.length < ELECTED_COUNT ? [...implied, ...named] : named;

  const fault = findSubjectsFault(province, track, subjects);
  if (fault)
    throw new Error(`subjects: ${inChinese(`advice.subjectsFault.${fault}`)}`);
  return subjects;
}
