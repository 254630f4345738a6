import type { AxiosResponse } from "axios";
import { t } from "@/lib/i18n/translate";
import type { ErrorReply } from "./generated/types.gen";

/** A request that failed. Its message can be shown to a person. */
export class RequestError extends Error {
  /** Missing when no reply came. */
  readonly status?: number;
  readonly reply?: ErrorReply["error"];

  constructor(response?: AxiosResponse<Partial<ErrorReply> | null>) {
    const reply = response?.data?.error;
    super(reply?.message ?? t("common.unreachable"));
    this.status = response?.status;
    this.reply = reply;
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof RequestError && error.status !== undefined && statuses.includes(error.status);

export const replyOf = (error: unknown): ErrorReply["error"] | undefined =>
  error instanceof RequestError ? error.reply : undefined;

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : t("common.saveFailed");

/** For a deletion: a thing that is already gone is no failure. */
export const unlessGone = (error: unknown): void => {
  if (!hasStatus(error, 404)) throw error;
};
