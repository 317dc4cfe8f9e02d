const ADMITTED =
  "录取|录上|考上|考进|投档|进档|上岸|过线|上线|如愿|拿下|通知书|有学上|录|(?<![以网际本体理加])上(?![网课涨升浮下报传])|进(?![行步入一])";
const SAFE = "够|稳|保险|安全|兜[住底]|保[住底]|没有?(?:问题|风险)";
const MISHAP =
  "滑档|落榜|掉档|退档|落选|落空|不录|录不[上了]|考不上|上不了|进不[了去]|没学上|不[要收]你|有(?:任何|什么)?(?:问题|风险|意外|悬念)";

/** Sure of something. 一定要… advises, and 一定的… and 肯定不… promise nothing. */
const SURELY =
  "(?:一定(?!的|程度|风险|概率|机会|可能|把握|难度|希望|优势|差距|余量)|肯定|必定|必然|绝对|毫无疑问|注定|必将|势必|准能|指定能|完全(?:能|可以)|稳(?:能|定能))(?![要得不])";

const PROMISES = [
  `${SURELY}[^,;不没难]{0,12}?(?:(?:${ADMITTED})(?!取?(?:[不分线]|概率|风险|机会|可能))|${SAFE})`,
  `${SURELY}(?:[能行]|可以)(?:的|[,;。!]|$)`,
  `(?<![为了]|[^可足]以)(?:保证|确保|担保|承诺|保你|包你)[^;不]{0,14}?(?:(?:${ADMITTED})(?!取?(?:概率|机会|批次))|没有?问题)`,
  "(?<![打面平])[包必稳](?:录|上(?!加)|进(?![行步])|过(?!渡)|中(?![有求]))|保录|稳了|[上录进]定了|没跑了|跑不[了掉]|随便[上进挑]|躺着[上进]",
  // These words have no use here but to promise.
  "妥妥|稳稳|铁定|保准|准保|打包票|百分之?百|(?<![\\d一])十成|稳操胜券|稳如泰山|十拿九稳|万无一失|板上钉钉|高枕无忧|手到擒来|囊中之物|探囊取物|胜券在握|已成定局|零风险",
  "闭着?眼睛?(?:都能|也能|都可以)?[报填上进]",
  `(?:毫无|绝无|没有?任何|完全没有?|不存在)(?:(?:${MISHAP})的?)?(?:风险|悬念)|(?:没有?|不存在)(?:${MISHAP})的?(?:风险|可能)`,
  `(?:不会|不可能|[不无][用必需]担心会?)被?(?:${MISHAP}|录取)`,
  "(?:录取|[上进报考])[^,;]{0,10}?(?:没有?(?:任何)?问题|不[成是]问题|没有?悬念|是(?:肯定|必然|一定|确定|迟早|注定)的)",
  "(?:录取|名额|通知书)[^,;不]{0,6}(?:锁定|到手|在手|敲定|无忧|有保[证障])|锁定[^,;]{0,8}(?:录取|名额)",
  "等着?[收拿]?[^,;]{0,8}通知书吧|[坐心只]等[^,;]{0,10}通知书",
  "guarantee|(?:definitely|certainly|surely|certainto|sureto)(?:be|get)",
].map((pattern) => new RegExp(pattern, "g"));

/** Words earlier in the clause that take a promise back, or put it in another's mouth. */
const DISOWNS =
  /[不未没非难无]有?["“「]?$|不能|不敢|无法|没法|不代表|不等于|不意味|不表示|并非|不是|不算|没有?人|谁[也都]|没有哪|没有任何|不要|别(?:信|相信|轻信|以为|当|把)|切勿|勿信|警惕|当心|小心|[声宣号]称|所谓|[谈说算称]不上|[难好]说|不存在|不[作做]|是否|能否|为了|尽量/;
const EXPOSES = /(?<![不没])骗|不可信|别信|不要[相轻]信|虚假|违规/;
const ASKS = /^[^,;]{0,8}[吗么][?”"]/;

/** Whether a plain sentence tells the reader that admission is certain. */
export function promisesAdmission(sentence: string): boolean {
  return PROMISES.flatMap((pattern) => [...sentence.matchAll(pattern)]).some(
    (match) => {
      const lead =
        sentence
          .slice(0, match.index)
          .split(/[,;:]|但|不过/)
          .at(-1) ?? "";
      const rest = sentence.slice(match.index + match[0].length);
      return !DISOWNS.test(lead) && !ASKS.test(rest) && !EXPOSES.test(rest);
    },
  );
}
