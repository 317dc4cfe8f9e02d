import { z } from "zod";

import type { Receipt } from "@/lib/pro/entitlement";

import type { Endpoint } from "./endpoint";

const receiptSchema = z.object({
  store: z.enum(["app-store", "google-play"]),
  productId: z.string().max(200),
  /** A signed transaction, with its certificates, or a purchase token. */
  token: z.string().regex(/^[\w-][\w.:-]{0,16000}$/),
}) satisfies z.ZodType<Receipt>;

const passSchema = z.object({ pass: z.string(), expiresInSeconds: z.number() });

/** Proof of Pro that names no buyer. */
export type Pass = z.infer<typeof passSchema>;

export const verifyPurchase = {
  method: "POST",
  url: "/purchases/verify",
  schema: { body: receiptSchema, response: { 200: passSchema } },
} as const satisfies Endpoint;

export interface PurchasesApi {
  /** Rejects with "purchaseRefused" when the store does not vouch for the receipt. */
  verify(receipt: Receipt): Promise<Pass>;
}
