import type { File, UploadOptions } from "expo-file-system";
import { exchange, type Outgoing, type Reply, SITE } from "./http";
import { phone, system } from "./phone";

const deliver = async (url: string, outgoing: Outgoing): Promise<Reply> => {
  const { method = "GET", headers = {}, body } = outgoing;
  const line = `${method} ${url.replace(SITE, "")}`;
  const mishap = phone.isConnected ? phone.mishap(line) : "unreachable";
  const arrives = !mishap || mishap === "reply lost" || mishap === "reply hangs";
  const sent = phone.requests;
  const reply = arrives ? await exchange(url, outgoing) : undefined;
  sent.push({ line, headers, body });
  if (typeof mishap === "number") return { status: mishap, headers: {}, body: "" };
  if (mishap === "hangs" || mishap === "reply hangs") return new Promise(() => {});
  if (mishap || !reply) throw new Error("The network connection was lost.");
  return reply;
};

/** A request of the app's. Nothing comes back to an app that has been killed. */
const send = (url: string, outgoing: Outgoing): Promise<Reply> =>
  new Promise((resolve) => {
    let isAlive = true;
    system.once("killed", () => {
      isAlive = false;
    });
    const reply = deliver(url, outgoing);
    void Promise.allSettled([reply]).then(() => isAlive && resolve(reply));
  });

/** As much of React Native's XMLHttpRequest as axios uses. */
export class PhoneRequest {
  status = 0;
  responseText = "";
  onloadend: (() => void) | null = null;
  onerror: (() => void) | null = null;
  private target = { method: "GET", url: "" };
  private headers: Record<string, string> = {};

  open(method: string, url: string): void {
    this.target = { method, url };
  }
  setRequestHeader(name: string, value: string): void {
    this.headers[name.toLowerCase()] = value;
  }
  send(body: string | null): void {
    const { method, url } = this.target;
    send(url, { method, headers: this.headers, body: body ?? undefined }).then(
      ({ status, body: responseText }) =>
        Object.assign(this, { status, responseText }).onloadend?.(),
      () => this.onerror?.(),
    );
  }
  abort(): void {}
}

export const phoneFetch = async (url: string, outgoing: Outgoing): Promise<Partial<Response>> => {
  const { status, body } = await send(url, outgoing);
  return { status, ok: status < 300, text: async () => body };
};

/** `File.upload`: half of the progress comes at once, and the rest with the reply. */
export function uploadFromDisk(this: File, url: string, options: UploadOptions): Promise<Reply> {
  const { httpMethod: method, headers, signal, onProgress } = options;
  const totalBytes = this.size;
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener("abort", () => reject(signal.reason));
    onProgress?.({ bytesSent: totalBytes / 2, totalBytes });
    send(url, { method, headers, body: this.bytesSync() }).then((reply) => {
      if (!signal?.aborted) onProgress?.({ bytesSent: totalBytes, totalBytes });
      resolve(reply);
    }, reject);
  });
}
