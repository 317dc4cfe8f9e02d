import type { Claim } from "./claim";
import type { Owner } from "./fact";
import type { Figure } from "./figures";
import type { Token } from "./mentions";

/** 要考500分 and 500分就够 state a line, whoever is addressed. */
const DEMANDS = /(?:要|需|得|须|至少|起码|要求)[考达排进在有到]*$/;
const SUFFICES =
  /^(?:左右|以上)?(?:[就即便][够能可行有]|的(?:分数|投档|录取)?线|的门槛)/;
const FALLS_SHORT = /^(?:是|还|可能|恐怕|肯定|远远)*(?:不太?够|差|有点悬|很难)/;
const IS_COMPARED = /(?:高于|低于|不止)$/;
/** 你比2024年的601分低. */
const A_YEARS_LINE = /[比于离]20\d\d年的$/;
const QUOTES_RUMOUR = /^.{0,8}[”"]这?[的种个](?:说法|传言)/;
const DENIES = /(?:不是|并非|别被|别信|不要[相轻]?信|所谓的?)["“]?$/;
/** A figure that opens its clause and acts, as in 500分报郑大…, is somebody's score. */
const OPENS_CLAUSE =
  /^(?:.*:)?(?:□|[以凭按用在的而但若这约]|考[了到]?|对于?|那么|所以|因此|不过|如果|根据|目前|现在|位次|全省|第|一分一段表)*$/;
const ACTS =
  /^(?:左右|的话)?(?:[在报冲想上去选排比距离高低超差还已只虽很可能不有处属]|对应|相当|大[约概致]|约|的(?:成绩|位次|.{0,6}考生|排名|同学|全省|对应)|这个|以上有|及以上)/;
const CONVERTS = /对应|相当|等于|等效|换算|折/;

export const isOwner = ({ type }: Token) =>
  [
    "college",
    "pronoun",
    "candidate",
    "controlLine",
    "line",
    "measure",
    "wholeCollege",
  ].includes(type);

/** Whose a figure may be, once the words around it are weighed against the scope. */
export function ownersOf({
  figure,
  scope,
  lead,
  rest,
  near,
  isCollegeInSentence,
}: Claim): readonly Owner[] {
  if (DENIES.test(lead) || QUOTES_RUMOUR.test(rest)) return ["candidate"];
  const isLine =
    figure.kind === "share" ||
    DEMANDS.test(lead) ||
    SUFFICES.test(rest) ||
    (scope.colleges.length > 0 && A_YEARS_LINE.test(lead));
  if (isLine && !scope.owners.includes("controlLine")) return ["college"];
  const fallsShort =
    FALLS_SHORT.test(rest) && !near.some(({ type }) => type === "line");
  if (fallsShort || IS_COMPARED.test(lead))
    return [...scope.owners, "candidate"];

  const start = figure.start - lead.length;
  const unread = [...lead].map((sign, at) =>
    near.some(
      (mention) => mention.start <= start + at && start + at < mention.end,
    )
      ? "□"
      : sign,
  );
  const isSubject =
    !near.some(isOwner) &&
    OPENS_CLAUSE.test(unread.join("")) &&
    ACTS.test(rest);
  const hasNoOtherOwner = scope.owners.length === 0 && !isCollegeInSentence;
  return isSubject || hasNoOtherOwner
    ? [...scope.owners, "candidate", "table"]
    : scope.owners;
}

/** The earlier figure that this one converts: 600分对应23638名. */
export function partnerOf(
  { figure, scope, sentence }: Claim,
  earlier?: Claim,
): Figure | undefined {
  if (
    !earlier ||
    !scope.owners.includes("candidate") ||
    !earlier.scope.owners.includes("candidate")
  )
    return undefined;
  if (/[比高低差多少]/.test(earlier.lead.replace("高考", ""))) return undefined;
  if (earlier.figure.kind === "score" && figure.kind === "rank")
    return earlier.figure;
  const isConverted = CONVERTS.test(
    sentence.slice(earlier.figure.end, figure.start),
  );
  return earlier.figure.kind === "rank" &&
    figure.kind === "score" &&
    isConverted
    ? earlier.figure
    : undefined;
}
