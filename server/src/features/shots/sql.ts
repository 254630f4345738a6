import type { Category } from "@tackwall/contract/vocabulary";
import sql, { empty, type Sql } from "sql-template-tag";
import { exists } from "#server/db/exists";
import type { ViewerId } from "#server/features/profiles/sql";

// Pieces of queries in which a row of `shots` is called `shot`, its owner `person` and its file `media`.

export const OWNER_AND_MEDIA = sql`
  JOIN users AS person ON person.id = shot.owner_id
  JOIN media_assets AS media ON media.id = shot.media_id`;

export const MEDIA_COLUMNS = sql`
  media.kind, media.width, media.height, media.duration_sec AS "durationSec",
  media.thumb_key AS "thumbKey", media.color, media.backdrop`;

/** Spares Node the parsing and printing of a date for every card. */
export const isoTime = (time: Sql): Sql =>
  sql`to_char(${time} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const isLikedBy = (viewerId: ViewerId): Sql =>
  exists(sql`likes WHERE user_id = ${viewerId} AND shot_id = shot.id`);

export const cardColumns = (viewerId: ViewerId): Sql => sql`
  shot.title, shot.alt_text AS "altText", shot.category,
  ${isoTime(sql`shot.published_at`)} AS "publishedAt",
  shot.likes_count AS "likesCount", shot.prominence > 0 AS "isFeatured", ${MEDIA_COLUMNS},
  ${isLikedBy(viewerId)} AS "likedByMe"`;

export const inCategory = (category: Category | undefined): Sql =>
  category ? sql`AND category = ${category}` : empty;
