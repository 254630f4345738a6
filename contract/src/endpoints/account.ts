import type { Endpoints } from "@tackwall/contract/endpoint";
import { FIELDS } from "@tackwall/contract/fields";
import { Id, textInput } from "@tackwall/contract/schemas/common";
import { AvatarCrop, Me, ProfileChanges } from "@tackwall/contract/schemas/user";
import { z } from "zod";

export const accountEndpoints = {
  claimUsername: {
    method: "post",
    path: "/users/username",
    summary: "Choose a username; 409 when it is taken",
    access: "account",
    body: z.object({ username: textInput(FIELDS.username) }),
    reply: Me,
  },
  getMe: {
    method: "get",
    path: "/me",
    summary: "The signed-in account",
    access: "account",
    reply: Me,
  },
  updateMe: {
    method: "patch",
    path: "/me",
    summary: "Edit the profile",
    access: "member",
    body: ProfileChanges,
    reply: Me,
  },
  deleteMe: {
    method: "delete",
    path: "/me",
    summary: "Delete the account",
    access: "account",
    body: z.object({
      confirm: z
        .string()
        .nullable()
        .describe("The username. An account without one sends its e-mail address, or null."),
    }),
  },
  setAvatar: {
    method: "put",
    path: "/me/avatar",
    summary: "Use an uploaded picture as the avatar",
    access: "member",
    body: z.object({ mediaId: Id, crop: AvatarCrop.optional() }),
    reply: Me,
  },
  removeAvatar: {
    method: "delete",
    path: "/me/avatar",
    summary: "Remove the avatar",
    access: "member",
    reply: Me,
  },
} as const satisfies Endpoints;
