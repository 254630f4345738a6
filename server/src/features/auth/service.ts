import type { Me } from "@tackwall/contract/schemas/user";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { newId } from "#server/db/ids";
import type { UserFields } from "#server/db/models/user";
import { readMe } from "#server/features/profiles/service";
import { linkIdentity, readLinkTicket } from "#server/features/social/identities";
import { ApiError } from "#server/http/errors";
import { spendCode } from "./codes";
import { startSession } from "./sessions";
import type { Tokens } from "./tokens";

export type SignedIn = Tokens & { user: Me };

export type Account = Pick<UserFields, "id" | "standing">;

/** The one account of a proven address, made if it is new. */
export const accountFor = async ({ db }: Context, email: string): Promise<Account> => {
  const [account] = await db.prepared<Account>(sql`
    INSERT INTO users (id, email) VALUES (${newId()}, ${email})
    ON CONFLICT (email) WHERE standing <> 'deleted' DO UPDATE SET email = excluded.email
    RETURNING id, standing`);
  return account as Account;
};

export const signIn = async (context: Context, user: Account): Promise<SignedIn> => {
  if (user.standing !== "active") {
    const { email } = context.settings.operator;
    throw new ApiError("suspended", `This account is suspended. To appeal, write to ${email}`);
  }
  return { ...(await startSession(context, user.id)), user: await readMe(context, user.id) };
};

export const signInWithCode = async (
  context: Context,
  proof: { email: string; code: string; linkTicket?: string },
): Promise<SignedIn> => {
  const person = proof.linkTicket && (await readLinkTicket(context, proof.linkTicket));
  return spendCode(context, proof, async () => {
    const user = await accountFor(context, proof.email);
    if (person) await linkIdentity(context, user, person);
    return signIn(context, user);
  });
};
