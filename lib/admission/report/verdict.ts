import sortBy from "lodash/sortBy";

import type { College } from "../college";
import type { Profile } from "../profile";
import type { Admissions, OfferedMajor } from "./admissions";
import type { Band } from "./bands";
import { toCandidate, type Candidate } from "./candidate";
import { toItem, toReportMajor } from "./item";
import {
  findDataObstacle,
  findLineObstacle,
  lineWarnings,
  rankWarnings,
  type Notice,
} from "./notices";
import type { Option } from "./options";
import { newestCounted } from "./past-lines";
import { bandOf, hasRanks } from "./placing";
import type { ReportItem, ReportMajor } from "./report";

/** "unbanded": there is a line, but no ranks to compare. */
export type Outcome =
  Band | "unbanded" | "tooHigh" | "underLine" | "subjectsClosed" | "noLine";

const BEST_FIRST: Outcome[] = [
  "safe",
  "match",
  "reach",
  "unbanded",
  "tooHigh",
  "underLine",
  "subjectsClosed",
  "noLine",
];

export interface MajorVerdict extends ReportMajor {
  outcome: Outcome;
}

export interface Verdict {
  college: College;
  outcome: Outcome;
  /** Null when there is nothing to compare: no line, closed subjects or a control line in the way. */
  item: ReportItem | null;
  /** The college's majors in the fields that were asked about, best outcome first. */
  majors: MajorVerdict[];
  notices: Notice[];
}

function outcomeOf(
  candidate: Candidate,
  target: Option | OfferedMajor,
): Outcome {
  if (!newestCounted(target.lines)) return "noLine";
  return hasRanks(candidate, target)
    ? (bandOf(candidate, target) ?? "tooHigh")
    : "unbanded";
}

function judgeMajors(
  candidate: Candidate,
  majors: readonly OfferedMajor[],
): MajorVerdict[] {
  return sortBy(
    majors.map((major): MajorVerdict => ({
      ...toReportMajor(candidate, major, true),
      outcome: candidate.isOpen(major)
        ? outcomeOf(candidate, major)
        : "subjectsClosed",
    })),
    (major) => BEST_FIRST.indexOf(major.outcome),
    (major) => major.ratio,
  );
}

/** One field's majors at every college that has a line for it, by college id, best outcome first. */
export function judgeField(
  admissions: Admissions,
  profile: Profile,
  field: string,
): Map<string, MajorVerdict[]> {
  const candidate = toCandidate(admissions, profile);
  if (findDataObstacle(candidate) ?? findLineObstacle(candidate))
    return new Map();
  return new Map(
    [...admissions.majorsIn([field])].map(([college, majors]) => [
      college.id,
      judgeMajors(candidate, majors),
    ]),
  );
}

/** "Can I get in?" for any college. `fields` are field ids, catalogue codes or whole names of majors. */
export function judgeCollege(
  admissions: Admissions,
  profile: Profile,
  college: College,
  fields: readonly string[] = [],
): Verdict {
  const candidate = toCandidate(admissions, profile);
  const refusal = (outcome: Outcome, notices: Notice[] = []): Verdict => ({
    college,
    outcome,
    item: null,
    majors: [],
    notices,
  });

  const dataObstacle = findDataObstacle(candidate);
  if (dataObstacle) return refusal("noLine", [dataObstacle]);
  const lineObstacle = findLineObstacle(candidate);
  if (lineObstacle) return refusal("underLine", [lineObstacle]);
  const offer = admissions.offers.find(
    (offered) => offered.college.id === college.id,
  );
  if (!offer) return refusal("noLine");

  const majors = judgeMajors(
    candidate,
    admissions.majorsIn(fields).get(offer.college) ?? [],
  );

  const option = admissions
    .optionsFor(profile.subjects)
    .find((open) => open.college === offer.college);
  if (!option) {
    const isClosed =
      offer.majors.length > 0 && !offer.majors.some(candidate.isOpen);
    return { ...refusal(isClosed ? "subjectsClosed" : "noLine"), majors };
  }
  const lineNotices =
    admissions.level === "undergraduate" ? lineWarnings(candidate) : [];
  return {
    college,
    outcome: outcomeOf(candidate, option),
    item: toItem(candidate, option),
    majors,
    notices: [...lineNotices, ...rankWarnings(candidate)],
  };
}
