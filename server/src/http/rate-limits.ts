import type { AdjustableLimits } from "@tackwall/contract/limits";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Parts } from "#server/context";
import { keyedHash } from "#server/secrets";
import { DAY, HOUR, MINUTE } from "#server/time";
import { ApiError } from "./errors";

const RULES = {
  codesPerAddressPerHour: { seconds: HOUR, of: "sign-in codes an hour for one address" },
  codesPerClientPerHour: { seconds: HOUR, of: "sign-in codes an hour from one network" },
  uploadsPerDay: { seconds: DAY, of: "uploads a day" },
  enquiriesPerDay: { seconds: DAY, of: "enquiries a day" },
  enquiriesPerDesignerPerDay: { seconds: DAY, of: "enquiries a day to one designer" },
  reportsPerDay: { seconds: DAY, of: "reports a day" },
  writesPerMinute: { seconds: MINUTE, of: "changes a minute" },
} satisfies Partial<Record<keyof AdjustableLimits, { seconds: number; of: string }>>;

type Rule = keyof typeof RULES;

/** Counts are kept in PostgreSQL, so they hold across processes and roll back with a transaction. */
export type RateLimits = {
  /** Counts one use by `key`, and throws a 429 past the limit. */
  spend: (rule: Rule, key: string) => Promise<void>;
  /** Takes back a use that came to nothing. */
  refund: (rule: Rule, key: string) => Promise<void>;
};

const RELATIVE_TIME = new Intl.RelativeTimeFormat("en");

const inWords = (seconds: number): string =>
  seconds > HOUR
    ? RELATIVE_TIME.format(Math.ceil(seconds / HOUR), "hour")
    : RELATIVE_TIME.format(Math.ceil(seconds / MINUTE), "minute");

export const createRateLimits = ({ db, settings }: Parts): RateLimits => {
  const storeClient = {
    query: async ({ text, values }: { text: string; values: unknown[] }) => ({
      rows: await db.prepared(text, values),
    }),
  };
  const limiterFor = (rule: Rule): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient,
      storeType: "client",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rule,
      points: settings.limits[rule],
      duration: RULES[rule].seconds,
    });
  // Keys are e-mail and network addresses, which the table has no need to know.
  const hidden = (key: string): string => keyedHash(settings, "rate-limit", key);

  return {
    spend: async (rule, key) => {
      try {
        await limiterFor(rule).consume(hidden(key));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const retryAfterSeconds = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
        const limit = `${settings.limits[rule]} ${RULES[rule].of}`;
        const message = `The limit is ${limit}. Try again ${inWords(retryAfterSeconds)}`;
        throw new ApiError("rate_limited", message, { retryAfterSeconds });
      }
    },
    refund: async (rule, key) => void (await limiterFor(rule).reward(hidden(key))),
  };
};
