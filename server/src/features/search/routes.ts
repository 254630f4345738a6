import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { search } from "./service";

export const searchRoutes = (context: Context): Route[] => [
  route(API.search, ({ viewer, query }) => search(context, viewer?.id, query)),
];
