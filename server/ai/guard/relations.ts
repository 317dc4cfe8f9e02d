import type { Claim } from "./claim";
import type { Fact } from "./fact";
import { leewayOf } from "./figures";
import type { Scope } from "./scope";
import { controlLinesOf, linesOfCollege } from "./support";

const NOT = "(?<![不没未难否][^,;]{0,2})";
const EQUATES = new RegExp(
  `${NOT}(?:就是|即是|一样|相同|一致|持平|差不多|接近|相近)`,
);
const CLEARS = new RegExp(
  `${NOT}(?:达到|超过|超出|高于|高出|过了|过线|比[^,;你]{1,24}(?:(?<![最偏较很])高|靠前)|够|(?:能|可以)[上进录被考])(?![^,;]*[吗?])`,
);
/** The candidate's figure as the object: 郑大的线高于500分. */
const LINE_IS_HIGHER = /(?:高于|超过|高出|高过|不止)(?:你\p{L}{0,3}的)?$/u;
const LINE_IS_LOWER = /(?:低于|不到|不足)(?:你\p{L}{0,3}的)?$/u;

const IS_THE_LINE =
  /(?:线|最低分|最低位次)(?:正好|刚好|恰好|[就也正])*[是为](?:你\p{L}{0,3}的)$/u;
const WARNS =
  /[不没难差低高悬远冲别但而却]|风险|落后|靠后|无法|很小|渺茫|距离|误|虽|\d\D+\d/;
const DENIES_RUMOUR =
  /^.{0,8}[”"]这?[的种个](?:说法|传言),?[并是]?(?:不(?!错)|没有?[依根]据|错)/;
const SUBJECT_SCORE = /语文|数学|英语|外语|化学|生物|单科/;

const nearness = ({ kind, value }: Fact) => 4 * leewayOf(kind, value);

/** What a sentence says of a line, given how far the candidate's figure is ahead of it. */
function relationOf({
  figure,
  sentence,
  lead,
}: Claim): ((ahead: number, line: Fact) => boolean) | undefined {
  if (DENIES_RUMOUR.test(sentence.slice(figure.end))) return undefined;
  if (LINE_IS_HIGHER.test(lead)) return (ahead) => ahead < 0;
  if (LINE_IS_LOWER.test(lead)) return (ahead) => ahead > 0;
  if (IS_THE_LINE.test(lead)) return (ahead) => ahead === 0;
  if (EQUATES.test(sentence))
    return (ahead, line) => Math.abs(ahead) <= nearness(line);
  if (figure.kind === "fee") return undefined;
  if (CLEARS.test(sentence.slice(figure.end))) return (ahead) => ahead >= 0;
  // However it is worded, a figure far short of a line may stand beside it only with a word of warning.
  return WARNS.test(sentence.replace(/20\d\d年/g, "")) ||
    SUBJECT_SCORE.test(lead)
    ? undefined
    : (ahead, line) => ahead >= -nearness(line);
}

/**
 * Whether the candidate's figure, or a control line, is wrongly said to equal or clear a college's. 500分可以上郑大 states no
 * line, yet makes 500 one. `closing` is the scope at the sentence's end, which knows the college.
 */
export function isMisplaced(
  claim: Claim,
  closing: Scope,
  facts: readonly Fact[],
): boolean {
  const holds = relationOf(claim);
  const namesLine = claim.isCollegeInSentence || /线|学费/.test(claim.sentence);
  const isCandidates = claim.scope.owners.includes("candidate");
  const isControlLine =
    claim.scope.owners.includes("controlLine") &&
    claim.isCollegeNamed &&
    EQUATES.test(claim.lead);
  if (!holds || !namesLine || !(isCandidates || isControlLine)) return false;

  const years = claim.rest.match(/20\d\d(?=年)/g)?.map(Number) ?? "any";
  const aboutLines: Claim = {
    ...claim,
    near: [],
    scope: { ...closing, years },
  };
  const colleges = [...closing.recent.flat(), ...closing.colleges.flat()];
  const lines = [
    ...linesOfCollege(aboutLines, colleges, facts),
    ...(isCandidates ? controlLinesOf(aboutLines, facts) : []),
  ];
  return (
    lines.length > 0 &&
    !lines.some((line) =>
      holds(
        (claim.figure.value - line.value) * (line.kind === "rank" ? -1 : 1),
        line,
      ),
    )
  );
}
