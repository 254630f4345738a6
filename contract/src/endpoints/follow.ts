import type { Endpoints } from "@tackwall/contract/endpoint";
import { IdParams, PageQuery } from "@tackwall/contract/schemas/common";
import { DesignerPage } from "@tackwall/contract/schemas/user";

export const followEndpoints = {
  followUser: {
    method: "put",
    path: "/users/:id/follow",
    summary: "Follow a designer",
    access: "member",
    params: IdParams,
  },
  unfollowUser: {
    method: "delete",
    path: "/users/:id/follow",
    summary: "Stop following a designer",
    access: "member",
    params: IdParams,
  },
  listFollowers: {
    method: "get",
    path: "/users/:id/followers",
    summary: "Who follows a designer, newest first",
    access: "visitor",
    params: IdParams,
    query: PageQuery,
    reply: DesignerPage,
  },
  listFollowing: {
    method: "get",
    path: "/users/:id/following",
    summary: "Whom a designer follows, newest first",
    access: "visitor",
    params: IdParams,
    query: PageQuery,
    reply: DesignerPage,
  },
} as const satisfies Endpoints;
