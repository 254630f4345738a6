import type { Page, PageQuery } from "@tackwall/contract/schemas/common";
import sql, { empty, join, raw, type Sql } from "sql-template-tag";
import type { Context } from "#server/context";
import { invalid } from "#server/http/errors";

/** A row's place in a list. Lists run from the highest rank, then the latest time, then the last id. */
export type Position = { rank?: number; time: Date; id: string };

/** The column behind each part of a position. */
export type SortKey = { [Part in keyof Position]: string };

export type Paging = { size: number; after?: Required<Position> };

const CURSOR = /^(\d{1,4})\.([0-9a-z]{1,9})\.([0-9a-z]{1,32})$/;

const toCursor = ({ rank = 0, time, id }: Position): string =>
  `${rank}.${time.getTime().toString(36)}.${id}`;

const fromCursor = (cursor: string): Required<Position> => {
  const [, rank, time, id] = CURSOR.exec(cursor) ?? [];
  if (!rank || !time || !id) throw invalid("cursor", "This cursor isn't valid");
  return { rank: Number(rank), time: new Date(Number.parseInt(time, 36)), id };
};

export const pagingOf = ({ settings }: Context, { cursor, limit }: PageQuery): Paging => ({
  size: limit ?? settings.limits.pageSize,
  after: cursor === undefined ? undefined : fromCursor(cursor),
});

const partsOf = (key: SortKey): (keyof Position)[] =>
  key.rank ? ["rank", "time", "id"] : ["time", "id"];

export const orderBy = (key: SortKey): Sql =>
  raw(`ORDER BY ${partsOf(key).map((part) => `${key[part]} DESC`)}`);

/** Ends a WHERE clause: the rows past the cursor, in the list's order. */
export const pastCursor = ({ after }: Paging, key: SortKey): Sql => {
  const columns = raw(`${partsOf(key).map((part) => key[part])}`);
  const bound = after && sql`AND (${columns}) < (${join(partsOf(key).map((part) => after[part]))})`;
  return sql`${bound ?? empty} ${orderBy(key)}`;
};

/** Reads a page from the start of an ordered query, and one row more to show whether others follow. */
export const readAhead = <Row>(
  { db, settings }: Context,
  { size }: Paging,
  ordered: Sql,
): Promise<Row[]> => {
  // PostgreSQL reuses a plan only when its limit is a literal, and only the usual one is worth keeping.
  const run = size === settings.limits.pageSize ? db.prepared : db.query;
  return run(sql`${ordered} LIMIT ${raw(String(size + 1))}`);
};

export const toPage = <Row>(
  { size }: Paging,
  rows: Row[],
  positionOf: (row: Row) => Position,
): Page<Row> => {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last ? toCursor(positionOf(last)) : null };
};

export const readPage = async <Row>(
  context: Context,
  paging: Paging,
  ordered: Sql,
  positionOf: (row: Row) => Position,
): Promise<Page<Row>> => toPage(paging, await readAhead<Row>(context, paging, ordered), positionOf);

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(present),
  nextCursor: page.nextCursor,
});
