import type { Page } from "@tackwall/contract/schemas/common";
import type { ShotSummary } from "@tackwall/contract/schemas/shot";
import type { Category } from "@tackwall/contract/vocabulary";
import sql, { raw, type Sql } from "sql-template-tag";
import type { Context } from "#server/context";
import { mapPage, orderBy, type Paging, pastCursor, readAhead, toPage } from "#server/db/paging";
import { BYLINE_COLUMNS, isShownTo, type ViewerId } from "#server/features/profiles/sql";
import { type CardRow, presentCard } from "./presenter";
import { cardColumns, inCategory, isoTime, OWNER_AND_MEDIA } from "./sql";

export type CardPage = Page<ShotSummary>;

/** Any list of shots, from its cursor on. */
export type ShotList = {
  /** Selects each shot's position (`time`, `id` and, if `isRanked`, `rank`), in order. */
  entries: Sql;
  isRanked?: boolean;
  /** A cheap beginning of `entries`, which is tried first and usually fills the page. */
  head?: Sql;
  /** For entries that were chosen earlier, since a shot may have left their category. */
  category?: Category;
};

type PlacedCard = CardRow & { rank: number; time: string };

/** Ends a query on `shots`. */
export const newestFirst = (paging: Paging): Sql =>
  pastCursor(paging, { time: "published_at", id: "id" });

/** What the viewer may not see is left out here, so that no list can forget to. */
export const findCards = async (
  context: Context,
  viewerId: ViewerId,
  paging: Paging,
  { entries, head, isRanked, category }: ShotList,
): Promise<PlacedCard[]> => {
  const rank = isRanked ? "entry.rank" : undefined;
  const order = orderBy({ rank, time: "entry.time", id: "entry.id" });
  // LATERAL with a limit makes PostgreSQL look up one card after another and stop at a full page.
  const read = (source: Sql): Promise<PlacedCard[]> =>
    readAhead(
      context,
      paging,
      sql`
        SELECT ${raw(rank ?? "0")} AS rank, ${isoTime(sql`entry.time`)} AS time, entry.id, card.*
        FROM (${source}) AS entry, LATERAL (
          SELECT ${cardColumns(viewerId)}, ${BYLINE_COLUMNS} FROM shots AS shot ${OWNER_AND_MEDIA}
          WHERE shot.id = entry.id AND shot.status = 'published' ${inCategory(category)}
            AND ${isShownTo(viewerId)} LIMIT 1
        ) AS card ${order}`,
    );
  const cards = head ? await read(head) : [];
  return cards.length > paging.size ? cards : read(entries);
};

export const toCardPage = ({ settings }: Context, paging: Paging, cards: PlacedCard[]): CardPage =>
  mapPage(
    toPage(paging, cards, ({ rank, time, id }) => ({ rank, time: new Date(time), id })),
    (card) => presentCard(settings.siteUrl, card),
  );

export const readCards = async (
  context: Context,
  viewerId: ViewerId,
  paging: Paging,
  list: ShotList,
): Promise<CardPage> =>
  toCardPage(context, paging, await findCards(context, viewerId, paging, list));
