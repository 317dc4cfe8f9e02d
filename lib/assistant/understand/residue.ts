import { anyOf } from "@/lib/input/any-of";

/** Words that carry no question of their own. */
const FILLER = anyOf(
  /那么?|如果|要是|假如|的话|怎么样|咋样|如何|再?看看?|查一?[查下]|换成?|改成|改为|应该|其实|说错了|打错了|不对|不是|还有|另外|再加上?/,
  /请问|老师|我们?|孩子|考生|省份|科类|分数(?=改|是|S)|(位次|排名)(?=改|是|大概|,?R)|选科|选的?|考了|考到|只有|左右|大概|全省|专业|年份/,
  /[A-Z,呢吧啊呀吗的是在和跟比把分名位年第了省人家多哦嗯]/,
);

export const WISH = anyOf(
  /不限(地区|层次|类型|性质|学费|专业|学校)|省内|省外|本省|外省|出省|离家近一?点?|公办|民办|本科|专科|大专|师范类?|财经类?|理工类?|当老师/,
  /学费|便宜|以内|以下|一?点|保底|稳妥?|冲一?冲?|学校|院校|大学|有没有|有|只?[想要看]|不|考虑|最好|优先|或者|也行|也可以|上学|[去学读留]/,
);

/** What is left of a shape once its terms, its filler and the given phrases are taken out: the part not accounted for. */
export function residue(shape: string, ...phrases: RegExp[]): string {
  const left = shape.split("");
  // Each phrase is matched against the whole shape, since phrases overlap.
  for (const { source } of [...phrases, FILLER]) {
    for (const { 0: match, index } of shape.matchAll(new RegExp(source, "g")))
      left.fill("", index, index + match.length);
  }
  return left.join("");
}
