import { z } from "zod";

/** Every cause for which the server turns a call down, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  wrongCode: 400,
  signedOut: 401,
  notYours: 403,
  mobileRequired: 403,
  passRequired: 403,
  purchaseRefused: 403,
  notFound: 404,
  mobileTaken: 409,
  tooLarge: 413,
  blockedWord: 422,
  rateLimited: 429,
  budgetSpent: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    /** For developers. The app words its own message from the code. */
    message: z.string(),
    /** The part of the caller's input that was turned down. */
    detail: z.string().optional(),
    retryAfterSeconds: z.number().optional(),
  }),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
export type ErrorExtras = Pick<
  ErrorReply["error"],
  "detail" | "retryAfterSeconds"
>;
