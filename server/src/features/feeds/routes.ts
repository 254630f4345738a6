import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { listFeed } from "./service";

export const feedRoutes = (context: Context): Route[] => [
  route(API.listFeed, ({ viewer, query }) => listFeed(context, viewer, query)),
];
