import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { demoAddress } from "#dev/demo/members";
import { seedDemo } from "#dev/demo/seed";
import { ensurePrograms } from "#dev/setup/programs";
import type { Environment } from "#server/environment";
import { readPort, serveLocally } from "./serve-locally";

type DemoOptions = {
  host?: string;
  env?: Environment;
  getWebDir: () => Promise<string | undefined>;
};

const seedOutOfSight = async (dataDir: string): Promise<void> => {
  const server = await serveLocally({ dataDir });
  await seedDemo(server);
  await server.close();
};

/** Serves the demo from DATA_DIR, prints how to use it, and gives its address. */
export const serveDemo = async ({ host, env, getWebDir }: DemoOptions): Promise<string> => {
  const port = await readPort(host);
  await ensurePrograms(["ffmpeg"]);
  const dataDir = resolve(process.env.DATA_DIR || ".data");

  // The first start draws the demo while the web app builds, and opens its port when both are done.
  const isFirstStart = !existsSync(join(dataDir, "database"));
  const [webDir] = await Promise.all([getWebDir(), isFirstStart && seedOutOfSight(dataDir)]);
  const server = await serveLocally({ host, port, dataDir, webDir, env });
  // This finishes a first start that was interrupted.
  await seedDemo(server);

  console.log(`
Tackwall is ready.

  App      ${server.url}
  Mailbox  ${server.url}/dev/mail
  Data     ${dataDir}

Sign in with any address, and read its code in the mailbox. Demo accounts:
  ${demoAddress("marea")}      a studio with shots, buckets and enquiries
  ${demoAddress("ada_varga")}  a member who hasn't published yet
`);
  return server.url;
};
