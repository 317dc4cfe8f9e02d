import minBy from "lodash/minBy";

import type { Level } from "./college";
import type { Track } from "./tracks";

/** A score that a province sets each year (省控线), under which a batch takes nobody. */
export interface ControlLine {
  year: number;
  track: Track;
  /** As the province names it: 本科批, 本科二批, 普通类一段. */
  batch: string;
  /** The level that the line opens. "special" is 特殊类型招生控制线, which opens none. */
  kind: Level | "special";
  score: number;
  rank: number | null;
}

/** The line that a level starts at, among one year's lines: 本科二批 where there is also a 本科一批. */
export function entryLine<Entry extends Pick<ControlLine, "kind" | "score">>(
  lines: readonly Entry[],
  level: Level,
): Entry | undefined {
  return minBy(
    lines.filter((line) => line.kind === level),
    (line) => line.score,
  );
}
