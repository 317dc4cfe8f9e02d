import { expect, test } from "vitest";

import { createAssistant } from "@/db/assistant";
import { describeRealData } from "@/test/support/reference";

import { premisesOf } from "../understood";

const today = new Date(2027, 0, 8);

describeRealData("understanding", (db) => {
  const assistant = createAssistant(db);

  /** The intent and the chips of a conversation's last turn. */
  async function read(conversation) {
    let previous;
    for (const text of conversation.split(" → "))
      previous = await assistant.understand(text, { today, previous });
    return [
      previous.intent,
      ...premisesOf(previous).map(({ label }) => label),
    ].join("|");
  }
  const reads = (name, cases) =>
    test.each(Object.entries(cases))(`${name}: %s`, async (text, expected) =>
      expect(await read(text)).toBe(expected),
    );

  reads("finds no college inside other words", {
    河南理科600能上大学吗: "recommend|河南|物理类|600 分",
    河北大概多少分能上本科: "controlLine|河北",
    山东600能上大连理工吗: "chance|山东|600 分|大连理工大学",
    陕西理科650能上交大吗: "chance|陕西|物理类|650 分|西安交通大学",
    "湖北物理550 省内大学有哪些": "recommend|湖北|物理类|550 分|省内",
    河南理工类520能报啥: "recommend|河南|物理类|520 分",
    去武大学计算机怎么样: "college|武汉大学|计算机科学与技术",
    哈佛大学怎么样: "college",
    华北电力大学某某学院怎么样: "college",
  });

  reads("tells scores, ranks, years and tags apart", {
    "2024安徽物理550位次": "rank|安徽|物理类|550 分|2024 年",
    安徽物理位次550是多少分: "rank|安徽|物理类|位次 550",
    山东2024名能报啥: "recommend|山东|位次 2,024",
    "福建 物理 位次１２,０００ 能报啥": "recommend|福建|物理类|位次 12,000",
    "江苏 哪个985分最低": "cutoff|江苏|985",
    河南理科考了211分能报啥: "recommend|河南|物理类|211 分",
    "山东 英语130 总分600 能报啥": "recommend|山东|600 分",
    "河南理科 郑大最低590 我600够吗": "chance|河南|物理类|600 分|郑州大学",
    "山东 位次 2 万 3 能报啥": "recommend|山东|位次 23,000",
    "市排名200 河南理科 能上啥": "recommend|河南|物理类",
    "川文530 北 邮": "chance|四川|历史类|530 分|北京邮电大学",
    近视500度能报军校吗: "policy",
    三位一体咋报: "policy",
  });

  reads("keeps wishes and refusals apart", {
    "广州 物理 排位八万 不想让孩子跑太远":
      "recommend|广东|物理类|位次 80,000|省内",
    "除了武大 湖北物理640还能报哪": "recommend|湖北|物理类|640 分|除了武汉大学",
    "山东550 不出省": "recommend|山东|550 分|省内",
    "山东550 不想留在省内": "recommend|山东|550 分|省外",
    "山东550 不要民办 不去东北 不学医":
      "recommend|山东|550 分|不去东北|公办|不学医学",
    "想去南京 安徽物理590": "recommend|安徽|物理类|590 分|南京",
    "江西物理500 学费一万以内":
      "recommend|江西|物理类|500 分|学费 10,000 元以内",
  });

  reads("carries what still holds", {
    "河南理科600能上郑大吗 → 不出省 能报哪些":
      "recommend|河南|物理类|600 分|省内",
    "河南理科600能上郑大吗 → 那武大呢": "chance|河南|物理类|600 分|武汉大学",
    "河南理科600能上郑大吗 → 谢谢 → 计算机呢":
      "chance|河南|物理类|600 分|郑州大学|计算机科学与技术",
    "河南理科600能上郑大吗 → 不是河南是湖南":
      "chance|湖南|物理类|600 分|郑州大学",
    "河南理科600能上郑大吗 → 位次改成45887":
      "chance|河南|物理类|600 分|位次 45,887|郑州大学",
    "武大和华科哪个好 → 把华中科技大学换成川大": "compare|武汉大学|四川大学",
    "山东550能报啥 → 不出省 → 只要公办 → 不限地区":
      "recommend|山东|550 分|公办",
  });

  reads("drops what has gone stale", {
    "河南理科600 位次45887 能报啥 → 分数改成560":
      "recommend|河南|物理类|560 分",
    "河南物化生600能报啥 → 历史类": "recommend|河南|历史类|600 分",
    "河南理科600能报啥 → 湖北考生能上武大吗": "chance|湖北|武汉大学",
    "河南理科600能上郑大吗 → 什么是滑档": "policy",
    "河南理科600能上郑大吗 → 民办本科值得读吗": "policy",
  });

  test("refuses oversized text before reading it", async () => {
    await expect(
      assistant.understand("分".repeat(501), { today }),
    ).rejects.toThrow(RangeError);
  });
});
