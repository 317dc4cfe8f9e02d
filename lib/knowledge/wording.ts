import escapeRegExp from "lodash/escapeRegExp";
import sortBy from "lodash/sortBy";

import { PROVINCES } from "@/lib/admission/provinces";

/** The word that the search compares, then what else people say for it. */
const SYNONYMS: Record<string, string> = {
  什么: "啥 啥子 哪些 哪几个 是什么 什么是 是啥 啥是 啥叫 什么叫 是个啥 啥意思 什么意思 是啥意思 是什么意思 咋回事 怎么回事 是咋回事 是怎么回事 是干嘛 是干啥 是干什么 是个啥东西 是什么东西",
  怎么: "咋 咋个 啷个 如何 怎样 咋样才",
  怎么样: "咋样 好不好 好吗",
  怎么办: "咋办 咋整 咋弄 咋搞 咋个办 啷个办",
  何时: "什么时候 啥时候 啥时 几号 哪天 哪几天 几月几号 几月份 几月 什么时间 哪一年 哪年",
  哪里: "哪儿 去哪 在哪 上哪 去哪里 在哪里 上哪儿 去哪儿 在哪儿",
  几个: "多少个",
  几年: "多少年",
  几所: "多少所",
  能: "可以 能不能 可不可以 能否",
  不能: "不可以 不让 没法",
  不能报: "报不了 不能填",
  会: "会不会",
  是: "是不是 是否",
  有: "有没有",
  要: "要不要 用不用 需不需要 需要",
  必须: "非得 一定要 一定得",
  区别: "不同 差别 差在哪 差异",
  一样: "相同 一回事",
  影响: "耽误 妨碍 要紧",
  值得: "值不值 值不值得 划算 合算",
  可信: "靠谱 靠不靠谱 能信 可以信 可靠 准不准",
  学校: "大学 院校 高校",
  报: "填报 报考 填写 填",
  读: "念 就读",
  选: "挑 选择",
  改: "修改 更改",
  位次: "排名 名次 排位",
  录取: "录上 被录取",
  专科: "大专 高职",
  民办: "私立",
  公办: "公立",
  就业: "找工作",
  前景: "前途",
  毕业证: "文凭 毕业证书",
  征集: "补录 征集志愿 征求志愿",
  滑档: "掉档 滑了档",
  退档: "退了档",
  投档: "提档 调档 进档",
  服从调剂: "同意调剂 接受调剂 服从专业调剂",
  中外合作: "中外合办 中外合作办学 中外办学 合作办学",
  复读: "再来一年 再考一年 再读一年 重读 复习一年",
  转专业: "换专业",
  转学: "转校",
  考公: "考公务员",
  公费师范: "免费师范",
  包分配: "管分配 安排工作 包工作",
  父母: "爸妈 我妈 我爸 他爸 他妈 爸爸 妈妈 父亲 母亲 家长",
  女生: "女孩 闺女 女儿 女孩子",
  男生: "男孩 男孩子",
  本省: "省内 我们省 我省 咱省",
  外省: "省外 出省",
  前面: "前头 前边",
  后面: "后头 后边",
  学考: "合格考 学业水平考试",
  自考: "自学考试",
  成考: "成人高考",
  艺考: "艺术类",
  网站: "网址 官网",
  公布: "发布",
  捡漏: "捡个漏 捡到漏",
  同分: "分一样 分数一样 分数相同 一样的分",
  保底: "兜底 垫底",
  压线: "踩线 擦线 卡线",
  警校: "公安院校 警察学校",
  春季高考: "春考",
  港校: "港大 港科大",
  近视: "戴眼镜",
  试验班: "实验班",
  和: "跟 与",
};

/** Words that say nothing of the subject. A province is a filter, not a subject. */
const FILLERS = [
  ..."请问 想问 问一下 一下 谢谢 到底 究竟 孩子 我家 娃 儿子 我们 我 这个 那个 这种 那种".split(
    " ",
  ),
  ..."的了吗呢啊呀吧嘛么哈啦哦",
  ...PROVINCES.flatMap(({ name }) => [name, `${name}省`]),
];

const PLAIN_WORDS = new Map([
  ...FILLERS.map((filler) => [filler, ""] as const),
  ...Object.entries(SYNONYMS).flatMap(([plain, others]) =>
    [plain, ...others.split(" ")].map((word) => [word, plain] as const),
  ),
]);

const longestFirst = sortBy([...PLAIN_WORDS.keys()], (word) => -word.length);
const initials = [...new Set(longestFirst.map((word) => word[0]))].join("");
// Without the lookahead, Hermes tries every word at every position.
const KNOWN_WORD = new RegExp(
  `(?=[${initials}])(?:${longestFirst.map(escapeRegExp).join("|")})`,
  "g",
);

/** 数学考了80 holds no 学考, and 高中考得差 no 中考. */
const WORD_BEFORE_EXAM = /([数化医法文]学|高中)(?=考)/g;

/** One wording for questions and entries alike. Punctuation becomes a space. */
export function plainWording(text: string): string {
  return text
    .toLowerCase()
    .replace(/(20)?2\d年/g, "")
    .replace(WORD_BEFORE_EXAM, "$1 ")
    .replace(KNOWN_WORD, (word) => PLAIN_WORDS.get(word) ?? word)
    .replace(/[^\u4e00-\u9fffa-z0-9+]+/g, " ")
    .trim();
}
