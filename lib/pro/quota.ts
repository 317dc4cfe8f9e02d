export const FREE_REPORTS = 3;

export function canSaveAnother(savedCount: number, pro: boolean): boolean {
  return pro || savedCount < FREE_REPORTS;
}

/** Without Pro, all but the newest few saved reports can be read, shared and deleted, but not changed. */
export function isReadOnly(newerReports: number, pro: boolean): boolean {
  return !canSaveAnother(newerReports, pro);
}
