import { extname } from "node:path";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Request, RequestHandler } from "express";
import type { Context } from "#server/context";
import { notFound } from "#server/http/errors";
import { type Route, rawRoute } from "#server/http/route";
import { PUBLIC_ROOT } from "#server/storage/keys";
import type { ByteRange } from "#server/storage/storage";
import { createFileGuard, type IsServed } from "./service";

const STALL_MS = 120_000;

/** HTTP lets a server answer a malformed or multiple range with the whole file. */
const rangeOf = (request: Request, size: number): ByteRange | "unsatisfiable" | undefined => {
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) return "unsatisfiable";
  return Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1
    ? ranges[0]
    : undefined;
};

const serveFile =
  ({ storage }: Context, isServed: IsServed): RequestHandler =>
  async (request, response) => {
    const key = request.path.slice(1);
    const size = (await isServed(key)) ? await storage.sizeOf(key) : undefined;
    if (!size) throw notFound();

    // The file at a key never changes, so any copy of it is fresh.
    const caching = { "Cache-Control": "public, max-age=31536000, immutable", ETag: `"${size}"` };
    if (request.get("If-None-Match")?.includes(caching.ETag)) {
      return void response.status(304).set(caching).end();
    }
    const range = rangeOf(request, size);
    if (range === "unsatisfiable") {
      return void response.status(416).set("Content-Range", `bytes */${size}`).end();
    }

    const body = request.method === "HEAD" ? Readable.from([]) : await storage.read(key, range);
    if (!body) throw notFound();
    const { start, end } = range ?? { start: 0, end: size - 1 };
    response.type(extname(key)).setTimeout(STALL_MS);
    response.set({ ...caching, "Accept-Ranges": "bytes", "Content-Length": end - start + 1 });
    if (range) response.status(206).set("Content-Range", `bytes ${start}-${end}/${size}`);
    await pipeline(body, response).catch((error: NodeJS.ErrnoException) => {
      // Players hang up as soon as they have enough.
      if (!error.code?.startsWith("ERR_STREAM_")) throw error;
      body.destroy();
    });
  };

export const fileRoutes = (context: Context): Route[] => [
  rawRoute("get", `/${PUBLIC_ROOT}/*key`, serveFile(context, createFileGuard(context))),
];
