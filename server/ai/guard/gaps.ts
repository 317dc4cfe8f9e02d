import { LATEST_YEAR } from "@/lib/admission/years";

import type { Claim } from "./claim";
import type { Fact } from "./fact";
import { states } from "./figures";
import type { Mention } from "./mentions";
import {
  controlLinesOf,
  factsOfCollege,
  isOfKind,
  linesOfCollege,
} from "./support";

const COMPARES =
  /比(?![较例如])|(?<!比)较(?![为高低大小])|距离?|离|[高低][于出]|超[过出]|领先|落后/g;
const UP =
  "(?<!最)高(?![考校中])|超|涨|升|贵|领先|靠前|前移|提前|前进|优势|(?<![最不许大])多|增";
const DOWN =
  "(?<!最)低|降|跌|回落|便宜|落后|靠后|后移|后退|(?<![相分次])差(?![距不])|(?<![最至])少|减";
const DIRECTION = new RegExp(`(?<up>${UP})|${DOWN}`, "g");
const MARGIN = /差|余量|余地|富余|空间|优势|波动|浮动|变化|梯度|留|拉开/;
const CHANGES =
  /涨|升|降|跌|回落|走[高低]|[前后]移|前进|后退|提[高前]|增|减|波动|浮动|变化/;
/** Of a rank, these may mean the number or the place. */
const TWO_WAYS = /[多少增减涨跌]/;

type Pair = [subject: Fact, object: Fact];

const cross = (subjects: Fact[], objects: Fact[]) =>
  subjects.flatMap((subject) =>
    objects.map((object): Pair => [subject, object]),
  );
const has = (mentions: Mention[], ...types: Mention["type"][]) =>
  mentions.some(({ type }) => types.includes(type));

/** The pairs of facts that a difference may be between, and whether the text says which comes first. */
export function pairsOf(
  claim: Claim,
  facts: readonly Fact[],
): { pairs: Pair[]; isOrdered: boolean } {
  const { figure, scope, lead, near } = claim;
  const offset = figure.start - lead.length;
  const pivot = [...lead.matchAll(COMPARES)].find(({ index }) =>
    near.some(({ start }) => start > offset + index),
  );
  const object = near.filter(
    ({ start }) => pivot && start > offset + pivot.index,
  );
  const subject = near.filter((mention) => !object.includes(mention));

  const colleges = scope.colleges.flat();
  const others = scope.recent.flat();
  const anyYear: Claim = { ...claim, scope: { ...scope, years: "any" } };
  const means = has(near, "year")
    ? []
    : factsOfCollege(claim, colleges, facts).filter(({ isMean }) => isMean);
  const lines = [
    ...(has(near, "controlLine")
      ? []
      : [...linesOfCollege(claim, colleges, facts), ...means]),
    ...(has(object, "college", "pronoun") ? [] : controlLinesOf(claim, facts)),
  ];
  const candidate = facts.filter(
    (fact) =>
      fact.owner === "candidate" &&
      isOfKind(figure, fact) &&
      // The rank that a score had in an earlier year is not set against a later year's line.
      (scope.years === "any" ||
        [undefined, LATEST_YEAR, ...scope.years].includes(fact.year)),
  );
  const rivals = cross(linesOfCollege(claim, others, facts), lines).filter(
    ([a, b]) => a.collegeId !== b.collegeId && a.year === b.year,
  );
  const history = [
    ...factsOfCollege(claim, colleges, facts),
    ...controlLinesOf(anyYear, facts),
  ];
  const changes = cross(history, history).filter(
    ([a, b]) =>
      a.collegeId === b.collegeId &&
      a.major === b.major &&
      a.year &&
      b.year &&
      a.year !== b.year,
  );

  if (has(object, "candidate"))
    return { pairs: cross(lines, candidate), isOrdered: true };
  if (has(subject, "candidate"))
    return { pairs: cross(candidate, lines), isOrdered: true };
  if (
    has(object, "wholeCollege") ||
    (has(subject, "major") && has(object, "major"))
  ) {
    const majors = subject.flatMap((mention) =>
      mention.type === "major" ? mention.names : [],
    );
    const plan = subject.findLast((mention) => mention.type === "plan")?.plan;
    const own = linesOfCollege(
      { ...claim, scope: { ...scope, majors, plan } },
      colleges,
      facts,
    );
    const withinCollege = cross(own, lines).filter(
      ([a, b]) => a.year === b.year,
    );
    return {
      pairs:
        majors.length > 0 || plan
          ? withinCollege
          : [...withinCollege, ...cross(candidate, lines)],
      isOrdered: true,
    };
  }
  if (has(object, "college", "pronoun", "controlLine")) {
    const isBetweenColleges = has(subject, "college", "pronoun");
    return {
      pairs: isBetweenColleges
        ? rivals
        : [...rivals, ...cross(candidate, lines)],
      isOrdered: true,
    };
  }
  const since = object.findLast((mention) => mention.type === "year")?.year;
  const overTime = changes.filter(([a, b]) =>
    since ? b.year === since : (a.year ?? 0) > (b.year ?? 0),
  );
  if (
    CHANGES.test(lead) ||
    (since && has(subject, "college", "pronoun", "line"))
  )
    return { pairs: overTime, isOrdered: true };
  return {
    pairs: [...overTime, ...cross(candidate, lines), ...(pivot ? [] : rivals)],
    isOrdered: pivot !== undefined,
  };
}

