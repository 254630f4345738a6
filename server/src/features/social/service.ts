import { FIELDS } from "@tackwall/contract/fields";
import type { Context } from "#server/context";
import { accountFor, type SignedIn, signIn } from "#server/features/auth/service";
import { ApiError, unavailable } from "#server/http/errors";
import { findLinkedAccount, issueLinkTicket, linkIdentity, type Person } from "./identities";
import type { NamedClient } from "./providers/clients";
import { displayNameFrom, type RelayProof, spendRelay } from "./relay";
import { sealAppleToken } from "./revocation";

const usableEmail = (given = ""): string | null => {
  const email = FIELDS.email.tidy(given);
  // An address that tidying changes is not the one that the provider checked.
  return FIELDS.email.problem(email) || email !== given.trim().toLowerCase() ? null : email;
};

const blameProvider = (error: unknown): never => {
  if (error instanceof ApiError) throw error;
  throw unavailable(error, "That sign-in isn't working right now. Try again, or use your e-mail");
};

export const signInWithProvider = async (
  context: Context,
  client: NamedClient,
  proof: RelayProof,
): Promise<SignedIn> => {
  const grant = await spendRelay(context, proof);
  const attested = await client.attest(grant).catch(blameProvider);
  const email = usableEmail(attested.email);
  const person: Person = {
    provider: client.provider,
    subject: attested.subject,
    name: displayNameFrom(attested.name) || grant.name,
    sealedToken: attested.refreshToken && (await sealAppleToken(context, attested.refreshToken)),
  };

  return context.db.transaction(async () => {
    const user =
      (await findLinkedAccount(context, person)) ??
      (email && attested.isEmailProven && (await accountFor(context, email)));
    if (!user) {
      const link = { email, ticket: await issueLinkTicket(context, person) };
      throw new ApiError("email_code_required", "Confirm your e-mail address to finish", { link });
    }
    await linkIdentity(context, user, person);
    return signIn(context, user);
  });
};
