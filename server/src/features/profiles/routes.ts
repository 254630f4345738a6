import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { listUserShots, setFeatured } from "./portfolio";
import { readProfile } from "./service";

export const profileRoutes = (context: Context): Route[] => [
  route(API.getUser, ({ viewer, params }) => readProfile(context, viewer?.id, params)),
  route(API.getUserByUsername, ({ viewer, params }) => readProfile(context, viewer?.id, params)),
  route(API.listUserShots, ({ viewer, params, query }) =>
    listUserShots(context, viewer?.id, params.id, query),
  ),
  route(API.setFeatured, ({ viewer, body }) => setFeatured(context, viewer.id, body.shotIds)),
];
