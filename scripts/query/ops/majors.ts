import { programmesOfCollege } from "@/db/reference/major-lines";
import type { College } from "@/lib/admission/college";
import type { Programme } from "@/lib/admission/lines";
import { inChinese } from "@/lib/i18n";

import { defineOp } from "../op";
import { requireCollege } from "../read/college";
import { lookupSchema, readLookup, word } from "../read/request";

/** A special or 专科 line is far lower than its ordinary namesake, so its name says what it is. */
function labelled(
  { name, admissionType, level }: Programme,
  college: College,
): string {
  const type =
    admissionType === "ordinary"
      ? ""
      : `（${inChinese(`terms.admissionType.${admissionType}`)}）`;
  return (
    name +
    type +
    (level === college.level ? "" : `（${inChinese(`terms.level.${level}`)}）`)
  );
}

export const majors = defineOp(
  lookupSchema.extend({ college: word }),
  async (request, db) => {
    const { pool, year } = readLookup(request);
    const college = await requireCollege(db, request.college);
    const programmes = await programmesOfCollege(db, pool, college.id);
    return {
      majors: programmes.flatMap((programme) =>
        programme.lines
          .filter((line) => line.year === year)
          .map(({ minScore, avgScore, minRank }) => ({
            name: labelled(programme, college),
            minScore,
            avgScore,
            minRank,
          })),
      ),
    };
  },
);
