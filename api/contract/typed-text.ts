import { z } from "zod";

import { findTextFault } from "@/lib/circle/text";

/** Free text, kept as typed but for the space around it. */
export function typedText(max: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => !findTextFault(text, max),
      `Must be 1 to ${max} readable characters`,
    );
}

export function typedLine(max: number) {
  return typedText(max).overwrite((text) => text.replace(/\s+/g, " "));
}

/** Text that passes through the reader which the form uses, so that both accept the same spellings. */
export function readBy<Value>(
  read: (text: string) => Value | undefined,
  message: string,
) {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value === undefined) context.addIssue(message);
    return value ?? z.NEVER;
  });
}
