import type { ErrorCode, ErrorExtras } from "@/api/contract/errors";

/** Thrown to turn a call down for a cause that the caller may be told. */
export class Refusal extends Error {
  override readonly name = "Refusal";

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extras: ErrorExtras = {},
  ) {
    super(message);
  }
}
