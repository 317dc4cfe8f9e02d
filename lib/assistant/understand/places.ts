import type { Place } from "../question";
import { type Placed, termsOf, type Word } from "./words";

type Role = "home" | "wished" | "avoided" | "passing";

const LISTED = /P(,|和|跟|或者?|还是|及)?$/;
const AVOIDED_BEFORE =
  /(不太?(想|要|愿意?|打算|考虑|喜欢)?(去|留在|留|在|到|报)|不(想|要|考虑|看)|别去|除了|排除|避开|离开|远离)$/;
const WISHED_BEFORE =
  /(去|留在?|待在|呆在|不出|不想出|想在|想到|考到|考虑|只看|只要|看看|喜欢|倾向|优先|最好在?|位于|[报上冲选]|推荐(一?下|几[个所])?|哪些|有没有)$/;
const WISHED_AFTER =
  /^(省?内|地区|那边|这边|本地)?(的|有哪些|有什么|有啥|有几所|有多少所?)?(好的?|比较好的)?(G|学校|大学|院校|高校|公办|民办|师范|医学院|专科(?![线批])|大专(?!线)|[一二]本(?![线分])|读|上学|发展|周边|附近)/;

function roleOf({ before, after }: Placed): Role | undefined {
  if (
    /(我|俺|家|孩子|娃|们)(是|在)$|(坐标|来自|户籍|省份(是|改成|换成)?),?$/.test(
      before,
    )
  )
    return "home";
  if (/^的?(考生|人|娃|孩子|高考|高[一二三]|户籍|[男女][生孩])/.test(after))
    return "home";
  if (/C.{0,3}在$/.test(before) && !/^(吗|么|不|还是|哪里?$|$)/.test(after))
    return "home";
  if (
    AVOIDED_BEFORE.test(before) ||
    /^((的?不去|不考虑|的?不要)($|,)|[除以之]外)/.test(after)
  )
    return "avoided";
  if (WISHED_BEFORE.test(before)) return "wished";
  if (/^的?,?(Y,?)?[TSR]/.test(after)) return "home";
  if (/P.*[SR]/.test(before) && !/C/.test(before + after)) return "wished";
  if (/C(是不是|是)?在$/.test(before) && /^(吗|么|不|还是|哪|$)/.test(after))
    return "passing";
  return WISHED_AFTER.test(after) ? "wished" : undefined;
}

/** 湖南大学在本省要多少分 names the province by its college. */
export function provinceOfLocalCollege(
  words: readonly Word[],
): string | undefined {
  const [college] = termsOf(words, "college");
  return college?.options.length === 1 &&
    /本省|本地|省内/.test(college.before + college.after)
    ? college.options[0]?.provinceCode
    : undefined;
}

export interface Places {
  /** Where the candidate sits the exam. */
  homeCode?: string;
  wished: Place[];
  avoided: Place[];
}

/**
 * Sorts places into where the candidate is from and where they would go. The first place with no
 * word to say which is home, unless a wish is `expected`, as it is after a list of colleges.
 */
export function readPlaces(
  words: readonly Word[],
  expected: "home" | "wished",
): Places {
  const mentions: { place: Place; role?: Role }[] = [];
  for (const mention of termsOf(words, "place")) {
    const last = mentions.at(-1)?.role;
    const continuesList = LISTED.test(mention.before) && last !== "home";
    const own = roleOf(mention);
    mentions.push({
      place: mention.place,
      role: continuesList && own !== "home" ? (last ?? own) : own,
    });
  }

  const local = mentions.filter(
    ({ place }) => place.provinceCodes.length === 1,
  );
  const home =
    local.find(({ role }) => role === "home") ??
    (expected === "home" ? local.find(({ role }) => !role) : undefined);
  const others = mentions.filter(
    (mention) =>
      mention !== home && mention.role !== "passing" && mention.role !== "home",
  );
  // In 河南洛阳理科, both places say where the candidate is from.
  const wished = others.filter(
    ({ place, role }) =>
      role === "wished" ||
      (!role &&
        place.provinceCodes.join() !== home?.place.provinceCodes.join()),
  );
  return {
    homeCode: home?.place.provinceCodes[0],
    wished: wished.map(({ place }) => place),
    avoided: others
      .filter(({ role }) => role === "avoided")
      .map(({ place }) => place),
  };
}
