import { LEVELS } from "@/lib/admission/college";
import type { Coverage } from "@/lib/admission/coverage";

import { commonest } from "./collections";
import type { PoolData } from "./model";

/** A row for every year and level, even where nothing is held. */
export function coverageOf(
  pool: PoolData,
  years: readonly number[],
): Coverage[] {
  return LEVELS.flatMap((level) => {
    const ofLevel = pool.programmes.flatMap((programme) =>
      programme.level === level ? programme.lines : [],
    );
    return years.map((year) => {
      const majorLines = ofLevel.filter((line) => line.year === year);
      const collegeLines = pool.collegeLines.filter(
        (line) => line.year === year && line.level === level,
      );
      const mainLines = collegeLines.filter((line) => line.isMain);
      return {
        provinceCode: pool.provinceCode,
        track: pool.track,
        year,
        level,
        colleges: mainLines.length,
        rankedColleges: mainLines.filter((line) => line.minRank !== null)
          .length,
        collegeLines: collegeLines.length,
        majorLines: majorLines.length,
        averages: majorLines.filter((line) => line.avgScore !== null).length,
        figure: commonest(mainLines.map((line) => line.figure))?.value ?? null,
      };
    });
  });
}
