/** The one place where faults are recorded. Nothing leaves the device. */
export function logFault(area: string, error: unknown): void {
  console.warn(`[${area}]`, error);
}
