import { readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import type { RequestHandler } from "express";
import expressStaticGzip from "express-static-gzip";
import type { Context } from "#server/context";
import { type Route, rawRoute } from "#server/http/route";

const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/]+$/;
// A missing file must be a 404: the app's HTML in its place would be cached as a script or picture.
const NOT_A_SCREEN =
  /^\/(?:api|_expo|assets|fonts|media|previews|dev|\.well-known)(?:\/|$)|^\/[^/]*\.\w+$/;

const cachingOf = (path: string): string => {
  if (HASHED_NAME.test(path)) return "public, max-age=31536000, immutable";
  return path.endsWith(".woff2") ? "public, max-age=2592000" : "no-cache";
};

const serveFiles = (webDir: string): RequestHandler =>
  expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: {
      acceptRanges: false,
      redirect: false,
      setHeaders: (response, path) => response.setHeader("Cache-Control", cachingOf(path)),
    },
  });

const serveApp = (webDir: string): RequestHandler => {
  const html = readFileSync(join(webDir, "index.html"));
  return (request, response, next) => {
    if (NOT_A_SCREEN.test(request.path)) next();
    else response.type("html").set("Cache-Control", "no-cache").send(html);
  };
};

/** The built web app. It answers every path that is left, so it comes last. */
export const webRoutes = ({ webDir }: Context): Route[] =>
  webDir ? [rawRoute("get", "/{*path}", serveFiles(resolve(webDir)), serveApp(webDir))] : [];
