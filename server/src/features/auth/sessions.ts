import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { type ApiError, unauthorized } from "#server/http/errors";
import { DAY, secondsFromNow } from "#server/time";
import { issueTokens, readRefreshToken, type Tokens } from "./tokens";

/** From a refresh token's last use. */
export const SESSION_SECONDS = 60 * DAY;

export const signInExpired = (): ApiError =>
  unauthorized("Your sign-in has expired. Sign in again");

export const startSession = async (
  { models, settings }: Context,
  userId: string,
): Promise<Tokens> =>
  issueTokens(
    settings,
    await models.Session.create({ userId, expiresAt: secondsFromNow(SESSION_SECONDS) }),
  );

/** Ends the session that any of its refresh tokens names, with its access tokens. */
export const endSession = async (
  { db, settings }: Context,
  refreshToken?: string,
): Promise<void> => {
  const place = readRefreshToken(settings, refreshToken);
  if (!place) return;
  await db.transaction(async () => {
    const [ended] = await db.prepared<{ userId: string }>(
      sql`DELETE FROM sessions WHERE id = ${place.id} RETURNING user_id AS "userId"`,
    );
    if (ended) await db.signal("member", ended.userId);
  });
};

/**
 * Trades a refresh token for its successor. The current token's parent gets that same successor,
 * since replies get lost and tabs race. An older one can only be a copy, so it ends the session.
 */
export const refreshSession = async (context: Context, refreshToken?: string): Promise<Tokens> => {
  const place = readRefreshToken(context.settings, refreshToken);
  if (!place) throw signInExpired();
  const { id } = place;
  const generation = place.generation + 1;
  const expiresAt = secondsFromNow(SESSION_SECONDS);
  const [advanced] = await context.db.prepared<{ userId: string }>(sql`
    UPDATE sessions SET generation = ${generation}, expires_at = ${expiresAt} FROM users
    WHERE sessions.id = ${id} AND generation <= ${generation} AND expires_at > now()
      AND users.id = user_id AND users.standing = 'active'
    RETURNING user_id AS "userId"`);
  if (advanced) return issueTokens(context.settings, { ...advanced, id, generation, expiresAt });
  await endSession(context, refreshToken);
  throw signInExpired();
};
