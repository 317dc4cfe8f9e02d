import type { AdmissionType } from "@/lib/admission/lines";

import { commonest, groupInto, median } from "../collections";
import { isOrdinary } from "./intake";
import type { KnownCollege } from "../colleges/directory";
import type { DraftPool } from "../lines/draft";

/** How a college admits across the country, which shows up what one province's list leaves unsaid. */
export interface Habit {
  /** "ordinary" if it has an ordinary major in most of the provinces and tracks that it admits from. */
  usualType: AdmissionType | undefined;
  usualTuition: number | undefined;
}

export function habitsOf(
  pools: readonly DraftPool[],
): Map<KnownCollege, Habit> {
  const presences = pools.flatMap((pool) =>
    [...groupInto(pool.programmes, (programme) => programme.college)].map(
      ([college, programmes]) => ({
        college,
        type: programmes.some(({ lines }) => lines.some(isOrdinary))
          ? ("ordinary" as const)
          : commonest(programmes.map(({ lines }) => lines[0]?.admissionType))
              ?.value,
        tuition: median(
          programmes.map(({ tuition }) => tuition ?? 0).filter(Boolean),
        ),
      }),
    ),
  );
  return new Map(
    [...groupInto(presences, (presence) => presence.college)].map(
      ([college, own]) => [
        college,
        {
          usualType: commonest(own.map(({ type }) => type))?.value,
          usualTuition: median(own.flatMap(({ tuition }) => tuition ?? [])),
        },
      ],
    ),
  );
}
