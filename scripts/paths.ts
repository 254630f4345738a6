import { join } from "node:path";

export const inRepository = (...parts: string[]): string =>
  join(import.meta.dirname, "..", ...parts);
