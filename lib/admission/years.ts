/** The admission years that ship on the device, oldest first. */
export const DATA_YEARS: readonly number[] = [2023, 2024];

export const LATEST_YEAR = Math.max(...DATA_YEARS);

const SEPTEMBER = 8;

/** The exam that a family is choosing for. Admission ends in August, so September starts the next one. */
export function comingExamYear(today: Date): number {
  return today.getFullYear() + (today.getMonth() >= SEPTEMBER ? 1 : 0);
}
