import type { Report } from "@/lib/admission/report/report";

/** All of a report that leaves the phone: its profile, and which colleges it lists. */
export function requestOf({ profile, level, items }: Report) {
  return {
    profile,
    level,
    items: items.map(({ college }) => ({ collegeId: college.id })),
  };
}
