import type { Page, PageQuery } from "@tackwall/contract/schemas/common";
import type { Shot, ShotDetails, UnpublishedShot } from "@tackwall/contract/schemas/shot";
import { Transaction } from "sequelize";
import sql, { type Sql } from "sql-template-tag";
import type { Context } from "#server/context";
import { exists } from "#server/db/exists";
import { lockRows } from "#server/db/locks";
import type { ShotRow } from "#server/db/models/shot";
import { mapPage, pagingOf, pastCursor, readPage } from "#server/db/paging";
import { scoreAt } from "#server/features/feeds/ranking-sql";
import { designerColumns, isShownTo, type ViewerId } from "#server/features/profiles/sql";
import { removeMedia } from "#server/features/publishing/removal";
import { ApiError } from "#server/http/errors";
import {
  type FullShotRow,
  presentShot,
  presentUnpublishedShot,
  type UnpublishedRow,
} from "./presenter";
import { shotUnavailable } from "./reactions";
import { cardColumns, OWNER_AND_MEDIA } from "./sql";

const selectShots = (viewerId: ViewerId): Sql => sql`
  SELECT ${cardColumns(viewerId)}, ${designerColumns(viewerId)},
    shot.id, shot.status, shot.media_id AS "mediaId", shot.description, shot.tags,
    shot.views_count AS "viewsCount", shot.buckets_count AS "bucketsCount",
    shot.failure_reason AS "failureReason", shot.created_at AS "createdAt",
    media.full_key AS "fullKey", media.light_key AS "lightKey",
    ${scoreAt(new Date())} AS "popularityScore",
    EXISTS (
      SELECT FROM buckets WHERE owner_id = ${viewerId}
        AND ${exists(sql`bucket_items WHERE shot_id = shot.id AND bucket_id = buckets.id`)}
    ) AS "savedByMe"
  FROM shots AS shot ${OWNER_AND_MEDIA}`;

const isAwaitedBy = (viewerId: ViewerId): Sql =>
  sql`shot.owner_id = ${viewerId} AND shot.status IN ('processing', 'failed')`;

export const readShot = async (
  { db, settings }: Context,
  viewerId: ViewerId,
  shotId: string,
): Promise<Shot> => {
  const [row] = await db.prepared<FullShotRow>(sql`
    ${selectShots(viewerId)}
    WHERE shot.id = ${shotId} AND ${isShownTo(viewerId)}
      AND (shot.status = 'published' OR ${isAwaitedBy(viewerId)})`);
  if (!row) throw shotUnavailable();
  return presentShot(settings.siteUrl, row);
};

/** When asked to `wait`, holds a processing shot back until it settles or the seconds are up. */
export const awaitShot = async (
  context: Context,
  viewerId: ViewerId,
  shotId: string,
  { wait, seconds }: { wait?: "true" | "false"; seconds: number },
): Promise<Shot> => {
  const deadline = performance.now() + seconds * 1000;
  while (viewerId && wait === "true" && performance.now() < deadline) {
    // Listening starts before the read, or a shot that settles in between would be missed.
    const changed = context.db.nextSignal("member", viewerId, deadline - performance.now());
    const shot = await readShot(context, viewerId, shotId);
    if (shot.status !== "processing") return shot;
    await changed;
  }
  return readShot(context, viewerId, shotId);
};

export const listUnpublishedShots = async (
  context: Context,
  ownerId: string,
  query: PageQuery,
): Promise<Page<UnpublishedShot>> => {
  const paging = pagingOf(context, query);
  const page = await readPage<UnpublishedRow & { createdAt: Date }>(
    context,
    paging,
    sql`
      ${selectShots(ownerId)} WHERE ${isAwaitedBy(ownerId)}
      ${pastCursor(paging, { time: "shot.created_at", id: "shot.id" })}`,
    (row) => ({ time: row.createdAt, id: row.id }),
  );
  return mapPage(page, (row) => presentUnpublishedShot(context.settings.siteUrl, row));
};

const lockOwnShot = async (context: Context, ownerId: string, shotId: string): Promise<ShotRow> => {
  const shot = await context.models.Shot.findOne({
    where: { id: shotId, ownerId },
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  if (shot && shot.status !== "deleted") return shot;
  // What they can't see is a 404, which doesn't tell that it exists.
  await readShot(context, ownerId, shotId);
  throw new ApiError("forbidden", "Only its owner can change this shot");
};

export const updateShot = (
  context: Context,
  ownerId: string,
  shotId: string,
  changes: Partial<ShotDetails>,
): Promise<Shot> =>
  context.db.transaction(async () => {
    const shot = await lockOwnShot(context, ownerId, shotId);
    await shot.set(changes).save();
    return readShot(context, ownerId, shotId);
  });

/** Deletes shots, whoever owns them: from every list, bucket and inbox, and then their files. */
export const removeShots = (context: Context, shotIds: string[]): Promise<void> =>
  context.db.transaction(async () => {
    const { db } = context;
    const ofTheseShots = sql`WHERE shot_id = ANY (${shotIds})`;
    await lockRows(context, "shots", shotIds);
    const buckets = await db.prepared<{ id: string }>(
      sql`SELECT bucket_id AS id FROM bucket_items ${ofTheseShots}`,
    );
    await lockRows(
      context,
      "buckets",
      buckets.map(({ id }) => id),
    );
    const media = await db.prepared<{ id: string }>(sql`
      WITH unsaved AS (DELETE FROM bucket_items ${ofTheseShots}),
      unliked AS (DELETE FROM likes ${ofTheseShots}),
      events AS (DELETE FROM activity_events ${ofTheseShots})
      UPDATE shots SET status = 'deleted', prominence = 0,
        title = 'Deleted', description = '', alt_text = '', tags = '{}', search_vector = ''
      WHERE id = ANY (${shotIds}) RETURNING media_id AS id`);
    await removeMedia(
      context,
      media.map(({ id }) => id),
    );
  });

export const removeShot = (context: Context, shotId: string): Promise<void> =>
  removeShots(context, [shotId]);

export const deleteShot = (context: Context, ownerId: string, shotId: string): Promise<void> =>
  context.db.transaction(async () => {
    await lockOwnShot(context, ownerId, shotId);
    await removeShot(context, shotId);
    await context.db.signal("hidden", shotId);
  });
