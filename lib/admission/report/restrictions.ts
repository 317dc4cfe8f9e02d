import type { College } from "../college";

export type Restriction = "womensCollege" | "serviceCollege";

/** Conditions beyond the score that a college's name gives away. The profile holds nothing to check them against. */
export function restrictionOf({ name }: College): Restriction | null {
  if (name.includes("女子")) return "womensCollege";
  return /[陆海空箭]军|解放军|国防科技|武警|警[察官]|公安/.test(name)
    ? "serviceCollege"
    : null;
}
