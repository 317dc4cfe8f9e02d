import type { Intent } from "../question";
import { readAspect } from "./aspects";
import {
  ABOUT_THE_LIST,
  ASKS_ADVICE,
  ASKS_CHANCE,
  ASKS_COMPARISON,
  ASKS_LINE,
  ASKS_LIST,
  ASKS_MEANING,
  ASKS_PEERS,
  ASKS_RANK,
  ASKS_THRESHOLD,
  CONTROL_LINE,
  OTHER_ROUTE,
  POLICY_TOPIC,
  WHY_LISTED,
} from "./cues";
import { aboutNothingNamed, type Evidence, saysMore } from "./general-intent";
import { readLineGap } from "./line-gap";
import { OTHER_TOPIC } from "./mood";
import { residue, WISH } from "./residue";

const count = (shape: string, mark: string) => shape.split(mark).length - 1;
const hasFigure = (shape: string) => /[SR]/.test(shape);

function aboutColleges({ shape, hasList, knowsFigure }: Evidence): Intent {
  const asksChance =
    ASKS_CHANCE.test(shape) ||
    /想(上|考|去|报|进)(P的)?C(的?M|学M)?(专业)?$/.test(shape);
  const asksLine =
    ASKS_LINE.test(shape) || /(最低|录取|要|[PT].*)排名/.test(shape);
  const fact = readAspect("college", shape);

  if (hasList && WHY_LISTED.test(shape) && !fact) return "report";
  if (
    /中外|合作办学|马来|专项|提前批|公费师范/.test(shape) &&
    (asksLine || hasFigure(shape))
  )
    return "cutoff";
  if (
    ASKS_PEERS.test(shape) &&
    count(shape, "C") === 1 &&
    !hasFigure(shape) &&
    /学校|大学|哪些/.test(shape)
  )
    return "cutoff";
  if (/毕业证|学位证/.test(shape)) return "policy";
  if (
    count(shape, "C") > 1 &&
    ASKS_COMPARISON.test(shape) &&
    !/稳|把握|希望|概率|机会|能[上进]哪/.test(shape)
  )
    return "compare";
  if (hasFigure(shape) || readLineGap(shape)) return "chance";
  if (POLICY_TOPIC.test(shape) && !(asksLine && /[试实]验班/.test(shape)))
    return "policy";
  if (asksLine)
    return /我[^,]{0,6}(分|位次|成绩).*(能|够|差)|差(多少|几)分/.test(shape)
      ? "chance"
      : "cutoff";
  if (fact === "offerings" && knowsFigure && /能|可以|够/.test(shape))
    return "chance";
  if (fact) return "college";
  if (asksChance && !/^C(靠谱|行|可以)(吗|么|不)$/.test(shape)) return "chance";
  if (count(shape, "C") > 1) return "compare";
  // Whoever gives a province, a track or a year beside a college is after its lines.
  return /T|C.*P|P(?!的?C)|Y/.test(shape) ? "cutoff" : "college";
}

