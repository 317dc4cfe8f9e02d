import { z } from "zod";

import { tidy } from "@/lib/input/tidy";

/** Where a sign-in code goes, in the one spelling under which its account is kept. */
export interface Address {
  kind: "email" | "mobile";
  value: string;
}

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 60;

const email = z.string().max(254).pipe(z.email());

/** A mainland mobile number as typed, or as pasted from contacts with its invisible direction marks. */
export function readMobile(text: string): string | undefined {
  const digits = tidy(text).replace(/[()\u2010-\u2015\u202a-\u202e-]/g, "");
  return /^(?:\+?86|0086)?(1[3-9]\d{9})$/.exec(digits)?.[1];
}

export function readAddress(text: string): Address | undefined {
  const mobile = readMobile(text);
  if (mobile) return { kind: "mobile", value: mobile };
  // A Chinese keyboard types 。 for the dot.
  const value = email.safeParse(
    tidy(text).replaceAll("。", ".").toLowerCase(),
  ).data;
  return value ? { kind: "email", value } : undefined;
}

export function readCode(text: string): string | undefined {
  const code = tidy(text).replaceAll("-", "");
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : undefined;
}
