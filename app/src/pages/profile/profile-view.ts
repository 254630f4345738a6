import { PROFILE_TABS, type ProfileTab } from "@tackwall/contract/profile";
import { CATEGORIES, type Category, oneOf } from "@tackwall/contract/vocabulary";

/** The part of a profile that its address names. */
export type ProfileView = { tab: ProfileTab; category?: Category };

export const profileViewIn = (params: Record<string, unknown>): ProfileView => ({
  tab: oneOf(PROFILE_TABS, params.tab) ?? "shots",
  category: oneOf(CATEGORIES, params.category),
});
