import type { PageQuery } from "@tackwall/contract/schemas/common";
import type { Category } from "@tackwall/contract/vocabulary";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { takeTurns } from "#server/db/locks";
import { pagingOf, pastCursor } from "#server/db/paging";
import { type CardPage, readCards } from "#server/features/shots/cards";
import { inCategory } from "#server/features/shots/sql";
import { invalid } from "#server/http/errors";
import { requireProfile } from "./service";
import type { ViewerId } from "./sql";

/** A designer's shots: the featured ones in their order, then the rest, newest first. */
export const listUserShots = async (
  context: Context,
  viewerId: ViewerId,
  userId: string,
  query: PageQuery & { category?: Category },
): Promise<CardPage> => {
  const paging = pagingOf(context, query);
  const entries = sql`
    SELECT prominence AS rank, published_at AS time, id FROM shots
    WHERE owner_id = ${userId} AND status = 'published' ${inCategory(query.category)}
    ${pastCursor(paging, { rank: "prominence", time: "published_at", id: "id" })}`;
  const page = await readCards(context, viewerId, paging, { entries, isRanked: true });
  if (page.items.length === 0) await requireProfile(context, userId);
  return page;
};

export const setFeatured = (context: Context, ownerId: string, shotIds: string[]): Promise<void> =>
  context.db.transaction(async () => {
    const { db } = context;
    // Two arrangements at once would otherwise end as a mix of both.
    await takeTurns(context, "featured", ownerId);
    const isOwn = sql`owner_id = ${ownerId} AND status = 'published'`;
    await db.prepared(sql`UPDATE shots SET prominence = 0 WHERE ${isOwn} AND prominence > 0`);
    const featured = await db.prepared(sql`
      UPDATE shots SET prominence = array_position(${shotIds.toReversed()}::text[], id)
      WHERE ${isOwn} AND id = ANY (${shotIds}) RETURNING id`);
    if (featured.length < shotIds.length) {
      throw invalid("shotIds", "Only your own published shots can be featured");
    }
  });
