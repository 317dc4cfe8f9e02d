import type { Answer, Standing } from "@/lib/assistant/answer";
import type { Candidate, Question } from "@/lib/assistant/question";

import { factsOfCard } from "./facts";
import type { Claim } from "./guard/claim";
import type { Fact } from "./guard/fact";
import { isTrueGap } from "./guard/gaps";
import { readTokens } from "./guard/mentions";
import { toPlain } from "./guard/plain";
import { readClaims } from "./guard/read-claims";
import { NO_SCOPE, type Scope } from "./guard/scope";
import { isSupported } from "./guard/support";
import type { Reference } from "./reference";

/** What a reader takes an answer to be about before it names anything. */
export function scopeOf({
  colleges,
  fields,
  years,
}: Pick<Question, "colleges" | "fields" | "years">): Scope {
  const named = colleges.map(({ id }) => [id]);
  return {
    owners: colleges.length > 0 ? ["college"] : [],
    colleges: named,
    recent: named,
    majors:
      colleges.length > 0 && fields.length > 0
        ? fields.map(({ name }) => name)
        : undefined,
    years: years.length === 1 ? years : [],
  };
}

/** A figure that our own text gives and no card does: the span of a college's fees, or a rule's number. */
function factOfOwnText({ figure: { kind, value }, scope, near }: Claim): Fact {
  const [collegeId] = scope.colleges.flat();
  const year = scope.years === "any" ? undefined : scope.years[0];
  if (collegeId && String(scope.owners) === "college")
    return {
      owner: "college",
      kind,
      value,
      collegeId,
      year,
      major: scope.majors?.[0],
      plan: scope.plan,
    };
  const province = near.findLast((mention) => mention.type === "province");
  return { owner: "general", kind, value, provinceCode: province?.code };
}

/** Gathers the facts behind one answer. Nothing that a model wrote is ever added. */
export function createEvidence(
  { lexicon, planYear }: Pick<Reference, "lexicon" | "planYear">,
  candidate: Candidate,
  today: Date,
) {
  const facts: Fact[] = [];
  const standings = new Map<string, Standing>();
  const heldMajors = new Set<string>();
  const vocabulary = { lexicon, heldMajors, thisYear: today.getFullYear() };
  if (candidate.score !== undefined)
    facts.push({ owner: "candidate", kind: "score", value: candidate.score });
  if (candidate.rank !== undefined)
    facts.push({ owner: "candidate", kind: "rank", value: candidate.rank });

  function addOwnText(text: string, opening: Scope) {
    let scope = opening;
    for (const sentence of text.split(/(?<=[。！？\n])/)) {
      const read = readClaims(toPlain(sentence), scope, vocabulary);
      scope = read.scope;
      // A figure that a card holds is never added again, so a misreading cannot hand it to another owner.
      const isKnown = ({ figure }: Claim) =>
        facts.some(
          ({ value, owner }) => value === figure.value && owner !== "general",
        );
      const fresh = read.claims.filter(
        (claim) =>
          !isKnown(claim) &&
          !isSupported(claim, facts) &&
          !isTrueGap(claim, facts),
      );
      facts.push(...fresh.map(factOfOwnText));
    }
  }

  function addFacts(more: readonly Fact[]) {
    for (const fact of more) {
      facts.push(fact);
      if (fact.major) heldMajors.add(fact.major.replace(/\(.*/, ""));
    }
  }

  const unread: Parameters<typeof addOwnText>[] = [];

  return {
    /** Our own text is read only now, so that the model call does not wait for it. */
    get facts() {
      for (const own of unread.splice(0)) addOwnText(...own);
      return facts;
    },
    vocabulary,
    standings,
    addFacts,

    /** A figure that the user typed describes the candidate and nobody else. */
    addTyped(text: string) {
      for (const token of readTokens(toPlain(text), vocabulary)) {
        const isNew =
          token.type === "figure" &&
          token.value !== candidate.score &&
          token.value !== candidate.rank;
        if (isNew)
          facts.push({
            owner: "candidate",
            kind: token.kind,
            value: token.value,
            isTyped: true,
          });
      }
    },

    addAnswer(
      { text, cards }: Pick<Answer, "text" | "cards">,
      opening = NO_SCOPE,
    ) {
      addFacts(cards.flatMap((card) => factsOfCard(card, candidate, planYear)));
      unread.push([text, opening]);
      for (const { college, major, standing, note } of cards.flatMap((card) =>
        card.kind === "colleges" ? card.rows : [],
      )) {
        if (standing && !major) standings.set(college.id, standing);
        if (note)
          unread.push([
            note,
            scopeOf({ colleges: [college], fields: [], years: [] }),
          ]);
      }
    },
  };
}
