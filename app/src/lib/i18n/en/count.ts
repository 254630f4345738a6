import { WORDING } from "@tackwall/contract/wording";

export const count = {
  ...WORDING.count,
  views_one: "view",
  views_other: "views",
  buckets_one: "bucket",
  buckets_other: "buckets",
} as const;
