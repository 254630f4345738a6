import type { Endpoints } from "@tackwall/contract/endpoint";
import { FIELDS } from "@tackwall/contract/fields";
import { LIMITS } from "@tackwall/contract/limits";
import {
  CategoryFilter,
  Id,
  IdParams,
  PageQuery,
  textInput,
} from "@tackwall/contract/schemas/common";
import { ShotPage } from "@tackwall/contract/schemas/shot";
import { User } from "@tackwall/contract/schemas/user";
import { z } from "zod";

export const profileEndpoints = {
  getUserByUsername: {
    method: "get",
    path: "/users/by-username/:username",
    summary: "A profile, by username",
    access: "visitor",
    params: z.object({ username: textInput(FIELDS.username) }),
    reply: User,
  },
  getUser: {
    method: "get",
    path: "/users/:id",
    summary: "A profile",
    access: "visitor",
    params: IdParams,
    reply: User,
  },
  listUserShots: {
    method: "get",
    path: "/users/:id/shots",
    summary: "A designer's shots, featured first",
    access: "visitor",
    params: IdParams,
    query: PageQuery.extend({ category: CategoryFilter }),
    reply: ShotPage,
  },
  setFeatured: {
    method: "put",
    path: "/me/featured",
    summary: "Choose the featured shots and their order",
    access: "member",
    body: z.object({
      shotIds: z
        .array(Id)
        .max(LIMITS.featuredShots, `You can feature at most ${LIMITS.featuredShots} shots`)
        .refine((ids) => new Set(ids).size === ids.length, "A shot can be featured only once"),
    }),
  },
} as const satisfies Endpoints;
