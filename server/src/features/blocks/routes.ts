import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { blockUser, listBlocks, unblockUser } from "./service";

export const blockRoutes = (context: Context): Route[] => [
  route(API.blockUser, ({ viewer, params }) => blockUser(context, viewer.id, params.id)),
  route(API.unblockUser, ({ viewer, params }) => unblockUser(context, viewer.id, params.id)),
  route(API.listBlocks, ({ viewer, query }) => listBlocks(context, viewer.id, query)),
];
