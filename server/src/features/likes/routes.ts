import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { likeShot, unlikeShot } from "./service";

export const likeRoutes = (context: Context): Route[] => [
  route(API.likeShot, ({ viewer, params }) => likeShot(context, viewer.id, params.id)),
  route(API.unlikeShot, ({ viewer, params }) => unlikeShot(context, viewer.id, params.id)),
];
