import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

export type Cable = {
  /** The service's URL, by way of this cable. */
  url: string;
  /** Ends every connection, and each new one at once, as a stopped service does. */
  cut: () => void;
  /** Leaves connections open but never answers on them again, as a lost machine does. */
  silence: () => void;
  /** New connections work again. */
  mend: () => void;
  close: () => void;
};

/** Passes loopback connections on to the service at a URL, until it is told to fail. */
export const layCable = async (serviceUrl: string): Promise<Cable> => {
  const url = new URL(serviceUrl);
  const target = { host: url.hostname, port: Number(url.port), noDelay: true };
  const links = new Map<Socket, Socket | undefined>();
  let state: "whole" | "cut" | "silent" = "whole";

  const server = createServer({ noDelay: true }, (client) => {
    if (state === "cut") return void client.resetAndDestroy();
    const service = state === "whole" ? connect(target) : undefined;
    links.set(client, service);
    client.on("error", () => client.destroy());
    client.on("close", () => {
      links.delete(client);
      service?.destroy();
    });
    service
      ?.on("error", () => client.destroy())
      .pipe(client)
      .pipe(service);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.port = String((server.address() as AddressInfo).port);

  const cut = (): void => {
    state = "cut";
    for (const client of links.keys()) client.destroy();
  };
  return {
    url: url.href,
    cut,
    silence: () => {
      state = "silent";
      for (const [client, service] of links) {
        service?.unpipe().destroy();
        client.unpipe().resume();
      }
    },
    mend: () => {
      state = "whole";
    },
    close: () => {
      cut();
      server.close();
    },
  };
};
