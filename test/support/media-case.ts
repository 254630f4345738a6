import { readFileSync } from "node:fs";
import { inRepository } from "#scripts/paths";

export const mediaCase = (name: string): Buffer =>
  readFileSync(inRepository("test/fixtures/media-cases", name));
