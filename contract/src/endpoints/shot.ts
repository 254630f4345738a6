import type { Endpoints } from "@tackwall/contract/endpoint";
import { LIMITS } from "@tackwall/contract/limits";
import { CategoryFilter, IdParams, PageQuery, queryParam } from "@tackwall/contract/schemas/common";
import { Shot, ShotDetails, ShotPage, waitQuery } from "@tackwall/contract/schemas/shot";
import { FEEDS, TIME_WINDOWS } from "@tackwall/contract/vocabulary";
import { z } from "zod";

export const shotEndpoints = {
  listFeed: {
    method: "get",
    path: "/shots",
    summary: "A page of a feed; Following needs a token",
    access: "visitor",
    query: PageQuery.extend({
      feed: queryParam(z.enum(FEEDS)),
      category: CategoryFilter,
      window: queryParam(z.enum(TIME_WINDOWS)),
    }),
    reply: ShotPage,
  },
  getShot: {
    method: "get",
    path: "/shots/:id",
    summary: "One shot",
    access: "visitor",
    params: IdParams,
    query: waitQuery(LIMITS.shotReadWaitSeconds),
    reply: Shot,
  },
  updateShot: {
    method: "patch",
    path: "/shots/:id",
    summary: "Edit a shot",
    access: "member",
    params: IdParams,
    body: ShotDetails.partial(),
    reply: Shot,
  },
  deleteShot: {
    method: "delete",
    path: "/shots/:id",
    summary: "Delete a shot",
    access: "member",
    params: IdParams,
  },
  viewShot: {
    method: "post",
    path: "/shots/:id/view",
    summary: "Count a view, once per viewer and day",
    access: "visitor",
    params: IdParams,
  },
  likeShot: {
    method: "put",
    path: "/shots/:id/like",
    summary: "Like a shot",
    access: "member",
    params: IdParams,
  },
  unlikeShot: {
    method: "delete",
    path: "/shots/:id/like",
    summary: "Take a like back",
    access: "member",
    params: IdParams,
  },
} as const satisfies Endpoints;
