import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { followUser, listFollows, unfollowUser } from "./service";

export const followRoutes = (context: Context): Route[] => [
  route(API.followUser, ({ viewer, params }) => followUser(context, viewer.id, params.id)),
  route(API.unfollowUser, ({ viewer, params }) => unfollowUser(context, viewer.id, params.id)),
  route(API.listFollowers, ({ viewer, params, query }) =>
    listFollows(context, viewer?.id, params.id, "followers", query),
  ),
  route(API.listFollowing, ({ viewer, params, query }) =>
    listFollows(context, viewer?.id, params.id, "following", query),
  ),
];
