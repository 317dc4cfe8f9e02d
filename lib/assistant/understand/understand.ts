import omit from "lodash/omit";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";

import { provinceOf } from "@/lib/admission/provinces";
import { CONFIDENT, type QaSearch } from "@/lib/knowledge/qa-search";

import type { Context } from "../context";
import type { Intent, Question, Wishes } from "../question";
import { WISH_TOPICS } from "../wishes";
import { readAspect } from "./aspects";
import { completeCandidate, readCandidate } from "./candidate";
import { clean } from "./clean";
import { carryColleges, readColleges } from "./colleges";
import { settleEverydayWords } from "./everyday";
import { markFigures } from "./figures";
import { continueIntent, isFragment, restoreSubject } from "./follow-up";
import { readIntent } from "./intent";
import type { Lexicon } from "./lexicon";
import { readMood } from "./mood";
import { readPlaces } from "./places";
import { segment } from "./segment";
import { readFields, readWishes } from "./stated-wishes";
import { markUnlistedNames } from "./unlisted-names";
import { shapeOf, termsOf, type Word } from "./words";

interface Purpose {
  intent: Intent;
  /** How the message leans on the last question: it amends it, or borrows its colleges or its majors. */
  leaning?: "amends" | "colleges" | "majors";
}

function readPurpose(
  text: string,
  shape: string,
  { previous, report }: Context,
  searchQa: QaSearch,
): Purpose {
  const mood = readMood(clean(text));
  if (mood === "crisis" || (mood === "smallTalk" && !/[CMSR]/.test(shape)))
    return { intent: mood };

  const continued =
    previous && isFragment(shape, previous)
      ? continueIntent(shape, previous)
      : undefined;
  if (continued) return { intent: continued, leaning: "amends" };

  const restored = previous && restoreSubject(shape, previous);
  const [match] = searchQa(text, { limit: 1 });
  const intent = readIntent({
    shape: restored ?? shape,
    hasList:
      report !== undefined ||
      previous?.intent === "recommend" ||
      previous?.intent === "report",
    knowledge: match
      ? match.confidence >= CONFIDENT
        ? "sure"
        : "maybe"
      : "none",
  });
  // 考砸了，480能上什么 is best comforted by its answer.
  if (mood === "distress" && (intent === "offTopic" || intent === "policy"))
    return { intent: mood };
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

const LISTS: readonly Intent[] = ["recommend", "collegeList", "report"];

/** Wishes last while the talk stays on lists of colleges, until they are taken back or replaced. */
function carryWishes(stated: Wishes, earlier: Wishes, shape: string): Wishes {
  const dropped = Object.entries(WISH_TOPICS).flatMap(([topic, keys]) =>
    new RegExp(`不限${topic}|${topic}不限`).test(shape) ? keys : [],
  );
  const movesOn =
    stated.places || stated.home || /(省外|外省|出省)也/.test(shape);
  return {
    ...omit(
      earlier,
      dropped,
      movesOn ? ["places", "home"] : [],
      /民办也/.test(shape) ? ["ownership"] : [],
    ),
    ...stated,
  };
}

function readWords(text: string, lexicon: Lexicon, today: Date): Word[] {
  return settleEverydayWords(
    markFigures(
      markUnlistedNames(segment(clean(text), lexicon), lexicon),
      today,
    ),
  );
}

export function understand(
  text: string,
  context: Context,
  lexicon: Lexicon,
  searchQa: QaSearch,
): Question {
  const { previous, profile, today } = context;
  const words = readWords(text, lexicon, today);
  const shape = shapeOf(words);
  const { intent, leaning } = readPurpose(text, shape, context, searchQa);

  const knowsHome =
    (previous?.candidate.provinceCode ?? profile?.provinceCode) !== undefined;
  const expectsWish =
    intent === "collegeList" ||
    (LISTS.includes(intent) && knowsHome && !/[TSR]/.test(shape));
  const places = readPlaces(words, expectsWish ? "wished" : "home");
  const isAside =
    intent === "offTopic" || intent === "crisis" || intent === "smallTalk";
  const stated = isAside ? {} : readCandidate(words, places.homeCode);
  const candidate = completeCandidate(
    stated,
    intent,
    leaning !== undefined,
    context,
  );

  const subject = isAside ? [] : words;
  const question: Question = {
    text,
    intent,
    aspect: readAspect(intent, shape),
    candidate,
    years: uniq(termsOf(subject, "year").map(({ value }) => value)),
    ...readColleges(subject, candidate.provinceCode),
    fields: readFields(subject).wanted,
    wishes:
      LISTS.includes(intent) || (intent === "cutoff" && !shape.includes("C"))
        ? readWishes(words, places)
        : {},
  };
  if (!previous) return question;

  const staysOnList =
    intent !== "collegeList" &&
    LISTS.includes(intent) &&
    previous.intent === "recommend" &&
    !stated.provinceCode;
  if (leaning === "amends" || staysOnList)
    question.wishes = carryWishes(question.wishes, previous.wishes, shape);

  const adds = intent === "compare" && !/C.*C|M.*M/.test(shape);
  if (leaning && leaning !== "majors" && !LISTS.includes(intent))
    Object.assign(question, carryColleges(question, previous, adds));
  if (
    (leaning || staysOnList) &&
    !/不限专业|(哪些|什么|啥|哪个|各)专业/.test(shape)
  ) {
    const keepsFields =
      question.fields.length === 0 || (adds && question.colleges.length === 0);
    question.fields = uniqBy(
      [...(keepsFields ? previous.fields : []), ...question.fields],
      "name",
    );
  }
  if (leaning === "amends" && intent === previous.intent) {
    if (question.years.length === 0) question.years = previous.years;
    if (!LISTS.includes(intent) || !question.aspect)
      question.aspect = previous.aspect;
    // The knowledge base is searched by wording, so 那河北呢 takes the wording of the last question.
    const { provinceCode } = previous.candidate;
    if (intent === "policy")
      question.text = provinceCode
        ? previous.text.replace(provinceOf(provinceCode).name, "")
        : previous.text;
  }
  return question;
}
