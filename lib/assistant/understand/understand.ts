import uniq from "lodash/uniq";

import type { QaSearch } from "@/lib/knowledge/qa-search";

import type { Context } from "../context";
import { searchBothWays, SURE } from "../knowledge";
import type { Intent, Question } from "../question";
import { readAspect } from "./aspects";
import { completeCandidate, hasFigure, readCandidate } from "./candidate";
import { carryOver, type Leaning } from "./carry";
import { clean } from "./clean";
import { readColleges } from "./colleges";
import { ASKS_ADVICE, ASKS_IMPRESSION, POLICY_TOPIC } from "./cues";
import { settleEverydayWords } from "./everyday";
import { markFigures } from "./figures";
import {
  continueIntent,
  isFragment,
  LISTS,
  nameOrdinal,
  restoreSubject,
} from "./follow-up";
import { readIntent } from "./intent";
import type { Lexicon } from "./lexicon";
import { readMood } from "./mood";
import { provinceOfLocalCollege, readPlaces } from "./places";
import { residue } from "./residue";
import { segment } from "./segment";
import { readFields, readWishes } from "./stated-wishes";
import { markUnlistedNames } from "./unlisted-names";
import { gistOf, shapeOf, termsOf, type Word } from "./words";

const ASIDES: readonly Intent[] = [
  "crisis",
  "distress",
  "smallTalk",
  "offTopic",
];

function readWords(text: string, lexicon: Lexicon, today: Date): Word[] {
  return settleEverydayWords(
    markFigures(
      markUnlistedNames(segment(clean(text), lexicon), lexicon),
      today,
    ),
  );
}

function readPurpose(
  { text, gist }: Pick<Question, "text" | "gist">,
  shape: string,
  { previous, profile, report }: Context,
  searchQa: QaSearch,
): { intent: Intent; leaning?: Leaning } {
  const mood = readMood(clean(text));
  if (mood === "crisis" || (mood === "smallTalk" && !/[CMSR]/.test(shape)))
    return { intent: mood };

  const continued =
    previous && isFragment(shape, previous)
      ? continueIntent(shape, previous)
      : undefined;
  if (continued) return { intent: continued, leaning: "amends" };

  const restored = previous && restoreSubject(shape, previous);
  const [match] = searchBothWays(searchQa, { text, gist });
  const knowledge = match
    ? match.confidence >= SURE
      ? "sure"
      : "maybe"
    : "none";
  const intent = readIntent({
    shape: restored ?? shape,
    hasList:
      report !== undefined ||
      previous?.intent === "recommend" ||
      previous?.intent === "report",
    knowsFigure: profile !== undefined || hasFigure(previous?.candidate ?? {}),
    knowledge,
  });
  // 考砸了，480能上什么 and 考砸了要复读吗 are best comforted by their answers.
  const asksNothing =
    intent === "offTopic" ||
    (intent === "recommend" &&
      !shape.includes("P") &&
      !ASKS_ADVICE.test(shape)) ||
    (intent === "policy" &&
      !(
        knowledge !== "none" &&
        (POLICY_TOPIC.test(shape) || /滑档|志愿|专业|录取|档案/.test(shape))
      ));
  if (mood === "distress" && asksNothing) return { intent: mood };
  return {
    intent,
    leaning:
      restored === undefined
        ? undefined
        : restored.startsWith("C")
          ? "colleges"
          : "majors",
  };
}

export function understand(
  text: string,
  given: Context,
  lexicon: Lexicon,
  searchQa: QaSearch,
): Question {
  // A thank-you does not end the subject.
  const previous = given.previous?.interrupted ?? given.previous;
  const context = { ...given, previous };
  const words = readWords(
    previous ? nameOrdinal(text, previous) : text,
    lexicon,
    context.today,
  );
  const shape = shapeOf(words);
  const gist = POLICY_TOPIC.test(shape) ? gistOf(words) : undefined;
  const { intent, leaning } = readPurpose(
    { text, gist },
    shape,
    context,
    searchQa,
  );
  if (ASIDES.includes(intent)) {
    const candidate = completeCandidate({}, intent, false, context);
    return {
      text,
      intent,
      candidate,
      years: [],
      colleges: [],
      fields: [],
      wishes: {},
      ambiguities: [],
      interrupted: previous,
    };
  }

  const knowsHome =
    (previous?.candidate.provinceCode ?? context.profile?.provinceCode) !==
    undefined;
  const expectsWish =
    intent === "collegeList" ||
    (LISTS.includes(intent) && knowsHome && !/[TSR]/.test(shape));
  const places = readPlaces(words, expectsWish ? "wished" : "home");
  const candidate = completeCandidate(
    readCandidate(
      words,
      places.homeCode ??
        (knowsHome ? undefined : provinceOfLocalCollege(words)),
    ),
    intent,
    leaning !== undefined,
    context,
  );
  const scores = uniq(termsOf(words, "score").map(({ value }) => value));
  // Whatever else is asked of a college is something that the data does not hold.
  const asksSomethingElse =
    intent === "college" && residue(shape, ASKS_IMPRESSION).length > 2;

  const question: Question = {
    text,
    gist,
    intent,
    aspect:
      readAspect(intent, shape) ?? (asksSomethingElse ? "notHeld" : undefined),
    candidate,
    otherScores:
      intent === "rank" && scores.length > 1
        ? scores.filter((score) => score !== candidate.score).slice(0, 3)
        : undefined,
    years: uniq(termsOf(words, "year").map(({ value }) => value)),
    ...readColleges(words, candidate.provinceCode),
    fields: readFields(words).wanted,
    wishes:
      LISTS.includes(intent) || (intent === "cutoff" && !shape.includes("C"))
        ? readWishes(words, places)
        : {},
  };
  return previous ? carryOver(question, previous, shape, leaning) : question;
}
