import { accountEndpoints } from "./endpoints/account";
import { activityEndpoints } from "./endpoints/activity";
import { authEndpoints } from "./endpoints/auth";
import { bucketEndpoints } from "./endpoints/bucket";
import { enquiryEndpoints } from "./endpoints/enquiry";
import { followEndpoints } from "./endpoints/follow";
import { profileEndpoints } from "./endpoints/profile";
import { publishingEndpoints } from "./endpoints/publishing";
import { safetyEndpoints } from "./endpoints/safety";
import { searchEndpoints } from "./endpoints/search";
import { shotEndpoints } from "./endpoints/shot";
import { siteEndpoints } from "./endpoints/site";

/** Every endpoint, by operation name. */
export const API = {
  ...siteEndpoints,
  ...authEndpoints,
  ...accountEndpoints,
  ...profileEndpoints,
  ...followEndpoints,
  ...shotEndpoints,
  ...publishingEndpoints,
  ...bucketEndpoints,
  ...searchEndpoints,
  ...activityEndpoints,
  ...enquiryEndpoints,
  ...safetyEndpoints,
} as const;

export type Operation = keyof typeof API;