/** 1 when the subject's number is said to be the greater, -1 the smaller, and 0 when it is not said. */
export function signOf({ lead }: Claim, { kind }: Fact): number {
  if (kind === "score" && /[-−+]$/.test(lead))
    return lead.endsWith("+") ? 1 : -1;
  const word = [...lead.matchAll(DIRECTION)].at(-1);
  if (!word || (kind === "rank" && TWO_WAYS.test(word[0]))) return 0;
  return (word.groups?.up ? 1 : -1) * (kind === "rank" ? -1 : 1);
}

function isAboutGap({ lead, rest }: Claim): boolean {
  return (
    lead.search(DIRECTION) >= 0 ||
    lead.search(COMPARES) >= 0 ||
    MARGIN.test(lead + rest)
  );
}

/** Whether a figure such as 高12分 is the difference, the right way round, of the facts that it compares. */
export function isTrueGap(claim: Claim, facts: readonly Fact[]): boolean {
  // 低于郑大的500分 gives the line itself.
  if (!isAboutGap(claim) || /[的到至]$/.test(claim.lead.replace(/不到$/, "")))
    return false;
  const { pairs, isOrdered } = pairsOf(claim, facts);
  return pairs.some(([subject, object]) => {
    const gap = subject.value - object.value;
    const leeway = object.kind === "score" ? 3 : Math.abs(gap) / 5;
    const isRightWayRound = !isOrdered || gap * signOf(claim, object) >= 0;
    return (
      (subject.kind ?? object.kind) === object.kind &&
      isRightWayRound &&
      states(claim.figure, Math.abs(gap), leeway)
    );
  });
}

const ADVISES = /建议|最好|一般|通常|可以|可能|尽量|应该?|正常|常见|要留|至少/;
const LARGEST_MARGIN = { score: 50, share: 50, rank: 20_000, fee: 0 };

/** A rule of thumb about no college, such as 建议留出10到20分的余量, states no admission figure. */
export function isRuleOfThumb(claim: Claim): boolean {
  const { figure, near, sentence } = claim;
  return (
    figure.kind !== null &&
    figure.value <= LARGEST_MARGIN[figure.kind] &&
    figure.value % (figure.kind === "rank" ? 500 : 5) === 0 &&
    !has(near, "college", "year", "controlLine") &&
    (!claim.isCollegeNamed || Boolean(claim.scope.isGroup)) &&
    ADVISES.test(sentence) &&
    isAboutGap(claim)
  );
}
