import type { Endpoints } from "@tackwall/contract/endpoint";
import { ActivityEvent } from "@tackwall/contract/schemas/activity";
import { Count, Id, PageQuery, pageOf } from "@tackwall/contract/schemas/common";
import { z } from "zod";

export const activityEndpoints = {
  listActivity: {
    method: "get",
    path: "/activity",
    summary: "Likes, follows and saves by others, newest first",
    access: "member",
    query: PageQuery,
    reply: pageOf(ActivityEvent).extend({ unreadCount: Count }).meta({ id: "ActivityPage" }),
  },
  countUnread: {
    method: "get",
    path: "/activity/unread",
    summary: "How many events are unread",
    access: "member",
    reply: z.object({ unreadCount: Count }),
  },
  markActivityRead: {
    method: "post",
    path: "/activity/read",
    summary: "Mark these events as read",
    access: "member",
    body: z.object({ ids: z.array(Id).max(1000) }),
    reply: z.object({ unreadCount: Count }),
  },
} as const satisfies Endpoints;
