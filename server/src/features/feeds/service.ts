import type { PageQuery } from "@tackwall/contract/schemas/common";
import type { Feed } from "@tackwall/contract/vocabulary";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { pagingOf } from "#server/db/paging";
import type { ViewerId } from "#server/features/profiles/sql";
import { type CardPage, readCards } from "#server/features/shots/cards";
import { isLikedBy } from "#server/features/shots/sql";
import { unauthorized } from "#server/http/errors";
import type { Viewer } from "#server/http/route";
import { followingList, popularList, recentList } from "./lists";
import { presentSharedPage, presentWithLikes, type SharedPage } from "./presenter";
import type { PopularFilter } from "./ranking-sql";

type FeedQuery = PageQuery & PopularFilter & { feed?: Feed };

const readPublicFeed = async (
  context: Context,
  viewerId: ViewerId,
  query: FeedQuery,
): Promise<CardPage> => {
  const paging = pagingOf(context, query);
  const list =
    query.feed === "recent"
      ? recentList(query.category, paging)
      : await popularList(context.feeds.rankings, query, paging);
  return readCards(context, viewerId, paging, list);
};

const sharedPageFor = (
  context: Context,
  viewer: Viewer | undefined,
  query: FeedQuery,
): Promise<SharedPage> => {
  const { feed, category, window, cursor, limit } = query;
  return context.feeds.pages([feed, category, window, limit, cursor].join(), viewer, async () =>
    presentSharedPage(await readPublicFeed(context, undefined, query)),
  );
};

/** A page of Popular or Recent as a visitor sees it. */
export const readSharedPage = async (context: Context, query: FeedQuery): Promise<CardPage> =>
  JSON.parse((await sharedPageFor(context, undefined, query)).json.toString());

/** Gives the page, or its JSON. */
export const listFeed = async (
  context: Context,
  viewer: Viewer | undefined,
  query: FeedQuery,
): Promise<CardPage | Buffer> => {
  if (query.feed === "following") {
    if (!viewer) throw unauthorized("Sign in to see the designers you follow");
    const paging = pagingOf(context, query);
    return readCards(context, viewer.id, paging, followingList(viewer.id, query.category, paging));
  }

  const page = await sharedPageFor(context, viewer, query);
  if (!viewer) return page.json;
  const [own] = await context.db.prepared<{ likedIds: string[] }>(sql`
    SELECT to_json(ARRAY(
      SELECT id FROM unnest(${page.shotIds}::text[]) AS shot (id)
      WHERE ${isLikedBy(viewer.id)}
    )) AS "likedIds"
    WHERE NOT EXISTS (
      SELECT FROM blocks
      WHERE blocker_id = ${viewer.id} AND blocked_id = ANY (${page.ownerIds})
    )`);
  // Whoever has blocked someone on this page gets a full page of their own.
  if (!own) return readPublicFeed(context, viewer.id, query);
  return presentWithLikes(page, own.likedIds);
};
