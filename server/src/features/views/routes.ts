import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { countView } from "./service";

export const viewRoutes = (context: Context): Route[] => [
  route(API.viewShot, ({ viewer, params, request }) =>
    countView(context, { viewerId: viewer?.id, address: request.ip ?? "" }, params.id),
  ),
];
