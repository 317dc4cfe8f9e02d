/** Full-width forms become ASCII and spaces go, so that "６０ ０" reads as "600". */
export function tidy(text: string): string {
  return text.normalize("NFKC").replace(/[\s\u200b-\u200d]/g, "");
}
