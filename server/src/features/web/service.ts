import { FIELDS } from "@tackwall/contract/fields";
import type { HomeData, ProfileData, ShotData } from "@tackwall/contract/first-paint";
import { shotIdIn } from "@tackwall/contract/links";
import { Id } from "@tackwall/contract/schemas/common";
import type { User } from "@tackwall/contract/schemas/user";
import { CATEGORIES, oneOf, TIME_WINDOWS } from "@tackwall/contract/vocabulary";
import type { Context } from "#server/context";
import { readSharedPage } from "#server/features/feeds/service";
import { listUserShots } from "#server/features/profiles/portfolio";
import { readProfile } from "#server/features/profiles/service";
import { readShot } from "#server/features/shots/service";
import { notFound } from "#server/http/errors";

/** A link's query. As in the app, a value that isn't known counts as absent. */
export type LinkQuery = Record<string, unknown>;

export const requireId = (text: string): string => {
  if (!Id.safeParse(text).success) throw notFound();
  return text;
};

export const readHomeData = async (context: Context, query: LinkQuery): Promise<HomeData> => {
  const feed = query.feed === "recent" ? "recent" : "popular";
  const window = oneOf(TIME_WINDOWS, query.window);
  const filters = {
    feed,
    category: oneOf(CATEGORIES, query.category),
    window: feed === "popular" && window !== "all" ? window : undefined,
  } as const;
  const { items, nextCursor } = await readSharedPage(context, filters);
  return { page: "home", ...filters, shots: { items, nextCursor } };
};

export const readNamedUser = async (context: Context, typed: string): Promise<User> => {
  const username = FIELDS.username.tidy(typed);
  if (FIELDS.username.problem(username)) throw notFound();
  return readProfile(context, undefined, { username });
};

export const readProfileData = async (
  context: Context,
  typed: string,
  query: LinkQuery,
): Promise<ProfileData> => {
  const user = await readNamedUser(context, typed);
  const category = oneOf(CATEGORIES, query.category);
  const shots = await listUserShots(context, undefined, user.id, { category });
  return { page: "profile", user, category, shots };
};

export const readShotData = async (context: Context, segment: string): Promise<ShotData> => {
  const shot = await readShot(context, undefined, requireId(shotIdIn(segment)));
  if (shot.status !== "published") throw notFound();
  return { page: "shot", shot };
};
