import type { Owner, Stream } from "./fact";
import type { Mention, Referent } from "./mentions";

/** What a reader takes the next figure to be about. It carries over from one sentence to the next. */
export interface Scope {
  owners: readonly Owner[];
  /** Several in 郑大和武大分别…. Each entry holds the colleges that one name may mean. */
  colleges: readonly (readonly string[])[];
  /** The last list of colleges, or else the last two named, for 前者 and 两校. */
  recent: readonly (readonly string[])[];
  /** Set by 这些学校: a range may then span any of them. */
  isGroup?: boolean;
  /** Empty when none is given, which a reader takes for the latest. */
  years: readonly number[] | "any";
  isYearRelative?: boolean;
  majors?: readonly string[];
  plan?: string;
  provinceCode?: string;
  stream?: Stream;
  batch?: RegExp;
}

export const NO_SCOPE: Scope = {
  owners: [],
  colleges: [],
  recent: [],
  years: [],
};

function turnTo(scope: Scope, ids: readonly string[]): Scope {
  const last = scope.colleges.at(-1);
  return {
    ...scope,
    owners: ["college"],
    colleges: [ids],
    recent:
      last?.[0] === ids[0] ? scope.recent : [...scope.colleges.slice(-1), ids],
    isGroup: false,
    majors: undefined,
    plan: undefined,
  };
}

function followPronoun(scope: Scope, refersTo: Referent): Scope {
  const { colleges, recent } = scope;
  const meant = {
    same: colleges.slice(-1),
    former: recent.slice(0, 1),
    latter: recent.slice(-1),
    several: recent,
  };
  return {
    ...scope,
    owners: ["college"],
    colleges: meant[refersTo],
    isGroup: refersTo === "several",
  };
}

/** What the next sentence inherits from this one, which began in the scope `before`. */
export function carryOver(
  before: Scope,
  after: Scope,
  sentence: { isHeading: boolean; hasFigures: boolean; endsLine: boolean },
): Scope {
  if (sentence.isHeading) return after;
  const isSameCollege = before.colleges === after.colleges;
  return {
    ...after,
    // 今年, and a province that is only mentioned, end with their sentence.
    ...(after.isYearRelative && {
      years: before.years,
      isYearRelative: before.isYearRelative,
    }),
    ...(!sentence.hasFigures && {
      provinceCode: before.provinceCode,
      stream: before.stream,
    }),
    // The next item of a list is not about this item's major.
    ...(sentence.endsLine && {
      majors: isSameCollege ? before.majors : undefined,
      plan: isSameCollege ? before.plan : undefined,
    }),
  };
}

/** The scope after a mention. `isListed` says that it adds to the one before: 郑大和武大, or 计算机（中外合作）. */
export function narrow(
  scope: Scope,
  mention: Mention,
  isListed = false,
): Scope {
  switch (mention.type) {
    case "college": {
      const colleges = [...scope.colleges, mention.ids];
      return isListed
        ? { ...scope, colleges, recent: colleges }
        : turnTo(scope, mention.ids);
    }
    case "pronoun":
      return followPronoun(scope, mention.refersTo);
    case "wholeCollege":
      return {
        ...scope,
        owners: ["college"],
        majors: undefined,
        plan: undefined,
      };
    case "line":
    case "measure":
      return { ...scope, owners: ["college"] };
    case "major":
      return {
        ...scope,
        majors: mention.names,
        plan: isListed ? scope.plan : undefined,
      };
    case "plan":
      return {
        ...scope,
        plan: mention.plan,
        majors: isListed ? scope.majors : [],
      };
    case "candidate":
      return { ...scope, owners: ["candidate"] };
    case "controlLine":
      return { ...scope, owners: ["controlLine"], batch: mention.batch };
    case "year": {
      const earlier = isListed && scope.years !== "any" ? scope.years : [];
      return {
        ...scope,
        years: [...earlier, mention.year],
        isYearRelative: mention.isRelative,
      };
    }
    case "anyYear":
      return { ...scope, years: "any", isYearRelative: false };
    case "province":
      return { ...scope, provinceCode: mention.code };
    case "stream":
      return { ...scope, stream: mention.stream };
    case "mark":
      return scope;
  }
}
