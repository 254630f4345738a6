import { API } from "@tackwall/contract/api";
import { LIMITS } from "@tackwall/contract/limits";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { awaitShot, deleteShot, listUnpublishedShots, updateShot } from "./service";

export const shotRoutes = (context: Context): Route[] => [
  route(API.getShot, ({ viewer, params, query }) =>
    awaitShot(context, viewer?.id, params.id, {
      wait: query.wait,
      seconds: LIMITS.shotReadWaitSeconds,
    }),
  ),
  route(API.updateShot, ({ viewer, params, body }) =>
    updateShot(context, viewer.id, params.id, body),
  ),
  route(API.deleteShot, ({ viewer, params }) => deleteShot(context, viewer.id, params.id)),
  route(API.listUnpublishedShots, ({ viewer, query }) =>
    listUnpublishedShots(context, viewer.id, query),
  ),
];
