import { FIELDS } from "@tackwall/contract/fields";
import type { PageQuery } from "@tackwall/contract/schemas/common";
import type { Designer } from "@tackwall/contract/schemas/user";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { type Paging, pagingOf } from "#server/db/paging";
import { type SearchQuery, toSearchQuery, toSearchQueryWithout } from "#server/db/search-terms";
import { type DesignerRow, presentDesigner } from "#server/features/profiles/presenter";
import { designerColumns, isShownTo, type ViewerId } from "#server/features/profiles/sql";
import {
  type CardPage,
  findCards,
  newestFirst,
  type ShotList,
  toCardPage,
} from "#server/features/shots/cards";

const NAMED = 1;
const DESCRIBED = 0;

/** By the statistics that PostgreSQL keeps for its planner. They affect only speed. */
const readCommonLexemes = ({ db, feeds }: Context): Promise<string[]> =>
  feeds.commonLexemes("shots", undefined, async () => {
    const [statistics] = await db.prepared<{ lexemes: string[] | null }>(`
      SELECT to_json(most_common_elems::text::text[]) AS lexemes FROM pg_stats
      WHERE schemaname = current_schema AND tablename = 'shots' AND attname = 'search_vector'`);
    return statistics?.lexemes ?? [];
  });

/**
 * A common word fills a page from the latest shots alone. Only a rarer one needs the index.
 * That reads every entry of every word it is given, so it gets only the `rare` ones, if there are
 * any, and `IS TRUE` keeps the others from it.
 */
const matching = (words: string, rare: string | undefined, paging: Paging): ShotList => ({
  head: sql`
    SELECT published_at AS time, id FROM (
      SELECT * FROM shots WHERE status = 'published' ${newestFirst(paging)} LIMIT 2000
    ) AS latest WHERE search_vector @@ ${words}::tsquery`,
  entries: sql`
    WITH matches AS MATERIALIZED (
      SELECT published_at, id FROM shots WHERE status = 'published'
        AND search_vector @@ ${rare ?? words}::tsquery AND (search_vector @@ ${words}::tsquery) IS TRUE
    )
    SELECT published_at AS time, id FROM matches WHERE true ${newestFirst(paging)}`,
});

/** Shots with every word in their title and tags come first, then the others, each newest first. */
const findShots = async (
  context: Context,
  viewerId: ViewerId,
  { inNames, anywhere }: SearchQuery,
  typed: string,
  paging: Paging,
): Promise<CardPage> => {
  const { size, after } = paging;
  const find = async (rank: number, words: string, rare?: string): ReturnType<typeof findCards> => {
    if (after && after.rank < rank) return [];
    const part = after?.rank === rank ? paging : { size };
    const cards = await findCards(context, viewerId, part, matching(words, rare, part));
    return cards.map((card) => ({ ...card, rank }));
  };
  const rare = toSearchQueryWithout(typed, await readCommonLexemes(context));
  const named = await find(NAMED, inNames, rare?.inNames);
  const described =
    named.length > size ? [] : await find(DESCRIBED, `${anywhere} & !(${inNames})`, rare?.anywhere);
  return toCardPage(context, paging, [...named, ...described]);
};

const findDesigners = async (
  { db, settings }: Context,
  viewerId: ViewerId,
  { inNames, anywhere }: SearchQuery,
  typed: string,
): Promise<Designer[]> => {
  const isNamed = sql`username = ${FIELDS.username.tidy(typed)}`;
  const isMatch = sql`search_vector @@ ${anywhere}::tsquery`;
  // Most members never publish, and two letters match thousands of them, so only some are ranked.
  const rows = await db.prepared<DesignerRow>(sql`
    SELECT ${designerColumns(viewerId)} FROM (
      SELECT * FROM users WHERE ${isNamed}
      UNION ALL SELECT * FROM users WHERE ${isMatch} AND NOT ${isNamed} AND shots_count > 0
      UNION ALL (SELECT * FROM users WHERE ${isMatch} AND NOT ${isNamed} AND shots_count = 0 LIMIT 200)
    ) AS person WHERE ${isShownTo(viewerId)}
    ORDER BY ${isNamed} DESC, search_vector @@ ${inNames}::tsquery DESC, followers_count DESC, id
    LIMIT 12`);
  return rows.map((row) => presentDesigner(settings.siteUrl, row));
};

export const search = async (
  context: Context,
  viewerId: ViewerId,
  query: PageQuery & { q: string },
): Promise<CardPage & { designers: Designer[] }> => {
  const paging = pagingOf(context, query);
  const words = toSearchQuery(query.q);
  if (!words) return { designers: [], items: [], nextCursor: null };
  const designers = paging.after ? [] : await findDesigners(context, viewerId, words, query.q);
  return { designers, ...(await findShots(context, viewerId, words, query.q, paging)) };
};
