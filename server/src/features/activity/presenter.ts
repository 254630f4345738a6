import type { ActivityEvent } from "@tackwall/contract/schemas/activity";
import { type BylineRow, presentByline } from "#server/features/profiles/presenter";
import { type CardMediaRow, presentCardMedia } from "#server/features/shots/presenter";

export type EventRow = Pick<ActivityEvent, "id" | "type" | "recipientId" | "read"> &
  BylineRow & { createdAt: Date } & (
    | { shotId: null }
    | ({ shotId: string; title: string } & CardMediaRow)
  ) &
  ({ bucketId: null } | { bucketId: string; name: string });

export const presentEvent = (siteUrl: string, row: EventRow): ActivityEvent => ({
  id: row.id,
  type: row.type,
  recipientId: row.recipientId,
  actorId: row.userId,
  shotId: row.shotId,
  bucketId: row.bucketId,
  actor: presentByline(siteUrl, row),
  shot:
    row.shotId === null
      ? null
      : { id: row.shotId, title: row.title, media: presentCardMedia(siteUrl, row) },
  bucket: row.bucketId === null ? null : { id: row.bucketId, name: row.name },
  read: row.read,
  createdAt: row.createdAt.toISOString(),
});
