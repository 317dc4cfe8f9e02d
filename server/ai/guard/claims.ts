import { type Clause, splitClauses } from "./clauses";
import type { Owner } from "./fact";
import type { Figure } from "./figures";
import {
  type Mention,
  readTokens,
  type Token,
  type Vocabulary,
} from "./mentions";
import { narrow, type Scope } from "./scope";

/** One figure, with everything that the text says about whose it is. */
export interface Claim {
  figure: Figure;
  scope: Scope;
  sentence: string;
  /** Its clause, up to the figure and after it. */
  lead: string;
  rest: string;
  /** The mentions of its own clause that bear on it. */
  near: Mention[];
  /** Whether its sentence has pointed at a college so far. */
  isCollegeNamed: boolean;
  isCollegeInSentence: boolean;
  /** The score whose rank this is said to be, or the other way round. */
  partner?: Figure;
}

const LISTS = /^(?:[、和与及跟/~–—-]|以及|至|到|vs)$/;
/** The candidate in 郑大比你高 is no subject, so the next clause is still about 郑大. */
const MAKES_OBJECT =
  /(?:[对比于离距给和与跟帮按以出过]|适合|建议|推荐|领先|落后)$/;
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
/** 601分（2024年）, 601分的郑大 and 601分，这是郑大的线 name the owner afterwards. */
const NAMES_AFTERWARDS =
  /^(?:左右)?(?:\(|的|,?[这那]?(?:正好|刚好|恰好|[就也才正])*(?:是|为|即|等于|出现在|属于|压着?|踩着?))$/;
const CONVERTS = /对应|相当|等于|等效|换算|折/;

const isOwner = ({ type }: Token) =>
  [
    "college",
    "pronoun",
    "candidate",
    "controlLine",
    "line",
    "measure",
    "wholeCollege",
  ].includes(type);
const isCollege = ({ type }: Token) => type === "college" || type === "pronoun";
const isMention = (token: Token): token is Mention => token.type !== "figure";

function addsTo(last: Mention, next: Mention, sentence: string): boolean {
  const link = sentence.slice(last.end, next.start);
  return last.type === next.type
    ? LISTS.test(link)
    : [last.type, next.type].sort().join() === "major,plan";
}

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

function ownersOf({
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
function partnerOf(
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

/** Hands the members of 郑大和武大, or of 2023和2024年, to their figures in turn. */
function dealOut(claims: Claim[]): Claim[] {
  return claims.map((claim) => {
    function share<Member>(
      list: readonly Member[],
      isShared: (other: Scope) => boolean,
      isOuter: boolean,
    ) {
      const peers = claims.filter(
        ({ scope, figure }) =>
          isShared(scope) &&
          (figure.kind ?? claim.figure.kind) ===
            (claim.figure.kind ?? figure.kind),
      );
      if (
        list.length < 2 ||
        claim.figure.isInRange ||
        peers.length < list.length
      )
        return list;
      const at = peers.indexOf(claim);
      const each = isOuter ? Math.floor(peers.length / list.length) : 1;
      const turn = isOuter ? Math.floor(at / each) : at % list.length;
      return turn < list.length ? list.slice(turn, turn + 1) : list;
    }
    const { colleges, years } = claim.scope;
    const scope = {
      ...claim.scope,
      colleges: share(colleges, (other) => other.colleges === colleges, true),
      years:
        years === "any"
          ? years
          : share(years, (other) => other.years === years, false),
    };
    return { ...claim, scope };
  });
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
    const isTopic = /^[类)]?(?:专业|方面)?(?:[,:。]|$)/.test(
      sentence.slice(mention.end),
    );
    return (
      mention.type === "major" && !isTopic && clause.tokens.every(isMention)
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
    if (near.some(isCollege))
      remarks.push([
        sentence.slice(clause.start, clause.end),
        { ...scope, ...subject },
      ]);
  }

  resume();
  return {
    claims: dealOut(claims),
    remarks,
    scope,
    leansOnContext: tokens.find(isCollege)?.type === "pronoun",
  };
}
