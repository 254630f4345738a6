import type { Page } from "@tackwall/contract/schemas/common";
import type { ShotSummary } from "@tackwall/contract/schemas/shot";

/** A page as a visitor sees it. As bytes it is ready to send, and far smaller than as objects. */
export type SharedPage = { json: Buffer; shotIds: string[]; ownerIds: string[] };

export const presentSharedPage = (page: Page<ShotSummary>): SharedPage => ({
  json: Buffer.from(JSON.stringify(page)),
  shotIds: page.items.map(({ id }) => id),
  ownerIds: page.items.map(({ owner }) => owner.id),
});

/** A copy of the page for someone who likes these of its shots. */
export const presentWithLikes = ({ json }: SharedPage, likedIds: string[]): Page<ShotSummary> => {
  const page: Page<ShotSummary> = JSON.parse(json.toString());
  for (const item of page.items) item.likedByMe = likedIds.includes(item.id);
  return page;
};
