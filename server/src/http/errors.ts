import type { ErrorCode, ErrorReply } from "@tackwall/contract/schemas/error";

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  bad_request: 400,
  unauthorized: 401,
  forbidden: 403,
  username_required: 403,
  email_code_required: 403,
  blocked: 403,
  suspended: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  invalid: 422,
  limit_reached: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

type Details = Pick<ErrorReply["error"], "fields" | "link"> & {
  retryAfterSeconds?: number;
  cause?: unknown;
};

/** A refusal or failure, with a message for a person. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message, { cause: details.cause });
    this.status = STATUS_BY_CODE[code];
  }
}

export const notFound = (message = "There is nothing at this address"): ApiError =>
  new ApiError("not_found", message);

export const invalid = (field: string, message: string): ApiError =>
  new ApiError("invalid", message, { fields: { [field]: message } });

export const unauthorized = (message = "Sign in to continue"): ApiError =>
  new ApiError("unauthorized", message);

export const unavailable = (
  cause: unknown,
  message = "Tackwall is unavailable right now. Try again in a moment",
): ApiError => new ApiError("unavailable", message, { cause, retryAfterSeconds: 2 });
