import { CATEGORIES } from "@tackwall/contract/vocabulary";
import sql, { raw, type Sql } from "sql-template-tag";
import { exists } from "#server/db/exists";

// Pieces of queries in which a row of `users` is called `person`.

/** Undefined for a visitor, which binds as NULL and so matches no like, follow or block. */
export type ViewerId = string | undefined;

export const HAS_PROFILE = sql`person.standing = 'active' AND person.username IS NOT NULL`;

/** For leaving hidden accounts out of too many rows to look each person up. */
export const HIDDEN_IDS = sql`SELECT id FROM users WHERE standing <> 'active'`;

export const isBlockedBy = (viewerId: ViewerId): Sql =>
  sql`EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = person.id)`;

export const hasBlocked = (viewerId: ViewerId): Sql =>
  sql`EXISTS (SELECT FROM blocks WHERE blocker_id = person.id AND blocked_id = ${viewerId})`;

/** Whether this person and their work belong in the viewer's lists. */
export const isShownTo = (viewerId: ViewerId): Sql =>
  sql`${HAS_PROFILE} AND NOT ${isBlockedBy(viewerId)}`;

export const BYLINE_COLUMNS = sql`
  person.id AS "userId", person.username, person.display_name AS "displayName",
  person.avatar_key AS "avatarKey"`;

export const designerColumns = (viewerId: ViewerId): Sql => sql`
  ${BYLINE_COLUMNS}, person.headline, person.available_for_hire AS "availableForHire",
  ${exists(sql`follows WHERE follower_id = ${viewerId} AND followee_id = person.id`)} AS "followedByMe"`;

export const profileColumns = (viewerId: ViewerId): Sql => sql`
  ${designerColumns(viewerId)}, bio, location, about, specialties, links,
  work_types AS "workTypes", is_remote AS "isRemote", available_from AS "availableFrom",
  availability_confirmed_at AS "availabilityConfirmedAt", accepts_enquiries AS "acceptsEnquiries",
  followers_count AS "followersCount", following_count AS "followingCount",
  shots_count AS "shotsCount", buckets_count AS "bucketsCount", created_at AS "createdAt",
  ${isBlockedBy(viewerId)} AS "blockedByMe",
  ${exists(sql`follows WHERE follower_id = person.id AND followee_id = ${viewerId}`)} AS "followsMe",
  ARRAY(
    SELECT name FROM unnest('{${raw(CATEGORIES.join())}}'::text[]) AS name, LATERAL (
      SELECT FROM shots WHERE owner_id = person.id AND category = name AND status = 'published' LIMIT 1
    ) AS example
  ) AS categories`;
