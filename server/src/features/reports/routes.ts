import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { reportShot, reportUser } from "./service";

export const reportRoutes = (context: Context): Route[] => [
  route(API.reportUser, ({ viewer, params, body }) =>
    reportUser(context, viewer.id, params.id, body),
  ),
  route(API.reportShot, ({ viewer, params, body }) =>
    reportShot(context, viewer.id, params.id, body),
  ),
];
