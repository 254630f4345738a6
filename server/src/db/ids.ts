import { randomInt } from "node:crypto";

const RANDOM_DIGITS = 8;

/** Starts with the time, so that new rows, which are read most, sit together in every index. */
export const newId = (): string =>
  Date.now().toString(36) +
  randomInt(36 ** RANDOM_DIGITS)
    .toString(36)
    .padStart(RANDOM_DIGITS, "0");
