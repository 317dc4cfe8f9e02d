import type { Province, TrackMode } from "./provinces";
import { DATA_YEARS, LATEST_YEAR } from "./years";

export const TRACK_NAMES = {
  physics: "物理类",
  history: "历史类",
  science: "理科",
  arts: "文科",
  general: "综合",
} as const;

export type Track = keyof typeof TRACK_NAMES;

const TRACKS_BY_MODE = {
  old: ["science", "arts"],
  "new3+1+2": ["physics", "history"],
  "new3+3": ["general"],
} as const;

export function trackModeIn(province: Province, year: number): TrackMode {
  return year < province.reformYear ? "old" : province.reformMode;
}

export function tracksIn(province: Province, year: number): readonly Track[] {
  return TRACKS_BY_MODE[trackModeIn(province, year)];
}

/** That year's counterpart of a track: 物理类 stands for 理科, and 历史类 for 文科. */
export function trackIn(province: Province, track: Track, year: number): Track {
  const [first, second = first] = TRACKS_BY_MODE[trackModeIn(province, year)];
  return track === "history" || track === "arts" ? second : first;
}

/** The data years whose ranks can be averaged: those with the same tracks as the latest one. */
export function comparableYears(province: Province): number[] {
  const mode = trackModeIn(province, LATEST_YEAR);
  return DATA_YEARS.filter((year) => trackModeIn(province, year) === mode);
}
