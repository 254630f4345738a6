import type { Page } from "@tackwall/contract/schemas/common";
import type { ShotSummary } from "@tackwall/contract/schemas/shot";

/** A page as a visitor sees it. As bytes it is ready to send, and far smaller than as objects. */
export type SharedPage = { json: Buffer; shotIds: string[]; ownerIds: string[] };

export const presentSharedPage = (page: Page<ShotSummary>): SharedPage => ({
  json: Buffer.from(JSON.stringify(page)),
  shotIds: page.items.map(({ id }) => id),
  ownerIds: page.items.map(({ owner }) => owner.id),
});

// No text can hold these, since JSON escapes its quotes. The space makes them equally long.
const UNLIKED = Buffer.from('"likedByMe":false');
const LIKED = Buffer.from('"likedByMe": true');

/** The page for someone who likes these of its shots. Parsing it would cost as much as the request. */
export const presentWithLikes = ({ json, shotIds }: SharedPage, likedIds: string[]): Buffer => {
  if (likedIds.length === 0) return json;
  const copy = Buffer.from(json);
  let place = 0;
  for (const id of shotIds) {
    place = json.indexOf(UNLIKED, place + 1);
    if (likedIds.includes(id)) LIKED.copy(copy, place);
  }
  return copy;
};
