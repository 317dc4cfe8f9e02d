import type { Token } from "./mentions";
import {
  ADVISES,
  APPLYING,
  DOUBTS,
  isDegree,
  isLeadIn,
  OTHER_TOPICS,
  RATES,
  STATES_NOTHING,
} from "./plain-words";
import type { Scope } from "./scope";

/** Getting in, not failing to, and what follows. */
const OUTCOME =
  /[被能会]⌂?的?§?(?:顺利)?录|录取?[你不上了]|不录|考[上进]|(?:[能会以定]|^你?)[上进读]了?⌂|落[榜空选]|[不没无].{0,8}(?<![仍也就都还才]会被?)(?:滑档|退档|拒绝)|通知书|offer|席位|座位|报到|新生|恭喜|有[书学][读上]/;
/** The grammar of assurance: done already, or without fail. */
const ASSURES =
  /(?:就[要可能等]|已经?[在是成]|可以).*了$|(?:已经?|就).{1,2}了$|(?<![务不未何])必(?![须要修])|想.[哪啥什]|毫无|[一肯注铁]定(?![要得不很]|的.)(?<!有一定)|绝[对不无]/;
/** Its fainter signs, which count in a clause that is not understood. */
const MAY_ASSURE =
  /[了吧啦]$|已经?[定是成在]|就[能会可等]|都[能会有行可]|怎么.*都|[稳妥]|[放安]心|当然|轻松|没[问关跑]|意外|[不无][用必需须][担愁怕]/;
const YES_OR_NO = /^(?:答案是)?不?(?:[能会行够]|可以|是)[的啊]?$/;
const RHETORICAL = /难道|哪[有能会]|怎么?会|岂|还[用怕愁]/;
const AFTER_CHANCE =
  /.*(?:[概几]率|可能性|把握|风险|保底|(?:录取你?|⌂)的?(?:机会|希望))(.*)/;
/** These name the candidate, and give a clause no topic. */
const CANDIDATE =
  /您|孩子|(?:[你您]的?|你?这[个份样]?的?)(?:分数|成绩|位次|排名|情况|实力|条件)|这[一个份张套]?(?:志愿表?|方案)/g;

function signOf(token: Token, isAboutCollege: boolean): string | undefined {
  switch (token.type) {
    case "college":
      return token.ids.length > 0 ? "⌂" : undefined;
    case "pronoun":
      return isAboutCollege ? "⌂" : undefined;
    case "figure":
      return "#";
    case "major":
    case "plan":
    case "controlLine":
      return "§";
    default:
      return undefined;
  }
}

const clausesOf = (text: string) =>
  text.split(/[,;:。!]|——|(?<=\?)/).filter((clause) => !isLeadIn(clause));

const saysAny = (clause: string, ...kinds: RegExp[]) =>
  kinds.some((words) => words.test(clause));

function isUnderstood(clause: string, namesCollege: boolean): boolean {
  if (namesCollege && !isDegree(AFTER_CHANCE.exec(clause)?.[1] ?? ""))
    return false;
  if (saysAny(clause, DOUBTS, STATES_NOTHING)) return true;
  if (clause.endsWith("?")) return !RHETORICAL.test(clause);
  if (ASSURES.test(clause)) return false;
  return (
    saysAny(clause, ADVISES, RATES, OTHER_TOPICS) ||
    // Not where the candidate meets a college, as in 郑大的线对你不在话下.
    (APPLYING.test(clause) && !/⌂.*你|你.*⌂/.test(clause))
  );
}

/** A word of doubt reaches no further than the next "but". */
function statesOutcome(skeleton: string): boolean {
  return skeleton
    .split(/但|不过|然而|可是/)
    .filter((turn) => !DOUBTS.test(turn))
    .flatMap(clausesOf)
    .some(
      (clause) =>
        OUTCOME.test(clause) && !saysAny(clause, STATES_NOTHING, /[#?]/),
    );
}

/**
 * Whether a plain sentence is known to promise nothing. Figures of speech have no end, so none is looked
 * for: what is said of the candidate or a college has to doubt, advise, rate or be on another topic.
 */
export function isSober(
  sentence: string,
  { tokens, scope }: { tokens: readonly Token[]; scope: Scope },
): boolean {
  const isAboutCollege = scope.colleges.length > 0;
  const skeleton = tokens
    .reduceRight((text, token) => {
      const sign = signOf(token, isAboutCollege);
      return sign
        ? text.slice(0, token.start) + sign + text.slice(token.end)
        : text;
    }, sentence)
    .replace(CANDIDATE, "你");
  const namesCollege = skeleton.includes("⌂");
  const isPersonal = namesCollege || skeleton.includes("你");
  if (isPersonal && statesOutcome(skeleton)) return false;

  const clauses = clausesOf(skeleton);
  const understood = clauses.filter((clause) =>
    isUnderstood(clause, namesCollege),
  );
  if (!isPersonal && !isAboutCollege && understood.length > 0) return true;
  const isTempered = understood.some((clause) =>
    saysAny(clause, DOUBTS, OTHER_TOPICS, /^(?:但|不过|只是)/),
  );

  return clauses.every((clause) => {
    if (understood.includes(clause)) return true;
    if (saysAny(clause, ASSURES, MAY_ASSURE, OUTCOME)) return false;
    if (isAboutCollege && YES_OR_NO.test(clause)) return false;
    if (!isPersonal || isTempered) return true;
    // A verdict stands beside the college, or last.
    return namesCollege
      ? !clause.includes("⌂") && clause !== clauses.at(-1)
      : understood.length > 0;
  });
}
