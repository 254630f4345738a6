import type { Page } from "@tackwall/contract/schemas/common";
import type { ShotSummary } from "@tackwall/contract/schemas/shot";

/** A page as a visitor sees it. Many readers share it, so its JSON is written only once. */
export type SharedPage = Page<ShotSummary> & { itemsJson: string[]; json: Buffer };

const pageJson = (itemsJson: string[], nextCursor: string | null): string =>
  `{"items":[${itemsJson.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;

export const presentSharedPage = (page: Page<ShotSummary>): SharedPage => {
  const itemsJson = page.items.map((item) => JSON.stringify(item));
  return { ...page, itemsJson, json: Buffer.from(pageJson(itemsJson, page.nextCursor)) };
};

/** The page's JSON for a member who likes these of its shots. The page itself is left as it is. */
export const presentWithLikes = (page: SharedPage, likedIds: string[]): string | Buffer => {
  if (likedIds.length === 0) return page.json;
  const itemsJson = [...page.itemsJson];
  for (const [index, item] of page.items.entries()) {
    if (likedIds.includes(item.id)) itemsJson[index] = JSON.stringify({ ...item, likedByMe: true });
  }
  return pageJson(itemsJson, page.nextCursor);
};
