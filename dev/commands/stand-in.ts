import { ensurePrograms } from "#dev/setup/programs";
import { findLatestWebBuild } from "#scripts/web-build";
import { readPort, serveLocally } from "./serve-locally";

await ensurePrograms(["ffmpeg"]);
const webDir = await findLatestWebBuild();
const { url } = await serveLocally({ port: await readPort(), webDir });

console.log(`
The Tackwall stand-in is ready, in memory and empty.

  API       ${url}/api
  Web app   ${webDir ? url : "not built yet; `npm run dev` builds it"}
  Mailbox   ${url}/dev/mail
  Switches  ${url}/dev/switches (see docs/api.md)
`);
