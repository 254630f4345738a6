import type { Access } from "@tackwall/contract/endpoint";
import { LRUCache } from "lru-cache";
import type { Context } from "#server/context";
import { ApiError, unauthorized } from "#server/http/errors";
import type { Viewer } from "#server/http/route";
import { signInExpired } from "./sessions";
import { type AccessClaims, readAccessToken } from "./tokens";

/** Signals end a session at once. This only bounds how long an edit made by hand goes unseen. */
const RECHECK_MS = 60_000;

const FIND_ACCOUNT = `
  SELECT users.username FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.id = $1 AND users.standing = 'active'`;

type Checked = { claims: AccessClaims; username: string | null; checkedAt: number };

export type Authenticate = (
  authorization: string | undefined,
  access: Access,
  isWrite: boolean,
) => Promise<Viewer | undefined>;

/** A read trusts a token's last check until its account signals a change. A write always checks. */
export const createAuthenticator = ({ db, settings }: Context): Authenticate => {
  const checks = new LRUCache<string, Checked>({ max: 20_000 });
  const changes = new LRUCache<string, number>({ max: 100_000 });
  const noteChange = (id: string): void => void changes.set(id, performance.now());
  db.onSignal("member", noteChange);
  db.onSignal("hidden", noteChange);

  const changedAt = (id: string): number => Math.max(changes.get(id) ?? 0, db.hearingSince());

  const isCurrent = ({ claims, checkedAt }: Checked): boolean =>
    checkedAt > Math.max(changedAt(claims.sub), performance.now() - RECHECK_MS);

  const check = async (authorization: string, verified?: AccessClaims): Promise<Checked> => {
    const [, token = ""] = /^Bearer +(\S+)$/i.exec(authorization) ?? [];
    const claims = verified ?? (await readAccessToken(settings, token));
    if (!claims) throw signInExpired();
    const checkedAt = performance.now();
    const [account] = await db.prepared<Pick<Checked, "username">>(FIND_ACCOUNT, [claims.sid]);
    if (!account) throw signInExpired();
    const checked = { claims, username: account.username, checkedAt };
    checks.set(authorization, checked);
    return checked;
  };

  return async (authorization, access, isWrite) => {
    if (access === "open" || (access === "visitor" && !authorization)) return undefined;
    if (!authorization) throw unauthorized();
    if (!isWrite) await db.catchUp();
    const last = checks.get(authorization);
    const { claims, username } =
      last && !isWrite && isCurrent(last) ? last : await check(authorization, last?.claims);
    if (claims.exp * 1000 <= Date.now()) throw signInExpired();
    if (access === "member" && !username) {
      throw new ApiError("username_required", "Choose a username first");
    }
    return { id: claims.sub, username, changedAt: changedAt(claims.sub) };
  };
};
