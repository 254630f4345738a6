import { FIELDS } from "@tackwall/contract/fields";
import { shotIdIn } from "@tackwall/contract/links";
import { Op } from "sequelize";
import type { Context } from "#server/context";
import type { ShotRow } from "#server/db/models/shot";
import type { UserRow } from "#server/db/models/user";
import { setStanding } from "#server/features/account/service";
import { closeReports } from "#server/features/reports/service";
import { removeShot } from "#server/features/shots/service";
import { notFound } from "#server/http/errors";

/** Operators paste whole links. */
const nameIn = (nameOrLink: string): string =>
  /^https?:\/\/[^/]+\/(?:shots\/)?([^/?#]+)/.exec(nameOrLink.trim())?.[1] ?? nameOrLink.trim();

const lockAccount = async ({ models }: Context, member: string): Promise<UserRow> => {
  const name = FIELDS.username.tidy(nameIn(member));
  const user = await models.User.findOne({
    where: { [name.includes("@") ? "email" : "username"]: name, standing: { [Op.ne]: "deleted" } },
    lock: true,
  });
  if (!user) throw notFound(`There is no member ${name}`);
  return user;
};

export const takeDownShot = (context: Context, idOrLink: string): Promise<ShotRow> =>
  context.db.transaction(async () => {
    const id = shotIdIn(nameIn(idOrLink));
    const shot = await context.models.Shot.findByPk(id);
    if (!shot) throw notFound(`There is no shot ${id}`);
    await removeShot(context, id);
    await closeReports(context, { shotId: id });
    await context.db.signal("hidden", id);
    return shot;
  });

/** `member` is a username, a profile link or an e-mail address. */
export const suspendMember = (context: Context, member: string): Promise<UserRow> =>
  context.db.transaction(async () => {
    const user = await lockAccount(context, member);
    await setStanding(context, user, "suspended");
    await closeReports(context, { userId: user.id });
    return user;
  });

export const restoreMember = (context: Context, member: string): Promise<UserRow> =>
  context.db.transaction(async () => {
    const user = await lockAccount(context, member);
    if (user.standing === "suspended") await setStanding(context, user, "active");
    return user;
  });

export const dismissReport = async (context: Context, id: string): Promise<void> => {
  if (!(await closeReports(context, { id }))) throw notFound(`There is no open report ${id}`);
};
