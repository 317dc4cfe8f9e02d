import { DATA_YEARS } from "@/lib/admission/years";

import type { Question } from "../question";
import { startersFor } from "../starters";
import type { Desk, Reply } from "./desk";
import { clean } from "../understand/clean";
import { OTHER_TOPIC } from "../understand/mood";

const ABOUT_SOMEONE_ELSE = /孩子|儿子|女儿|闺女|娃|同学|朋友|弟弟|妹妹/;

export function answerCrisis({ text }: Question): Reply {
  const helpline =
    "请现在就拨打全国心理援助热线 **12356**。如果眼下有危险，或者人联系不上，立刻拨打 **110** 或 **120**。";
  if (ABOUT_SOMEONE_ELSE.test(text)) {
    return {
      say: [
        "这样的话一定要当真，你愿意求助是对的。",
        helpline,
        "请陪在身边，别让人独处，把药品和危险物品收好。先听，不讲道理，也先不谈分数和志愿。如果难受的是你自己，也请马上找个信任的人陪着你。",
      ],
    };
  }
  return {
    say: [
      "看到你这样说，我很担心你。你现在一定很难受，谢谢你愿意说出来。你比任何一场考试都重要。",
      helpline,
      "别一个人扛着，告诉家人、老师或一位信得过的朋友，请他们现在陪着你。志愿的事可以等，路也不止一条，等你缓过来我们再一起看。",
    ],
  };
}

export function answerDistress(): Reply {
  return {
    say: [
      "这段时间真的不容易，难受、着急都很正常。一次考试决定不了一辈子，今天也不用把所有事都定下来。",
      "先吃点东西、睡一觉，和信得过的人说说话。如果一直缓不过来，可以拨打全国心理援助热线 **12356**，考生和家长都能打。",
      "等你愿意的时候，告诉我省份和分数，我们一起看看志愿有哪些选择。专升本、考研、复读，后面的路还有很多。",
    ],
    followUps: ["帮我看看能报哪些学校", "要不要复读"],
  };
}

const WHAT_I_DO =
  "查位次和往年分数线，看一所大学有多大把握，推荐和比较院校，介绍专业，解释志愿规则";

export function answerSmallTalk({ text }: Question, { context }: Desk): Reply {
  const followUps = startersFor(context);
  if (/数据|准|靠谱|可信/.test(text)) {
    return {
      say: [
        `我用的是存在手机里的 ${DATA_YEARS.join("、")} 年录取数据，来自考试院和高校公布数据的第三方汇编，可能有错漏。`,
        "每个数字都标了年份，查不到的我会直说。判断只是参考，不是录取承诺；填志愿前请用本省考试院的招生计划核对。",
      ],
      followUps,
    };
  }
  if (/谢|辛苦|再见|拜拜|晚安|明白|知道|懂|好的|好嘞|收到/.test(text))
    return { say: ["好的，志愿上还有拿不准的，随时来问。祝一切顺利！"] };
  return {
    say: [
      `你好，我是择木的高考志愿助手，用手机里的数据回答，不联网也能用。我可以${WHAT_I_DO}。`,
    ],
    followUps,
  };
}

export function answerOffTopic({ text }: Question, { context }: Desk): Reply {
  // No list of phrases catches all despair, so whatever is not understood at all gets the helpline too.
  const isUnplaced = !OTHER_TOPIC.test(clean(text));
  return {
    stance: "unsure",
    say: [
      `抱歉，这个我可能帮不上忙，我只懂高考志愿。我可以${WHAT_I_DO}。如果问的正是这些，是我没听懂，请换个说法。`,
      isUnplaced &&
        "如果是心里难受，想找人说说，可以拨打心理援助热线 **12356**。",
    ],
    followUps: startersFor(context),
  };
}
