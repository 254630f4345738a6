import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { removeAvatar, setAvatar } from "./service";

export const avatarRoutes = (context: Context): Route[] => [
  route(API.setAvatar, ({ viewer, body }) => setAvatar(context, viewer.id, body)),
  route(API.removeAvatar, ({ viewer }) => removeAvatar(context, viewer.id)),
];
