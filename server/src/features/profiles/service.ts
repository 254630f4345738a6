import type { Page, PageQuery } from "@tackwall/contract/schemas/common";
import type { Designer, Me, User } from "@tackwall/contract/schemas/user";
import sql, { type Sql } from "sql-template-tag";
import type { Context } from "#server/context";
import { mapPage, pagingOf, pastCursor, readPage } from "#server/db/paging";
import { type ApiError, notFound, unauthorized } from "#server/http/errors";
import {
  type AccountRow,
  type DesignerRow,
  type ProfileRow,
  presentDesigner,
  presentMe,
  presentUser,
} from "./presenter";
import { designerColumns, HAS_PROFILE, profileColumns, type ViewerId } from "./sql";

export const profileUnavailable = (): ApiError => notFound("This profile is unavailable");

export const readProfile = async (
  { db, settings }: Context,
  viewerId: ViewerId,
  who: { id: string } | { username: string },
): Promise<User> => {
  const isWanted = "id" in who ? sql`id = ${who.id}` : sql`username = ${who.username}`;
  const [row] = await db.prepared<ProfileRow>(sql`
    SELECT ${profileColumns(viewerId)} FROM users AS person WHERE ${isWanted} AND ${HAS_PROFILE}`);
  if (!row) throw profileUnavailable();
  return presentUser(settings.siteUrl, row);
};

export const readMe = async ({ db, settings }: Context, userId: string): Promise<Me> => {
  const [row] = await db.prepared<AccountRow>(sql`
    SELECT ${profileColumns(userId)}, email, has_dismissed_next_steps AS "hasDismissedNextSteps"
    FROM users AS person WHERE id = ${userId} AND standing = 'active'`);
  if (!row) throw unauthorized();
  return presentMe(settings.siteUrl, row);
};

export const requireProfile = async ({ db }: Context, userId: string): Promise<void> => {
  const [row] = await db.prepared(
    sql`SELECT id FROM users AS person WHERE id = ${userId} AND ${HAS_PROFILE}`,
  );
  if (!row) throw profileUnavailable();
};

type Roll = {
  /** Selects `user_id` and `created_at` for each entry. */
  entries: Sql;
  /** Which of those people to show. */
  isShown: Sql;
};

/** A list of people, latest entry first. */
export const listDesigners = async (
  context: Context,
  viewerId: ViewerId,
  query: PageQuery,
  { entries, isShown }: Roll,
): Promise<Page<Designer>> => {
  const paging = pagingOf(context, query);
  const page = await readPage<DesignerRow & { enteredAt: Date }>(
    context,
    paging,
    sql`
      SELECT ${designerColumns(viewerId)}, entry.created_at AS "enteredAt"
      FROM (${entries}) AS entry JOIN users AS person ON person.id = entry.user_id
      WHERE ${isShown} ${pastCursor(paging, { time: "entry.created_at", id: "entry.user_id" })}`,
    (row) => ({ time: row.enteredAt, id: row.userId }),
  );
  return mapPage(page, (row) => presentDesigner(context.settings.siteUrl, row));
};
