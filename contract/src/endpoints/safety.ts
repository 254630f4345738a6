import type { Endpoints } from "@tackwall/contract/endpoint";
import { FIELDS } from "@tackwall/contract/fields";
import { IdParams, PageQuery, textInput } from "@tackwall/contract/schemas/common";
import { DesignerPage } from "@tackwall/contract/schemas/user";
import { REPORT_REASONS } from "@tackwall/contract/vocabulary";
import { z } from "zod";

const NewReport = z
  .object({ reason: z.enum(REPORT_REASONS), note: textInput(FIELDS.reportNote).optional() })
  .meta({ id: "NewReport" });

export const safetyEndpoints = {
  blockUser: {
    method: "put",
    path: "/users/:id/block",
    summary: "Block a member",
    access: "member",
    params: IdParams,
  },
  unblockUser: {
    method: "delete",
    path: "/users/:id/block",
    summary: "Undo a block",
    access: "member",
    params: IdParams,
  },
  listBlocks: {
    method: "get",
    path: "/me/blocks",
    summary: "Whom the member has blocked",
    access: "member",
    query: PageQuery,
    reply: DesignerPage,
  },
  reportUser: {
    method: "post",
    path: "/users/:id/reports",
    summary: "Report a member to the operator",
    access: "member",
    params: IdParams,
    body: NewReport,
  },
  reportShot: {
    method: "post",
    path: "/shots/:id/reports",
    summary: "Report a shot to the operator",
    access: "member",
    params: IdParams,
    body: NewReport,
  },
} as const satisfies Endpoints;
