import uniq from "lodash/uniq";

import { DATA_YEARS, LATEST_YEAR } from "@/lib/admission/years";

import type { Claim } from "./claim";
import type { Fact } from "./fact";
import { type Figure, leewayOf, states } from "./figures";

const SUPPOSES = /如果|假如|假设|要是|若|[多少]考/;
const GENERALISES =
  /一般|通常|普遍|多数|大多|往往|规定|民办|公办|中外合作|加分|满分|总分|单科|级差|助学|奖学|调档比例/;

export function isOfKind({ kind }: Figure, fact: Fact): boolean {
  return (
    kind === fact.kind ||
    (fact.kind !== "share" && (kind === null || fact.kind === null))
  );
}

function isOfMajor(
  said: readonly string[] | undefined,
  held: string | undefined,
): boolean {
  if (!said) return !held;
  if (said.length === 0) return true;
  if (!held) return false;
  // By its start, so that 法学 does not match 书法学.
  const stem = held.replace(/类?(?:\(.*)?$/, "");
  return said.some((name) => held.startsWith(name) || name.startsWith(stem));
}

function isOfPlace({ scope }: Claim, fact: Fact): boolean {
  const differs = (said?: string, held?: string) =>
    said !== undefined && held !== undefined && said !== held;
  return (
    !differs(scope.provinceCode, fact.provinceCode) &&
    !differs(scope.stream, fact.stream)
  );
}

const namesYear = ({ near }: Claim) => near.some(({ type }) => type === "year");

/** Of one subject's facts, those of the year that the reader would assume. */
function ofYear(claim: Claim, facts: Fact[]): Fact[] {
  const { years } = claim.scope;
  if (years === "any" || (years.length === 0 && claim.figure.isInRange))
    return facts;
  const latest = Math.max(
    ...facts.map(({ year = 0, kind }) => (kind === "fee" ? 0 : year)),
  );
  return facts.filter(({ year, kind }) => {
    if (year === undefined || (kind === "fee" && !namesYear(claim)))
      return true;
    return years.length > 0 ? years.includes(year) : year === latest;
  });
}

/** A college's facts in any year that are of the claim's kind, major, province and track. */
export function factsOfCollege(
  claim: Claim,
  ids: readonly string[] | "any",
  facts: readonly Fact[],
): Fact[] {
  const { majors, plan } = claim.scope;
  return facts.filter(
    (fact) =>
      fact.owner === "college" &&
      (ids === "any" || ids.includes(fact.collegeId ?? "")) &&
      isOfKind(claim.figure, fact) &&
      isOfPlace(claim, fact) &&
      // A college has no fee but those of its majors.
      ((fact.kind === "fee" && !majors) || isOfMajor(majors, fact.major)) &&
      (fact.plan === plan || (!plan && claim.figure.isInRange)),
  );
}

/** Those of the claim's year and measure too. */
export function linesOfCollege(
  claim: Claim,
  ids: readonly string[] | "any",
  facts: readonly Fact[],
): Fact[] {
  const measure = claim.near.findLast(
    ({ type }) => type === "measure" || type === "line",
  );
  const held = factsOfCollege(claim, ids, facts);
  if (measure?.type !== "measure")
    return ofYear(claim, held).filter(
      ({ isMean }) => !isMean || claim.scope.years === "any",
    );
  return measure.measure === "mean" ? held.filter(({ isMean }) => isMean) : [];
}

export function controlLinesOf(claim: Claim, facts: readonly Fact[]): Fact[] {
  const held = facts.filter(
    (fact) =>
      fact.owner === "controlLine" &&
      isOfKind(claim.figure, fact) &&
      isOfPlace(claim, fact) &&
      claim.scope.batch?.test(fact.batch ?? ""),
  );
  return ofYear(claim, held);
}

function isPartner({ partner: said }: Claim, { partner: held }: Fact): boolean {
  if (!said || !held) return true;
  const [from, to] = held;
  return (
    (from <= said.value && said.value <= to) ||
    states(said, to, leewayOf(said.kind, to))
  );
}

function isStatedBy({ figure }: Claim, fact: Fact): boolean {
  return states(figure, fact.value, leewayOf(fact.kind, fact.value));
}

/** 两年都在640分以上 has to hold in each year, and to be close in only one. */
function isBoundOf(
  claim: Claim,
  ids: readonly string[],
  facts: readonly Fact[],
): boolean {
  const { scope, figure } = claim;
  if (figure.hedge !== "above" && figure.hedge !== "below") return false;
  const years = scope.years.length > 0 ? scope.years : "any";
  const lines = linesOfCollege(
    { ...claim, scope: { ...scope, years } },
    ids,
    facts,
  );
  return (
    lines.some((fact) => isStatedBy(claim, fact)) &&
    lines.every(
      ({ value }) => value > figure.value === (figure.hedge === "above"),
    )
  );
}

function holdsForColleges(claim: Claim, facts: readonly Fact[]): boolean {
  const { scope, figure } = claim;
  const holds = (ids: readonly string[] | "any", years = scope.years) =>
    linesOfCollege({ ...claim, scope: { ...scope, years } }, ids, facts).some(
      (fact) => isStatedBy(claim, fact) && isPartner(claim, fact),
    );

  if (figure.isInRange)
    return holds(scope.isGroup ? "any" : scope.colleges.flat());
  // One figure for several colleges or years must be true of each.
  const listed =
    scope.years === "any" &&
    /都|均[是为在]|一直|连续|常年|(?:稳定|保持|维持)在/.test(claim.lead)
      ? DATA_YEARS
      : scope.years;
  const years =
    listed === "any" || listed.length === 0
      ? [listed]
      : listed.map((year) => [year]);
  return (
    scope.colleges.length > 0 &&
    scope.colleges.every(
      (ids) =>
        years.every((year) => holds(ids, year)) || isBoundOf(claim, ids, facts),
    )
  );
}

function holdsForCandidate(claim: Claim, facts: readonly Fact[]): boolean {
  const { scope, sentence } = claim;
  const mayBeAnybody =
    scope.owners.includes("table") || SUPPOSES.test(sentence);
  return facts.some(
    (fact) =>
      (fact.owner === "candidate" ||
        (fact.owner === "table" && mayBeAnybody)) &&
      isOfKind(claim.figure, fact) &&
      isOfPlace(claim, fact) &&
      (fact.year === undefined ||
        scope.years === "any" ||
        scope.years.includes(fact.year) ||
        (fact.year === LATEST_YEAR && !namesYear(claim))) &&
      isStatedBy(claim, fact) &&
      isPartner(claim, fact),
  );
}

/** A figure from the knowledge base may be repeated, but never as a college's or the candidate's. */
function holdsInGeneral(claim: Claim, facts: readonly Fact[]): boolean {
  const { scope, sentence, near, lead } = claim;
  const isPersonal =
    near.some(({ type }) => type === "candidate" || type === "controlLine") &&
    !/满分|[考省]总分|加分/.test(lead);
  const isAboutCollege =
    claim.isCollegeNamed ||
    (scope.colleges.length > 0 && !GENERALISES.test(sentence));
  const held = facts.filter(
    (fact) =>
      fact.owner === "general" &&
      isOfKind(claim.figure, fact) &&
      isOfPlace(claim, fact),
  );
  // A province with a figure of its own does not take the usual one.
  const own = near.some(({ type }) => type === "province")
    ? held.filter(({ provinceCode }) => provinceCode)
    : [];
  return (
    !isPersonal &&
    !isAboutCollege &&
    (own.length > 0 ? own : held).some((fact) => isStatedBy(claim, fact))
  );
}

/** Before any college is named, a major is that of the one college whose majors are on a card. */
export function placeMajor(claim: Claim, facts: readonly Fact[]): Claim {
  const { scope } = claim;
  if (scope.colleges.length > 0 || !scope.majors) return claim;
  const ids = uniq(
    facts.flatMap(({ major, collegeId }) => (major && collegeId) || []),
  );
  return ids.length === 1
    ? { ...claim, scope: { ...scope, colleges: [ids] } }
    : claim;
}

/** Whether a fact of the claim's owner, year and kind has its figure. */
export function isSupported(claim: Claim, facts: readonly Fact[]): boolean {
  const { owners } = claim.scope;
  return (
    (owners.includes("college") && holdsForColleges(claim, facts)) ||
    (owners.includes("candidate") && holdsForCandidate(claim, facts)) ||
    (owners.includes("controlLine") &&
      controlLinesOf(claim, facts).some((fact) => isStatedBy(claim, fact))) ||
    holdsInGeneral(claim, facts)
  );
}
