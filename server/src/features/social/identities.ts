import type { Provider } from "@tackwall/contract/vocabulary";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import type { Account } from "#server/features/auth/service";
import { invalid } from "#server/http/errors";
import { seal, unseal } from "#server/secrets";
import { MINUTE } from "#server/time";

const TICKET_SECONDS = 30 * MINUTE;

/** Someone whom a provider has vouched for. */
export type Person = { provider: Provider; subject: string; name: string; sealedToken?: string };

export const findLinkedAccount = async (
  { db }: Context,
  { provider, subject }: Person,
): Promise<Account | undefined> => {
  const [account] = await db.prepared<Account>(sql`
    SELECT id, standing FROM identities JOIN users ON users.id = user_id
    WHERE provider = ${provider} AND subject = ${subject} AND standing <> 'deleted'`);
  return account;
};

export const linkIdentity = async (
  { models }: Context,
  user: Account,
  { provider, subject, name, sealedToken }: Person,
): Promise<void> => {
  await models.Identity.upsert({ provider, subject, sealedToken, userId: user.id });
  if (name)
    await models.User.update({ displayName: name }, { where: { id: user.id, displayName: "" } });
};

/** Carries a person whose address is still unproven through the e-mail code step. */
export const issueLinkTicket = ({ settings }: Context, person: Person): Promise<string> =>
  seal(settings, "link-ticket", { person, exp: Math.floor(Date.now() / 1000) + TICKET_SECONDS });

export const readLinkTicket = async (context: Context, ticket: string): Promise<Person> => {
  const claims = await unseal<{ person: Person }>(context.settings, "link-ticket", ticket);
  // Once the person is linked the ticket is spent: it can't move them to another account.
  if (!claims || (await findLinkedAccount(context, claims.person))) {
    throw invalid("linkTicket", "This sign-in has expired. Start again");
  }
  return claims.person;
};
