import type { Pool } from "@/lib/admission/lines";
import { findProvince, provinceOf } from "@/lib/admission/provinces";
import { type Track, TRACK_NAMES, trackIn } from "@/lib/admission/tracks";
import { LATEST_YEAR } from "@/lib/admission/years";

/** The pool's own track in a year: 物理类 was 理科 before its province's reform. */
export const trackOf = (
  { provinceCode, track }: Pool,
  year = LATEST_YEAR,
): Track => trackIn(provinceOf(provinceCode), track, year);

/** Another province's pool, on the same side of the exam. */
export function inProvince(
  provinceCode: string,
  track: Track = "physics",
): Pool {
  return { provinceCode, track: trackOf({ provinceCode, track }) };
}

export const isSamePool = (one: Pool, other: Pool): boolean =>
  one.provinceCode === other.provinceCode && trackOf(one) === trackOf(other);

/** The pool that a link names, by code or in Chinese. Null when it names no known province. */
export function poolFromLink(link: Record<string, unknown>): Pool | null {
  const province = findProvince(String(link.province));
  const tracks = Object.keys(TRACK_NAMES) as Track[];
  const track = tracks.find(
    (each) => each === link.track || TRACK_NAMES[each] === link.track,
  );
  return province ? inProvince(province.code, track) : null;
}

export function poolToLink(pool: Pool | null): {
  province?: string;
  track?: Track;
} {
  return pool ? { province: pool.provinceCode, track: pool.track } : {};
}
