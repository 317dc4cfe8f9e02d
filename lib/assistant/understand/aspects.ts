import type { Aspect, Intent } from "../question";
import { ASKS_LINE, ASKS_PEERS } from "./cues";

/** The first that matches wins. */
type Aspects = readonly (readonly [Aspect, RegExp])[];

const OF_A_PROGRAMME: Aspects = [
  ["tuition", /学费|多少钱|收费|贵(吗|不|么)|费用/],
  [
    "subjects",
    /选科|选考|科目要求|要求(化学|T)|(要|必须|得|需要|用)(不要)?选|[没不未]选|[不没]学(化学|生物|政治|T)|选(什么|啥|哪[些几]?)[门科]|T的?,?(能|可以|能不能)(报|学|读)?C?M/,
  ],
];

const OF_A_COLLEGE: Aspects = [
  ...OF_A_PROGRAMME,
  [
    "campusLife",
    /宿舍|寝室|食堂|空调|独卫|几人间|住宿|校园|环境|学风|氛围|早操|晚自习|门禁|男女比|管得?严/,
  ],
  [
    "notHeld",
    /保研|考研率|升学率|就业|薪资|工资|排名|排第?几|排多少|排行|软科|qs|招(多少|几个)|招生(人数|计划)|名额|电话|官网|网址|校长|面积|C有?多大$|开学|学科评估|[硕博]士点|建校|认可度/,
  ],
  ["ownership", /公办|民办|独立学院|[三]本|正规|野鸡/],
  ["tier", /G|双非|[一二几]本|档次|层次|级别|重点|本科还是|是(本科|专科|大专)/],
  [
    "location",
    /在(哪|什么地方|啥地方)|哪个(城市|省|市)|位置|地址|在P(吗|么|不|还是)|哪里的|校区/,
  ],
  [
    "strengths",
    /王牌|强势|优势|特色|一流学科|(专业|学科)(比较|最)?(好|强|牛|厉害|有名)|(好|强|牛)的?(专业|学科)|强在/,
  ],
  ["offerings", /(哪些|什么|啥)专业|专业有|(有|开|招)(没有|不招|设)?M/],
];

const OF_A_MAJOR: Aspects = [
  ...OF_A_PROGRAMME,
  ["duration", /几年|学制|多久|多少年|[四五]年/],
  ["degree", /学位|属于|门类|[哪什][类么]学科/],
  ["members", /包[括含]|有(哪些|什么|啥)专业|专业有哪/],
  [
    "careers",
    /就业|工作|上班|单位|医院|出来|毕业|前景|前途|出路|去向|考公|考编|工资|薪|收入|挣|赚|能[干做]|岗位/,
  ],
];

const OF_LINES: Aspects = [
  ["peers", ASKS_PEERS],
  ["joint", /中外|合作办学|合办|国际班|马来/],
  ["specialPlan", /专项/],
  ["early", /提前批|公费师范/],
  [
    "lowest",
    /专业[^,]{0,5}(最低(?![分位])|最好[进考]|最容易|分低)|(最低|分低|好进|冷门)的?(是哪个|是什么)?专业/,
  ],
  [
    "highest",
    /专业[^,]{0,5}(最高|最难)|(最高|最难进?|热门)的?(是哪个|是什么)?专业/,
  ],
  ["everyMajor", /专业(?!组)/],
];

const OF_CONTROL_LINES: Aspects = [
  ["specialLine", /特控|特招|特殊类型|自招/],
  ["firstTier", /一本|一批|重本|重点/],
  ["firstSegment", /一段/],
  ["secondSegment", /二段/],
  ["vocationalLine", /专科|大专|高职/],
];

const OF_ADVICE: Aspects = [
  ["safe", /保底|兜底|垫底|保一保/],
  ["reach", /冲(?!稳)/],
  ["match", /稳(妥|一点|点|一稳|的|当)/],
];

const OF_A_REPORT: Aspects = [
  ["order", /顺序|排序|(怎么|咋|如何)(排|填)|先填|放(在)?(前|第一)|第一志愿/],
  [
    "safest",
    /最(稳|保险|安全|有把握|容易|有希望)|(把握|希望|概率|机会)最[大高]|风险最[小低]|(更|比较)稳/,
  ],
  ["riskiest", /悬|最(险|危险|难|没把握|不稳)|风险|(把握|希望|概率)最[小低]/],
  ["tuition", /学费|便宜|贵/],
  ["balance", /够不够|够(吗|了)|合理|滑档|梯度|比例|靠谱/],
  ["best", /最(好|值|推荐|适合|合适|强)|更好|比较好/],
  ...OF_ADVICE,
];

const ASPECTS: Partial<Record<Intent, Aspects>> = {
  college: OF_A_COLLEGE,
  major: OF_A_MAJOR,
  compare: [["lines", ASKS_LINE]],
  controlLine: OF_CONTROL_LINES,
  cutoff: OF_LINES,
  chance: OF_LINES,
  recommend: OF_ADVICE,
  report: OF_A_REPORT,
};

export const aspectCues = (intent: Intent): RegExp[] =>
  ASPECTS[intent]?.map(([, cue]) => cue) ?? [];

export function readAspect(intent: Intent, shape: string): Aspect | undefined {
  if (intent === "recommend" && /冲.*[保稳]|[保稳].*冲/.test(shape))
    return undefined;
  return ASPECTS[intent]?.find(([, cue]) => cue.test(shape))?.[0];
}
