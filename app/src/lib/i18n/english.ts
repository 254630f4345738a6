import { activity } from "./en/activity";
import { auth } from "./en/auth";
import { bucket } from "./en/bucket";
import { common } from "./en/common";
import { count } from "./en/count";
import { enquiry } from "./en/enquiry";
import { feed } from "./en/feed";
import { profile } from "./en/profile";
import { safety } from "./en/safety";
import { search } from "./en/search";
import { settings } from "./en/settings";
import { shot } from "./en/shot";
import { studio } from "./en/studio";
import { upload } from "./en/upload";

export const english = {
  activity,
  auth,
  bucket,
  common,
  count,
  enquiry,
  feed,
  profile,
  safety,
  search,
  settings,
  shot,
  studio,
  upload,
} as const;
