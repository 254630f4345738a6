import { readFileSync } from "node:fs";
import { ensurePrograms } from "#dev/setup/programs";
import { inRepository } from "#scripts/paths";
import { buildRelease } from "#scripts/release";
import { onShutdown, shutdown } from "#scripts/shutdown";
import { createDeployment } from "./deployment";
import { copyBackup, followManual } from "./manual";
import { fillSampleSite } from "./sample-site";

const { version } = JSON.parse(readFileSync(inRepository("package.json"), "utf8"));
const fixture = `test/fixtures/releases/${version}`;

await ensurePrograms(["ffmpeg", "PostgreSQL"]);
await buildRelease();
const site = await createDeployment();
onShutdown(site.close);
await site.serve();
await fillSampleSite(site);
await followManual(site, "Back up");
await copyBackup(site.folder, inRepository(fixture));
console.log(`Wrote ${fixture}`);
await shutdown();
