import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { clientNetwork } from "#server/http/client-network";
import { type Route, route } from "#server/http/route";
import { countView } from "./service";

export const viewRoutes = (context: Context): Route[] => [
  route(API.viewShot, ({ viewer, params, request }) =>
    countView(context, { viewerId: viewer?.id, address: clientNetwork(request) }, params.id),
  ),
];
