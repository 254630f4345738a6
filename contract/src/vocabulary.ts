export const CATEGORIES = [
  "animation",
  "branding",
  "illustration",
  "mobile",
  "print",
  "product_design",
  "typography",
  "web_design",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS = {
  animation: "Animation",
  branding: "Branding",
  illustration: "Illustration",
  mobile: "Mobile",
  print: "Print",
  product_design: "Product Design",
  typography: "Typography",
  web_design: "Web Design",
} as const satisfies Record<Category, string>;

export const FEEDS = ["popular", "recent", "following"] as const;
export type Feed = (typeof FEEDS)[number];

export const FEED_LABELS = {
  popular: "Popular",
  recent: "Recent",
  following: "Following",
} as const satisfies Record<Feed, string>;

export const TIME_WINDOWS = ["now", "week", "month", "all"] as const;
export type TimeWindow = (typeof TIME_WINDOWS)[number];

export const TIME_WINDOW_LABELS = {
  now: "Now",
  week: "This week",
  month: "This month",
  all: "All time",
} as const satisfies Record<TimeWindow, string>;

export const WORK_TYPES = ["freelance", "full_time"] as const;
export type WorkType = (typeof WORK_TYPES)[number];

export const ENQUIRY_WORK_TYPES = [...WORK_TYPES, "other"] as const;
export type EnquiryWorkType = (typeof ENQUIRY_WORK_TYPES)[number];

export const WORK_TYPE_LABELS = {
  freelance: "Freelance",
  full_time: "Full-time",
  other: "Other",
} as const satisfies Record<EnquiryWorkType, string>;

export const MEDIA_KINDS = ["image", "gif", "video"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const BACKDROPS = ["light", "dark"] as const;
export type Backdrop = (typeof BACKDROPS)[number];

export const ACTIVITY_TYPES = ["like", "follow", "bucket_add"] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const REPORT_REASONS = [
  "spam",
  "stolen_work",
  "abuse",
  "sexual",
  "child_safety",
  "other",
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const PROVIDERS = ["google", "apple", "github"] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Narrows loose input, such as a URL parameter, to one of the known options. */
export const oneOf = <Option extends string>(
  options: readonly Option[],
  value: unknown,
): Option | undefined => options.find((option) => option === value);
