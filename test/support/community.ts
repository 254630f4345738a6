import type { Operation } from "@tackwall/contract/api";
import type { Page } from "@tackwall/contract/schemas/common";
import type { Category } from "@tackwall/contract/vocabulary";
import type { Context } from "#server/context";
import { newId } from "#server/db/ids";
import type { ShotFields, ShotRow } from "#server/db/models/shot";
import type { Standing } from "#server/db/models/user";
import { setStanding } from "#server/features/account/service";
import { privateFolder, publicFolder } from "#server/storage/keys";
import type { Client, Input } from "./client";

type Site = { context: Context };
type Identified = { id: string };

// Never the same twice, so that shots made in a row are in order, and never in the future.
let lastTime = Date.now() - 3_600_000;

/** A published shot's rows, without its files, for tests that aren't about publishing. */
export const addShot = async (
  { context: { models } }: Site,
  owner: Identified,
  fields: Partial<ShotFields> = {},
): Promise<ShotRow> => {
  const mediaId = newId();
  await models.MediaAsset.create({
    id: mediaId,
    ownerId: owner.id,
    state: "ready",
    kind: "image",
    mime: "image/png",
    sizeBytes: 1000,
    width: 800,
    height: 600,
    color: "#336699",
    originalKey: `${privateFolder(mediaId)}/original`,
    thumbKey: `${publicFolder(mediaId)}/thumb.webp`,
    fullKey: `${publicFolder(mediaId)}/full.png`,
  });
  return models.Shot.create({
    ownerId: owner.id,
    mediaId,
    title: "Untitled",
    category: "branding",
    status: "published",
    publishedAt: new Date(++lastTime),
    ...fields,
  });
};

/** Bare published shots in one statement. Gives their ids. */
export const addManyShots = async (
  { context: { db } }: Site,
  owner: Identified,
  count: number,
  category: Category = "branding",
): Promise<string[]> => {
  const ids = Array.from({ length: count }, newId);
  await db.query(
    `WITH media AS (
       INSERT INTO media_assets (id, owner_id, kind, mime, size_bytes, width, height, color, thumb_key, original_key)
       SELECT unnest($1::text[]), $2, 'image', 'image/png', 1, 800, 600, '#000000', 'media/thumb.webp', ''
       RETURNING id
     )
     INSERT INTO shots (id, owner_id, media_id, status, category, title, published_at)
     SELECT id, $2, id, 'published', $3, 'Untitled', now() FROM media`,
    [ids, owner.id, category],
  );
  return ids;
};

export const changeStanding = async (
  { context }: Site,
  { id }: Identified,
  standing: Standing,
): Promise<void> =>
  setStanding(context, await context.models.User.findByPk(id, { rejectOnEmpty: true }), standing);

/** The input of a request about one thing. */
export const about = ({ id }: Identified, input?: Input): Input => ({ params: { id }, ...input });

export const idsOf = (items: Identified[]): string[] => items.map(({ id }) => id);

/** Follows a list's cursor to its end, calling `betweenPages` on the way, and gives every id. */
export const listIds = async (
  client: Client,
  name: Operation,
  input: Input = {},
  betweenPages?: () => Promise<unknown>,
): Promise<string[]> => {
  const { items, nextCursor } = (await client.call(name, input)) as Page<Identified>;
  if (!nextCursor) return idsOf(items);
  await betweenPages?.();
  const query = { ...input.query, cursor: nextCursor };
  return [...idsOf(items), ...(await listIds(client, name, { ...input, query }, betweenPages))];
};

const ROWS_BEHIND = {
  "users.followers_count": "count(*) FROM follows WHERE followee_id = users.id",
  "users.following_count": "count(*) FROM follows WHERE follower_id = users.id",
  "users.shots_count": "count(*) FROM shots WHERE owner_id = users.id AND status = 'published'",
  "users.buckets_count": "count(*) FROM buckets WHERE owner_id = users.id",
  "buckets.shots_count": "count(*) FROM bucket_items WHERE bucket_id = buckets.id",
  "shots.likes_count": "count(*) FROM likes WHERE shot_id = shots.id",
  "shots.views_count": "count(*) FROM views WHERE shot_id = shots.id",
  "shots.buckets_count": "count(*) FROM bucket_items WHERE shot_id = shots.id",
  "shots.savers_count": `count(DISTINCT buckets.owner_id)
    FROM bucket_items JOIN buckets ON buckets.id = bucket_id WHERE shot_id = shots.id`,
};

/** Selects every stored count that differs from its rows. */
export const WRONG_COUNTS = Object.entries(ROWS_BEHIND)
  .map(
    ([count, rows]) =>
      `SELECT '${count}' AS count, id FROM ${count.split(".")[0]} WHERE ${count} <> (SELECT ${rows})`,
  )
  .join(" UNION ALL ");
