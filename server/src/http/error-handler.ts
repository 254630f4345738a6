import type { ErrorReply } from "@tackwall/contract/schemas/error";
import type { ErrorRequestHandler, Response } from "express";
import { isDatabaseOutage, isDeadlock, isForeignKeyViolation } from "#server/db/failures";
import { StorageError } from "#server/storage/storage";
import { ApiError, notFound, unavailable } from "./errors";
import { sendJson } from "./send-json";

/** What Express and its body parsers throw. */
type HttpError = { status?: number; type?: string; limit?: number; expose?: boolean };

const toApiError = (error: unknown): ApiError => {
  if (error instanceof ApiError) return error;
  if (error instanceof StorageError || isDatabaseOutage(error) || isDeadlock(error)) {
    return unavailable(error);
  }
  if (error instanceof URIError) return notFound();
  // What the request points at was removed while it ran.
  if (isForeignKeyViolation(error)) return notFound("This is no longer available");
  const { status, type, limit, expose } = (error ?? {}) as HttpError;
  if (type === "entity.too.large") {
    return new ApiError(
      "too_large",
      `This request is too large: the limit is ${Number(limit) / 1024} kB`,
    );
  }
  if (type === "entity.parse.failed")
    return new ApiError("bad_request", "The body isn't valid JSON");
  if (status === 404) return notFound();
  if (expose)
    return new ApiError("bad_request", `This request can't be read: ${(error as Error).message}`);
  return new ApiError("internal", "Something went wrong on our side", { cause: error });
};

/** Finds the answer to an error, and keeps a failure of ours for the request's log line. */
export const prepareRefusal = (response: Response, error: unknown): ApiError => {
  const refusal = toApiError(error);
  const { cause = error, retryAfterSeconds } = refusal.details;
  if (refusal.status >= 500) response.locals.failure = cause;
  if (retryAfterSeconds && !response.headersSent)
    response.setHeader("Retry-After", retryAfterSeconds);
  return refusal;
};

export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code, message, details } = prepareRefusal(response, error);
  if (response.headersSent) return void response.destroy();
  const { fields, link } = details;
  sendJson(response, status, { error: { code, message, fields, link } } satisfies ErrorReply);
};
