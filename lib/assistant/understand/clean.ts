import { PROVINCES } from "@/lib/admission/provinces";

const PROVINCE_INITIALS: Record<string, string> = {
  冀: "河北", 晋: "山西", 辽: "辽宁", 沪: "上海", 苏: "江苏", 浙: "浙江", 皖: "安徽", 闽: "福建", 赣: "江西", 鲁: "山东",
  豫: "河南", 鄂: "湖北", 湘: "湖南", 粤: "广东", 桂: "广西", 渝: "重庆", 川: "四川", 黔: "贵州", 滇: "云南", 陕: "陕西",
}; // prettier-ignore
const TRACK_INITIALS: Record<string, string> = {
  文: "文科",
  理: "理科",
  物: "物理类",
  史: "历史类",
  历: "历史类",
};

/** The forum shorthand that opens a message: 川文530, 广东物565, 皖 物理 600. */
const SHORT_ORIGIN = new RegExp(
  `^(${[...PROVINCES.map(({ name }) => name), ...Object.keys(PROVINCE_INITIALS)].join("|")})(?:,?([文理物史历])(?=,|\\d)|(?=,?(?:\\d|物理|历史|[文理]科)))`,
);

const SUBJECT_NAME = "(?:物理|化学|生物|政治|历史|地理|技术)";
const SUBJECT_LIST = new RegExp(
  `${SUBJECT_NAME}(?:[+,加和/]?${SUBJECT_NAME}){2}|物理[+,加]?(?:化学|生物|地理|政治)|历史[+,加]?(?:政治|地理|生物)`,
  "g",
);

/** Dialect, and wrong characters that a pinyin keyboard often offers first. */
const SLIPS: [RegExp, string][] = [
  [/(?<![低高差])好多(?=[名位分钱])|(?<=[排分要])好多|几多/g, "多少"],
  [/啥子/g, "啥"],
  [/位此|为次|位词|未次|位刺/g, "位次"],
  [/分数[先现县限](?![制在])|份数线|分树线/g, "分数线"],
  [/录[去区娶]/g, "录取"],
  [/投[挡当]/g, "投档"],
  [/排[明民]/g, "排名"],
  [/(填|报|平行|个)自愿/g, "$1志愿"],
  [/调济/g, "调剂"],
  [/公立|公本/g, "公办"],
  [/私立(?!华联)|民本/g, "民办"],
  [/九八五/g, "985"],
  [/二[一幺]{2}/g, "211"],
];

/**
 * One spelling for what people type in many: half-width, lower case, and a single comma for any pause.
 * Pauses are kept because they part words: 广东 金融 is no 广东金融学院.
 */
export function clean(text: string): string {
  const plain = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\u200b-\u200d()[\]【】〔〕·"“”'‘’《》「」]/g, "")
    .replace(
      /(^|[^\d,])(\d{1,2}),(\d{3})(?![\d分])/g,
      (
        whole,
        lead: string,
        head: string,
        tail: string,
        at: number,
        all: string,
      ) =>
        // "24,600位次" is a year and a score, and "位次24,600" a rank.
        /^2\d$/.test(head) && /^(位次|排名)/.test(all.slice(at + whole.length))
          ? whole
          : lead + head + tail,
    )
    .replace(/((?:位次|排名|第)\d{3}),(\d{3})(?![\d分])/g, "$1$2")
    .replace(/[^\p{L}\p{N}+.%-]+|\.(?!\d)/gu, ",")
    .replace(/^,+|,+$/g, "")
    .replace(/(\d),(?=[万千年]|[分名位wk](?![a-z数次]))/g, "$1")
    .replace(/(\d万),(?=\d(,|千|名|$))/g, "$1")
    .replace(/,(?=大学|学院)/g, "")
    .replace(
      SHORT_ORIGIN,
      (_, origin: string, track = "") =>
        (PROVINCE_INITIALS[origin] ?? origin) + (TRACK_INITIALS[track] ?? ""),
    )
    .replace(
      /(^|,)((?:[\u4e00-\u9fff],)+[\u4e00-\u9fff])(?=,|$)/g,
      (_, lead: string, spaced: string) => lead + spaced.replaceAll(",", ""),
    )
    .replace(/(985|211)[,+-]?(985|211)/g, "$1和$2")
    .replace(SUBJECT_LIST, (list) =>
      list.replace(/[+,加和/]/g, "").replace(/(.)./g, "$1"),
    );
  return SLIPS.reduce(
    (mended, [slip, right]) => mended.replace(slip, right),
    plain,
  );
}
