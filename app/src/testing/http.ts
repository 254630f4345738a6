import { type IncomingHttpHeaders, request } from "node:http";
import { text } from "node:stream/consumers";

export const SITE = String(process.env.EXPO_PUBLIC_SITE_URL);

export type Outgoing = {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
};
export type Reply = { status: number; headers: IncomingHttpHeaders; body: string };

/** One exchange with the stand-in. Expo's preset has replaced Node's own `fetch`. */
export const exchange = (url: string, { method, headers, body }: Outgoing = {}): Promise<Reply> =>
  new Promise((resolve, reject) => {
    if (!url.startsWith(`${SITE}/`)) throw new Error(`${url} is outside the stand-in.`);
    request(url, { method, headers, agent: false }, (reply) =>
      resolve(
        text(reply).then((body) => ({
          status: reply.statusCode ?? 0,
          headers: reply.headers,
          body,
        })),
      ),
    )
      .on("error", reject)
      .end(body);
  });
