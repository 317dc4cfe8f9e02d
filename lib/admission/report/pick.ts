import { BAND_CAP, type Band } from "./bands";
import type { Candidate } from "./candidate";
import { oddsOf } from "./odds";
import type { Option } from "./options";
import { ratioOf } from "./placing";
import { matchOf } from "./prospects";

export function pickBand(
  candidate: Candidate,
  band: Band,
  options: Option[],
): Option[] {
  const ladder = options.filter(
    (option) => band !== "safe" || (ratioOf(candidate, option) ?? 0) >= 0.6,
  );
  return (ladder.length < BAND_CAP ? options.slice(0, BAND_CAP) : ladder)
    .map((option) => ({
      option,
      merit: matchOf(candidate, option) * 10 + oddsOf(candidate, option),
    }))
    .sort((a, b) => b.merit - a.merit)
    .slice(0, BAND_CAP)
    .map(({ option }) => option);
}

const BY_SCORE = { cap: 3 * BAND_CAP, nearest: 100 };

/** The best matches among the lines nearest the score. */
export function pickByScore(candidate: Candidate, options: Option[]): Option[] {
  const distance = (option: Option) =>
    Math.abs(candidate.score - option.newest.score);
  return [...options]
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, BY_SCORE.nearest)
    .map((option) => ({ option, match: matchOf(candidate, option) }))
    .sort((a, b) => b.match - a.match)
    .slice(0, BY_SCORE.cap)
    .map(({ option }) => option);
}
