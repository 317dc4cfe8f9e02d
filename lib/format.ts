/** A whole number with thousands separators: 23,638. Both languages group digits this way. */
export function formatCount(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Joins the facts that are known with middle dots. */
export function joinFacts(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(" · ");
}

/** Stands where a figure is not held. A missing figure is never shown as zero. */
export const MISSING = "—";
