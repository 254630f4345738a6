import type { RequestHandler } from "express";
import type { Context } from "#server/context";
import { type Route, rawRoute } from "#server/http/route";
import { presentAndroidLinks, presentAppleLinks } from "./presenter";

const serve =
  (file: object): RequestHandler =>
  (_request, response) =>
    void response.json(file);

export const appLinkRoutes = ({ settings: { appLinks } }: Context): Route[] => [
  rawRoute("get", "/.well-known/apple-app-site-association", serve(presentAppleLinks(appLinks))),
  rawRoute("get", "/.well-known/assetlinks.json", serve(presentAndroidLinks(appLinks))),
];
