import type { Byline, Designer, Me, User } from "@tackwall/contract/schemas/user";
import type { WorkType } from "@tackwall/contract/vocabulary";
import { mediaUrl } from "#server/storage/keys";

export type BylineRow = {
  userId: string;
  username: string;
  displayName: string;
  avatarKey: string | null;
};

export type DesignerRow = BylineRow & Omit<Designer, keyof Byline>;

export type ProfileRow = DesignerRow &
  Omit<User, keyof Designer | "availability" | "createdAt"> & {
    workTypes: WorkType[];
    isRemote: boolean;
    availableFrom: string | null;
    availabilityConfirmedAt: Date | null;
    createdAt: Date;
  };

export type AccountRow = ProfileRow & Omit<Me, keyof User>;

export const presentByline = (siteUrl: string, row: BylineRow): Byline => ({
  id: row.userId,
  username: row.username,
  displayName: row.displayName,
  avatarUrl: row.avatarKey && mediaUrl(siteUrl, row.avatarKey),
});

// Spreads go last: V8 makes a new hidden class for every object that starts with one and adds to it.
export const presentDesigner = (siteUrl: string, row: DesignerRow): Designer => ({
  headline: row.headline,
  availableForHire: row.availableForHire,
  followedByMe: row.followedByMe,
  ...presentByline(siteUrl, row),
});

export const presentUser = (siteUrl: string, row: ProfileRow): User => ({
  bio: row.bio,
  location: row.location,
  about: row.about,
  specialties: row.specialties,
  links: row.links,
  availability: {
    workTypes: row.workTypes,
    remote: row.isRemote,
    from: row.availableFrom,
    confirmedAt: row.availabilityConfirmedAt?.toISOString() ?? null,
  },
  acceptsEnquiries: row.acceptsEnquiries,
  categories: row.categories,
  followersCount: row.followersCount,
  followingCount: row.followingCount,
  shotsCount: row.shotsCount,
  bucketsCount: row.bucketsCount,
  followsMe: row.followsMe,
  blockedByMe: row.blockedByMe,
  createdAt: row.createdAt.toISOString(),
  ...presentDesigner(siteUrl, row),
});

export const presentMe = (siteUrl: string, row: AccountRow): Me => ({
  email: row.email,
  hasDismissedNextSteps: row.hasDismissedNextSteps,
  ...presentUser(siteUrl, row),
});
