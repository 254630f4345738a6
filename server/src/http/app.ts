import { API_PATH } from "@tackwall/contract/links";
import express, { type Express } from "express";
import type { Context } from "#server/context";
import { createAuthenticator } from "#server/features/auth/authenticate";
import { handleError } from "./error-handler";
import { notFound } from "./errors";
import { logRequests } from "./request-log";
import type { ApiRoute, Route } from "./route";
import { securityHeaders } from "./security-headers";
import { serveEndpoint } from "./serve-endpoint";

/** `/users/by-username/followers` must be tried as a username before it is as `/users/:id/followers`. */
const bySpecificity = (a: ApiRoute, b: ApiRoute): number =>
  Number(a.endpoint.path.includes("/:id")) - Number(b.endpoint.path.includes("/:id"));

export const createApp = (context: Context, routes: Route[]): Express => {
  const app = express().disable("x-powered-by").set("trust proxy", context.settings.trustProxy);
  app.use(logRequests(context.log));

  const authenticate = createAuthenticator(context);
  const apiRoutes = routes.filter((each) => "endpoint" in each).sort(bySpecificity);
  for (const each of apiRoutes) {
    const { method, path } = each.endpoint;
    app[method](API_PATH + path, serveEndpoint(context, authenticate, each));
  }

  app.use(securityHeaders(context));
  for (const { method, path, handlers } of routes.filter((each) => "handlers" in each)) {
    if (method === "use") app.use(path, handlers);
    else app[method](path, handlers);
  }
  return app.use((_request, _response, next) => next(notFound())).use(handleError);
};
