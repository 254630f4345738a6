import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { globSync } from "tinyglobby";
import { inRepository } from "./paths";

/** A short hash of the names and contents of the matching files, tests aside. */
export const fingerprint = (patterns: string[]): string => {
  const hash = createHash("sha256");
  for (const file of globSync(patterns, { cwd: inRepository(), ignore: "**/*.test.*" }).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(inRepository(file)));
  }
  return hash.digest("hex").slice(0, 12);
};