function aboutTheCandidate(evidence: Evidence): Intent {
  const { shape, knowledge } = evidence;
  const asksAdvice = ASKS_ADVICE.test(shape) || ASKS_LIST.test(shape);
  // In 位次2万想学医, 位次 only labels the figure.
  const asksRank = ASKS_RANK.test(
    shape.replace(
      /(位次|排名|排位|名次|省排)[^,A-Z]{0,3},?R|R的?(位次|排名|名次)|分数[^,A-Z]{0,2}S|这个?(分数|位次|排名)/g,
      "",
    ),
  );

  if (OTHER_ROUTE.test(shape)) return "policy";
  if (asksAdvice && !ASKS_THRESHOLD.test(shape)) return "recommend";
  if (/为(什么|啥)/.test(shape) && !asksRank) return "policy";
  if (POLICY_TOPIC.test(shape) && knowledge !== "none") return "policy";
  if (/满分|总分(是|为)/.test(shape) && !asksRank && knowledge === "sure")
    return "policy";
  if (CONTROL_LINE.test(shape) || /[过上压]线|过了?([一二]本|本科)/.test(shape))
    return "controlLine";
  if (count(shape, "M") > 1 && ASKS_COMPARISON.test(shape)) return "compare";
  // A question about the figure that mentions nothing to choose is about how good it is.
  const mentionsChoice =
    /[MGXF]|P.*[SR].*P|学|[报填上去读走选冲稳保想]|本|专|办|哪些/.test(shape);
  if (
    asksRank ||
    (/P.*[SR].*(吗|么|不$|多少|几|哪)/.test(shape) && !mentionsChoice)
  )
    return "rank";
  // A number in a sentence about something else is no exam result: 身高155能学护理吗.
  const isAside =
    !/[PT]/.test(shape) &&
    residue(
      shape,
      WISH,
      ASKS_CHANCE,
      /怎么办|咋办|高考|今年|成绩|估|模|儿子|女儿|闺女|娃|考砸|没考好|[上才就]/,
    ).length > 3;
  return isAside && !/[考估]了?S/.test(shape)
    ? readIntent({ ...evidence, shape: shape.replace(/[SR]/g, "#") })
    : "recommend";
}

function aboutMajors({ shape, knowsFigure }: Evidence): Intent {
  if (/^M(专业)?(算|属于|是)/.test(shape)) return "major";
  if (
    count(shape, "M") > 1 &&
    ASKS_COMPARISON.test(shape) &&
    !ASKS_LIST.test(shape)
  )
    return "compare";
  if (
    ASKS_THRESHOLD.test(shape) ||
    (ASKS_LINE.test(shape) &&
      !ASKS_ADVICE.test(shape) &&
      !ASKS_MEANING.test(shape))
  )
    return "cutoff";
  const isAboutTheMajor =
    /(什么|啥|哪些|哪个)专业|[学读](什么|啥)/.test(shape) ||
    readAspect("major", shape) === "careers" ||
    saysMore(shape);
  if (isAboutTheMajor && !/学校|大学|院校|G/.test(shape)) return "major";
  if (ASKS_ADVICE.test(shape) && !/推荐(吗|么|不|[学读报])/.test(shape))
    return "recommend";
  if (
    knowsFigure &&
    /^(我|孩子)?(想|能|可以|能不能)[学读报上]?M(专业)?(吗|的有哪些)?$/.test(
      shape,
    )
  )
    return "recommend";
  return ASKS_LIST.test(shape) ||
    /M.{0,4}[强好牛]的(学校|大学|院校|G)/.test(shape)
    ? "collegeList"
    : "major";
}

/** What a whole sentence asks for. The names in it decide first, then its figures, then its wording. */
export function readIntent(evidence: Evidence): Intent {
  const { shape, hasList, knowledge } = evidence;
  const isOurs =
    /高考|志愿(?![者书])|专业|录取|招生|分数线|位次|体检|[PT],?[SR]|^M|[学读]M|C.*(多少分|能[上进])/.test(
      shape,
    ) || POLICY_TOPIC.test(shape);
  if (OTHER_TOPIC.test(shape) && !isOurs) return "offTopic";
  if (shape.includes("C")) return aboutColleges(evidence);
  if (hasFigure(shape)) return aboutTheCandidate(evidence);
  if (
    hasList &&
    ABOUT_THE_LIST.test(shape) &&
    !POLICY_TOPIC.test(shape) &&
    !/意思|什么是|怎么算/.test(shape)
  )
    return "report";
  if (OTHER_ROUTE.test(shape) && !/M.*要/.test(shape)) return "policy";
  if (
    POLICY_TOPIC.test(shape) &&
    (knowledge !== "none" || !shape.includes("M"))
  )
    return "policy";
  const intent = shape.includes("M")
    ? aboutMajors(evidence)
    : aboutNothingNamed(evidence);
  return intent === "offTopic" && hasList && /^[^,]{0,4}[哪这那]/.test(shape)
    ? "report"
    : intent;
}
