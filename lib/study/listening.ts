import findLastIndex from "lodash/findLastIndex";

export const SPEEDS = [0.75, 1, 1.25, 1.5] as const;

/** A player lands a seek on an audio frame, which can be just short of the time asked for. */
const SEEK_SLACK = 0.1;

/** The line being spoken, or the one before a pause. -1 before the first. */
export function lineAt(
  lines: readonly { start: number }[],
  seconds: number,
): number {
  return findLastIndex(lines, ({ start }) => start <= seconds + SEEK_SLACK);
}

export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

export function optionLetter(index: number): string {
  return String.fromCharCode("A".charCodeAt(0) + index);
}
