import { RequestError } from "./api-error";

type Transport = typeof import("./http");
type Operations = Transport["operations"];

/** A first screen brings its data along, so on the web it doesn't wait for axios. */
export const loadTransport = (): Promise<Transport> =>
  import("./http").catch(() => {
    throw new RequestError();
  });

/** The generated client. Each operation waits until it has loaded. */
export const api = new Proxy({} as Operations, {
  get: (_, name: keyof Operations) => async (options: never) =>
    (await loadTransport()).operations[name](options),
});
