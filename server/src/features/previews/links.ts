import { createHash } from "node:crypto";
import type { ProfileData } from "@tackwall/contract/first-paint";
import type { CardMedia } from "@tackwall/contract/schemas/shot";
import type { User } from "@tackwall/contract/schemas/user";

export const PREVIEW = { width: 1200, height: 630 } as const;

const WORKS_ON_CARD = 3;

/** Everything that a profile's card shows. */
export type CardFacts = Pick<
  User,
  "username" | "displayName" | "headline" | "avatarUrl" | "availableForHire"
> & { works: CardMedia[] };

export const cardFactsOf = ({ user, shots }: ProfileData): CardFacts => {
  const { username, displayName, headline, avatarUrl, availableForHire } = user;
  const works = shots.items.slice(0, WORKS_ON_CARD).map(({ media }) => media);
  return { username, displayName, headline, avatarUrl, availableForHire, works };
};

export const versionOf = (facts: CardFacts): string =>
  createHash("sha256").update(JSON.stringify(facts)).digest("base64url").slice(0, 22);

/** Other sites keep a preview for as long as they like, so its address changes with it. */
export const profilePreviewPath = (data: ProfileData): string => {
  const filter = data.category ? `?category=${data.category}` : "";
  return `/previews/profiles/${data.user.username}/${versionOf(cardFactsOf(data))}.jpg${filter}`;
};

export const shotPreviewPath = (id: string): string => `/previews/shots/${id}.jpg`;
