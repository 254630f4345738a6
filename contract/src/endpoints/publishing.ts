import type { Endpoints } from "@tackwall/contract/endpoint";
import { LIMITS } from "@tackwall/contract/limits";
import { MEDIA_PURPOSES } from "@tackwall/contract/media-rules";
import { Count, Id, IdParams, PageQuery, pageOf } from "@tackwall/contract/schemas/common";
import {
  Shot,
  ShotDetails,
  UnpublishedShot,
  UploadTarget,
  waitQuery,
} from "@tackwall/contract/schemas/shot";
import { z } from "zod";

export const publishingEndpoints = {
  createMedia: {
    method: "post",
    path: "/media",
    summary: "Get a place to upload a file",
    access: "member",
    body: z.object({
      mime: z.string().max(100),
      sizeBytes: Count,
      purpose: z.enum(MEDIA_PURPOSES).optional(),
    }),
    reply: z.object({ id: Id, upload: UploadTarget }),
    status: 201,
  },
  discardMedia: {
    method: "delete",
    path: "/media/:id",
    summary: "Cancel an upload, with its shot if that isn't published yet",
    access: "member",
    params: IdParams,
  },
  createShot: {
    method: "post",
    path: "/shots",
    summary: "Publish an uploaded file; the same mediaId always gives the same shot",
    access: "member",
    query: waitQuery(LIMITS.shotWriteWaitSeconds),
    body: ShotDetails.extend({ mediaId: Id }),
    reply: Shot,
    status: 201,
  },
  retryShot: {
    method: "post",
    path: "/shots/:id/retry",
    summary: "Process a failed shot again, with a new file if one is named",
    access: "member",
    params: IdParams,
    query: waitQuery(LIMITS.shotWriteWaitSeconds),
    body: z.object({ mediaId: Id.optional() }),
    reply: Shot,
  },
  listUnpublishedShots: {
    method: "get",
    path: "/me/unpublished",
    summary: "The member's processing and failed shots",
    access: "member",
    query: PageQuery,
    reply: pageOf(UnpublishedShot),
  },
} as const satisfies Endpoints;
