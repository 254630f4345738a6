import { jwtVerify, SignJWT } from "jose";
import type { SessionFields } from "#server/db/models/session";
import { derivedKey, isSameSecret, keyedHash } from "#server/secrets";
import type { Settings } from "#server/settings";
import { MINUTE, secondsFromNow } from "#server/time";

const ACCESS_SECONDS = 15 * MINUTE;

export type Tokens = { accessToken: string; refreshToken: string };

/** The account's id, the session's id, and the expiry in seconds since 1970. */
export type AccessClaims = { sub: string; sid: string; exp: number };

type Place = Pick<SessionFields, "id" | "generation">;

const refreshTokenAt = (settings: Settings, { id, generation }: Place): string =>
  `${id}.${generation}.${keyedHash(settings, "refresh", `${id}.${generation}`)}`;

export const issueTokens = async (settings: Settings, session: SessionFields): Promise<Tokens> => ({
  accessToken: await new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(session.userId)
    .setJti(crypto.randomUUID())
    .setIssuedAt()
    .setExpirationTime(secondsFromNow(ACCESS_SECONDS))
    .sign(derivedKey(settings, "access")),
  refreshToken: refreshTokenAt(settings, session),
});

export const readAccessToken = (
  settings: Settings,
  token: string,
): Promise<AccessClaims | undefined> =>
  jwtVerify<AccessClaims>(token, derivedKey(settings, "access"), { algorithms: ["HS256"] }).then(
    ({ payload }) => payload,
    () => undefined,
  );

export const readRefreshToken = (settings: Settings, token = ""): Place | undefined => {
  const [id = "", generation] = token.split(".");
  const place = { id, generation: Number(generation) };
  return isSameSecret(token, refreshTokenAt(settings, place)) ? place : undefined;
};
