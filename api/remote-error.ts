import type { ErrorCode, ErrorExtras, ErrorReply } from "./contract/errors";

/** "needsNetwork" is whatever a retry may cure: no connection, a time-out, a cut reply or a failing server. */
export type RemoteErrorCode =
  "needsNetwork" | "cancelled" | Exclude<ErrorCode, "internal" | "unavailable">;

/** The only error with which a RemoteApi call rejects. */
export class RemoteError extends Error {
  override readonly name = "RemoteError";
  readonly code: RemoteErrorCode;
  readonly detail?: string;
  readonly retryAfterSeconds?: number;

  constructor(
    code: RemoteErrorCode,
    extras: ErrorExtras & { message?: string; cause?: unknown } = {},
  ) {
    super(extras.message ?? code, { cause: extras.cause });
    this.code = code;
    this.detail = extras.detail;
    this.retryAfterSeconds = extras.retryAfterSeconds;
  }

  static from({ code, ...extras }: ErrorReply["error"]): RemoteError {
    return new RemoteError(
      code === "internal" || code === "unavailable" ? "needsNetwork" : code,
      extras,
    );
  }
}
