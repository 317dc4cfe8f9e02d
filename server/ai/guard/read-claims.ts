import type { Claim } from "./claim";
import { type Clause, splitClauses } from "./clauses";
import { kindCompared, readComparison } from "./comparisons";
import type { Figure } from "./figures";
import { addsTo, dealOut } from "./lists";
import {
  type Mention,
  readTokens,
  type Token,
  type Vocabulary,
} from "./mentions";
import { isOwner, ownersOf, partnerOf } from "./owners";
import { narrow, type Scope } from "./scope";

/** The candidate in 郑大比你高 is no subject, so the next clause is still about 郑大. */
const MAKES_OBJECT =
  /(?:[对比于离距给和与跟帮按以出过]|适合|建议|推荐|领先|落后)$/;
/** 601分（2024年）, 601分的郑大 and 601分，这是郑大的线 name the owner afterwards. */
const NAMES_AFTERWARDS =
  /^(?:左右)?(?:\(|的|,?[这那]?(?:正好|刚好|恰好|[就也才正])*(?:是|为|即|等于|出现在|属于|压着?|踩着?))$/;

const isCollege = ({ type }: Token) => type === "college" || type === "pronoun";
const isMention = (token: Token): token is Mention => token.type !== "figure";

/** What the clause after an object goes back to. 武大比郑大难考 goes on about 武大, while 推荐郑大 turns to 郑大. */
function subjectOf(
  { owners, colleges, majors }: Scope,
  lead: string,
  object: Mention,
): Partial<Scope> {
  if (
    owners.includes("college") &&
    /(?:[比于与和]|超过|高出)$/.test(lead) &&
    !/[至对关由]于$/.test(lead)
  )
    return { owners, colleges, majors };
  const isNewTopic =
    object.type !== "candidate" &&
    /(?:建议|推荐|适合|[至对关由]于)$/.test(lead);
  return owners.length > 0 && !isNewTopic ? { owners } : {};
}

/** The mentions that follow a figure and name it, unless they have a figure of their own. */
function namedAfterwards(
  sentence: string,
  figure: Figure,
  clauses: readonly Clause[],
): Mention[] {
  const clause = clauses.find(({ tokens }) =>
    tokens.some(({ start }) => start >= figure.end),
  );
  const later = clause?.tokens.filter(({ start }) => start >= figure.end) ?? [];
  const link = sentence.slice(figure.end, later[0]?.start ?? 0);
  if (!NAMES_AFTERWARDS.test(link)) return [];
  if (link.endsWith("的"))
    return later
      .slice(0, 1)
      .filter(isMention)
      .filter(({ type }) => type !== "year");
  const end = link.endsWith("(")
    ? sentence.indexOf(")", figure.end)
    : sentence.length;
  const named = later.filter(({ start }) => start < end);
  return named.every(isMention) ? named : [];
}

/** Reads a plain sentence in the scope that the text before it left. */
export function readClaims(
  sentence: string,
  carried: Scope,
  vocabulary: Vocabulary,
) {
  const tokens = readTokens(sentence, vocabulary);
  const clauses = splitClauses(tokens, sentence.length);
  const claims: Claim[] = [];
  /** The clauses that point at a college, each with its scope. */
  const remarks: [clause: string, scope: Scope][] = [];
  const comparisons: Claim[] = [];
  let scope = carried;
  let outsideAside: Scope | undefined;
  let subject: Partial<Scope> | undefined;

  /** Back from an aside or an object to what the sentence is about. */
  function resume() {
    scope = {
      ...(outsideAside?.colleges.length
        ? outsideAside
        : { ...scope, owners: (outsideAside ?? scope).owners }),
      ...subject,
    };
    outsideAside = subject = undefined;
  }

  function isPassedOver(mention: Mention, clause: Clause): boolean {
    const earlier = tokens.filter(({ end }) => end <= mention.start);
    if (mention.type === "line")
      return (
        earlier.findLast(
          (token) => isCollege(token) || token.type === "controlLine",
        )?.type === "controlLine"
      );
    if (mention.type === "pronoun")
      return (
        mention.refersTo === "several" && earlier.filter(isCollege).length === 1
      );
    // A major that is only praised in passing does not own the figures of later clauses.
    const isTopic = /^[类)]?(?:专业|方面)?(?:的话)?(?:[,:。]|$)/.test(
      sentence.slice(mention.end),
    );
    return (
      mention.type === "major" &&
      !isTopic &&
      clause.tokens.every(isMention) &&
      !kindCompared(sentence.slice(clause.start, clause.end))
    );
  }

  for (const clause of clauses) {
    if (clause.isAside) outsideAside ??= scope;
    else resume();
    const near: Mention[] = [];

    for (const token of clause.tokens) {
      const lead = sentence.slice(clause.start, token.start);
      if (isMention(token)) {
        if (isPassedOver(token, clause)) continue;
        const last = near.at(-1);
        const isListed = last !== undefined && addsTo(last, token, sentence);
        if (isOwner(token) && !isListed && MAKES_OBJECT.test(lead))
          subject ??= subjectOf(scope, lead, token);
        scope = narrow(scope, token, isListed);
        near.push(token);
        continue;
      }

      const afterwards = namedAfterwards(sentence, token, clauses);
      const claim: Claim = {
        figure: token,
        scope: afterwards.reduce(
          (narrowed, mention) => narrow(narrowed, mention),
          scope,
        ),
        sentence,
        lead,
        rest: sentence.slice(token.end, clause.end),
        near: [...near, ...afterwards],
        isCollegeNamed: [
          ...tokens.filter(({ start }) => start < clause.end),
          ...afterwards,
        ].some(isCollege),
        isCollegeInSentence: tokens.some(isCollege),
      };
      const owners = ownersOf(claim);
      claim.scope = { ...claim.scope, owners };
      claims.push({ ...claim, partner: partnerOf(claim, claims.at(-1)) });
      if (afterwards.length === 0) scope = { ...scope, owners };
      // 今年 in 你今年600分 dates that score and nothing after it.
      if (scope.isYearRelative && owners.includes("candidate"))
        scope = { ...scope, years: [], isYearRelative: false };
    }
    const text = sentence.slice(clause.start, clause.end);
    if (near.some(isCollege)) remarks.push([text, { ...scope, ...subject }]);
    if (clause.tokens.every(isMention))
      comparisons.push(...readComparison(sentence, clause, { scope, near }));
  }

  resume();
  return {
    claims: dealOut(claims),
    comparisons,
    remarks,
    tokens,
    scope,
    leansOnContext: tokens.find(isCollege)?.type === "pronoun",
  };
}
