import pickBy from "lodash/pickBy";
import uniq from "lodash/uniq";

import type { CollegeType, Level, Ownership } from "@/lib/admission/college";
import { COST_TIERS } from "@/lib/admission/priorities";

import type { Field, Wishes } from "../question";
import type { Places } from "./places";
import { shapeOf, termsOf, type Word } from "./words";

const REFUSED =
  /(不太?(想|要|愿意?|打算|考虑|喜欢|接受|希望|舍得|看)?|别|除了|排除|讨厌|[读上]不起)(让?(孩子|[他她娃])?)([学读当做报上去选到跑留]|[留待呆]?在)?$/;
const REFUSED_AFTER = /^的?(就算了|不要|不考虑|不去|除外|以外|[读上]不起|太贵)/;

const CAREER = /^([当做进去]|考[公电]|国家电网|程序员|码农)/;

const TYPE_WORDS: [CollegeType, RegExp][] = [
  ["normal", /师范|[当做][^,]{0,4}(老师|教师)/],
  ["medical", /医学院|医科大学|医药类/],
  ["finance", /财经/],
  ["engineering", /理工/],
  ["comprehensive", /综合[类性]/],
];

/** Whether the sentence asks for something, refuses it, or does not mention it. */
function stanceOn(
  shape: string,
  thing: RegExp,
): "wanted" | "refused" | undefined {
  const found = thing.exec(shape);
  if (!found) return undefined;
  const isRefused =
    REFUSED.test(shape.slice(0, found.index)) ||
    REFUSED_AFTER.test(shape.slice(found.index + found[0].length));
  return isRefused ? "refused" : "wanted";
}

function readHome(shape: string): Wishes["home"] {
  if (/省内省?外|省[内外](也|都)(行|可以)|出省也(行|可以)|出不出省/.test(shape))
    return undefined;
  const away = stanceOn(
    shape,
    /出[省岛疆京津沪川]|[省岛疆]外|外省|外地|内地|离家太?远|跑?太远|走远/,
  );
  const near = stanceOn(
    shape.replace(/P省?内/g, "P"),
    /省内|本省|本地|离家近|家门口|区内|留[省京津沪川]/,
  );
  if (near === "wanted" || away === "refused") return "stay";
  return near === "refused" || away === "wanted" ? "leave" : undefined;
}

function readOwnership(shape: string): Ownership | undefined {
  if (
    /民办(也|都)(行|可以|能接受)|民办.*还是.*公办|公办.*还是.*民办/.test(shape)
  )
    return undefined;
  const fee = stanceOn(shape, /民办|三本|独立学院/);
  if (stanceOn(shape, /公办/) === "wanted" || fee === "refused")
    return "public";
  return fee && "private";
}

function readLevel(shape: string): Level | undefined {
  const vocational = stanceOn(shape, /(专科|大专|高职|职院)(?!线)/);
  const undergraduate = stanceOn(shape, /(本科|[一二]本)(?!线|分数线)/);
  if (vocational === "wanted") return undergraduate ? undefined : "vocational";
  return vocational || undergraduate === "wanted" ? "undergraduate" : undefined;
}

/** The fields named, parted into those asked about or wanted and those refused: 不想学医和土木. */
export function readFields(words: readonly Word[]): {
  wanted: Field[];
  refused: Field[];
} {
  const fields = { wanted: [] as Field[], refused: [] as Field[] };
  let isRefused = false;
  const named = termsOf(words, "field");
  for (const { field, text, before, after } of named) {
    // In 学电气能进电网吗, the career is what is asked about the major, not a second field.
    if (
      CAREER.test(text) &&
      before.includes("M") &&
      !/(或者?|还是|和)$/.test(before)
    )
      continue;
    const continuesList = /M(和|跟|或者?)?$/.test(before);
    if (!continuesList)
      isRefused = REFUSED.test(before) && !/(要不要|想不想).?$/.test(before);
    const list =
      isRefused || REFUSED_AFTER.test(after) ? fields.refused : fields.wanted;
    if (!list.some(({ name }) => name === field.name)) list.push(field);
  }
  return fields;
}

/** Only the wishes that this sentence states. */
export function readWishes(words: readonly Word[], places: Places): Wishes {
  const shape = shapeOf(words);
  const typesThatAre = (stance: string) =>
    TYPE_WORDS.filter(([, word]) => stanceOn(shape, word) === stance).map(
      ([type]) => type,
    );
  const isThrifty =
    /便宜|学费(低|少|不要太|别太|不贵)|(家里|家庭|经济)(条件)?(一般|不好|困难|不宽裕|穷|没钱)|省钱/.test(
      shape,
    );
  const tags = termsOf(words, "tag").filter(
    ({ before }) => !/(不要求|不一定要?|不用|非|不是)$/.test(before),
  );

  const wishes: Wishes = {
    places: places.wished,
    avoidedPlaces: places.avoided,
    home: readHome(shape),
    tags: uniq(tags.map(({ tag }) => tag)),
    isNonElite:
      stanceOn(shape, /双非|二本(?!线)/) === "wanted" && tags.length === 0
        ? true
        : undefined,
    types: typesThatAre("wanted"),
    avoidedTypes: typesThatAre("refused"),
    ownership: readOwnership(shape),
    level: readLevel(shape),
    maxTuition:
      termsOf(words, "fee")[0]?.value ??
      (isThrifty ? Number(COST_TIERS.low) : undefined),
    avoidedColleges: termsOf(words, "shunned").flatMap(({ colleges }) =>
      colleges.map(({ id, name }) => ({ id, name })),
    ),
    avoidedFields: readFields(words).refused,
  };
  return pickBy(wishes, (wish) =>
    Array.isArray(wish) ? wish.length > 0 : wish !== undefined,
  );
}
