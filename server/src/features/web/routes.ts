import { extname, resolve } from "node:path";
import { API_PATH } from "@tackwall/contract/links";
import compression from "compression";
import type { RequestHandler } from "express";
import expressStaticGzip from "express-static-gzip";
import type { Context } from "#server/context";
import { prepareRefusal } from "#server/http/error-handler";
import { type Route, rawRoute } from "#server/http/route";
import { renderAppPage } from "./document";
import { FAILED_PAGE } from "./first-paint/dead-ends";
import { findScreen } from "./screens";
import { readShell } from "./shell";

// A crawler that runs the app needs the rest of the API.
const ROBOTS = `User-agent: *\nDisallow: ${API_PATH}/auth/\nDisallow: /search?\n`;

const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/]+$/;

const cachingOf = (path: string): string => {
  if (HASHED_NAME.test(path)) return "public, max-age=31536000, immutable";
  return path.endsWith(".woff2") ? "public, max-age=2592000" : "no-cache";
};

const serveFiles = (webDir: string): RequestHandler => {
  const serve = expressStaticGzip(resolve(webDir), {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: {
      acceptRanges: false,
      redirect: false,
      setHeaders: (response, path) => response.setHeader("Cache-Control", cachingOf(path)),
    },
  });
  return (request, response, next) =>
    extname(request.path) ? serve(request, response, next) : next();
};

const servePages = (context: Context): RequestHandler => {
  const shell = readShell(context.webDir);
  return async ({ method, path, query }, response, next) => {
    if (!["GET", "HEAD"].includes(method) || path.startsWith(`${API_PATH}/`)) return next();
    const { route, read, missing } = findScreen(path);
    response.locals.route = route;
    const page = await read(context, query).catch((error: unknown) => {
      const { status } = prepareRefusal(response, error);
      response.status(status);
      return status === 404 ? missing : FAILED_PAGE;
    });
    response.type("html").set("Cache-Control", "no-cache").end(renderAppPage(shell, page));
  };
};

/** The web build's files and the app's pages. They answer every path that is left, so they come last. */
export const webRoutes = (context: Context): Route[] => [
  rawRoute("get", "/robots.txt", (_request, response) => void response.type("text").send(ROBOTS)),
  // Without a path parameter, since Express would refuse one that it can't decode.
  rawRoute(
    "use",
    "/",
    ...(context.webDir ? [serveFiles(context.webDir)] : []),
    compression(),
    servePages(context),
  ),
];
