import { type DestinationStream, destination, type Logger, pino } from "pino";
import type { Settings } from "./settings";

const EMAIL_ADDRESSES = /[^\s<>()"/]{1,64}@[^\s<>()"/]+/g;
const MAX_CAUSES = 3;

/** Keeps only what is safe to store: libraries hang queries, values and recipients on their errors. */
const describeError = (error: unknown, depth = 0): object | undefined =>
  error instanceof Error && depth <= MAX_CAUSES
    ? {
        type: error.name,
        message: error.message.replace(EMAIL_ADDRESSES, "[address]"),
        code: "code" in error ? error.code : undefined,
        stack: error.stack?.match(/^ +at .*/gm)?.join("\n"),
        cause: describeError(error.cause, depth + 1),
      }
    : undefined;

/** Writes JSON lines, by default to standard output in batches, so that no request waits for them. */
export const createLog = (
  level: Settings["logLevel"],
  stream: DestinationStream = destination({ sync: false, minLength: 8192, periodicFlush: 200 }),
): Logger =>
  pino(
    {
      level,
      base: undefined,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    stream,
  );
