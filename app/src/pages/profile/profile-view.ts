import { CATEGORIES, type Category, oneOf } from "@tackwall/contract/vocabulary";

export const PROFILE_TABS = ["shots", "buckets", "about"] as const;
export type ProfileTab = (typeof PROFILE_TABS)[number];

/** The part of a profile that its address names. */
export type ProfileView = { tab: ProfileTab; category?: Category };

export const profileViewIn = (params: Record<string, unknown>): ProfileView => ({
  tab: oneOf(PROFILE_TABS, params.tab) ?? "shots",
  category: oneOf(CATEGORIES, params.category),
});
