import type { ServerResponse } from "node:http";

/** Sends a value, or JSON that is already written. Replies differ by viewer, so none may be stored. */
export const sendJson = (response: ServerResponse, status: number, reply: unknown): void => {
  const json = typeof reply === "string" || Buffer.isBuffer(reply) ? reply : JSON.stringify(reply);
  response
    .writeHead(status, {
      "Content-Type": "application/json; charset=utf-8",
      "Content-Length": Buffer.byteLength(json),
      "Cache-Control": "no-store",
      "X-Content-Type-Options": "nosniff",
    })
    .end(json);
};
