import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { buildOpenApiDocument } from "./openapi";

test("docs/openapi.json is current (`npm run generate` rewrites it)", () => {
  expect(JSON.parse(readFileSync("docs/openapi.json", "utf8"))).toEqual(buildOpenApiDocument());
});
