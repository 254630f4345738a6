import { chmod, cp, rm } from "node:fs/promises";
import { build } from "esbuild";
import { inRepository } from "./paths";
import { buildWeb } from "./web-build";

/**
 * V8 and glibc size their hoards by the machine, unless they are told otherwise before Node starts.
 * So the bundle begins as a shell script, whose second line is a string and a comment to Node.
 * The heap's limit is over 20 times what is in use, and the operator's own values win.
 */
const LAUNCHER = `#!/bin/sh
":" //; ${[
  'export NODE_OPTIONS="--max-old-space-size=1024 --max-semi-space-size=8 $NODE_OPTIONS"',
  'test -n "$MALLOC_ARENA_MAX" || export MALLOC_ARENA_MAX=1',
  'exec node "$0" "$@"',
].join("; ")}`;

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
    banner: { js: LAUNCHER },
    // The contract is no published package, so it goes into the bundle.
    alias: { "@tackwall/contract": "./contract/src" },
  });
  await chmod(outfile, 0o755);
};

/** Builds dist/: the `tackwall` command as one file, and the web app beside it. */
export const buildRelease = async (): Promise<void> => {
  const web = await buildWeb();
  await rm(inRepository("dist"), { recursive: true, force: true });
  await cp(web, inRepository("dist/web"), { recursive: true });
  await bundleServer(inRepository("dist/tackwall.js"));
};
