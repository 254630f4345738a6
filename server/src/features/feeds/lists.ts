import { LIMITS } from "@tackwall/contract/limits";
import type { Category } from "@tackwall/contract/vocabulary";
import sql, { raw, type Sql } from "sql-template-tag";
import type { Paging } from "#server/db/paging";
import { newestFirst, type ShotList } from "#server/features/shots/cards";
import { inCategory } from "#server/features/shots/sql";
import type { PopularFilter } from "./ranking-sql";
import type { Rankings } from "./rankings";

// A position's rank counts down from here, as every list runs from the highest.
const FIRST_RANK = LIMITS.popularShots;

export const popularList = async (
  rankings: Rankings,
  filter: PopularFilter,
  { after, size }: Paging,
): Promise<ShotList> => {
  const { rankedAt, shotIds } =
    (after && (await rankings.madeAt(filter, after.time))) ?? (await rankings.current(filter));
  // A cursor whose ranking is gone carries on in today's: after the same shot, or else at the same depth.
  const start = after
    ? shotIds.indexOf(after.id) + 1 || Math.max(FIRST_RANK - after.rank + 1, 0)
    : 0;
  const upTo = (end?: number): Sql => sql`
    SELECT ${FIRST_RANK - start + 1} - place::integer AS rank, ${rankedAt}::timestamptz AS time, id
    FROM unnest(${shotIds.slice(start, end)}::text[]) WITH ORDINALITY AS ranked (id, place)
    ORDER BY rank DESC, time DESC, id DESC`;
  return {
    head: upTo(start + size + 1),
    entries: upTo(),
    isRanked: true,
    category: filter.category,
  };
};

export const recentList = (category: Category | undefined, paging: Paging): ShotList => ({
  entries: sql`
    SELECT published_at AS time, id FROM shots
    WHERE status = 'published' ${inCategory(category)} ${newestFirst(paging)}`,
});

/**
 * Sifting everyone's latest shots is quick for whoever follows many or busy designers, and merging
 * each designer's latest is quick for the others. Sifting gives up at about the cost of merging.
 */
export const followingList = (
  viewerId: string,
  category: Category | undefined,
  paging: Paging,
): ShotList => ({
  head: sql`
    SELECT time, id FROM (
      SELECT published_at AS time, id, owner_id FROM shots
      WHERE status = 'published' ${inCategory(category)} ${newestFirst(paging)}
      LIMIT (SELECT 40 * following_count FROM users WHERE id = ${viewerId})
    ) AS latest
    WHERE (owner_id IN (SELECT followee_id FROM follows WHERE follower_id = ${viewerId})) IS TRUE`,
  entries: sql`
    SELECT latest.* FROM follows JOIN users ON users.id = followee_id, LATERAL (
      SELECT published_at AS time, id FROM shots
      WHERE owner_id = followee_id AND status = 'published' ${inCategory(category)}
      ${newestFirst(paging)} LIMIT ${raw(String(paging.size + 1))}
    ) AS latest
    WHERE follower_id = ${viewerId} AND standing = 'active' ORDER BY time DESC, id DESC`,
});
