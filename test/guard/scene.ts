import { createEvidence } from "@/server/ai/evidence";
import { createGuard } from "@/server/ai/guard/guard";
import { NO_SCOPE } from "@/server/ai/guard/scope";

/** Henan 理科: [year, score, rank]. */
export const LINES = {
  郑州大学: [[2024, 601, 22963], [2023, 589, 29681]],
  武汉大学: [[2024, 652, 3441], [2023, 641, 4934]],
  河南大学: [[2024, 582, 37744], [2023, 567, 50409]],
}; // prettier-ignore

const STANDINGS = {
  郑州大学: { standing: "match", odds: 0.7 },
  武汉大学: { standing: "tooHigh" },
  河南大学: { standing: "safe" },
};

const MAJORS = [
  ["临床医学", 6300, [[2024, 629, 9133], [2023, 628, 8437]]],
  ["计算机科学与技术", 5700, [[2024, 610, 17519]]],
  ["计算机科学与技术（中外合作）", 25000, [[2024, 596, 26465], [2023, 594, 25874]]],
]; // prettier-ignore

const QUESTION = "河南理科600分，听说郑大500分就够，是吗？数学130，预算1万";
const KNOWLEDGE =
  "上海高考满分 660 分，多数省份满分 750 分。政策加分不超过 20 分。民办本科的学费一般每年 2 万到 3 万元。";

const toLines = (lines) =>
  lines.map(([year, score, rank]) => ({
    year,
    track: "science",
    score,
    rank,
    counted: true,
  }));

function cardsOf(lexicon) {
  const college = (name) => lexicon.collegeSearch.resolve(name)[0];
  const rank = (year, score, band) => ({
    year,
    track: "science",
    score,
    rank: band[1],
    band,
  });
  const control = (year, batch, score) => ({
    year,
    track: "science",
    batch,
    score,
  });
  return [
    {
      kind: "rank",
      rows: [
        rank(2024, 600, [22964, 23638]),
        rank(2023, 600, [21022, 21690]),
        rank(2024, 580, [38683, 39605]),
      ],
    },
    {
      kind: "controlLines",
      rows: [
        control(2024, "本科一批", 511),
        control(2024, "本科二批", 396),
        control(2023, "本科一批", 514),
      ],
    },
    {
      kind: "colleges",
      rows: Object.entries(LINES).map(([name, lines]) => ({
        college: college(name),
        lines: toLines(lines),
        ...STANDINGS[name],
      })),
    },
    {
      kind: "majorLines",
      college: college("郑州大学"),
      rows: MAJORS.map(([name, tuition, lines]) => ({
        name,
        tuition,
        lines: toLines(lines),
      })),
    },
  ].map((card) => ({ ...card, provinceCode: "41" }));
}

/** One consultation, against which every passage beside this file is true or false. */
export function createScene(lexicon) {
  const candidate = { provinceCode: "41", track: "physics", score: 600 };
  const evidence = createEvidence(
    { lexicon, planYear: 2026 },
    candidate,
    new Date("2027-01-08"),
  );
  evidence.addTyped(QUESTION);
  evidence.addAnswer({ text: "", cards: cardsOf(lexicon) });
  evidence.addAnswer({ text: KNOWLEDGE, cards: [] });

  return ruleOn(evidence);
}

export function ruleOn(evidence) {
  return function rule(text, chunkSize = text.length) {
    const guard = createGuard(evidence, NO_SCOPE);
    const chunks = text.match(new RegExp(`.{1,${chunkSize}}`, "gs"));
    const rulings = [...chunks.flatMap(guard.push), ...guard.finish()];
    const sentences = rulings.flatMap((ruling) =>
      ruling.type === "text" ? [ruling.text] : [],
    );
    return {
      shown: sentences.join(""),
      passed: sentences.filter((sentence) => sentence.trim()).length,
      withheld: rulings.length - sentences.length,
    };
  };
}
