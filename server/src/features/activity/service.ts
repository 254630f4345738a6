import type { ActivityEvent } from "@tackwall/contract/schemas/activity";
import type { Page, PageQuery } from "@tackwall/contract/schemas/common";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { mapPage, pagingOf, pastCursor, readPage } from "#server/db/paging";
import { BYLINE_COLUMNS, HIDDEN_IDS, isShownTo } from "#server/features/profiles/sql";
import { MEDIA_COLUMNS } from "#server/features/shots/sql";
import { type EventRow, presentEvent } from "./presenter";

type Unread = { unreadCount: number };

/** Counts only what the list shows, or the badge could never be cleared. */
export const countUnread = async ({ db }: Context, recipientId: string): Promise<Unread> => {
  const [row] = await db.prepared<{ count: number }>(sql`
    SELECT count(*)::integer FROM activity_events
    WHERE recipient_id = ${recipientId} AND NOT is_read AND actor_id NOT IN (
      ${HIDDEN_IDS} UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = ${recipientId}
    )`);
  return { unreadCount: row?.count ?? 0 };
};

export const listActivity = async (
  context: Context,
  recipientId: string,
  query: PageQuery,
): Promise<Page<ActivityEvent> & Unread> => {
  const paging = pagingOf(context, query);
  const page = await readPage<EventRow>(
    context,
    paging,
    sql`
      SELECT event.id, event.type, event.recipient_id AS "recipientId", event.is_read AS read,
        event.created_at AS "createdAt", ${BYLINE_COLUMNS},
        shot.id AS "shotId", shot.title, ${MEDIA_COLUMNS}, bucket.id AS "bucketId", bucket.name
      FROM activity_events AS event
      JOIN users AS person ON person.id = event.actor_id
      LEFT JOIN shots AS shot ON shot.id = event.shot_id
      LEFT JOIN media_assets AS media ON media.id = shot.media_id
      LEFT JOIN buckets AS bucket ON bucket.id = event.bucket_id
      WHERE event.recipient_id = ${recipientId} AND ${isShownTo(recipientId)}
      ${pastCursor(paging, { time: "event.created_at", id: "event.id" })}`,
    (row) => ({ time: row.createdAt, id: row.id }),
  );
  return {
    ...mapPage(page, (row) => presentEvent(context.settings.siteUrl, row)),
    ...(await countUnread(context, recipientId)),
  };
};

export const markRead = async (
  context: Context,
  recipientId: string,
  ids: string[],
): Promise<Unread> => {
  // A row that is locked is being read or removed by someone else, and waiting for it could deadlock.
  await context.db.prepared(sql`
    UPDATE activity_events SET is_read = true WHERE id IN (
      SELECT id FROM activity_events
      WHERE id = ANY (${ids}) AND recipient_id = ${recipientId} AND NOT is_read FOR UPDATE SKIP LOCKED
    )`);
  return countUnread(context, recipientId);
};
