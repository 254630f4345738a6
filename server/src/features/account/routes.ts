import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { readMe } from "#server/features/profiles/service";
import { type Route, route } from "#server/http/route";
import { deleteAccount } from "./deletion";
import { claimUsername, updateProfile } from "./service";

export const accountRoutes = (context: Context): Route[] => [
  route(API.claimUsername, ({ viewer, body }) => claimUsername(context, viewer.id, body.username)),
  route(API.getMe, ({ viewer }) => readMe(context, viewer.id)),
  route(API.updateMe, ({ viewer, body }) => updateProfile(context, viewer.id, body)),
  route(API.deleteMe, ({ viewer, body }) => deleteAccount(context, viewer.id, body.confirm)),
];
