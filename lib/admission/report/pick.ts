import sortBy from "lodash/sortBy";

import { BAND_CAP, isRiskier, type Band } from "./bands";
import type { Candidate } from "./candidate";
import type { Option } from "./options";
import { chanceAt } from "./outlook";
import { bandOf, ratioOf } from "./placing";
import { matchScoreOf } from "./wishes";

/** A stretch of a band's ratios, from `from` up to the rung before it, and how many of the ten it gets. */
interface Rung {
  from: number;
  places: number;
}

// prettier-ignore
const LADDERS: Record<Band, Rung[]> = {
  reach: [{ from: 1.18, places: 3 }, { from: 1.11, places: 4 }, { from: 0, places: 3 }],
  match: [{ from: 0.98, places: 2 }, { from: 0.91, places: 3 }, { from: 0, places: 5 }],
  safe: [{ from: 0.74, places: 2 }, { from: 0.68, places: 4 }, { from: 0.6, places: 2 }, { from: 0, places: 2 }],
};

/** A firm safe college is at `worstRatio` or less in every year. Under `lowestRatio`, points are thrown away. */
const FIRM = { worstRatio: 0.8, lowestRatio: 0.5, odds: 0.9 };

/** How many of the safe ten may come from off the ladder for matching the priorities better. */
const GUESTS = 3;

interface Contender {
  option: Option;
  ratio: number;
  odds: number;
  match: number;
  /** At least one open major is in the band too. */
  hasMajor: boolean;
  merit: number;
}

/** What a counsellor would prefer among colleges with like lines and equal matches. */
function appealOf(
  { profile, standing }: Candidate,
  { college, newest, history, restriction, isErratic }: Option,
  hasMajor: boolean,
): number {
  const isDoubtful =
    !hasMajor ||
    isErratic ||
    newest.year !== standing.year ||
    restriction !== null;
  return (
    college.tags.length +
    Number(college.ownership === "public") +
    Number(college.provinceCode === profile.provinceCode) / 2 +
    Math.min(history?.majorRanks.length ?? 0, 10) / 10 -
    3 * Number(isDoubtful)
  );
}

/** How many points of appeal the whole range of odds is worth. A safe college is there to hold. */
const ODDS_WORTH: Record<Band, number> = { reach: 0, match: 12, safe: 150 };

/** Past these odds, being safer still is no merit. */
const SURE_ENOUGH = 0.99;

function toContender(
  candidate: Candidate,
  band: Band,
  option: Option,
): Contender {
  const ratio = ratioOf(candidate, option) ?? 1;
  // The odds of a rank that is right: doubt about an estimate is the same for every college.
  const odds = option.outlook ? chanceAt(option.outlook, ratio) : 0;
  const majorBand = option.easiest && bandOf(candidate, option.easiest);
  const hasMajor = majorBand !== null && !isRiskier(majorBand, band);
  return {
    option,
    ratio,
    odds,
    match: matchScoreOf(candidate, option),
    hasMajor,
    merit:
      appealOf(candidate, option, hasMajor) +
      ODDS_WORTH[band] * Math.min(odds, SURE_ENOUGH),
  };
}

const bestFirst = (a: Contender, b: Contender) =>
  b.match - a.match || b.merit - a.merit;

/** Keeps the ten best in order, which is far cheaper than sorting hundreds. */
function keepIfAmongBest(best: Contender[], contender: Contender) {
  const tenth = best[BAND_CAP - 1];
  if (tenth && bestFirst(tenth, contender) <= 0) return;
  const place = best.findIndex((kept) => bestFirst(contender, kept) < 0);
  best.splice(place === -1 ? best.length : place, 0, contender);
  if (tenth) best.pop();
}

/** Better matches always come first. Among equal ones, the places are spread over the rungs. */
function climb(contenders: Contender[], ladder: Rung[]): Contender[] {
  const rungs = ladder.map(({ from, places }) => ({
    from,
    places,
    best: [] as Contender[],
  }));
  for (const contender of contenders) {
    const rung = rungs.find(({ from }) => contender.ratio >= from);
    if (rung) keepIfAmongBest(rung.best, contender);
  }
  const placed = rungs
    .flatMap(({ best, places }) => best.slice(0, places))
    .sort(bestFirst);
  const spare = rungs
    .flatMap(({ best, places }) => best.slice(places))
    .sort(bestFirst);
  return placed
    .concat(spare)
    .sort((a, b) => b.match - a.match)
    .slice(0, BAND_CAP);
}

function pickSafe(candidate: Candidate, options: Option[]): Contender[] {
  const rank = candidate.rank ?? 0;
  const contend = (option: Option) => toContender(candidate, "safe", option);
  const near = options
    .filter(({ refRank }) => rank >= FIRM.lowestRatio * (refRank ?? 0))
    .map(contend);
  const far = options.slice(near.length);
  const isFirm = ({ option, odds, hasMajor }: Contender) =>
    (hasMajor || option.majors.length === 0) &&
    odds >= FIRM.odds &&
    option.history?.ranks.every((line) => rank <= FIRM.worstRatio * line);

  const picked = climb(near.filter(isFirm), LADDERS.safe);
  // Top scorers, and those near the control line, have few colleges on the ladder: the nearest fill it.
  if (picked.length < BAND_CAP) {
    const shaky = near
      .filter((contender) => !isFirm(contender))
      .sort((a, b) => b.merit - a.merit);
    picked.push(
      ...[...shaky, ...far.slice(0, BAND_CAP).map(contend)].slice(
        0,
        BAND_CAP - picked.length,
      ),
    );
  }

  const poorest = Math.min(...picked.map(({ match }) => match));
  if (candidate.wishes.length === 0 || poorest === 1) return picked;
  const guests = [...near, ...far.slice(0, 5 * BAND_CAP).map(contend)]
    .filter(
      ({ option, match, odds }) =>
        match > poorest &&
        odds >= FIRM.odds &&
        !picked.some((pick) => pick.option === option),
    )
    .sort((a, b) => b.match - a.match)
    .slice(0, GUESTS);
  return [...picked, ...guests].sort(bestFirst).slice(0, BAND_CAP);
}

/** Keeps the given order among equal matches. */
function bestMatches(
  candidate: Candidate,
  options: Option[],
  count: number,
): Option[] {
  return sortBy(options, (option) => -matchScoreOf(candidate, option)).slice(
    0,
    count,
  );
}

/** Chooses a band's ten from all of its colleges, which come most selective first. See docs/method.md. */
export function pickBand(
  candidate: Candidate,
  band: Band,
  options: Option[],
): Option[] {
  const [highest] = options;
  // Where the band starts with lines compared by score, there are no ratios to spread it over.
  if (
    !highest ||
    options.length <= BAND_CAP ||
    ratioOf(candidate, highest) === null
  )
    return bestMatches(candidate, options, BAND_CAP);
  const picked =
    band === "safe"
      ? pickSafe(candidate, options)
      : climb(
          options.map((option) => toContender(candidate, band, option)),
          LADDERS[band],
        );
  return picked.map(({ option }) => option);
}

const BY_SCORE = { cap: 3 * BAND_CAP, nearest: 100 };

/** The best matches among the lines nearest the score. */
export function pickByScore(candidate: Candidate, options: Option[]): Option[] {
  const nearestFirst = sortBy(options, (option) =>
    Math.abs(candidate.score - option.newest.score),
  );
  return bestMatches(
    candidate,
    nearestFirst.slice(0, BY_SCORE.nearest),
    BY_SCORE.cap,
  );
}
