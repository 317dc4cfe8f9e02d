/**
 * The words by which the guard knows what a clause does. A missing word costs a true sentence,
 * while a word too many may let a promise through. ⌂ stands for a college, # for a checked
 * figure, and § for a major, a plan or a control line.
 */
const anyOf = (...groups: string[]) =>
  new RegExp(groups.join(" ").replaceAll(" ", "|"), "u");

/** Tests that a text holds nothing else. Longer words come first, as the first that fits is taken. */
function onlyOf(...groups: string[]): (text: string) => boolean {
  const words = new RegExp(anyOf(...groups, "\\P{L}"), "gu");
  return (text) => text.replace(words, "") === "";
}

/** Leaves an outcome open, or speaks against it. */
export const DOUBTS = anyOf(
  "(?<!不)可能 或许 也许 大概 多半 应该 估[计算] 预[计测] [有无]望 希望(?!你) 机会 概率 几率 把握 取决 [要得还]看 未必 不见得 运气",
  "是否 能否 能不能 会不会 万一(?!失) 不一定 不是百分 不确定 变数 说不[准好] 难[以说] 为准 [仅只].*参考 不排除 (?<!绝大)多数 仍[有会要需然]",
  "(?<![零无]|没有?|任何)风险 危险 (?<![都也不没])难(?!道) 悬(?!念) 勉强 吃力 冒险 激进 边缘 临界 渺茫 浪费 差[距得] 偏[高低] [点太很较][远高]",
  "不太?(?:够|现实|稳|保险|乐观|容易|占优) 够不[着上到] [没未]有?[到达] [上进]不[了去]$ 不(?:代表|等于|意味|能当) 并非 [谈算说]不上 没有哪 做好.*准备",
  "(?:不能|无法|没法|不敢|没有?人能|不是|不[作做]).{0,8}(?:保证|承诺|确保|告诉|说)",
);

/** Supposes, warns or wishes, and so states no outcome. */
export const STATES_NOTHING = anyOf(
  "如果 假[如设] 要是 (?<!固)若 一旦 即[使便] 就算 不管 的话$ 为[了确] (?<![梦理])想(?!不|.[哪啥什]) 打算 愿意 [吗呢]\\?$",
  "(?<![特分区性个类级差告])别(?!的|人|担心|怕) 不要(?!你|担心) 不宜 切勿 避免 防止 以[免防] 降低 (?<!庆)祝(?!贺)",
);

export const ADVISES = anyOf(
  "建议 推荐 值得 不妨 不如 最好 务必 必须 一定要 请 记得 需要 注意 留意 考虑 优先 尽量 重点 关注 了解 核[对实] 确认 查 咨询 对照 商量 权衡 取舍",
  "争取 [尝一]试 试[试一] 可以[试报填]⌂?$ 看看 问问 [先再]看 选 放[在到进入前中后] 排[在到序] [靠在居][前后中] [前后]面 其[次后] 之[前后] 一前一后",
  "顺序 位置 ^[先再]⌂ 留[给出有好足后在] 填[满好] [多都只再]填 补充 增加 列[入出为] 纳入 调整 放弃",
);

/** The report's own ratings, and comparisons. Other rules check these against the facts. */
export const RATES = anyOf(
  "# 冲 保底 兜底 垫底 退路 稳妥 [“「]稳 (?:属于|是|为|算)[“「]?[稳保][”」]?(?:$|的|一?档) ^[稳保]$ [较更](?:为)?(?:稳|保险|安全|现实) 相对 [适合][合适] 匹配 符合 目标",
  "比(?!.*(?:简单|容易|轻松)) [高低好优][于出] 超[过出] 领先 落后 接近 附近 相[近当差] 差不多 同一 之[间上下] 余[量地] 缓冲 优势 [压过达踩擦]线 [很较更略稍][高低远近] 得多 [一]?些$ 一点$",
);

/** The business of applying. A promise can be built on these words, so they vouch for little. */
export const APPLYING = anyOf(
  "分数 [低均同总赋扣裸出]分 一分一段 名次 位次 排名 成绩 (?<![一路])线 门槛 情况 定位 区间 志愿 填报 报考 方案 策略 大学 学校 招生 考试 高考",
);

/** What else a counsellor talks about. */
export const OTHER_TOPICS = anyOf(
  "§ 数据 资料 数字 信息 (?<!好)消息 依据 样本 说法 传[言闻] 原因 理由 趋势 波动 起伏 变化 稳定 涨 下降 [大小]年 热[度门] 冷门 竞争 区别 差[别异]",
  "梯度 搭配 批次 计划 章程 政策 规[则定] 标准 调剂 投档 检索 体检 视力 色[盲弱] 单科 选科 科目 要求 限制 受限 条件 资格 加分 试[题卷] 官[方网] 报告 系统",
  "专业 学科 方向 课程 师资 科研 教[学育] 培养 学[制位历风习术院] 实[力验习践] 特色 强[项势] 见长 长处 短板 [理工文医农商][科学] 医院 层次 平台 资源 规模",
  "氛围 口碑 认可 名[气校] 知名 牌子 声誉 影响力 含金量 性价比 历史 底蕴 综合 985 211 一流 [公民]办 [本专]科 [高院老]校 校[区园友风] 就读",
  "就业 毕业 工作 行业 岗位 企业 单位 职业 薪 收入 发展 前景 [考保读]研 深造 升学(?!宴) 考[公编] 选调 留学 出国 规培",
  "[学收花宿活]费 费用 预算 成本 开[支销] 经济 负担 贷款 [奖助]学金 资助 贵 便宜 城市 省[内外会] [本外出]省 [本当外]地 地[区域处理] 位于 坐落 离家 气候 交通 生活 住宿 食堂 环境",
  "兴趣 喜欢 偏好 需求 满足 看重 在意 倾向 意愿 性格 能力 擅长 规划 决定 判断 分析 对比 接受 重要 要紧 关键 可靠 靠谱 准确 合理 容易忽 误[区导解判] 骗 家[长人庭] 父母 老师",
  "焦虑 着急 紧张 压力 心[情态理] 情绪 难[受过] 灰心 纠结 辛苦 努力 休息 理解 正常 不错 很好 加油 热线 帮[你助] 问我 来问 你[问提] 告诉我 抱歉 回答 解读 模型 一步",
);

/** All that may be said of a chance or a fallback after naming it: 风险较低, but not 风险可以忽略不计. */
export const isDegree = onlyOf(
  "比较 相[对当] 非常 明显 一[些点般定档] 依然 仍然? 其实 确实 同样 主要 左右 上下 大[概致] 可能 应该 有限 渺茫 存在 增[加大] [升降][高低]",
  "上升 下降 可控 中等 来自.* 在于.* 取决.* 但.* 合理 可[以行] 院校 学校 志愿 选[择项] 方案 位置 几所 合适 稳妥 足够 充足",
  "[的地是为也还就会则并都在有不没很较更最偏略稍太挺大小高低多少得些点约性和与或及吗呢你来报填用]",
);

/** All that a clause may hold if it only leads to the next. */
export const isLeadIn = onlyOf(
  "[总整具]体 总[之结] 结论 综上 所述 简单 换句话 一句话 老实 坦[白率] 实话 所以 因此 不过 另外 此外 同时 首先 然后 最后 至于 关于 对于 根据 目前 现在",
  "[往今去明]年 方面 如下 下面 比如 例如 提[醒示] 说明 角度 其实 实际 到底 [一二三四五六七八九十两几第][点个所条步者档]?",
  "[你的和与及或而但在对从按以先再也还又更最是这那其它来说看讲言下中里报填好年近]",
);
