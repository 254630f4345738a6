export const count = {
  shots_one: "shot",
  shots_other: "shots",
  views_one: "view",
  views_other: "views",
  buckets_one: "bucket",
  buckets_other: "buckets",
  followers_one: "follower",
  followers_other: "followers",
  following_one: "following",
  following_other: "following",
} as const;
