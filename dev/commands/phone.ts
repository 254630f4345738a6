import { networkInterfaces } from "node:os";
import { AUTH_RETURN_PATH } from "@tackwall/contract/links";
import getPort from "get-port";
import { LOCAL_PUSH } from "#dev/setup/web";
import { CommandError } from "#scripts/command-error";
import { inRepository } from "#scripts/paths";
import { shutdown } from "#scripts/shutdown";
import { runTool } from "#scripts/tool";
import { findLatestWebBuild } from "#scripts/web-build";
import { serveDemo } from "./serve-demo";

/** Wi-Fi and Ethernet, as macOS and Linux name them. A phone can't reach bridges and tunnels. */
const PHYSICAL_INTERFACE = /^(?:en|eth|wl)/;

const findLanAddress = (): string | undefined =>
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (PHYSICAL_INTERFACE.test(name) ? addresses : []))
    .find(({ family }) => family === "IPv4")?.address;

const host = process.env.LAN_ADDRESS || findLanAddress();
if (!host)
  throw new CommandError("Set LAN_ADDRESS to this machine's address on the phone's network.");

const metroPort = await getPort({ host, port: 8081 });
const url = await serveDemo({
  host,
  env: { AUTH_REDIRECT_URIS: `exp://${host}:${metroPort}/--/${AUTH_RETURN_PATH}` },
  getWebDir: findLatestWebBuild,
});
console.log("While this runs, anyone on your network can open that mailbox and sign in.\n");

await runTool("expo", ["start", "--port", String(metroPort), ...process.argv.slice(2)], {
  cwd: inRepository("app"),
  stdin: "inherit",
  stdout: "inherit",
  stderr: "inherit",
  env: {
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_SITE_URL: url,
    PUSH_GATEWAY: LOCAL_PUSH,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
});
await shutdown();
