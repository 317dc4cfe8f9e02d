import { linesOfCollege } from "@/db/reference/college-lines";

import { defineOp } from "../op";
import { requireCollege } from "../read/college";
import { lookupSchema, readLookup, word } from "../read/request";

export const line = defineOp(
  lookupSchema.extend({ college: word }),
  async (request, db) => {
    const { pool, year } = readLookup(request);
    const college = await requireCollege(db, request.college);
    const lines = await linesOfCollege(db, pool, college.id);
    const main = lines.find(
      (held) =>
        held.isMain && held.year === year && held.level === "undergraduate",
    );
    return { minScore: main?.minScore ?? null, minRank: main?.minRank ?? null };
  },
);
