import { cp, rm } from "node:fs/promises";
import { build } from "esbuild";
import { inRepository } from "./paths";
import { buildWeb } from "./web-build";

/** Builds dist/: the `tackwall` command as one file, and the web app beside it. */
export const buildRelease = async (): Promise<void> => {
  const web = await buildWeb();
  await rm(inRepository("dist"), { recursive: true, force: true });
  await cp(web, inRepository("dist/web"), { recursive: true });
  await build({
    absWorkingDir: inRepository(),
    entryPoints: ["server/src/cli/main.ts"],
    outfile: "dist/tackwall.js",
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    keepNames: true,
    banner: { js: "#!/usr/bin/env node" },
    packages: "external",
    // The contract is no published package, so it goes into the bundle.
    alias: { "@tackwall/contract": "./contract/src" },
  });
};
