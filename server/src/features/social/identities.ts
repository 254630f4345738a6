import type { Provider } from "@tackwall/contract/vocabulary";
import type { Context } from "#server/context";
import type { UserRow } from "#server/db/models/user";
import { invalid } from "#server/http/errors";
import { seal, unseal } from "#server/secrets";
import { MINUTE } from "#server/time";

const TICKET_SECONDS = 30 * MINUTE;

/** Someone whom a provider has vouched for. */
export type Person = { provider: Provider; subject: string; name: string; sealedToken?: string };

export const findLinkedAccount = async (
  { models }: Context,
  { provider, subject }: Person,
): Promise<UserRow | undefined> => {
  const identity = await models.Identity.findOne({ where: { provider, subject } });
  const user = identity && (await models.User.findByPk(identity.userId));
  return user && user.standing !== "deleted" ? user : undefined;
};

export const linkIdentity = async (
  { models }: Context,
  user: UserRow,
  { provider, subject, name, sealedToken }: Person,
): Promise<void> => {
  await models.Identity.upsert({ provider, subject, sealedToken, userId: user.id });
  if (!user.displayName) await user.update({ displayName: name });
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
