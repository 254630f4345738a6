import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { countUnread, listActivity, markRead } from "./service";

export const activityRoutes = (context: Context): Route[] => [
  route(API.listActivity, ({ viewer, query }) => listActivity(context, viewer.id, query)),
  route(API.countUnread, ({ viewer }) => countUnread(context, viewer.id)),
  route(API.markActivityRead, ({ viewer, body }) => markRead(context, viewer.id, body.ids)),
];
