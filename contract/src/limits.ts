export const MEGABYTE = 1_048_576;

/** Limits that are part of the product. Text lengths are in `fields`, file limits in `media-rules`. */
export const LIMITS = {
  featuredShots: 6,
  bucketsPerMember: 100,
  shotsPerBucket: 1000,
  popularShots: 1000,
  searchMinLength: 2,
  recentQueries: 10,
  codeLength: 6,
  codeMinutes: 10,
  shotReadWaitSeconds: 5,
  shotWriteWaitSeconds: 2,
} as const;

/** Limits that an operator can change through settings. */
export const DEFAULT_LIMITS = {
  jsonBodyBytes: 65_536,
  pageSize: 24,
  maxPageSize: 50,
  imagePixels: 100_000_000,
  gifPixels: 2_000_000_000,
  videoSide: 4096,
  codesPerAddressPerHour: 5,
  codesPerClientPerHour: 60,
  triesPerCode: 5,
  uploadsPerDay: 200,
  enquiriesPerDay: 10,
  enquiriesPerDesignerPerDay: 3,
  reportsPerDay: 100,
  writesPerMinute: 600,
} as const;
export type AdjustableLimits = Record<keyof typeof DEFAULT_LIMITS, number>;
