import { startLocalServer } from "#dev/local-server";
import { ensurePrograms } from "#dev/setup/programs";
import { onShutdown } from "#scripts/shutdown";
import { findLatestWebBuild } from "#scripts/web-build";

await ensurePrograms(["ffmpeg"]);
const webDir = await findLatestWebBuild();
const starting = startLocalServer({ port: Number(process.env.PORT || 4000), webDir });
onShutdown(() =>
  starting.then(
    ({ close }) => close(),
    () => undefined,
  ),
);
const { url } = await starting;

console.log(`
The Tackwall stand-in is ready, in memory and empty.

  API       ${url}/api
  Web app   ${webDir ? url : "not built yet; `npm run dev` builds it"}
  Mailbox   ${url}/dev/mail
  Switches  ${url}/dev/switches (see docs/api.md)
`);
