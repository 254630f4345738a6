import { cp, rm } from "node:fs/promises";
import { build } from "esbuild";
import { inRepository } from "./paths";
import { buildWeb } from "./web-build";

export const bundleServer = async (outfile: string): Promise<void> => {
  await build({
    absWorkingDir: inRepository(),
    entryPoints: ["server/src/cli/main.ts"],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    packages: "external",
    // The contract is no published package, so it goes into the bundle.
    alias: { "@tackwall/contract": "./contract/src" },
  });
};

/** Builds dist/: the `tackwall` command as one file, and the web app beside it. */
export const buildRelease = async (): Promise<void> => {
  const web = await buildWeb();
  await rm(inRepository("dist"), { recursive: true, force: true });
  await cp(web, inRepository("dist/web"), { recursive: true });
  await bundleServer(inRepository("dist/tackwall.js"));
};
