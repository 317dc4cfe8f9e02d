import type { Claim } from "./claim";
import type { Fact, Kind } from "./fact";
import { pairsOf, signOf } from "./gaps";
import type { Span } from "./plain";
import { linesOfCollege } from "./support";

/** A clause that denies, doubts or asks asserts no comparison. */
const IS_OPEN = /[不没未若否?]|如果|可能|要|建议|可以|最好|一般|通常|往往/;
const REACHES = /够得[上着]|[达够]到了?(?=.*线)|过了(?=.*线)/;
const EQUALS = /也是这个|一样|相同|持平/;
const WITHIN_BUDGET =
  /预算(?:范围)?[之以]?内|[不没未]有?超[出过]?.*预算|符合.*预算/;
const OVER_BUDGET = /(?:超[出过]?|高于).*预算/;

/** What a clause with no figure may be comparing. */
export function kindCompared(clause: string): Kind | undefined {
  if (/位次|排名/.test(clause)) return "rank";
  if (/学费|预算/.test(clause)) return "fee";
  return /分数|成绩|最低分|线/.test(clause) ? "score" : undefined;
}

/** A clause that speaks of figures and gives none, as a claim whose unknown figure stands at its end. */
export function readComparison(
  sentence: string,
  { start, end }: Span,
  about: Pick<Claim, "scope" | "near">,
): Claim[] {
  const lead = sentence.slice(start, end);
  const kind = kindCompared(lead);
  if (!kind) return [];
  return [
    {
      ...about,
      figure: {
        start: end,
        end,
        value: NaN,
        kind,
        hedge: "exact",
        isInRange: false,
      },
      sentence,
      lead,
      rest: "",
      isCollegeNamed: false,
      isCollegeInSentence: false,
    },
  ];
}

/** Whether a fee is wrongly said to be within the candidate's budget, or over it. */
export function misjudgesBudget(claim: Claim, facts: readonly Fact[]): boolean {
  const clause = claim.lead + claim.rest;
  const isWithin = WITHIN_BUDGET.test(clause);
  if (claim.figure.kind !== "fee" || !(isWithin || OVER_BUDGET.test(clause)))
    return false;
  const budget = facts.findLast(
    ({ owner, kind }) => owner === "candidate" && kind === "fee",
  );
  const fees = linesOfCollege(claim, claim.scope.colleges.flat(), facts);
  return (
    budget !== undefined &&
    fees.length > 0 &&
    fees.every(({ value }) => value <= budget.value !== isWithin)
  );
}

/** Whether a clause with no figure, such as 你已经超过了郑大的线, has every pair of facts against it. */
export function comparesWrongly(claim: Claim, facts: readonly Fact[]): boolean {
  if (IS_OPEN.test(claim.lead)) return false;
  const { pairs, isOrdered } = pairsOf(
    claim,
    facts.filter(({ isTyped }) => !isTyped),
  );
  return (
    pairs.length > 0 &&
    pairs.every(([subject, object]) => {
      const gap = subject.value - object.value;
      if (EQUALS.test(claim.lead)) return gap !== 0;
      if (REACHES.test(claim.lead))
        return object.kind === "rank" ? gap > 0 : gap < 0;
      return isOrdered && gap * signOf(claim, object) < 0;
    })
  );
}
