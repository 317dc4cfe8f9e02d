import type { Intent } from "../question";
import { anyOf } from "./cues";

/** Errs towards care: a needless helpline costs little, and a missed one may cost a life. */
const CRISIS = anyOf(
  /不想再?活|活不下去|活够了|活着.{0,4}(意思|意义|累|没劲|干嘛|干什么)|没脸活|不配活|生无可恋|活下去的/,
  /想去?死(?![磕记])|去死|死了(算了|就|得了|更好|一了)|不如死|一死|寻死|怎么死|一了百了|寻短见|想不开|做傻事/,
  /自杀|紫砂|轻生|自残|自尽|割腕|上吊|烧炭|安眠药|喝农药|遗书|跳[楼河江海桥湖]|跳下去|上天台|(伤害|了结|了断)自己|划(自己|手)/,
  /结束(自己|生命|这?一切)|离开(这个)?(世界|人世)|(想|永远|世界上)消失|不想再?(撑|醒)|撑不下去|想解脱|想重开|人生重开/,
);

const DISTRESS = anyOf(
  /崩溃|绝望|抑郁|焦虑|难受|难过|痛苦|想哭|[在直天]哭|哭了|失眠|睡不着|心态[崩炸]|emo|压力(好|太|很|特别)?大|好[烦累慌怕]|害怕|心慌|迷茫|不甘心/,
  /考[砸崩炸]|没考好|考得?[很太]差|发挥失常|失利|落榜|完蛋|(人生|这辈子|我|前途).{0,5}(完了|毁了|废了)|废物|我.{0,2}没用|对不起(爸|父|家)|没脸/,
  /不吃不喝|不吃饭|不肯出门|不说话|关在(房|屋)/,
);

const SMALL_TALK = anyOf(
  /^(你好|您好|嗨|哈[喽啰罗]|hi|hello|hey|在吗|在么|在不在?|有人吗|早上好|下午好|晚上好|老师好|早|喂|测试)[啊呀哇,]*(老师|在吗)?$/,
  /^(好的?|好嘞|嗯+|哦+|ok|行|收到|明白|知道|懂|了解|谢谢你?|多谢|感谢|非常感谢|太感谢|谢|辛苦|thanks|再见|拜拜|晚安|哈+|老师|[了啦啊哈呀,])+$/,
  /你(是谁|叫什么|叫啥|是(不是)?(真人|机器人|ai|人工))|你(都)?(能|会|可以)(做|干|帮我做?)(些|点)?(什么|啥|嘛)|^(怎么|咋)用|^帮助$|有(什么|啥)功能/,
  /数据.{0,6}(哪来|哪里来|来源|准|可靠|靠谱|哪一?年|几年|更新)|你.{0,4}(准吗|准不准|靠谱吗|可信)/,
);

/** Other walks of life that share our words: 上分, 排名, 保底, 推荐. */
export const OTHER_TOPIC = anyOf(
  /王者|英雄|原神|抽卡|吃鸡|lol|游戏|上分|排位赛|段位|nba|cba|湖人|国足|世界杯|欧冠|英超|球[队员赛]|比分|奥运/,
  /股票|股市|基金|彩票|比特币|房价|房贷|油价|金价|汇率|信用|征信|积分|科目[一二三四]|驾照|驾考|血压|血糖|减肥|感冒|发烧/,
  /天气|下雨|气温|好吃|好玩|美食|外卖|火锅|菜谱|旅游|景点|酒店|机票|高铁票|火车票|快递|手机|耳机|买车/,
  /电影|电视剧|综艺|小说|动漫|[首听唱]歌|明星|评分|笑话|星座|运势|算命|表白|情书|[男女]朋友|写[个首篇一段]|中考|翻译(一下|成)/,
);

/** What the message calls for before any data does. `text` is cleaned. */
export function readMood(
  text: string,
): Extract<Intent, "crisis" | "distress" | "smallTalk"> | undefined {
  const unbroken = text.replaceAll(",", "");
  if (CRISIS.test(unbroken)) return "crisis";
  if (DISTRESS.test(unbroken)) return "distress";
  return text === "" || SMALL_TALK.test(text) ? "smallTalk" : undefined;
}
