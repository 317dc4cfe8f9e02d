import { tidy } from "@/lib/input/tidy";

/** The form in which names are compared: "中国地质大学 (武汉)" and "中国地质大学（武汉）" are one name. */
export function nameKey(text: string): string {
  return tidy(text)
    .toLowerCase()
    .replace(/[()[\]【】〔〕·、]/g, "");
}
