import type { Bucket } from "@tackwall/contract/schemas/bucket";
import type { Page, PageQuery } from "@tackwall/contract/schemas/common";
import sql, { empty, type Sql } from "sql-template-tag";
import type { Context } from "#server/context";
import { mapPage, orderBy, pagingOf, pastCursor, readPage } from "#server/db/paging";
import { requireProfile } from "#server/features/profiles/service";
import { BYLINE_COLUMNS, isShownTo, type ViewerId } from "#server/features/profiles/sql";
import { type CardPage, readCards } from "#server/features/shots/cards";
import { MEDIA_COLUMNS, OWNER_AND_MEDIA } from "#server/features/shots/sql";
import { type ApiError, notFound } from "#server/http/errors";
import { type CoveredBucketRow, presentBucket } from "./presenter";

// Not by their last change, or rows would move under the finger that ticks them.
const NEWEST_FIRST = { time: "bucket.created_at", id: "bucket.id" };

const bucketUnavailable = (): ApiError => notFound("This bucket is unavailable");

const fromShownBuckets = (viewerId: ViewerId): Sql => sql`
  FROM buckets AS bucket JOIN users AS person ON person.id = bucket.owner_id
  WHERE ${isShownTo(viewerId)}`;

const bucketColumns = (viewerId: ViewerId): Sql => sql`
  bucket.id, bucket.name, bucket.description, bucket.shots_count AS "shotsCount",
  bucket.created_at AS "createdAt", bucket.updated_at AS "updatedAt", ${BYLINE_COLUMNS},
  to_json(ARRAY(
    SELECT cover FROM bucket_items AS item, LATERAL (
      SELECT ${MEDIA_COLUMNS} FROM shots AS shot ${OWNER_AND_MEDIA}
      WHERE shot.id = item.shot_id AND ${isShownTo(viewerId)} LIMIT 1
    ) AS cover
    WHERE item.bucket_id = bucket.id ORDER BY item.added_at DESC, item.shot_id DESC LIMIT 3
  )) AS covers`;

export const requireBucket = async (
  { db }: Context,
  viewerId: ViewerId,
  bucketId: string,
): Promise<void> => {
  const [row] = await db.prepared(
    sql`SELECT bucket.id ${fromShownBuckets(viewerId)} AND bucket.id = ${bucketId}`,
  );
  if (!row) throw bucketUnavailable();
};

export const readBucket = async (
  { db, settings }: Context,
  viewerId: ViewerId,
  bucketId: string,
): Promise<Bucket> => {
  const [row] = await db.prepared<CoveredBucketRow>(sql`
    SELECT ${bucketColumns(viewerId)} ${fromShownBuckets(viewerId)} AND bucket.id = ${bucketId}`);
  if (!row) throw bucketUnavailable();
  return presentBucket(settings.siteUrl, row);
};

export const listOwnBuckets = async (
  { db, settings }: Context,
  ownerId: string,
  shotId?: string,
): Promise<Page<Bucket>> => {
  const hasShot = sql`,
    EXISTS (SELECT FROM bucket_items WHERE shot_id = ${shotId} AND bucket_id = bucket.id) AS "hasShot"`;
  const rows = await db.prepared<CoveredBucketRow>(sql`
    SELECT ${bucketColumns(ownerId)} ${shotId ? hasShot : empty}
    ${fromShownBuckets(ownerId)} AND bucket.owner_id = ${ownerId} ${orderBy(NEWEST_FIRST)}`);
  return { items: rows.map((row) => presentBucket(settings.siteUrl, row)), nextCursor: null };
};

export const listUserBuckets = async (
  context: Context,
  viewerId: ViewerId,
  ownerId: string,
  query: PageQuery,
): Promise<Page<Bucket>> => {
  const paging = pagingOf(context, query);
  const page = await readPage<CoveredBucketRow>(
    context,
    paging,
    sql`
      SELECT ${bucketColumns(viewerId)} ${fromShownBuckets(viewerId)} AND bucket.owner_id = ${ownerId}
      ${pastCursor(paging, NEWEST_FIRST)}`,
    (row) => ({ time: row.createdAt, id: row.id }),
  );
  if (page.items.length === 0) await requireProfile(context, ownerId);
  return mapPage(page, (row) => presentBucket(context.settings.siteUrl, row));
};

export const listBucketShots = async (
  context: Context,
  viewerId: ViewerId,
  bucketId: string,
  query: PageQuery,
): Promise<CardPage> => {
  const paging = pagingOf(context, query);
  await requireBucket(context, viewerId, bucketId);
  const entries = sql`
    SELECT added_at AS time, shot_id AS id FROM bucket_items
    WHERE bucket_id = ${bucketId} ${pastCursor(paging, { time: "added_at", id: "shot_id" })}`;
  return readCards(context, viewerId, paging, { entries });
};
