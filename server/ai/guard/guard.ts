import type { Standing } from "@/lib/assistant/answer";

import type { Claim } from "./claim";
import { comparesWrongly, misjudgesBudget } from "./comparisons";
import type { Fact } from "./fact";
import { isRuleOfThumb, isTrueGap } from "./gaps";
import { createBoldMender, createTableReader, disarm } from "./markdown";
import type { Vocabulary } from "./mentions";
import { isSober } from "./outlook";
import { toPlain } from "./plain";
import { promisesAdmission } from "./promises";
import { readClaims } from "./read-claims";
import { isMisplaced } from "./relations";
import { carryOver, type Scope } from "./scope";
import { createSentenceSplitter } from "./sentences";
import { isSupported, placeMajor } from "./support";
import { overrates } from "./verdicts";

/** What the guard checks against. It may grow while the model writes, as tools are called. */
export interface Evidence {
  readonly facts: readonly Fact[];
  /** Where the candidate stands, by college id. */
  readonly standings: ReadonlyMap<string, Standing>;
  readonly vocabulary: Vocabulary;
}

type Ruling = { type: "text"; text: string } | { type: "withheld" };

/** The model is told to write Chinese, which is all that the guard reads. Names and terms are shorter than this. */
const ENGLISH = /hundred|thousand|(?:\b[a-z][a-z']*[ ,]+){2}[a-z]/i;

/** Only a model that is stuck in a loop writes more, and reading it would hold up every other stream. */
const LONGEST_SENTENCE = 600;

function holds(claim: Claim, closing: Scope, facts: readonly Fact[]): boolean {
  if (isSupported(claim, facts)) return !isMisplaced(claim, closing, facts);
  return isTrueGap(claim, facts) || isRuleOfThumb(claim);
}

function agreesWith(
  { facts, standings }: Evidence,
  read: ReturnType<typeof readClaims>,
): boolean {
  const claims = read.claims.map((claim) => placeMajor(claim, facts));
  const comparisons = read.comparisons.map((claim) => placeMajor(claim, facts));
  return (
    claims.every((claim) => holds(claim, read.scope, facts)) &&
    !comparisons.some((claim) => comparesWrongly(claim, facts)) &&
    ![...claims, ...comparisons].some((claim) =>
      misjudgesBudget(claim, facts),
    ) &&
    !read.remarks.some((remark) => overrates(...remark, standings))
  );
}

/** Checks a model's text a sentence at a time. `opening` is what the question was about. */
export function createGuard(evidence: Evidence, opening: Scope) {
  const splitter = createSentenceSplitter();
  const readTable = createTableReader();
  const mendBold = createBoldMender();
  // Follows only what was shown, since that is all that the reader has to go by.
  let scope = opening;
  let isCollegeHidden = false;

  function rule(sentence: string): Ruling[] {
    if (sentence.length > LONGEST_SENTENCE) return [{ type: "withheld" }];
    const text = disarm(mendBold(readTable(sentence)));
    const plain = toPlain(text);
    const read = readClaims(plain, scope, evidence.vocabulary);
    const isSound =
      !ENGLISH.test(text) &&
      !promisesAdmission(plain) &&
      isSober(plain, read) &&
      // After a withheld sentence about another college, 它 would point at the wrong one.
      !(isCollegeHidden && read.leansOnContext) &&
      agreesWith(evidence, read);

    if (!isSound) {
      isCollegeHidden ||=
        String(read.scope.colleges) !== String(scope.colleges);
      return [
        { type: "withheld" },
        ...(text.endsWith("\n") ? [{ type: "text", text: "\n" } as const] : []),
      ];
    }
    if (read.scope.colleges !== scope.colleges) isCollegeHidden = false;
    const hasFigures = read.claims.length > 0;
    scope = carryOver(scope, read.scope, {
      isHeading: !hasFigures && !/[。!]$/.test(plain),
      hasFigures,
      endsLine: text.endsWith("\n"),
    });
    return text ? [{ type: "text", text }] : [];
  }

  return {
    push: (chunk: string): Ruling[] => splitter.push(chunk).flatMap(rule),

    /** Rules on the last sentence. One that was cut short is dropped, as its end could change its meaning. */
    finish({ isCut = false } = {}): Ruling[] {
      const rest = splitter.drain();
      return isCut && !/[。！？][”*]*$/.test(rest) ? [] : rule(rest);
    },
  };
}
