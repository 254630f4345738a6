import type { Me } from "@tackwall/contract/schemas/user";
import { Op } from "sequelize";
import type { Context } from "#server/context";
import type { UserRow } from "#server/db/models/user";
import { readMe } from "#server/features/profiles/service";
import { linkIdentity, readLinkTicket } from "#server/features/social/identities";
import { ApiError } from "#server/http/errors";
import { spendCode } from "./codes";
import { startSession } from "./sessions";
import type { Tokens } from "./tokens";

export type SignedIn = Tokens & { user: Me };

/** The one account of a proven address, made if it is new. */
export const accountFor = async (
  { models: { User } }: Context,
  email: string,
): Promise<UserRow> => {
  await User.bulkCreate([{ email }], { ignoreDuplicates: true });
  return User.findOne({ where: { email, standing: { [Op.ne]: "deleted" } }, rejectOnEmpty: true });
};

export const signIn = async (context: Context, user: UserRow): Promise<SignedIn> => {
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
