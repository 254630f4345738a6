import { WORDING } from "@tackwall/contract/wording";

export const feed = {
  ...WORDING.feed,
  noFollows: "Follow designers to fill this feed",
} as const;
