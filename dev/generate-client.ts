import { writeFile } from "node:fs/promises";
import { createClient } from "@hey-api/openapi-ts";
import { buildOpenApiDocument } from "@tackwall/contract/openapi";

const DOCUMENT = "./docs/openapi.json";

await writeFile(DOCUMENT, `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
await createClient({
  input: DOCUMENT,
  output: { path: "app/src/lib/api/generated", entryFile: false, clean: false },
  logs: { level: "silent", file: false },
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    "@hey-api/typescript",
    { name: "@hey-api/sdk", auth: false },
  ],
});
