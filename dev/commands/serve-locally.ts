import getPort from "get-port";
import { type LocalServer, type LocalServerOptions, startLocalServer } from "#dev/local-server";
import { CommandError } from "#scripts/command-error";
import { onShutdown } from "#scripts/shutdown";

/** Reads PORT and checks that it is free, so that a clash shows before any slow set-up. */
export const readPort = async (host = "127.0.0.1"): Promise<number> => {
  const port = Number(process.env.PORT || 4000);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new CommandError("PORT must be a whole number from 0 to 65535.");
  }
  if (port !== 0 && (await getPort({ host, port })) !== port) {
    throw new CommandError(`Port ${port} isn't free. Stop what is using it, or set PORT.`);
  }
  return port;
};

/** Starts a local server that closes with the command, also when a signal comes while it starts. */
export const serveLocally = (options: LocalServerOptions): Promise<LocalServer> => {
  const starting = startLocalServer(options);
  onShutdown(async () => (await starting.catch(() => undefined))?.close());
  return starting;
};
